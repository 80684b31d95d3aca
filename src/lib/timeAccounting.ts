import { DAY_MS, SECOND_MS } from "@/src/constants/time";
import type { DeviceState, WallClock } from "@/src/types/device";
import type { DayRecord } from "@/src/types/model";
import { formatLocalDate, getDayStartMs, getLocalMs } from "./localTime";
import type { MonitoredSpan } from "./warningRule";

/** Monitored time that is not in a DayRecord yet, keyed by the start of the day in local time. */
export type PendingTime = ReadonlyMap<
  number,
  { monitoredMs: number; belowMs: number }
>;

type DaySeconds = Pick<DayRecord, "date" | "monitoredSec" | "belowSec">;

/** `clock` maps the spans' monotonic times to local dates. A span that crosses midnight is split. */
export function addSpans(
  pendingTime: PendingTime,
  spans: MonitoredSpan[],
  clock: WallClock & Pick<DeviceState, "elapsedRealtimeMs">,
  thresholdDeg: number,
): PendingTime {
  const result = new Map(pendingTime);
  const monotonicToLocalMs = getLocalMs(clock) - clock.elapsedRealtimeMs;

  function addDuration(
    dayStartMs: number,
    durationMs: number,
    isBelow: boolean,
  ): void {
    const totals = result.get(dayStartMs) ?? { monitoredMs: 0, belowMs: 0 };
    result.set(dayStartMs, {
      monitoredMs: totals.monitoredMs + durationMs,
      belowMs: totals.belowMs + (isBelow ? durationMs : 0),
    });
  }

  for (const { endMs, durationMs, angleDeg } of spans) {
    const isBelow = angleDeg < thresholdDeg;
    const endLocalMs = endMs + monotonicToLocalMs;
    const dayStartMs = getDayStartMs(endLocalMs);
    const sameDayMs = Math.min(durationMs, endLocalMs - dayStartMs);
    if (sameDayMs < durationMs) {
      addDuration(dayStartMs - DAY_MS, durationMs - sameDayMs, isBelow);
    }
    addDuration(dayStartMs, sameDayMs, isBelow);
  }
  return result;
}

/** Splits off whole seconds. The fractions stay pending, so repeated flushes lose no time. */
export function extractWholeSeconds(pendingTime: PendingTime): {
  increments: DaySeconds[];
  remainder: PendingTime;
} {
  const increments: DaySeconds[] = [];
  const remainder = new Map(pendingTime);
  for (const [dayStartMs, { monitoredMs, belowMs }] of pendingTime) {
    if (monitoredMs < SECOND_MS && belowMs < SECOND_MS) continue;
    increments.push({
      date: formatLocalDate(dayStartMs),
      monitoredSec: Math.floor(monitoredMs / SECOND_MS),
      belowSec: Math.floor(belowMs / SECOND_MS),
    });
    remainder.set(dayStartMs, {
      monitoredMs: monitoredMs % SECOND_MS,
      belowMs: belowMs % SECOND_MS,
    });
  }
  return { increments, remainder };
}
