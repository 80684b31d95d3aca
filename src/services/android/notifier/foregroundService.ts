import notifee, { type Notification } from "@notifee/react-native";

const START_TIMEOUT_MS = 10_000;

/** Notifee calls the runner once per service start, and keeps its headless task until the runner's promise resolves. */
export class ForegroundService {
  private confirmStart: (() => void) | null = null;
  private resolveRunner: (() => void) | null = null;

  constructor() {
    notifee.registerForegroundService(
      () =>
        new Promise((resolve) => {
          if (this.confirmStart) {
            this.resolveRunner = resolve;
            this.confirmStart();
          } else {
            // The start has already timed out.
            resolve();
          }
        }),
    );
  }

  /** The app is visible during a start, so the JS timer runs. */
  async startService(notification: Notification): Promise<void> {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    try {
      await new Promise<void>((resolve, reject) => {
        this.confirmStart = resolve;
        timeoutId = setTimeout(
          () =>
            reject(
              new Error(
                `The foreground service did not start within ${START_TIMEOUT_MS} ms`,
              ),
            ),
          START_TIMEOUT_MS,
        );
        notifee.displayNotification(notification).catch(reject);
      });
    } finally {
      clearTimeout(timeoutId);
      this.confirmStart = null;
    }
  }

  async stopService(): Promise<void> {
    try {
      await notifee.stopForegroundService();
    } finally {
      this.resolveRunner?.();
      this.resolveRunner = null;
    }
  }
}
