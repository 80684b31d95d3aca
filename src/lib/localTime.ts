import { UTCDate } from "@date-fns/utc";
import { format } from "date-fns/format";
import { formatISO } from "date-fns/formatISO";
import { lightFormat } from "date-fns/lightFormat";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/src/constants/time";
import type { WallClock } from "@/src/types/device";
import type { LocalDate } from "@/src/types/model";

/**
 * Shifts an epoch time by the UTC offset. Read as UTC, the result is the local date and time,
 * and every day in it is `DAY_MS` long.
 */
export function getLocalMs(clock: WallClock): number {
  return clock.epochMs + clock.utcOffsetMinutes * MINUTE_MS;
}

export function getDayStartMs(localMs: number): number {
  return Math.floor(localMs / DAY_MS) * DAY_MS;
}

export function formatLocalDate(localMs: number): LocalDate {
  return formatISO(new UTCDate(localMs), { representation: "date" });
}

export function getLocalDate(clock: WallClock): LocalDate {
  return formatLocalDate(getLocalMs(clock));
}

export function getLocalHour(clock: WallClock): number {
  const localMs = getLocalMs(clock);
  return Math.floor((localMs - getDayStartMs(localMs)) / HOUR_MS);
}

/** Returns the first local time after `localMs` whose time of day is `minuteOfDay`. */
export function getNextOccurrenceMs(
  localMs: number,
  minuteOfDay: number,
): number {
  const sameDayMs = getDayStartMs(localMs) + minuteOfDay * MINUTE_MS;
  return sameDayMs > localMs ? sameDayMs : sameDayMs + DAY_MS;
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return formatLocalDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Lists `dayCount` dates in ascending order, ending with `lastDate`. */
export function listDates(lastDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) =>
    shiftDate(lastDate, index + 1 - dayCount),
  );
}

export function formatClockTime(clock: WallClock): string {
  return lightFormat(new UTCDate(getLocalMs(clock)), "HH:mm");
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  return formatClockTime({
    epochMs: minuteOfDay * MINUTE_MS,
    utcOffsetMinutes: 0,
  });
}

export function formatShortDate(date: LocalDate): string {
  return format(new UTCDate(date), "EEE d MMM");
}

export function formatLongDate(date: LocalDate): string {
  return format(new UTCDate(date), "EEEE d MMMM");
}
