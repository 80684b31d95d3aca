import { HOUR_MS } from "@/src/constants/time";
import { getLocalDate } from "@/src/lib/localTime";
import { listRecords } from "@/src/lib/statistics";
import {
  advanceSeconds,
  createPhone,
  getAppState,
  holdAngle,
  readStoredRecord,
  readStoredRecords,
  startInBackground,
} from "../helpers/phone";

test("Stop stores the monitored time and the time below the threshold", async () => {
  const phone = await startInBackground();
  await holdAngle(phone, 30, 7);
  await holdAngle(phone, 70, 6);

  await phone.notifier.pressAction("stop");

  expect(readStoredRecord(phone)).toMatchObject({
    monitoredSec: 13,
    belowSec: 7,
  });
});

test("screen-off stores the pending time", async () => {
  const phone = await startInBackground();
  await holdAngle(phone, 70, 12.5);

  phone.device.setScreenOn(false);
  await phone.clock.flushPromises();

  expect(readStoredRecord(phone).monitoredSec).toBe(12);
});

test.each([0, 24, 49, 74])(
  "a kill %i s after a warning loses at most 30 s and no warning",
  async (delaySec) => {
    const phone = await startInBackground();
    await holdAngle(phone, 30, 10.1);
    await holdAngle(phone, 70, delaySec);

    phone.killProcess();

    expect(readStoredRecord(phone).warningCount).toBe(1);
    expect(
      10.1 + delaySec - readStoredRecord(phone).monitoredSec,
    ).toBeLessThanOrEqual(30);
  },
);

test("23:59 to 00:01 records 60 s on each date", async () => {
  const phone = await startInBackground(
    {},
    createPhone("2027-01-07T23:59:00Z"),
  );

  await holdAngle(phone, 70, 120);
  await phone.notifier.pressAction("stop");

  expect(readStoredRecords(phone)).toMatchObject([
    { date: "2027-01-07", monitoredSec: 60 },
    { date: "2027-01-08", monitoredSec: 60 },
  ]);
});

test("moving the wall clock changes neither the recorded time nor the warnings", async () => {
  const phone = await startInBackground();

  for (const shiftMs of [HOUR_MS, -HOUR_MS]) {
    await holdAngle(phone, 30, 4);
    phone.clock.shiftWallClock(shiftMs);
    await holdAngle(phone, 30, 4);
    await holdAngle(phone, 70, 52);
  }
  await phone.notifier.pressAction("stop");

  expect(readStoredRecords(phone)).toMatchObject([
    { monitoredSec: 120, warningCount: 0 },
  ]);
});

test("a time zone change back to a recorded date adds to that record", async () => {
  const phone = await startInBackground(
    {},
    createPhone("2027-01-07T22:00:00Z"),
  );

  for (const utcOffsetMinutes of [0, 180, 0]) {
    phone.clock.utcOffsetMinutes = utcOffsetMinutes;
    await holdAngle(phone, 70, 60);
  }
  await phone.notifier.pressAction("stop");

  expect(readStoredRecords(phone)).toMatchObject([
    { date: "2027-01-07", monitoredSec: 120 },
    { date: "2027-01-08", monitoredSec: 60 },
  ]);
});

test.each([
  {
    hourCount: 23,
    startIsoTime: "2027-03-27T22:59:00Z",
    initialOffsetMinutes: 60,
    finalOffsetMinutes: 120,
    dates: ["2027-03-27", "2027-03-28", "2027-03-29"],
  },
  {
    hourCount: 25,
    startIsoTime: "2027-10-30T21:59:00Z",
    initialOffsetMinutes: 120,
    finalOffsetMinutes: 60,
    dates: ["2027-10-30", "2027-10-31", "2027-11-01"],
  },
])(
  "a $hourCount-hour day has the right total and appears once in the 7-day list",
  async ({
    hourCount,
    startIsoTime,
    initialOffsetMinutes,
    finalOffsetMinutes,
    dates,
  }) => {
    const phone = createPhone(startIsoTime);
    phone.clock.utcOffsetMinutes = initialOffsetMinutes;
    await startInBackground({}, phone);

    await advanceSeconds(phone, 60 + 2 * 3600);
    phone.clock.utcOffsetMinutes = finalOffsetMinutes;
    await advanceSeconds(phone, (hourCount - 2) * 3600 + 60);
    await phone.notifier.pressAction("stop");

    const records = listRecords(
      getAppState(phone).records.days,
      getLocalDate(phone.clock),
      7,
    );
    expect(records.map(({ date }) => date)).toEqual(dates);
    expect(records.map(({ monitoredSec }) => monitoredSec)).toEqual([
      60,
      hourCount * 3600,
      60,
    ]);
  },
);
