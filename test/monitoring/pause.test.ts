import {
  advanceSeconds,
  createPhone,
  getAppState,
  holdAngle,
  keepScreenOff,
  readStoredRecord,
  startInBackground,
} from "../helpers/phone";

test("a second Pause extends the pause to 15 minutes from then", async () => {
  const phone = await startInBackground();
  await phone.notifier.pressAction("pause");
  await advanceSeconds(phone, 10 * 60);

  await phone.notifier.pressAction("pause");

  expect(getAppState(phone).monitor.pausedUntil).toBe(
    "2027-01-07T12:25:00.000Z",
  );
});

test("Pause 15 min does not shorten a 1 hour pause", async () => {
  const phone = await startInBackground();
  await phone.launchProcess().controller.pauseMonitoring("oneHour");

  await phone.notifier.pressAction("pause");

  expect(phone.notifier.persistent?.text).toBe("Paused until 13:00");
});

test("a pause counts no time", async () => {
  const phone = await startInBackground();
  await holdAngle(phone, 70, 10);
  await phone.notifier.pressAction("pause");

  await holdAngle(phone, 30, 120);
  await phone.notifier.pressAction("stop");

  expect(readStoredRecord(phone)).toMatchObject({
    monitoredSec: 10,
    belowSec: 0,
  });
});

test("a pause survives locking and unlocking", async () => {
  const phone = await startInBackground();
  await phone.notifier.pressAction("pause");

  phone.device.keyguardLocked = true;
  await keepScreenOff(phone, 60);
  phone.device.keyguardLocked = false;
  await advanceSeconds(phone, 2);

  expect(getAppState(phone).monitor.status).toBe("paused");
});

test("a pause that expires with the screen off has ended when the screen turns on", async () => {
  const phone = await startInBackground();
  await phone.notifier.pressAction("pause");

  await keepScreenOff(phone, 20 * 60);

  expect(phone.notifier.persistent?.text).toBe("Monitoring posture");
});

test("Pause removes a displayed warning", async () => {
  const phone = await startInBackground();
  await holdAngle(phone, 30, 11);

  await phone.notifier.pressAction("pause");

  expect(phone.notifier.displayedWarning).toBeNull();
});

describe("the daily pause from 22:00 to 07:00", () => {
  async function enterScheduledPause() {
    const phone = await startInBackground(
      { dailyPauseOn: true },
      createPhone("2027-01-07T21:59:58Z"),
    );
    await advanceSeconds(phone, 2);
    return phone;
  }

  test("starts on its own", async () => {
    const phone = await enterScheduledPause();

    expect(phone.notifier.persistent).toEqual({
      text: "Paused until 07:00",
      actions: ["resume", "pause", "stop"],
    });
  });

  test("is skipped by Resume", async () => {
    const phone = await enterScheduledPause();

    await phone.notifier.pressAction("resume");
    await keepScreenOff(phone, 5 * 3600);

    expect(getAppState(phone).monitor.status).toBe("monitoring");
  });

  test("returns the night after it was skipped", async () => {
    const phone = await enterScheduledPause();
    await phone.notifier.pressAction("resume");

    await keepScreenOff(phone, 24 * 3600);

    expect(getAppState(phone).monitor.status).toBe("paused");
  });
});

test("an expired pause does not return when the clock is set back", async () => {
  const phone = await startInBackground();
  await phone.notifier.pressAction("pause");
  await keepScreenOff(phone, 20 * 60);

  phone.clock.shiftWallClock(-3_600_000);
  await advanceSeconds(phone, 1);

  expect(getAppState(phone).monitor.status).toBe("monitoring");
});
