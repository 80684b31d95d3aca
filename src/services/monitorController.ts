import { Mutex } from "async-mutex";
import mitt from "mitt";
import type { Persistence } from "@/src/store/persistence/persistence";
import {
  endSession,
  setStartError,
  startSession,
} from "@/src/store/slices/monitorSlice";
import { updateSettings } from "@/src/store/slices/settingsSlice";
import type { AppStore } from "@/src/store/store";
import type { DeviceUpdate, Subscription } from "@/src/types/device";
import type { PauseDuration, StartError } from "@/src/types/model";
import type { NotifierEvent } from "@/src/types/notifier";
import type { Services } from "@/src/types/services";
import { MonitorLoop, type ReadingListener } from "./monitorLoop";
import { NotificationQueue } from "./notificationQueue";
import { Recorder } from "./recorder";
import { runReportingErrors } from "./runReportingErrors";
import { UpdateScheduler } from "./updateScheduler";
import { WarningPresenter } from "./warningPresenter";

/**
 * Runs the commands of the screens and the notification actions, one at a time. It lives outside
 * React because Android unmounts the React tree while the service keeps running.
 */
export class MonitorController {
  readonly events = mitt<{
    bodyPressed: undefined;
    blockStateChanged: undefined;
  }>();
  private readonly commandMutex = new Mutex();
  private readonly notifications: NotificationQueue;
  private readonly presenter: WarningPresenter;
  private readonly recorder: Recorder;
  private readonly loop: MonitorLoop;

  constructor(
    private readonly services: Services,
    private readonly store: AppStore,
    private readonly persistence: Persistence,
  ) {
    const { device, notifier, appVisibility, errorReporter } = services;
    this.notifications = new NotificationQueue(notifier, errorReporter);
    this.presenter = new WarningPresenter(services, store, this.notifications);
    this.recorder = new Recorder(store, persistence);
    const scheduler = new UpdateScheduler(device, errorReporter);
    this.loop = new MonitorLoop(
      device,
      store,
      scheduler,
      this.notifications,
      this.presenter,
      this.recorder,
    );

    device.addUpdateListener((update) => this.handleUpdate(update));
    notifier.setEventHandler((event) => this.handleNotifierEvent(event));
    appVisibility.addListener((isVisible) =>
      this.handleVisibilityChange(isVisible),
    );
  }

  async startMonitoring(): Promise<void> {
    // Outside the command queue, because a prompt whose Activity is destroyed never resolves.
    const permissionError = await this.requestPermission();
    await this.runCommand(async () => {
      if (this.loop.isStarted) return;
      this.store.dispatch(updateSettings({ notifPermissionAsked: true }));
      this.store.dispatch(
        setStartError(permissionError ?? (await this.openSession())),
      );
    });
  }

  stopMonitoring(): Promise<void> {
    return this.runCommand(() => this.closeSessionByUser());
  }

  /** Clears the "stopped by the system" banner and the watchdog. */
  acknowledgeSystemStop(): Promise<void> {
    return this.runCommand(async () => {
      if (!this.loop.isStarted) await this.closeSessionByUser();
    });
  }

  pauseMonitoring(duration: PauseDuration): Promise<void> {
    return this.runSessionCommand(() => this.loop.pauseLoop(duration));
  }

  resumeMonitoring(): Promise<void> {
    return this.runSessionCommand(() => this.loop.resumeLoop());
  }

  /** While a listener is registered, the sensors run and updates arrive at 10 Hz. */
  addReadingListener(listener: ReadingListener): Subscription {
    return this.loop.addReadingListener(listener);
  }

  /** Shows a warning without recording it. Resolves false when it could not be shown. */
  async sendTestWarning(): Promise<boolean> {
    const { delivery } = await this.presenter.showWarning(
      this.services.device.getState(),
    );
    return delivery;
  }

  flushRecords(): Promise<void> {
    return this.recorder.flushRecords(this.services.device.getState());
  }

