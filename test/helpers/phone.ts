import { setImmediate } from "node:timers/promises";
import { SECOND_MS } from "@/src/constants/time";
import { getLocalDate } from "@/src/lib/localTime";
import { createEmptyRecord } from "@/src/lib/statistics";
import { decodeRow, encodeRow } from "@/src/store/persistence/rowFormat";
import {
  eventRowSchemas,
  recordsSchemas,
} from "@/src/store/persistence/schemas";
import { updateSettings } from "@/src/store/slices/settingsSlice";
import type { DayRecord, Settings } from "@/src/types/model";
import { FakePhone } from "../fakes/fakePhone";
import { createHandheldMotion } from "../fakes/motion";
import { VirtualClock } from "../fakes/virtualClock";

/** The default time is noon on Thursday 7 January 2027, in UTC. */
export function createPhone(isoTime = "2027-01-07T12:00:00Z") {
  return new FakePhone(new VirtualClock(Date.parse(isoTime), setImmediate));
}

export async function changeSettings(
  phone: FakePhone,
  settings: Partial<Settings>,
) {
  const { store, persistence } = phone.launchProcess();
  await persistence.waitForRehydration();
  store.dispatch(updateSettings(settings));
}

/** Starts monitoring with no React tree, then moves the app to the background. */
export async function startInBackground(
  settings: Partial<Settings> = {},
  phone = createPhone(),
) {
  await changeSettings(phone, settings);
  await phone.launchProcess().controller.startMonitoring();
  phone.appVisibility.setVisible(false);
  await phone.clock.flushPromises();
  return phone;
}

export function advanceSeconds(phone: FakePhone, durationSec: number) {
  return phone.clock.advanceTime(durationSec * SECOND_MS);
}

export function holdAngle(
  phone: FakePhone,
  angleDeg: number,
  durationSec: number,
) {
  phone.device.motion = createHandheldMotion(angleDeg);
  return advanceSeconds(phone, durationSec);
}

export async function keepScreenOff(phone: FakePhone, durationSec: number) {
  phone.device.setScreenOn(false);
  await advanceSeconds(phone, durationSec);
  phone.device.setScreenOn(true);
  await phone.clock.flushPromises();
}

export async function restartProcess(phone: FakePhone) {
  phone.killProcess();
  phone.launchProcess();
  await phone.clock.flushPromises();
}

export function getAppState(phone: FakePhone) {
  return phone.launchProcess().store.getState();
}

export function readStoredRecords(phone: FakePhone) {
  const text = phone.storage.rows.get("persist:records") ?? encodeRow({});
  return Object.values(decodeRow(text, recordsSchemas).fields.days ?? {});
}

export function readStoredRecord(
  phone: FakePhone,
  date = getLocalDate(phone.clock),
) {
  return (
    readStoredRecords(phone).find((record) => record.date === date) ??
    createEmptyRecord(date)
  );
}

export function readStoredEvents(phone: FakePhone) {
  return [...phone.storage.rows]
    .filter(([key]) => key.startsWith("warningEvents:"))
    .flatMap(
      ([, text]) => decodeRow(text, eventRowSchemas).fields.events ?? [],
    );
}

export function seedRecords(
  phone: FakePhone,
  records: (Partial<DayRecord> & { date: string })[],
) {
  const entries = records.map(
    (record) =>
      [record.date, { ...createEmptyRecord(record.date), ...record }] as const,
  );
  phone.storage.setRow(
    "persist:records",
    encodeRow({ days: Object.fromEntries(entries) }),
  );
}
