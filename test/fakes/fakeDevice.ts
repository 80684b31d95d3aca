import type {
  DeviceSensors,
  DeviceState,
  DeviceUpdate,
  Sample,
  Subscription,
  UpdateOptions,
  Vector,
} from "@/src/types/device";
import type { AppVisibility } from "@/src/types/services";
import { FaultInjector } from "./faultInjector";
import { ListenerSet } from "./listenerSet";
import { createHandheldMotion, type Motion } from "./motion";
import type { VirtualClock, VirtualTimer } from "./virtualClock";

const MIN_SAMPLE_SPACING_MS = 80;

/** Mirrors modules/posture-device in virtual time. */
export class FakeDevice implements DeviceSensors {
  readonly faults = new FaultInjector<"startUpdates" | "stopUpdates">();
  readonly listeners = new ListenerSet<DeviceUpdate>();
  /** Null makes the accelerometer silent. */
  motion: Motion | null = createHandheldMotion(70);
  samplingPeriodMs = 100;
  accelerometerPresent = true;
  proximitySensorPresent = true;
  keyguardLocked = false;
  callActive = false;
  doNotDisturbOn = false;
  /** Null while updates are stopped. */
  options: UpdateOptions | null = null;
  updateCount = 0;

  private screenOn = true;
  private isCovered = false;
  private proximityNear = false;
  private areSensorsRegistered = false;
  private bufferedSamples: Sample[] = [];
  private lastSampleMs = -Infinity;
  private readonly sampleTimer: VirtualTimer;
  private readonly updateTimer: VirtualTimer;

  constructor(
    private readonly clock: VirtualClock,
    private readonly appVisibility: AppVisibility,
    readonly isForegroundServiceRunning: () => boolean,
  ) {
    this.sampleTimer = clock.createTimer(() => {
      this.sampleTimer.dueMs = clock.elapsedRealtimeMs + this.samplingPeriodMs;
      if (this.motion) this.pushSample(this.motion(clock.elapsedRealtimeMs));
    });
    this.updateTimer = clock.createTimer(() => {
      this.scheduleUpdate();
      this.emitUpdate();
      return clock.flushPromises();
    });
  }

  hasAccelerometer(): boolean {
    return this.accelerometerPresent;
  }

  getState(): DeviceState {
    return {
      epochMs: this.clock.epochMs,
      elapsedRealtimeMs: this.clock.elapsedRealtimeMs,
      utcOffsetMinutes: this.clock.utcOffsetMinutes,
      screenOn: this.screenOn,
      keyguardLocked: this.keyguardLocked,
      proximityNear: this.proximityNear,
      callActive: this.callActive,
      doNotDisturbOn: this.doNotDisturbOn,
    };
  }

  startUpdates(options: UpdateOptions): Promise<void> {
    return this.faults.runCall("startUpdates", () =>
      this.applyOptions(options),
    );
  }

  stopUpdates(): Promise<void> {
    return this.faults.runCall("stopUpdates", () => {
      this.emitBufferedSamples();
      this.applyOptions(null);
    });
  }

  addUpdateListener(listener: (update: DeviceUpdate) => void): Subscription {
    return this.listeners.addListener(listener);
  }

  /** A hardware event. It is dropped unless the sensors are registered and the app or its service is in the foreground. */
  pushSample({ x, y, z }: Vector): void {
    const { elapsedRealtimeMs } = this.clock;
    if (!this.areSensorsRegistered || !this.accelerometerPresent) return;
    if (!this.isForegroundServiceRunning() && !this.appVisibility.isVisible())
      return;
    if (elapsedRealtimeMs - this.lastSampleMs < MIN_SAMPLE_SPACING_MS) return;
    this.lastSampleMs = elapsedRealtimeMs;
    this.bufferedSamples.push({ elapsedRealtimeMs, x, y, z });
  }

  setScreenOn(screenOn: boolean): void {
    if (screenOn === this.screenOn) return;
    this.emitBufferedSamples();
    this.screenOn = screenOn;
    this.applyOptions(this.options);
    this.emitUpdate();
  }

  setCovered(isCovered: boolean): void {
    this.isCovered = isCovered;
    if (!this.areSensorsRegistered || !this.proximitySensorPresent) return;
    if (isCovered === this.proximityNear) return;
    this.emitBufferedSamples();
    this.proximityNear = isCovered;
    this.emitUpdate();
  }

  handleProcessKill(): void {
    this.listeners.clear();
    this.faults.discardStalledCalls();
    this.applyOptions(null);
  }

  private applyOptions(options: UpdateOptions | null): void {
    this.options = options;
    this.scheduleUpdate();

    const needsSensors =
      options !== null && options.sensorsEnabled && this.screenOn;
    if (needsSensors === this.areSensorsRegistered) return;
    this.areSensorsRegistered = needsSensors;
    this.sampleTimer.dueMs = needsSensors
      ? this.clock.elapsedRealtimeMs + this.samplingPeriodMs
      : Infinity;
    this.bufferedSamples = [];
    this.proximityNear = false;
    // A proximity sensor reports its current value when it is registered.
    this.setCovered(this.isCovered);
  }

  private scheduleUpdate(): void {
    this.updateTimer.dueMs =
      this.options && this.screenOn
        ? this.clock.elapsedRealtimeMs + this.options.updateIntervalMs
        : Infinity;
  }

  private emitBufferedSamples(): void {
    if (this.bufferedSamples.length > 0) this.emitUpdate();
  }

  private emitUpdate(): void {
    if (!this.options) return;
    const update = { ...this.getState(), samples: this.bufferedSamples };
    this.bufferedSamples = [];
    this.updateCount += 1;
    // A native event reaches JS after the native code has continued.
    void Promise.resolve().then(() => this.listeners.emitValue(update));
  }
}
