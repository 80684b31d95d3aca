import { dequal } from "dequal/lite";
import { BACKOFF_OFFER_WARNING_COUNT } from "@/src/constants/rules";
import {
  hasSensorTimedOut,
  INITIAL_DETECTION_STATE,
  processUpdate,
  resetSampling,
} from "@/src/lib/detection";
import {
  clearRequestedPause,
  endPause,
  extendPause,
  getPauseEndEpochMs,
  INITIAL_PAUSE_STATE,
} from "@/src/lib/pause";
import { getSleepReason } from "@/src/lib/sleep";
import { deriveStatus, STOPPED_SNAPSHOT } from "@/src/lib/status";
import { getUpdateOptions } from "@/src/lib/updateOptions";
import { setStatus } from "@/src/store/slices/monitorSlice";
import { updateSettings } from "@/src/store/slices/settingsSlice";
import type { AppStore } from "@/src/store/store";
import type {
  DeviceSensors,
  DeviceState,
  DeviceUpdate,
  Subscription,
} from "@/src/types/device";
import type { PauseDuration, SleepReason } from "@/src/types/model";
import type { NotificationQueue } from "./notificationQueue";
import type { Recorder } from "./recorder";
import type { UpdateScheduler } from "./updateScheduler";
import type { WarningPresenter } from "./warningPresenter";

/** `angleDeg` is null until the first sample, and after the sensor times out. */
export type ReadingListener = (
  angleDeg: number | null,
  update: DeviceUpdate,
) => void;

/** Runs each device update through the rules, and applies the result to the store, the notifications and the sensors. */
export class MonitorLoop {
  /** While `stopping`, the last buffered samples are counted but cannot cause a warning. */
  private phase: "stopped" | "started" | "stopping" = "stopped";
  private detection = INITIAL_DETECTION_STATE;
  private pause = INITIAL_PAUSE_STATE;
  private snapshot = STOPPED_SNAPSHOT;
  private readonly readingListeners = new Set<ReadingListener>();

  constructor(
    private readonly device: DeviceSensors,
    private readonly store: AppStore,
    private readonly scheduler: UpdateScheduler,
    private readonly notifications: NotificationQueue,
    private readonly presenter: WarningPresenter,
    private readonly recorder: Recorder,
  ) {}

  get isStarted(): boolean {
    return this.phase === "started";
  }

  /** Resolves false when the device does not start its updates. */
  startLoop(): Promise<boolean> {
    this.phase = "started";
    this.pause = INITIAL_PAUSE_STATE;
    this.refreshState();
    return this.scheduler.waitUntilApplied();
  }

  async stopLoop(): Promise<void> {
    if (!this.isStarted) return;
    this.phase = "stopping";
    this.presenter.dismissWarning();
    this.refreshState();
    await this.scheduler.waitUntilApplied();
    this.phase = "stopped";
    this.refreshState();
  }

  pauseLoop(duration: PauseDuration): void {
    this.pause = extendPause(this.pause, duration, this.device.getState());
    this.refreshState();
  }

  resumeLoop(): void {
    this.pause = endPause(
      this.store.getState().settings,
      this.device.getState(),
    );
    this.refreshState();
  }

  addReadingListener(listener: ReadingListener): Subscription {
    this.readingListeners.add(listener);
    this.refreshState();
    return {
      remove: () => {
        this.readingListeners.delete(listener);
        this.refreshState();
      },
    };
  }

  handleUpdate(update: DeviceUpdate): void {
    const { settings } = this.store.getState();
    const pauseEndEpochMs = getPauseEndEpochMs(this.pause, settings, update);
    const isPaused = pauseEndEpochMs !== null;
    if (!isPaused) this.pause = clearRequestedPause(this.pause);

    const result = processUpdate(
      this.detection,
      update,
      settings,
      this.phase !== "stopped" && !isPaused,
    );
    this.detection = result.state;
    this.recorder.recordTime(result.monitoredSpans, update);
    // A batch can arrive just after a sleep condition begins, so the current state decides.
    if (
      result.warningSpan &&
      this.isStarted &&
      this.findSleepReason(this.device.getState()) === null
    ) {
      void this.fireWarning(result.warningSpan.angleDeg, update);
    }

    this.scheduleUpdates(update, isPaused);
    this.publishStatus(update, pauseEndEpochMs);

    const angleDeg = this.detection.tilt?.angleDeg ?? null;
    if (this.isStarted) {
      this.notifications.updatePersistentNotification(
        this.snapshot,
        angleDeg,
        update,
      );
      if (this.recorder.isFlushDue(update))
        void this.recorder.flushRecords(update);
    }
    for (const listener of this.readingListeners) listener(angleDeg, update);
  }

  /** Applies a command at once instead of at the next device update. */
  private refreshState(): void {
    this.handleUpdate({ ...this.device.getState(), samples: [] });
  }

  private findSleepReason(device: DeviceState): SleepReason | null {
    const { stationarySleepOn } = this.store.getState().settings;
    return getSleepReason(device, this.detection.tilt, stationarySleepOn);
  }

  private async fireWarning(
    angleDeg: number,
    update: DeviceUpdate,
  ): Promise<void> {
    const { backoffOffer } = this.store.getState().settings;
    const { consecutiveWarningCount } = this.detection.warningState;
    if (
      backoffOffer === "notDue" &&
      consecutiveWarningCount >= BACKOFF_OFFER_WARNING_COUNT
    ) {
      this.store.dispatch(updateSettings({ backoffOffer: "due" }));
    }
    const { channel } = await this.presenter.showWarning(update);
    await this.recorder.recordWarning(angleDeg, channel, update);
  }

  private scheduleUpdates(update: DeviceUpdate, isPaused: boolean): void {
    const options = getUpdateOptions({
      isStarted: this.isStarted,
      isPaused,
      hasLiveView: this.readingListeners.size > 0,
      device: update,
      detection: this.detection,
      settings: this.store.getState().settings,
    });
    if (options?.sensorsEnabled && !this.scheduler.areSensorsRequested) {
      this.detection = resetSampling(this.detection, update.elapsedRealtimeMs);
    }
    this.scheduler.setOptions(options);
  }

  private publishStatus(
    update: DeviceUpdate,
    pauseEndEpochMs: number | null,
  ): void {
    const snapshot = deriveStatus({
      isStarted: this.phase !== "stopped",
      pauseEndEpochMs,
      sleepReason: this.findSleepReason(update),
      sensorTimedOut: hasSensorTimedOut(
        this.detection.lastSampleMs,
        update.elapsedRealtimeMs,
      ),
    });
    if (dequal(snapshot, this.snapshot)) return;

    this.snapshot = snapshot;
    this.store.dispatch(setStatus(snapshot));
    if (snapshot.status === "paused") this.presenter.dismissWarning();
    void this.recorder.flushRecords(update);
  }
}
