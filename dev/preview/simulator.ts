import { Mutex } from "async-mutex";
import { FakePhone } from "@/test/fakes/fakePhone";
import { createHandheldMotion, createTableMotion } from "@/test/fakes/motion";
import { VirtualClock } from "@/test/fakes/virtualClock";
import { seedHistory } from "../sampleData";
import { createFakeBannerSlot } from "./fakeBannerSlot";

interface Pose {
  angleDeg: number;
  isLandscape: boolean;
  isOnTable: boolean;
  isFaceDown: boolean;
  isCovered: boolean;
}

const SAMPLE_WARNINGS_PER_DAY = 24;

/** A message is a macrotask that, unlike setTimeout, browsers do not clamp to 4 ms. */
function flushPromises(): Promise<void> {
  return new Promise((resolve) => {
    const channel = new MessageChannel();
    channel.port1.onmessage = () => resolve();
    channel.port2.postMessage(null);
  });
}

/** The operations that the preview's controls perform on the fake phone. */
export class Simulator {
  readonly phone = new FakePhone(new VirtualClock(Date.now(), flushPromises));
  pose: Pose = {
    angleDeg: 70,
    isLandscape: false,
    isOnTable: false,
    isFaceDown: false,
    isCovered: false,
  };
  isAdFilled = true;
  isSkippingTime = false;
  private readonly clockMutex = new Mutex();

  constructor() {
    this.phone.clock.utcOffsetMinutes = -new Date().getTimezoneOffset();
    this.phone.BannerSlot = createFakeBannerSlot(() => this.isAdFilled);
    this.phone.launchProcess();
  }

  setPose(changes: Partial<Pose>): void {
    this.pose = { ...this.pose, ...changes };
    const { angleDeg, isLandscape, isOnTable, isFaceDown, isCovered } =
      this.pose;
    this.phone.device.motion =
      isOnTable || isFaceDown
        ? createTableMotion(isFaceDown ? "faceDown" : "faceUp")
        : createHandheldMotion(
            angleDeg,
            isLandscape ? "landscape" : "portrait",
          );
    this.phone.device.setCovered(isCovered);
  }

  setAppVisible(isVisible: boolean): void {
    if (isVisible) {
      this.phone.device.setScreenOn(true);
      this.phone.launchProcess();
      this.phone.systemSettings.closePage();
    } else {
      this.phone.appVisibility.setVisible(false);
    }
  }

  setScreenOn(screenOn: boolean): void {
    this.phone.device.setScreenOn(screenOn);
    this.setAppVisible(screenOn && this.phone.runtime !== null);
  }

  killProcess(): void {
    this.phone.killProcess();
    this.setAppVisible(false);
  }

  /** Follows real time. A step is dropped while the previous one or a skip is running. */
  async advanceTime(durationMs: number): Promise<void> {
    if (this.clockMutex.isLocked()) return;
    await this.clockMutex.runExclusive(() =>
      this.phone.clock.advanceTime(durationMs),
    );
  }

  async skipTime(durationMs: number): Promise<void> {
    this.isSkippingTime = true;
    await this.clockMutex.runExclusive(() =>
      this.phone.clock.advanceTime(durationMs),
    );
    this.isSkippingTime = false;
  }

  async skipTimeWithScreenOff(durationMs: number): Promise<void> {
    this.setScreenOn(false);
    await this.skipTime(durationMs);
    this.setScreenOn(true);
  }

  /** Replaces the records with `dayCount` days of sample data and restarts the app. */
  async loadSampleData(dayCount: number): Promise<void> {
    const { controller } = this.phone.launchProcess();
    await controller.stopMonitoring();
    await controller.deleteAllRecords();
    this.killProcess();
    seedHistory(this.phone, {
      dayCount,
      warningsPerDay: SAMPLE_WARNINGS_PER_DAY,
    });
    this.setAppVisible(true);
  }
}