  deleteAllRecords(): Promise<void> {
    return this.recorder.deleteAllRecords();
  }

  /** Resolves null when the permission is granted. */
  private async requestPermission(): Promise<StartError | null> {
    try {
      const permission = await this.services.notifier.requestPermission();
      return permission === "denied" ? "permissionDenied" : null;
    } catch (error) {
      this.services.errorReporter.report(error);
      return "startFailed";
    }
  }

  /** Resolves null when the session is running. */
  private async openSession(): Promise<StartError | null> {
    const { device } = this.services;
    const isRunning =
      (await this.notifications.startService(device.getState())) &&
      (await this.loop.startLoop());
    if (!isRunning) {
      const { stoppedBySystem } = this.store.getState().monitor;
      await this.closeSession({ stoppedBySystem });
      return "startFailed";
    }
    const deviceState = device.getState();
    this.store.dispatch(startSession({ epochMs: deviceState.epochMs }));
    void this.notifications.renewWatchdog(deviceState);
    void this.flushRecords();
    return null;
  }

  private async closeSession(cause: {
    stoppedBySystem: boolean;
  }): Promise<void> {
    this.store.dispatch(endSession(cause));
    await this.loop.stopLoop();
    // Android may kill the process as soon as the service stops, so the flush comes first.
    await this.flushRecords();
    await this.notifications.stopService();
  }

  private async closeSessionByUser(): Promise<void> {
    await this.closeSession({ stoppedBySystem: false });
    await this.notifications.cancelAll();
  }

  /** Renews the watchdog while the service runs. Otherwise ends the session and tells the user. */
  private verifySession(): Promise<void> {
    return this.runCommand(async () => {
      const { device, appVisibility } = this.services;
      if (!this.loop.isStarted) return;
      if (device.isForegroundServiceRunning()) {
        void this.notifications.renewWatchdog(device.getState());
        return;
      }
      await this.closeSession({ stoppedBySystem: true });
      if (!appVisibility.isVisible()) {
        await this.notifications.showWatchdog();
      }
    });
  }

  private handleUpdate(update: DeviceUpdate): void {
    this.loop.handleUpdate(update);
    if (!this.loop.isStarted) return;
    // From Android 9, a background app gets no samples without its foreground service.
    const hasLostService =
      this.store.getState().monitor.sensorUnavailable &&
      !this.services.device.isForegroundServiceRunning();
    if (hasLostService || this.notifications.isWatchdogRenewalDue(update)) {
      void this.verifySession();
    }
  }

  private handleVisibilityChange(isVisible: boolean): void {
    if (isVisible) {
      this.presenter.disableOverlayIfRevoked();
      void this.verifySession();
    } else {
      void this.flushRecords();
    }
  }

  private async handleNotifierEvent(event: NotifierEvent): Promise<void> {
    switch (event) {
      case "pause":
        return this.pauseMonitoring("fifteenMinutes");
      case "resume":
        return this.resumeMonitoring();
      case "stop":
        return this.stopMonitoring();
      case "watchdogDelivered":
        return this.verifySession();
      case "persistentDismissed":
        return this.notifications.invalidatePersistentNotification();
      case "blockStateChanged":
        // Blocking removes the persistent notification, and unblocking does not restore it.
        this.notifications.invalidatePersistentNotification();
        return this.events.emit(event);
      case "bodyPressed":
        return this.events.emit(event);
    }
  }

  /** With no session running, the command came from a notification that outlived its process: remove that. */
  private runSessionCommand(command: () => void): Promise<void> {
    return this.runCommand(async () => {
      if (this.loop.isStarted) command();
      else await this.notifications.stopService();
    });
  }

  private runCommand(command: () => Promise<void>): Promise<void> {
    return this.commandMutex.runExclusive(async () => {
      await this.persistence.waitForRehydration();
      await runReportingErrors(this.services.errorReporter, command);
    });
  }
}
