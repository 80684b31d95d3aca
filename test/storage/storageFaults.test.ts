import type { WarningEvent } from "@/src/types/model";
import { FakeErrorReporter } from "@/test/fakes/fakeErrorReporter";
import { MAX_ROW_BYTES, type FakeStorage } from "@/test/fakes/fakeStorage";
import { encodeRow } from "@/src/store/persistence/rowFormat";
import { addToDayRecord } from "@/src/store/slices/recordsSlice";
import { updateSettings } from "@/src/store/slices/settingsSlice";
import { createAppStore } from "@/src/store/store";
import { createFixtureStorage, openStore } from "./openStore";

const RECORDS_KEY = "persist:records";
const SETTINGS_KEY = "persist:settings";
const EVENT_KEY = "warningEvents:2027-01-06T18";
const DATE = "2027-01-06";
const STORED_MONITORED_SEC = 3600;
const increment = {
  date: DATE,
  monitoredSec: 60,
  belowSec: 0,
  warningCount: 0,
  updatedAt: 1,
};
const event: WarningEvent = {
  id: "new",
  date: DATE,
  at: 1,
  angleDeg: 30,
  channel: "notification",
};

let storage: FakeStorage;

beforeEach(() => {
  storage = createFixtureStorage();
});

function listBackups() {
  return [...storage.rows]
    .filter(([key]) => key.includes(":backup:"))
    .map(([, value]) => value);
}

async function readMonitoredSec() {
  const { store } = await openStore(storage);
  return store.getState().records.days[DATE]?.monitoredSec;
}

async function openAndRecordMinute() {
  const app = await openStore(storage);
  app.store.dispatch(addToDayRecord(increment));
  await app.persistence.flushWrites();
  return app;
}

test("a read that stalls for a minute still restores the records", async () => {
  storage.faults.stallCalls("getItem");
  const { store, persistence } = createAppStore(
    storage,
    new FakeErrorReporter(),
  );
  await jest.advanceTimersByTimeAsync(60_000);
  expect(storage.writeCount).toBe(0);

  storage.faults.clearFaults();
  await persistence.waitForRehydration();

  expect(store.getState().records.days[DATE]?.monitoredSec).toBe(
    STORED_MONITORED_SEC,
  );
});

describe("a rejected read", () => {
  test("blocks writes to its row", async () => {
    storage.unreadableKeys.add(RECORDS_KEY);
    await openAndRecordMinute();
    storage.unreadableKeys.clear();

    expect(await readMonitoredSec()).toBe(STORED_MONITORED_SEC);
  });

  test("of an oversized row leaves the other rows usable", async () => {
    storage.setRow(RECORDS_KEY, "x".repeat(MAX_ROW_BYTES + 1));
    const { store } = await openStore(storage);

    expect(store.getState().storage.faults).toEqual(["readFailed"]);
    expect(store.getState().settings.thresholdDeg).toBe(35);
  });

  test("is merged with the new totals exactly once by two concurrent flushes", async () => {
    storage.unreadableKeys.add(RECORDS_KEY);
    const { store, persistence } = await openAndRecordMinute();
    storage.unreadableKeys.clear();

    await Promise.all([persistence.flushWrites(), persistence.flushWrites()]);

    expect(store.getState().storage.faults).toEqual([]);
    expect(await readMonitoredSec()).toBe(STORED_MONITORED_SEC + 60);
  });

  test("keeps both the stored settings and a later change after a retry", async () => {
    storage.unreadableKeys.add(SETTINGS_KEY);
    const { store, persistence } = await openStore(storage);
    store.dispatch(updateSettings({ intervalSec: 5 }));
    storage.unreadableKeys.clear();

    await persistence.flushWrites();

    expect(store.getState().settings).toMatchObject({
      thresholdDeg: 35,
      intervalSec: 5,
    });
  });

  test("of an event row keeps the new event until the row is readable", async () => {
    const { persistence } = await openStore(storage);
    storage.unreadableKeys.add(EVENT_KEY);
    persistence.warningLog.addEvent(event, 18);
    await persistence.flushWrites();
    storage.unreadableKeys.clear();

    await persistence.flushWrites();

    expect((await persistence.warningLog.countWarningsByHour(DATE))[18]).toBe(
      2,
    );
  });
});

