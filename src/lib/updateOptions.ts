import {
  BACKGROUND_UPDATE_INTERVAL_MS,
  SAMPLE_PERIOD_MS,
} from "@/src/constants/rules";
import type { DeviceState, UpdateOptions } from "@/src/types/device";
import type { DetectionState } from "./detection";
import { getWarningDueMs, type WarningSettings } from "./warningRule";

interface UpdateOptionsInput {
  isStarted: boolean;
  isPaused: boolean;
  /** True while a visible screen shows live sensor readings. */
  hasLiveView: boolean;
  device: Pick<
    DeviceState,
    "screenOn" | "keyguardLocked" | "elapsedRealtimeMs"
  >;
  detection: DetectionState;
  settings: WarningSettings;
}

/** Returns the least native work that serves the current state, or null when no update is needed. */
export function getUpdateOptions(
  input: UpdateOptionsInput,
): UpdateOptions | null {
  const { isStarted, isPaused, hasLiveView, device } = input;
  if (hasLiveView) {
    return {
      updateIntervalMs: SAMPLE_PERIOD_MS,
      sensorsEnabled: device.screenOn,
    };
  }
  if (!isStarted) return null;
  return {
    updateIntervalMs: getBackgroundIntervalMs(input),
    sensorsEnabled: !isPaused && device.screenOn && !device.keyguardLocked,
  };
}

/** Shortens the last interval before a warning is due, then follows each sample until one fires it. */
function getBackgroundIntervalMs({
  device,
  detection,
  settings,
}: UpdateOptionsInput): number {
  const remainingMs =
    getWarningDueMs(detection.warningState, settings) -
    device.elapsedRealtimeMs;
  if (remainingMs > 0) {
    return Math.min(
      Math.max(remainingMs, SAMPLE_PERIOD_MS),
      BACKGROUND_UPDATE_INTERVAL_MS,
    );
  }
  // Within the hysteresis a warning stays due without firing, possibly for minutes.
  const isBelow =
    detection.tilt !== null && detection.tilt.angleDeg < settings.thresholdDeg;
  return isBelow ? SAMPLE_PERIOD_MS : BACKGROUND_UPDATE_INTERVAL_MS;
}
