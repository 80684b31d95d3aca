// test/fixtures/formatVersion1.json is released data: never edit it.
import { createFixtureStorage, openStore } from "./openStore";

test("format version 1 opens without a fault", async () => {
  const { store, errors } = await openStore(createFixtureStorage());

  expect(store.getState().storage).toMatchObject({
    faults: [],
    contentRepaired: false,
  });
  expect(errors).toEqual([]);
});

test("format version 1 keeps its settings", async () => {
  const { store } = await openStore(createFixtureStorage());

  expect(store.getState().settings).toMatchObject({
    thresholdDeg: 35,
    intervalSec: 20,
    soundOn: false,
    vibrationOn: false,
    overlayOn: true,
    stationarySleepOn: false,
    theme: "dark",
    noticeAcknowledged: true,
    notifPermissionAsked: true,
  });
});

test("format version 1 keeps its day records", async () => {
  const { store } = await openStore(createFixtureStorage());

  expect(Object.values(store.getState().records.days)).toEqual([
    {
      date: "2027-01-05",
      monitoredSec: 7500,
      belowSec: 975,
      warningCount: 2,
      updatedAt: 1799175600000,
    },
    {
      date: "2027-01-06",
      monitoredSec: 3600,
      belowSec: 1800,
      warningCount: 1,
      updatedAt: 1799262000000,
    },
  ]);
});

test("format version 1 keeps its warning events", async () => {
  const { persistence } = await openStore(createFixtureStorage());

  expect(
    (await persistence.warningLog.countWarningsByHour("2027-01-05"))[9],
  ).toBe(2);
  expect(
    (await persistence.warningLog.countWarningsByHour("2027-01-06"))[18],
  ).toBe(1);
});

test("format version 1 reports its interrupted session", async () => {
  const { store } = await openStore(createFixtureStorage());

  expect(store.getState().monitor).toMatchObject({
    status: "stopped",
    stoppedBySystem: true,
  });
});

test("settings that the stored row lacks take their defaults", async () => {
  const { store } = await openStore(createFixtureStorage());

  expect(store.getState().settings).toMatchObject({
    backoffOn: false,
    backoffOffer: "notDue",
    dailyPauseOn: false,
    dailyPauseStartMinute: 22 * 60,
    dailyPauseEndMinute: 7 * 60,
  });
});
