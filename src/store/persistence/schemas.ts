import * as v from "valibot";
import {
  INTERVAL_OPTIONS_SEC,
  MAX_THRESHOLD_DEG,
  MIN_THRESHOLD_DEG,
} from "@/src/constants/rules";
import type {
  DayRecord,
  MonitorState,
  Settings,
  WarningEvent,
} from "@/src/types/model";
import type { RecordsState } from "../slices/recordsSlice";

/** One schema per stored field, so that an invalid field does not discard the others. */
export type FieldSchemas<Row> = {
  [Name in keyof Row]?: v.GenericSchema<unknown, Row[Name]>;
};

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const minuteOfDaySchema = v.pipe(countSchema, v.ltValue(24 * 60));
const dateSchema = v.pipe(v.string(), v.isoDate());

const dayRecordSchema: v.GenericSchema<DayRecord> = v.pipe(
  v.object({
    date: dateSchema,
    monitoredSec: countSchema,
    belowSec: countSchema,
    warningCount: countSchema,
    updatedAt: v.number(),
  }),
  v.check((record) => record.belowSec <= record.monitoredSec),
);

const warningEventSchema: v.GenericSchema<WarningEvent> = v.object({
  id: v.string(),
  date: dateSchema,
  at: v.number(),
  angleDeg: v.number(),
  channel: v.picklist(["notification", "overlay"]),
});

export const settingsSchemas: Required<FieldSchemas<Settings>> = {
  thresholdDeg: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(MIN_THRESHOLD_DEG),
    v.maxValue(MAX_THRESHOLD_DEG),
  ),
  intervalSec: v.picklist(INTERVAL_OPTIONS_SEC),
  soundOn: v.boolean(),
  vibrationOn: v.boolean(),
  overlayOn: v.boolean(),
  stationarySleepOn: v.boolean(),
  backoffOn: v.boolean(),
  backoffOffer: v.picklist(["notDue", "due", "answered"]),
  dailyPauseOn: v.boolean(),
  dailyPauseStartMinute: minuteOfDaySchema,
  dailyPauseEndMinute: minuteOfDaySchema,
  theme: v.picklist(["light", "dark", "auto"]),
  noticeAcknowledged: v.boolean(),
  notifPermissionAsked: v.boolean(),
};

export const monitorSchemas: FieldSchemas<MonitorState> = {
  status: v.picklist(["stopped", "monitoring", "paused", "sleeping"]),
  pausedUntil: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
  sessionStartedAt: v.nullable(v.number()),
  stoppedBySystem: v.boolean(),
};

/** `days` drops each invalid record and keeps the rest. */
export const recordsSchemas: Required<FieldSchemas<RecordsState>> = {
  days: v.pipe(
    v.record(v.string(), v.unknown()),
    v.transform((days) =>
      Object.values(days).filter((record) => v.is(dayRecordSchema, record)),
    ),
    v.transform((records) =>
      Object.fromEntries(records.map((record) => [record.date, record])),
    ),
  ),
  lastStartupAt: v.nullable(v.number()),
  clockJumpAt: v.nullable(v.number()),
};

/** `events` drops each invalid event and keeps the rest. */
export const eventRowSchemas: FieldSchemas<{ events: WarningEvent[] }> = {
  events: v.pipe(
    v.array(v.unknown()),
    v.transform((events) =>
      events.filter((event) => v.is(warningEventSchema, event)),
    ),
  ),
};
