import { applyWarningRule, INITIAL_WARNING_STATE } from "../warningRule";

/** Applies the rule once a second, from second 0, and returns the seconds at which it warns. */
function listWarningTimes(
  backoffOn: boolean,
  ...runs: [angleDeg: number, sampleCount: number][]
) {
  const anglesDeg = runs.flatMap(([angleDeg, sampleCount]) =>
    Array<number>(sampleCount).fill(angleDeg),
  );
  const warningTimesSec: number[] = [];
  let state = INITIAL_WARNING_STATE;
  for (const [timeSec, angleDeg] of anglesDeg.entries()) {
    const span = { endMs: timeSec * 1000, durationMs: 1000, angleDeg };
    const result = applyWarningRule(state, span, {
      thresholdDeg: 40,
      intervalSec: 10,
      backoffOn,
    });
    state = result.state;
    if (result.shouldWarn) warningTimesSec.push(timeSec);
  }
  return warningTimesSec;
}

test("twenty minutes at 30° warns 120 times", () => {
  expect(listWarningTimes(false, [30, 1201])).toHaveLength(120);
});

test("an angle equal to the threshold never warns", () => {
  expect(listWarningTimes(false, [40, 60])).toEqual([]);
});

test("an angle within the hysteresis keeps belowSince", () => {
  expect(listWarningTimes(false, [30, 6], [42.9, 2], [30, 6])).toEqual([10]);
});

test("an angle at the threshold + 3° clears belowSince", () => {
  expect(listWarningTimes(false, [30, 6], [43, 2], [30, 11])).toEqual([18]);
});

describe("with backoff", () => {
  test("the delay doubles up to 5 minutes", () => {
    expect(listWarningTimes(true, [30, 1201])).toEqual([
      10, 30, 70, 150, 310, 610, 910,
    ]);
  });

  test("30 s at the threshold or above restores the interval", () => {
    expect(listWarningTimes(true, [30, 31], [60, 30], [30, 11])).toEqual([
      10, 30, 71,
    ]);
  });

  test("29 s above the threshold keeps the longer delay", () => {
    expect(listWarningTimes(true, [30, 31], [60, 29], [30, 41])).toEqual([
      10, 30, 100,
    ]);
  });
});
