import { RETENTION_DAY_COUNT } from "@/src/constants/rules";
import { DAY_MS } from "@/src/constants/time";
import type { WallClock } from "@/src/types/device";
import type { LocalDate } from "@/src/types/model";
import { getLocalDate, shiftDate } from "./localTime";

/**
 * Returns the oldest date to keep, or null to skip retention at this start-up. Without a previous
 * start-up in the last `RETENTION_DAY_COUNT` days, nothing confirms that the clock is correct.
 */
export function getOldestRetainedDate(
  clock: WallClock,
  previousStartupAt: number | null,
): LocalDate | null {
  if (
    previousStartupAt === null ||
    clock.epochMs - previousStartupAt > RETENTION_DAY_COUNT * DAY_MS
  ) {
    return null;
  }
  return shiftDate(getLocalDate(clock), -RETENTION_DAY_COUNT);
}
