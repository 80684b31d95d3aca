import type { DayRecord, DayRecordsByDate, LocalDate } from "@/src/types/model";
import { listDates, shiftDate } from "./localTime";

export const WEEK_DAY_COUNT = 7;

export interface TrendPoint {
  date: LocalDate;
  /** Null for a day without monitored time. */
  goodPct: number | null;
}

export interface WeekComparison {
  currentPct: number;
  previousPct: number;
}

export function createEmptyRecord(date: LocalDate): DayRecord {
  return { date, monitoredSec: 0, belowSec: 0, warningCount: 0, updatedAt: 0 };
}

/** Weights the records by monitored time. Returns null when they hold none. */
export function computeGoodPct(records: DayRecord[]): number | null {
  const monitoredSec = records.reduce(
    (sum, record) => sum + record.monitoredSec,
    0,
  );
  const belowSec = records.reduce((sum, record) => sum + record.belowSec, 0);
  return monitoredSec > 0
    ? Math.round((100 * (monitoredSec - belowSec)) / monitoredSec)
    : null;
}

/** Lists the records of the `dayCount` dates that end with `lastDate`, oldest first. */
export function listRecords(
  days: DayRecordsByDate,
  lastDate: LocalDate,
  dayCount: number,
): DayRecord[] {
  return listDates(lastDate, dayCount).flatMap((date) => days[date] ?? []);
}

export function computeTrend(
  days: DayRecordsByDate,
  lastDate: LocalDate,
  dayCount: number,
): TrendPoint[] {
  return listDates(lastDate, dayCount).map((date) => {
    const record = days[date];
    return { date, goodPct: record ? computeGoodPct([record]) : null };
  });
}

/** Compares the 7 days that end with `today` to the 7 before. Returns null unless both have monitored time. */
export function compareWeeks(
  days: DayRecordsByDate,
  today: LocalDate,
): WeekComparison | null {
  const previousWeekEnd = shiftDate(today, -WEEK_DAY_COUNT);
  const currentPct = computeGoodPct(listRecords(days, today, WEEK_DAY_COUNT));
  const previousPct = computeGoodPct(
    listRecords(days, previousWeekEnd, WEEK_DAY_COUNT),
  );
  return currentPct === null || previousPct === null
    ? null
    : { currentPct, previousPct };
}
