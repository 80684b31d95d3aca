import type { FakePhone } from "../fakes/fakePhone";
import { createHandheldMotion, createTableMotion } from "../fakes/motion";
import {
  advanceSeconds,
  createPhone,
  getAppState,
  holdAngle,
  keepScreenOff,
  readStoredRecord,
  startInBackground,
} from "../helpers/phone";

const lowMotion = createHandheldMotion(30);

describe.each<[string, (phone: FakePhone, isActive: boolean) => void]>([
  ["screenOff", ({ device }, isActive) => device.setScreenOn(!isActive)],
  ["locked", ({ device }, isActive) => (device.keyguardLocked = isActive)],
  ["call", ({ device }, isActive) => (device.callActive = isActive)],
  ["covered", ({ device }, isActive) => device.setCovered(isActive)],
  [
    "faceDown",
    ({ device }, isActive) =>
      (device.motion = isActive ? createTableMotion("faceDown") : lowMotion),
  ],
  [
    "stationary",
    ({ device }, isActive) =>
      (device.motion = isActive ? createTableMotion("faceUp") : lowMotion),
  ],
])("sleep reason %s", (sleepReason, setCondition) => {
  async function startSleeping() {
    const phone = await startInBackground();
    await holdAngle(phone, 30, 2);
    setCondition(phone, true);
    await advanceSeconds(phone, 5);
    return phone;
  }

  test("gives no warning and counts no time", async () => {
    const phone = await startSleeping();
    const recordBeforeSleep = readStoredRecord(phone);

    await advanceSeconds(phone, 120);

    expect(getAppState(phone).monitor).toMatchObject({
      status: "sleeping",
      sleepReason,
    });
    expect(phone.notifier.warningCalls).toEqual([]);
    expect(readStoredRecord(phone)).toEqual(recordBeforeSleep);
  });

  test("ends when its condition clears", async () => {
    const phone = await startSleeping();

    setCondition(phone, false);
    await advanceSeconds(phone, 12);

    expect(getAppState(phone).monitor.status).toBe("monitoring");
    expect(phone.notifier.warningCalls).toHaveLength(1);
  });
});

test("sleep lasts until every condition has cleared", async () => {
  const phone = await startInBackground();
  phone.device.motion = createTableMotion("faceDown");
  phone.device.setCovered(true);
  await advanceSeconds(phone, 5);

  await holdAngle(phone, 30, 5);

  expect(getAppState(phone).monitor.sleepReason).toBe("covered");
});

test("8 s low, screen off and screen on needs a fresh 10 s", async () => {
  const phone = await startInBackground();
  await holdAngle(phone, 30, 8);
  await keepScreenOff(phone, 1);

  await holdAngle(phone, 30, 9.9);
  expect(phone.notifier.warningCalls).toEqual([]);

  await holdAngle(phone, 30, 0.3);
  expect(phone.notifier.warningCalls).toHaveLength(1);
});

test.each<[string, (phone: FakePhone) => unknown]>([
  ["the screen is off", ({ device }) => device.setScreenOn(false)],
  ["the phone is locked", ({ device }) => (device.keyguardLocked = true)],
  ["monitoring is paused", ({ notifier }) => notifier.pressAction("pause")],
])("the sensors are disabled while %s", async (_description, enterState) => {
  const phone = await startInBackground();

  await enterState(phone);
  await advanceSeconds(phone, 1);

  expect(phone.device.options?.sensorsEnabled).toBe(false);
});

test("a phone on a table warns when stationarySleepOn is off", async () => {
  const phone = await startInBackground({ stationarySleepOn: false });
  phone.device.motion = createTableMotion("faceUp");

  await advanceSeconds(phone, 11);

  expect(phone.notifier.warningCalls).toHaveLength(1);
});

test("a phone with no proximity sensor monitors and warns", async () => {
  const phone = createPhone();
  phone.device.proximitySensorPresent = false;
  phone.device.setCovered(true);
  await startInBackground({}, phone);

  await holdAngle(phone, 30, 11);

  expect(phone.notifier.warningCalls).toHaveLength(1);
});

test.each<[string, (phone: FakePhone) => void]>([
  ["the screen turns off", ({ device }) => device.setScreenOn(false)],
  ["the phone is covered", ({ device }) => device.setCovered(true)],
])(
  "samples buffered just before %s cause no warning",
  async (_description, startSleep) => {
    const phone = await startInBackground();
    await holdAngle(phone, 30, 2);
    // Leaves a warning due, just after an update. The next update is a second away.
    await holdAngle(phone, 42, 20.1);
    await holdAngle(phone, 10, 0.5);

    startSleep(phone);
    await phone.clock.flushPromises();

    expect(phone.notifier.warningCalls).toEqual([]);
  },
);
