import { SENSOR_TIMEOUT_MS } from "@/src/constants/rules";
import type { DeviceUpdate, Sample } from "@/src/types/device";
import type { Settings } from "@/src/types/model";
import { getSleepReason } from "./sleep";
import { updateTilt, type Tilt } from "./tilt";
import {
  applyWarningRule,
  clearBelowSince,
  INITIAL_WARNING_STATE,
  type MonitoredSpan,
  type WarningSettings,
  type WarningState,
} from "./warningRule";

type DetectionSettings = WarningSettings & Pick<Settings, "stationarySleepOn">;

export interface DetectionState {
  tilt: Tilt | null;
  /** Monotonic time of the last valid sample or, before the first, of enabling the sensors. */
  lastSampleMs: number;
  warningState: WarningState;
}

export interface DetectionResult {
  state: DetectionState;
  monitoredSpans: MonitoredSpan[];
  /** The span on which a warning fired, if one did. */
  warningSpan: MonitoredSpan | null;
}

export const INITIAL_DETECTION_STATE: DetectionState = {
  tilt: null,
  lastSampleMs: 0,
  warningState: INITIAL_WARNING_STATE,
};

/** Discards the sample history. Apply it whenever the sensors are enabled. */
export function resetSampling(
  state: DetectionState,
  nowMs: number,
): DetectionState {
  return {
    tilt: null,
    lastSampleMs: nowMs,
    warningState: clearBelowSince(state.warningState),
  };
}

export function hasSensorTimedOut(
  lastSampleMs: number,
  nowMs: number,
): boolean {
  return nowMs - lastSampleMs >= SENSOR_TIMEOUT_MS;
}

/**
 * Runs an update's samples through the filter, the sleep rules and the warning rule.
 * `isActive` is false while monitoring is stopped or paused; only the tilt is tracked then.
 */
export function processUpdate(
  previous: DetectionState,
  update: DeviceUpdate,
  settings: DetectionSettings,
  isActive: boolean,
): DetectionResult {
  let { tilt, lastSampleMs } = previous;
  let warningState = isActive ? previous.warningState : INITIAL_WARNING_STATE;
  let warningSpan: MonitoredSpan | null = null;
  const monitoredSpans: MonitoredSpan[] = [];

  for (const sample of update.samples) {
    if (!isValidSample(sample, lastSampleMs, update.elapsedRealtimeMs))
      continue;

    const deltaMs = sample.elapsedRealtimeMs - lastSampleMs;
    const followsGap = deltaMs > SENSOR_TIMEOUT_MS;
    lastSampleMs = sample.elapsedRealtimeMs;
    tilt = updateTilt(followsGap ? null : tilt, sample, deltaMs);

    const isMonitored =
      isActive &&
      tilt.faceDownSinceMs === null &&
      getSleepReason(update, tilt, settings.stationarySleepOn) === null;
    if (followsGap || !isMonitored)
      warningState = clearBelowSince(warningState);
    if (!isMonitored) continue;

    const span = {
      endMs: lastSampleMs,
      durationMs: followsGap ? 0 : deltaMs,
      angleDeg: tilt.angleDeg,
    };
    monitoredSpans.push(span);
    const result = applyWarningRule(warningState, span, settings);
    warningState = result.state;
    if (result.shouldWarn) warningSpan = span;
  }

  // The warning is shown after the whole batch, so the next delay starts at the batch's end.
  if (warningSpan && warningState.belowSinceMs !== null) {
    warningState = { ...warningState, belowSinceMs: lastSampleMs };
  }
  if (hasSensorTimedOut(lastSampleMs, update.elapsedRealtimeMs)) tilt = null;
  if (getSleepReason(update, tilt, settings.stationarySleepOn) !== null) {
    warningState = clearBelowSince(warningState);
  }

  return {
    state: { tilt, lastSampleMs, warningState },
    monitoredSpans,
    warningSpan,
  };
}

function isValidSample(
  sample: Sample,
  earliestMs: number,
  latestMs: number,
): boolean {
  const magnitude = Math.hypot(sample.x, sample.y, sample.z);
  return (
    Number.isFinite(magnitude) &&
    magnitude > 0 &&
    sample.elapsedRealtimeMs >= earliestMs &&
    sample.elapsedRealtimeMs <= latestMs
  );
}
