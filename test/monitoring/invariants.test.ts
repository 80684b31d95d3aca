import * as fc from "fast-check";
import { INTERVAL_OPTIONS_SEC } from "@/src/constants/rules";
import { HOUR_MS, SECOND_MS } from "@/src/constants/time";
import type { FakePhone } from "../fakes/fakePhone";
import { createTableMotion } from "../fakes/motion";
import {
  changeSettings,
  createPhone,
  getAppState,
  holdAngle,
  readStoredEvents,
  readStoredRecords,
  startInBackground,
} from "../helpers/phone";

const SEED = 20270107;
const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 100);
const TIMEOUT_MS = SEQUENCE_COUNT * SECOND_MS;

interface Step {
  apply: (phone: FakePhone) => unknown;
  toString: () => string;
}

function defineStep<Value>(
  name: string,
  values: fc.Arbitrary<Value>,
  apply: (phone: FakePhone, value: Value) => unknown,
  weight = 1,
) {
  const arbitrary = values.map((value): Step => ({
    apply: (phone) => apply(phone, value),
    toString: () => `${name}(${JSON.stringify(value)})`,
  }));
  return { arbitrary, weight };
}

const noValue = fc.constant(null);
const tiltValues = fc.record({
  angleDeg: fc.integer({ min: 0, max: 65 }),
  halfSeconds: fc.integer({ min: 1, max: 90 }),
});
const settingsValues = fc.record(
  {
    thresholdDeg: fc.integer({ min: 20, max: 60 }),
    intervalSec: fc.constantFrom(...INTERVAL_OPTIONS_SEC),
    backoffOn: fc.boolean(),
    overlayOn: fc.boolean(),
    dailyPauseOn: fc.boolean(),
  },
  { requiredKeys: [] },
);

const steps = fc.oneof(
  defineStep(
    "tilt",
    tiltValues,
    (phone, { angleDeg, halfSeconds }) =>
      holdAngle(phone, angleDeg, halfSeconds / 2),
    12,
  ),
  defineStep("table", fc.constantFrom("faceUp", "faceDown"), (phone, side) => {
    phone.device.motion = createTableMotion(side);
    return phone.clock.advanceTime(4300);
  }),
  defineStep(
    "screenOn",
    fc.constantFrom(true, true, false),
    (phone, isOn) => phone.device.setScreenOn(isOn),
    3,
  ),
  defineStep(
    "covered",
    fc.constantFrom(false, false, true),
    (phone, isCovered) => phone.device.setCovered(isCovered),
    2,
  ),
  defineStep("start", noValue, (phone) => startInBackground({}, phone), 4),
  defineStep(
    "action",
    fc.constantFrom("pause", "resume", "stop"),
    (phone, action) => phone.notifier.emitEvent(action),
    3,
  ),
  defineStep("settings", settingsValues, changeSettings, 2),
  defineStep(
    "shiftClockHours",
    fc.integer({ min: -48, max: 48 }),
    (phone, hours) => phone.clock.shiftWallClock(hours * HOUR_MS),
  ),
  defineStep(
    "utcOffset",
    fc.constantFrom(-480, 0, 345, 780),
    (phone, minutes) => (phone.clock.utcOffsetMinutes = minutes),
  ),
  defineStep("kill", noValue, (phone) => phone.killProcess()),
);

/** Records the app's state at each warning. Asserting inside the call would only reach the error reporter. */
function observeWarnings(phone: FakePhone) {
  const warnings: { status: string; gapMs: number; intervalMs: number }[] = [];
  const showWarning = phone.notifier.showWarning.bind(phone.notifier);
  phone.notifier.showWarning = (options) => {
    const { monitor, settings } = getAppState(phone);
    const previousWarningMs =
      phone.notifier.warningCalls.at(-1)?.elapsedRealtimeMs ?? -Infinity;
    warnings.push({
      status: monitor.status,
      gapMs: phone.clock.elapsedRealtimeMs - previousWarningMs,
      intervalMs: settings.intervalSec * SECOND_MS,
    });
    return showWarning(options);
  };
  return warnings;
}

async function runSequence(sequence: Step[]) {
  const phone = createPhone("2027-01-07T23:58:00Z");
  phone.overlay.permissionGranted = true;
  const warnings = observeWarnings(phone);
  await startInBackground({}, phone);
  for (const step of sequence) {
    await step.apply(phone);
    await phone.clock.flushPromises();
  }
  await phone.notifier.emitEvent("stop");
  // Releases redux-persist's pending timers, which would keep every sequence's store in memory.
  jest.clearAllTimers();
  return { phone, warnings };
}

function expectConsistentRecords(phone: FakePhone) {
  const records = readStoredRecords(phone);
  const monitoredSec = records.reduce(
    (sum, record) => sum + record.monitoredSec,
    0,
  );
  const warningCount = records.reduce(
    (sum, record) => sum + record.warningCount,
    0,
  );

  // The schema drops a record unless 0 ≤ belowSec ≤ monitoredSec, so this comparison checks those bounds too.
  expect(records).toEqual(Object.values(getAppState(phone).records.days));
  expect(monitoredSec * SECOND_MS).toBeLessThanOrEqual(
    phone.clock.elapsedRealtimeMs,
  );
  expect(warningCount).toBe(phone.notifier.warningCalls.length);
  expect(
    Math.abs(warningCount - readStoredEvents(phone).length),
  ).toBeLessThanOrEqual(phone.killCount);
}

function expectNothingRunning({ device, notifier, overlay }: FakePhone) {
  expect(device.options).toBeNull();
  expect(notifier.isServiceRunning).toBe(false);
  expect(notifier.isWatchdogScheduled).toBe(false);
  expect(notifier.persistent).toBeNull();
  expect(notifier.displayedWarning).toBeNull();
  expect(overlay.displayedMessage).toBeNull();
}

test(
  "random event sequences keep the monitoring invariants",
  async () => {
    let totalWarningCount = 0;
    const property = fc.asyncProperty(
      fc.array(steps, { maxLength: 50, size: "max" }),
      async (sequence) => {
        const { phone, warnings } = await runSequence(sequence);

        for (const { status, gapMs, intervalMs } of warnings) {
          expect(status).toBe("monitoring");
          expect(gapMs).toBeGreaterThanOrEqual(intervalMs);
        }
        expectConsistentRecords(phone);
        expectNothingRunning(phone);
        expect(phone.errorReporter.errors).toEqual([]);
        totalWarningCount += warnings.length;
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT });

    // Guards against a generator that no longer reaches the warning path.
    expect(totalWarningCount).toBeGreaterThan(SEQUENCE_COUNT);
  },
  TIMEOUT_MS,
);
