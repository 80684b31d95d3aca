import { v4 as createUuid } from "uuid";
import { HOUR_MS, MINUTE_MS } from "@/src/constants/time";
import { getLocalDate, listDates } from "@/src/lib/localTime";
import { encodeRow } from "@/src/store/persistence/rowFormat";
import { getEventKey, getSliceKey } from "@/src/store/persistence/storageKeys";
import type { DayRecordsByDate, WarningEvent } from "@/src/types/model";
import type { FakePhone } from "@/test/fakes/fakePhone";
import { createIntegerGenerator } from "./random";

/** Stores `dayCount` days of records and events that end today. Posture improves over the period. */
export function seedHistory(
  { clock, storage }: FakePhone,
  { dayCount, warningsPerDay }: { dayCount: number; warningsPerDay: number },
): void {
  const generateInteger = createIntegerGenerator(1);
  const days: DayRecordsByDate = {};

  for (const [dayIndex, date] of listDates(
    getLocalDate(clock),
    dayCount,
  ).entries()) {
    const midnightEpochMs =
      Date.parse(date) - clock.utcOffsetMinutes * MINUTE_MS;
    const monitoredSec = generateInteger(3600, 18_000);
    const belowPct = generateInteger(35, 55) - (28 * (dayIndex + 1)) / dayCount;
    days[date] = {
      date,
      monitoredSec,
      belowSec: Math.round((monitoredSec * belowPct) / 100),
      warningCount: warningsPerDay,
      updatedAt: midnightEpochMs,
    };

    const eventsByKey: Record<string, WarningEvent[]> = {};
    for (let eventIndex = 0; eventIndex < warningsPerDay; eventIndex++) {
      const hour = generateInteger(7, 22);
      (eventsByKey[getEventKey(date, hour)] ??= []).push({
        id: createUuid(),
        date,
        at: midnightEpochMs + hour * HOUR_MS + generateInteger(0, HOUR_MS - 1),
        angleDeg: generateInteger(15, 39),
        channel: "notification",
      });
    }
    for (const [key, events] of Object.entries(eventsByKey)) {
      storage.setRow(key, encodeRow({ events }));
    }
  }
  storage.setRow(
    getSliceKey("records"),
    encodeRow({ days, lastStartupAt: clock.epochMs }),
  );
}
