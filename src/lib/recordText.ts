import { COMMON_TEXT } from "@/src/constants/strings/common";
import type { DayRecord } from "@/src/types/model";
import { formatMinuteOfDay, formatShortDate } from "./localTime";
import {
  computeGoodPct,
  type TrendPoint,
  type WeekComparison,
} from "./statistics";

function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? "" : "s"}`;
}

function splitDuration(durationSec: number): {
  hours: number;
  paddedMinutes: string;
} {
  const totalMinutes = Math.floor(durationSec / 60);
  return {
    hours: Math.floor(totalMinutes / 60),
    paddedMinutes: String(totalMinutes % 60).padStart(2, "0"),
  };
}

export function formatPercentage(percentage: number | null): string {
  return percentage === null ? COMMON_TEXT.noValue : `${percentage}%`;
}

/** Formats as h:mm. */
export function formatHoursMinutes(durationSec: number): string {
  const { hours, paddedMinutes } = splitDuration(durationSec);
  return `${hours}:${paddedMinutes}`;
}

/** Formats as whole minutes, or as seconds during the first minute. */
export function formatMinutes(durationSec: number): string {
  return durationSec > 0 && durationSec < 60
    ? `${durationSec} s`
    : `${Math.floor(durationSec / 60)} min`;
}

export function formatShareText(record: DayRecord): string {
  const { hours, paddedMinutes } = splitDuration(record.monitoredSec);
  const percentage = formatPercentage(computeGoodPct([record]));
  return `Today: ${hours}h ${paddedMinutes}m monitored, ${percentage} good posture, ${formatCount(record.warningCount, "warning")}.`;
}

export function formatWeekComparison({
  currentPct,
  previousPct,
}: WeekComparison): string {
  const deltaPct = currentPct - previousPct;
  const change =
    deltaPct === 0
      ? "the same as"
      : `${deltaPct > 0 ? "up" : "down"} ${formatCount(Math.abs(deltaPct), "point")} from`;
  return `${currentPct}% good posture in the last 7 days, ${change} the 7 days before.`;
}

/** The trend chart's text equivalent. */
export function describeTrend(points: TrendPoint[]): string {
  const monitoredDays = points
    .filter(({ goodPct }) => goodPct !== null)
    .map(
      ({ date, goodPct }) =>
        `${formatShortDate(date)}: ${formatPercentage(goodPct)}.`,
    );
  return [
    `Good posture by day, newest first. ${monitoredDays.length} of ${points.length} days monitored.`,
    ...monitoredDays.reverse(),
  ].join(" ");
}

/** The hourly chart's text equivalent. */
export function describeHourlyWarnings(countsByHour: number[]): string {
  const hours = countsByHour.flatMap((count, hour) =>
    count > 0
      ? `From ${formatMinuteOfDay(hour * 60)}: ${formatCount(count, "warning")}.`
      : [],
  );
  return ["Warnings by hour.", ...hours].join(" ");
}
