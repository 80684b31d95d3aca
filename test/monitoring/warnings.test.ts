import { createHandheldMotion } from "../fakes/motion";
import {
  advanceSeconds,
  changeSettings,
  holdAngle,
  keepScreenOff,
  readStoredEvents,
  readStoredRecord,
  startInBackground,
} from "../helpers/phone";

test("a warning, a storage write and a pause expiry need no React tree and no JS timer", async () => {
  const jsClockStartMs = jest.now();
  const phone = await startInBackground();

  await holdAngle(phone, 30, 11);
  await phone.notifier.pressAction("pause");
  await holdAngle(phone, 70, 15 * 60 + 1);

  expect(jest.now()).toBe(jsClockStartMs);
  expect(phone.notifier.warningCalls).toHaveLength(1);
  expect(readStoredRecord(phone).warningCount).toBe(1);
  expect(phone.notifier.persistent?.text).toBe(
    "Monitoring posture – angle 70°",
  );
});

test.each([
  [75, 0],
  [30, 6],
])(
  "a minute at %i° in landscape gives %i warnings",
  async (angleDeg, expectedCount) => {
    const phone = await startInBackground();
    phone.device.motion = createHandheldMotion(angleDeg, "landscape");

    await advanceSeconds(phone, 61);

    expect(phone.notifier.warningCalls).toHaveLength(expectedCount);
  },
);

test("2 s at 30°, then minutes at 42°, never warns", async () => {
  const phone = await startInBackground();

  await holdAngle(phone, 30, 2);
  await holdAngle(phone, 42, 300);

  expect(phone.notifier.warningCalls).toEqual([]);
});

test("background warnings arrive one full interval apart, with no batching delay", async () => {
  const phone = await startInBackground();

  await holdAngle(phone, 30, 35);

  // The first sample arrives at 100 ms.
  expect(
    phone.notifier.warningCalls.map((call) => call.elapsedRealtimeMs),
  ).toEqual([10_100, 20_100, 30_100]);
});

test("a warning writes a WarningEvent", async () => {
  const phone = await startInBackground();

  await holdAngle(phone, 30, 11);

  const [event] = readStoredEvents(phone);
  expect(event).toMatchObject({
    date: "2027-01-07",
    at: Date.parse("2027-01-07T12:00:10.100Z"),
    angleDeg: 30,
    channel: "notification",
  });
  expect(event?.id).toMatch(/^[0-9a-f-]{36}$/);
});

test("a silent warning is still a heads-up notification", async () => {
  const phone = await startInBackground({ soundOn: false, vibrationOn: false });

  await holdAngle(phone, 30, 11);

  expect(phone.notifier.displayedWarning).toEqual({
    headsUp: true,
    soundOn: false,
    vibrationOn: false,
  });
});

test("a settings change reaches a running monitor within 1 s", async () => {
  const phone = await startInBackground({ intervalSec: 30 });
  await holdAngle(phone, 30, 8);

  await changeSettings(phone, { intervalSec: 5 });
  await advanceSeconds(phone, 1);

  expect(phone.notifier.warningCalls).toHaveLength(1);
});

describe("backoff", () => {
  /** Leaves the next delay at 80 s. */
  async function ignoreThreeWarnings() {
    const phone = await startInBackground({ backoffOn: true });
    await holdAngle(phone, 30, 71);
    expect(phone.notifier.warningCalls).toHaveLength(3);
    return phone;
  }

  test("survives sleep", async () => {
    const phone = await ignoreThreeWarnings();

    await keepScreenOff(phone, 600);
    await holdAngle(phone, 30, 79);

    expect(phone.notifier.warningCalls).toHaveLength(3);
  });

  test("resets after a pause", async () => {
    const phone = await ignoreThreeWarnings();

    await phone.notifier.pressAction("pause");
    await phone.notifier.pressAction("resume");
    await holdAngle(phone, 30, 11);

    expect(phone.notifier.warningCalls).toHaveLength(4);
  });

  test("resets after a stop", async () => {
    const phone = await ignoreThreeWarnings();

    await phone.notifier.pressAction("stop");
    await startInBackground({}, phone);
    await holdAngle(phone, 30, 11);

    expect(phone.notifier.warningCalls).toHaveLength(4);
  });
});
