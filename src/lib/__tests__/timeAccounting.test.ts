import { addSpans, extractWholeSeconds } from "../timeAccounting";

function createClock(isoTime: string) {
  return {
    epochMs: Date.parse(isoTime),
    utcOffsetMinutes: 0,
    elapsedRealtimeMs: 10_000,
  };
}

test("a span across midnight is split between the two dates", () => {
  const spans = [{ endMs: 10_000, durationMs: 4000, angleDeg: 30 }];

  const pendingTime = addSpans(
    new Map(),
    spans,
    createClock("2027-01-08T00:00:01Z"),
    40,
  );

  expect(extractWholeSeconds(pendingTime).increments).toEqual([
    { date: "2027-01-07", monitoredSec: 3, belowSec: 3 },
    { date: "2027-01-08", monitoredSec: 1, belowSec: 1 },
  ]);
});

test("fractions of a second carry over to the next flush", () => {
  const spans = [{ endMs: 10_000, durationMs: 1500, angleDeg: 70 }];
  const clock = createClock("2027-01-07T12:00:00Z");
  const { remainder } = extractWholeSeconds(
    addSpans(new Map(), spans, clock, 40),
  );

  const { increments } = extractWholeSeconds(
    addSpans(remainder, spans, clock, 40),
  );

  expect(increments).toEqual([
    { date: "2027-01-07", monitoredSec: 2, belowSec: 0 },
  ]);
});
