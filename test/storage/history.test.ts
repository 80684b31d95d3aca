import { seedHistory } from "@/dev/sampleData";
import { DAY_MS } from "@/src/constants/time";
import {
  advanceSeconds,
  createPhone,
  getAppState,
  holdAngle,
  readStoredEvents,
  readStoredRecord,
  readStoredRecords,
  restartProcess,
  startInBackground,
} from "../helpers/phone";

function createPhoneWithHistory(warningsPerDay = 1) {
  const phone = createPhone();
  seedHistory(phone, { dayCount: 90, warningsPerDay });
  return phone;
}

describe("retention", () => {
  test("deletes records and events older than 90 days at start-up", async () => {
    const phone = createPhoneWithHistory();
    phone.clock.shiftWallClock(89 * DAY_MS);

    await restartProcess(phone);

    const expectedDates = ["2027-01-06", "2027-01-07"];
    expect(readStoredRecords(phone).map(({ date }) => date)).toEqual(
      expectedDates,
    );
    expect(readStoredEvents(phone).map(({ date }) => date)).toEqual(
      expectedDates,
    );
  });

  test("also runs when the app opens in a long-lived process", async () => {
    const phone = await startInBackground({}, createPhoneWithHistory());
    phone.clock.shiftWallClock(21 * DAY_MS);

    phone.appVisibility.setVisible(true);
    await phone.clock.flushPromises();

    expect(readStoredRecords(phone)).toHaveLength(70);
  });

  test.each([
    [6, 90],
    [7, 0],
  ])(
    "%i days after a 400-day jump, another start-up leaves %i records",
    async (dayCount, expectedCount) => {
      const phone = createPhoneWithHistory();
      phone.clock.shiftWallClock(400 * DAY_MS);
      await restartProcess(phone);

      phone.clock.shiftWallClock(dayCount * DAY_MS);
      await restartProcess(phone);

      expect(readStoredRecords(phone)).toHaveLength(expectedCount);
    },
  );

  test.each([5, -5])(
    "keeps the history when the clock is wrong by %i years at one start-up",
    async (yearCount) => {
      const phone = createPhoneWithHistory();
      phone.clock.shiftWallClock(yearCount * 365 * DAY_MS);
      await restartProcess(phone);

      phone.clock.shiftWallClock(-yearCount * 365 * DAY_MS);
      await restartProcess(phone);

      expect(readStoredRecords(phone)).toHaveLength(90);
      expect(readStoredEvents(phone)).toHaveLength(90);
    },
  );
});

describe("90 days of 2,000 warnings each", () => {
  const phone = createPhoneWithHistory(2000);
  beforeAll(() => restartProcess(phone));

  test("are all kept", () => {
    expect(readStoredEvents(phone)).toHaveLength(180_000);
  });

  test("are not read at start-up", () => {
    expect(phone.storage.readKeys).toEqual([
      "persist:settings",
      "persist:monitor",
      "persist:records",
    ]);
  });
});

test("2,000 warnings at the shortest interval leave no row over 200 kB", async () => {
  const phone = await startInBackground({ intervalSec: 5 });

  await holdAngle(phone, 30, 2000 * 5 + 1);

  const rowSizes = [...phone.storage.rows.values()].map((text) => text.length);
  expect(readStoredEvents(phone)).toHaveLength(2000);
  expect(Math.max(...rowSizes)).toBeLessThan(200_000);
});

describe("deleteAllRecords", () => {
  test("removes the events and the backups of records", async () => {
    const phone = createPhoneWithHistory();
    phone.storage.setRow("persist:records", "corrupt");
    await restartProcess(phone);

    await phone.launchProcess().controller.deleteAllRecords();

    expect([...phone.storage.rows.keys()].sort()).toEqual([
      "persist:monitor",
      "persist:records",
      "persist:settings",
    ]);
  });

  test("keeps the settings", async () => {
    const phone = await startInBackground({ thresholdDeg: 25 });

    await phone.launchProcess().controller.deleteAllRecords();
    await restartProcess(phone);

    expect(getAppState(phone).settings.thresholdDeg).toBe(25);
  });

  test("restarts today from zero in a running monitor", async () => {
    const phone = await startInBackground();
    await holdAngle(phone, 70, 45);

    await phone.launchProcess().controller.deleteAllRecords();
    await holdAngle(phone, 70, 3);
    await phone.notifier.pressAction("stop");

    expect(readStoredRecord(phone).monitoredSec).toBe(3);
  });

  test.each(["stallCalls", "rejectCalls"] as const)(
    "leaves nothing to reappear after %s on writes",
    async (injectFault) => {
      const phone = await startInBackground({}, createPhoneWithHistory());
      phone.storage.faults[injectFault]("setItem");
      await holdAngle(phone, 30, 21);
      await phone.notifier.pressAction("pause");

      const deletion = phone.launchProcess().controller.deleteAllRecords();
      phone.storage.faults.clearFaults();
      await deletion;
      await advanceSeconds(phone, 60);

      expect(readStoredRecords(phone)).toEqual([]);
      expect(readStoredEvents(phone)).toEqual([]);
    },
  );

  test("makes an unreadable records row usable again", async () => {
    const phone = createPhoneWithHistory();
    phone.storage.unreadableKeys.add("persist:records");
    await startInBackground({}, phone);

    await phone.launchProcess().controller.deleteAllRecords();
    await holdAngle(phone, 30, 11);

    expect(readStoredRecords(phone)).toMatchObject([{ warningCount: 1 }]);
  });
});
