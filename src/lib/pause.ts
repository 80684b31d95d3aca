import { HOUR_MS, MINUTE_MS } from "@/src/constants/time";
import type { WallClock } from "@/src/types/device";
import type { PauseDuration, Settings } from "@/src/types/model";
import { getLocalMs, getNextOccurrenceMs } from "./localTime";

type PauseSchedule = Pick<
  Settings,
  "dailyPauseOn" | "dailyPauseStartMinute" | "dailyPauseEndMinute"
>;

export interface PauseState {
  /** End of a pause of fixed length. */
  untilEpochMs: number;
  /** End of a pause until tomorrow, in local time so that it stays 06:00 when the UTC offset changes. */
  untilLocalMs: number;
  /** End of the scheduled period that the user skipped, in local time. */
  skippedPeriodEndLocalMs: number | null;
}

export const INITIAL_PAUSE_STATE: PauseState = {
  untilEpochMs: -Infinity,
  untilLocalMs: -Infinity,
  skippedPeriodEndLocalMs: null,
};

const FIXED_DURATIONS_MS = { fifteenMinutes: 15 * MINUTE_MS, oneHour: HOUR_MS };
const TOMORROW_MINUTE_OF_DAY = 6 * 60;
/** No pause is this long, so a larger remainder means that the wall clock was set back. */
const MAX_REMAINING_MS = 26 * HOUR_MS;

/** Never shortens a pause that is already running. */
export function extendPause(
  state: PauseState,
  duration: PauseDuration,
  clock: WallClock,
): PauseState {
  if (duration === "untilTomorrow") {
    return {
      ...state,
      untilLocalMs: getNextOccurrenceMs(
        getLocalMs(clock),
        TOMORROW_MINUTE_OF_DAY,
      ),
    };
  }
  const remainingMs = getRemainingMs(state.untilEpochMs, clock.epochMs);
  return {
    ...state,
    untilEpochMs:
      clock.epochMs + Math.max(remainingMs, FIXED_DURATIONS_MS[duration]),
  };
}

/** Apply it once a pause has expired, so that setting the clock back cannot restore that pause. */
export function clearRequestedPause(state: PauseState): PauseState {
  return { ...state, untilEpochMs: -Infinity, untilLocalMs: -Infinity };
}

/** Ends the requested pause and skips the rest of the current scheduled period. */
export function endPause(
  schedule: PauseSchedule,
  clock: WallClock,
): PauseState {
  return {
    ...INITIAL_PAUSE_STATE,
    skippedPeriodEndLocalMs: getPeriodEndLocalMs(schedule, getLocalMs(clock)),
  };
}

/** Returns the epoch time at which monitoring resumes, or null when it is not paused. */
export function getPauseEndEpochMs(
  state: PauseState,
  schedule: PauseSchedule,
  clock: WallClock,
): number | null {
  const localMs = getLocalMs(clock);
  const requestedEndLocalMs =
    localMs +
    Math.max(
      getRemainingMs(state.untilEpochMs, clock.epochMs),
      getRemainingMs(state.untilLocalMs, localMs),
    );
  // A requested pause that ends inside a scheduled period continues to the end of that period.
  const periodEndLocalMs = getPeriodEndLocalMs(schedule, requestedEndLocalMs);
  const isScheduled =
    periodEndLocalMs !== null &&
    periodEndLocalMs !== state.skippedPeriodEndLocalMs;
  const remainingMs =
    (isScheduled ? periodEndLocalMs : requestedEndLocalMs) - localMs;
  return remainingMs > 0 ? clock.epochMs + remainingMs : null;
}

function getRemainingMs(untilMs: number, nowMs: number): number {
  const remainingMs = untilMs - nowMs;
  return remainingMs > 0 && remainingMs <= MAX_REMAINING_MS ? remainingMs : 0;
}

/** Returns the end of the scheduled period that contains `localMs`, or null when none does. */
function getPeriodEndLocalMs(
  schedule: PauseSchedule,
  localMs: number,
): number | null {
  if (!schedule.dailyPauseOn) return null;
  const nextStartMs = getNextOccurrenceMs(
    localMs,
    schedule.dailyPauseStartMinute,
  );
  const nextEndMs = getNextOccurrenceMs(localMs, schedule.dailyPauseEndMinute);
  return nextEndMs < nextStartMs ? nextEndMs : null;
}
