import { RETENTION_DAY_COUNT } from "@/src/constants/rules";
import { DAY_MS } from "@/src/constants/time";
import type { WallClock } from "@/src/types/device";
import type { LocalDate } from "@/src/types/model";
import { getLocalDate, shiftDate } from "./localTime";

/** Time for the user to correct a wrong clock, across any number of start-ups. */
const RETENTION_SUSPENSION_MS = 7 * DAY_MS;

/** Without a previous start-up in the last `RETENTION_DAY_COUNT` days, nothing confirms that the clock is correct. */
export function isPossibleClockJump(
  previousStartupAt: number | null,
  startupAt: number,
): boolean {
  return (
    previousStartupAt === null ||
    startupAt - previousStartupAt > RETENTION_DAY_COUNT * DAY_MS
  );
}

/** Returns the oldest date to keep, or null while retention is suspended. */
export function getOldestRetainedDate(
  clock: WallClock,
  clockJumpAt: number | null,
): LocalDate | null {
  const isSuspended =
    clockJumpAt !== null &&
    Math.abs(clock.epochMs - clockJumpAt) < RETENTION_SUSPENSION_MS;
  return isSuspended
    ? null
    : shiftDate(getLocalDate(clock), -RETENTION_DAY_COUNT);
}