describe("invalid content", () => {
  test.each([
    '{"days":"{\\"2027-01',
    "",
    "null",
    "[]",
    "{}",
    encodeRow({ days: 5 }),
  ])("%j is backed up once", async (text) => {
    storage.setRow(RECORDS_KEY, text);
    const { store } = await openStore(storage);
    await openStore(storage);

    expect(store.getState().storage.contentRepaired).toBe(true);
    expect(listBackups()).toEqual([text]);
  });

  test("in one day keeps the valid days", async () => {
    const invalidRecord = { ...increment, date: "2027-01-04", belowSec: 61 };
    storage.setRow(
      RECORDS_KEY,
      encodeRow({ days: { "2027-01-04": invalidRecord, [DATE]: increment } }),
    );
    const { store } = await openStore(storage);

    expect(store.getState().records.days).toEqual({ [DATE]: increment });
    expect(listBackups()).toHaveLength(1);
  });

  test("in one setting keeps the valid settings", async () => {
    storage.setRow(
      SETTINGS_KEY,
      encodeRow({ thresholdDeg: 400, intervalSec: 30 }),
    );
    const { store } = await openStore(storage);

    expect(store.getState().settings).toMatchObject({
      thresholdDeg: 40,
      intervalSec: 30,
    });
  });

  test("in one event keeps the valid events", async () => {
    storage.setRow(EVENT_KEY, encodeRow({ events: [event, { id: 7 }] }));
    const { persistence } = await openStore(storage);

    expect((await persistence.warningLog.countWarningsByHour(DATE))[18]).toBe(
      1,
    );
    expect(listBackups()).toHaveLength(1);
  });

  test("stays in its row when the backup fails", async () => {
    const text = "corrupt".repeat(1000);
    storage.setRow(RECORDS_KEY, text);
    // Leaves space to overwrite the row, but not to copy it.
    storage.maxDatabaseBytes = 2 * text.length;

    await openAndRecordMinute();

    expect(storage.rows.get(RECORDS_KEY)).toBe(text);
  });
});

test.each([RECORDS_KEY, SETTINGS_KEY, EVENT_KEY])(
  "a newer format version in %s is left untouched",
  async (key) => {
    const text = JSON.stringify({ future: "1", _persist: '{"version":2}' });
    storage.setRow(key, text);
    const { store, persistence } = await openAndRecordMinute();
    store.dispatch(updateSettings({ intervalSec: 5 }));
    persistence.warningLog.addEvent(event, 18);

    await persistence.flushWrites();

    expect(storage.rows.get(key)).toBe(text);
    expect(store.getState().storage.faults).toEqual(["newerFormat"]);
  },
);

describe("a write to a full database", () => {
  beforeEach(() => {
    storage.maxDatabaseBytes = 0;
  });

  test("is reported", async () => {
    const { store, errors } = await openAndRecordMinute();

    expect(store.getState().storage.faults).toEqual(["writeFailed"]);
    expect(String(errors[0])).toContain("SQLITE_FULL");
  });

  test("is retried at the next flush", async () => {
    const { store, persistence } = await openAndRecordMinute();
    storage.maxDatabaseBytes = Infinity;

    await persistence.flushWrites();

    expect(store.getState().storage.faults).toEqual([]);
    expect(await readMonitoredSec()).toBe(STORED_MONITORED_SEC + 60);
  });

  test("loses none of several events", async () => {
    const { persistence } = await openStore(storage);
    for (const id of ["first", "second"]) {
      persistence.warningLog.addEvent({ ...event, id }, 18);
      await persistence.flushWrites();
    }
    storage.maxDatabaseBytes = Infinity;
    await persistence.flushWrites();

    const reopenedStore = await openStore(storage);
    expect(
      (
        await reopenedStore.persistence.warningLog.countWarningsByHour(DATE)
      )[18],
    ).toBe(3);
  });
});
