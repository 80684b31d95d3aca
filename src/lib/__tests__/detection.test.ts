import type { Sample } from "@/src/types/device";
import { INITIAL_DETECTION_STATE, processUpdate } from "../detection";

function createLowSample(elapsedRealtimeMs: number): Sample {
  return { elapsedRealtimeMs, x: 0, y: 0.5, z: 0.87 };
}

function processSamples(samples: Sample[], elapsedRealtimeMs: number) {
  const update = {
    samples,
    elapsedRealtimeMs,
    epochMs: 0,
    utcOffsetMinutes: 0,
    screenOn: true,
    keyguardLocked: false,
    proximityNear: false,
    callActive: false,
    doNotDisturbOn: false,
  };
  const settings = {
    thresholdDeg: 40,
    intervalSec: 5,
    backoffOn: false,
    stationarySleepOn: true,
  } as const;
  return processUpdate(INITIAL_DETECTION_STATE, update, settings, true);
}

test.each([
  ["NaN", { y: NaN }],
  ["Infinity", { z: Infinity }],
  ["all zeros", { x: 0, y: 0, z: 0 }],
  ["an earlier timestamp", { elapsedRealtimeMs: 50, y: 1, z: 0 }],
  ["a future timestamp", { elapsedRealtimeMs: 1e9 }],
  ["a NaN timestamp", { elapsedRealtimeMs: NaN }],
])("a sample with %s is ignored", (_description, invalidFields) => {
  const invalidSample = { ...createLowSample(200), ...invalidFields };

  const result = processSamples(
    [createLowSample(100), invalidSample, createLowSample(300)],
    300,
  );

  expect(result).toEqual(
    processSamples([createLowSample(100), createLowSample(300)], 300),
  );
});

describe("a gap of over 5 s between samples", () => {
  const result = processSamples(
    [createLowSample(100), { elapsedRealtimeMs: 5200, x: 0, y: 0, z: 1 }],
    5200,
  );

  test("is not counted", () => {
    expect(result.monitoredSpans.map((span) => span.durationMs)).toEqual([
      100, 0,
    ]);
  });

  test("restarts the warning interval", () => {
    expect(result.state.warningState.belowSinceMs).toBe(5200);
    expect(result.warningSpan).toBeNull();
  });

  test("seeds the filter again", () => {
    expect(result.state.tilt?.angleDeg).toBe(0);
  });
});

test("the 2 s before face-down sleep are not counted", () => {
  const result = processSamples(
    [{ elapsedRealtimeMs: 100, x: 0, y: 0, z: -1 }],
    100,
  );

  expect(result.monitoredSpans).toEqual([]);
});
