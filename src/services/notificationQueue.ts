import { Mutex } from "async-mutex";
import {
  WATCHDOG_DELAY_MS,
  WATCHDOG_RENEWAL_INTERVAL_MS,
} from "@/src/constants/rules";
import { SECOND_MS } from "@/src/constants/time";
import {
  shouldUpdateNotification,
  type NotificationState,
} from "@/src/lib/notificationThrottle";
import { STOPPED_SNAPSHOT } from "@/src/lib/status";
import { getPersistentContent } from "@/src/lib/statusText";
import type { DeviceState } from "@/src/types/device";
import type { StatusSnapshot } from "@/src/types/model";
import type { Notifier, WarningOptions } from "@/src/types/notifier";
import type { ErrorReporter } from "@/src/types/services";
import { runReportingErrors } from "./runReportingErrors";

const RETRY_DELAY_MS = 10 * SECOND_MS;

/** Serializes and throttles Notifier calls. Each promise resolves false when its call was rejected. */
export class NotificationQueue {
  private readonly mutex = new Mutex();
  private displayedState: NotificationState | null = null;
  private persistentRetryDueMs = 0;
  private watchdogRenewalDueMs = 0;

  constructor(
    private readonly notifier: Notifier,
    private readonly errorReporter: ErrorReporter,
  ) {}

  startService(device: DeviceState): Promise<boolean> {
    this.invalidatePersistentNotification();
    const content = getPersistentContent(
      { ...STOPPED_SNAPSHOT, status: "monitoring" },
      null,
      device.utcOffsetMinutes,
    );
    return this.enqueueCall(() => this.notifier.startService(content));
  }

  stopService(): Promise<boolean> {
    return this.enqueueCall(() => this.notifier.stopService());
  }

  updatePersistentNotification(
    snapshot: StatusSnapshot,
    angleDeg: number | null,
    device: DeviceState,
  ): void {
    const { elapsedRealtimeMs, utcOffsetMinutes } = device;
    const state = { snapshot, angleDeg, elapsedRealtimeMs, utcOffsetMinutes };
    if (elapsedRealtimeMs < this.persistentRetryDueMs) return;
    if (!shouldUpdateNotification(this.displayedState, state)) return;

    this.displayedState = state;
    const content = getPersistentContent(snapshot, angleDeg, utcOffsetMinutes);
    void this.enqueueCall(() => this.notifier.showPersistent(content)).then(
      (succeeded) => {
        if (succeeded) return;
        this.invalidatePersistentNotification();
        this.persistentRetryDueMs = elapsedRealtimeMs + RETRY_DELAY_MS;
      },
    );
  }

  /** Makes the next `updatePersistentNotification` post the notification even if its content is unchanged. */
  invalidatePersistentNotification(): void {
    this.displayedState = null;
  }

  showWarning(options: WarningOptions): Promise<boolean> {
    return this.enqueueCall(() => this.notifier.showWarning(options));
  }

  cancelWarning(): Promise<boolean> {
    return this.enqueueCall(() => this.notifier.cancelWarning());
  }

  isWatchdogRenewalDue(device: DeviceState): boolean {
    return device.elapsedRealtimeMs >= this.watchdogRenewalDueMs;
  }

  async renewWatchdog(device: DeviceState): Promise<void> {
    this.watchdogRenewalDueMs =
      device.elapsedRealtimeMs + WATCHDOG_RENEWAL_INTERVAL_MS;
    const succeeded = await this.enqueueCall(() =>
      this.notifier.renewWatchdog(device.epochMs + WATCHDOG_DELAY_MS),
    );
    if (!succeeded) {
      this.watchdogRenewalDueMs = device.elapsedRealtimeMs + RETRY_DELAY_MS;
    }
  }

  showWatchdog(): Promise<boolean> {
    return this.enqueueCall(() => this.notifier.showWatchdog());
  }

  cancelAll(): Promise<boolean> {
    return this.enqueueCall(() => this.notifier.cancelAll());
  }

  private enqueueCall(call: () => Promise<void>): Promise<boolean> {
    return runReportingErrors(this.errorReporter, () =>
      this.mutex.runExclusive(call),
    );
  }
}
