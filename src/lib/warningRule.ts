import {
  BACKOFF_MAX_DELAY_MS,
  BACKOFF_RESET_MS,
  HYSTERESIS_DEG,
} from "@/src/constants/rules";
import { SECOND_MS } from "@/src/constants/time";
import type { Settings } from "@/src/types/model";

export type WarningSettings = Pick<
  Settings,
  "thresholdDeg" | "intervalSec" | "backoffOn"
>;

export interface WarningState {
  belowSinceMs: number | null;
  /** Warnings since the phone last spent `BACKOFF_RESET_MS` at or above the threshold. */
  consecutiveWarningCount: number;
  /** Monitored time since the last sample below the threshold. */
  raisedDurationMs: number;
}

/** The monitored time that ends with one sample, on the monotonic clock. */
export interface MonitoredSpan {
  endMs: number;
  durationMs: number;
  angleDeg: number;
}

export const INITIAL_WARNING_STATE: WarningState = {
  belowSinceMs: null,
  consecutiveWarningCount: 0,
  raisedDurationMs: 0,
};

/** Returns the monotonic time from which a sample below the threshold causes a warning. */
export function getWarningDueMs(
  state: WarningState,
  settings: WarningSettings,
): number {
  if (state.belowSinceMs === null) return Infinity;
  const backoffFactor = settings.backoffOn
    ? 2 ** state.consecutiveWarningCount
    : 1;
  const delayMs = settings.intervalSec * SECOND_MS * backoffFactor;
  return state.belowSinceMs + Math.min(delayMs, BACKOFF_MAX_DELAY_MS);
}

export function applyWarningRule(
  state: WarningState,
  span: MonitoredSpan,
  settings: WarningSettings,
): { state: WarningState; shouldWarn: boolean } {
  if (span.angleDeg >= settings.thresholdDeg) {
    const raisedDurationMs = state.raisedDurationMs + span.durationMs;
    const isWithinHysteresis =
      span.angleDeg < settings.thresholdDeg + HYSTERESIS_DEG;
    return {
      shouldWarn: false,
      state: {
        belowSinceMs: isWithinHysteresis ? state.belowSinceMs : null,
        consecutiveWarningCount:
          raisedDurationMs >= BACKOFF_RESET_MS
            ? 0
            : state.consecutiveWarningCount,
        raisedDurationMs,
      },
    };
  }

  const shouldWarn = span.endMs >= getWarningDueMs(state, settings);
  return {
    shouldWarn,
    state: {
      belowSinceMs: shouldWarn
        ? span.endMs
        : (state.belowSinceMs ?? span.endMs),
      consecutiveWarningCount:
        state.consecutiveWarningCount + (shouldWarn ? 1 : 0),
      raisedDurationMs: 0,
    },
  };
}

/** The next warning needs a full delay again. The backoff is kept. */
export function clearBelowSince(state: WarningState): WarningState {
  return { ...state, belowSinceMs: null };
}
