import {
  endPause,
  extendPause,
  getPauseEndEpochMs,
  INITIAL_PAUSE_STATE,
} from "../pause";

const nightSchedule = {
  dailyPauseOn: true,
  dailyPauseStartMinute: 22 * 60,
  dailyPauseEndMinute: 7 * 60,
};
const daySchedule = {
  dailyPauseOn: true,
  dailyPauseStartMinute: 9 * 60,
  dailyPauseEndMinute: 17 * 60,
};
const noSchedule = { ...nightSchedule, dailyPauseOn: false };

/** `dayAndTime` is a UTC time in January 2027, such as "07T12:00". */
function createClock(dayAndTime: string, utcOffsetMinutes = 0) {
  return { epochMs: Date.parse(`2027-01-${dayAndTime}Z`), utcOffsetMinutes };
}

function formatPauseEnd(...parameters: Parameters<typeof getPauseEndEpochMs>) {
  const epochMs = getPauseEndEpochMs(...parameters);
  return epochMs === null ? null : new Date(epochMs).toISOString().slice(8, 16);
}

test.each([
  ["fifteenMinutes", "07T12:00", "07T12:15"],
  ["oneHour", "07T23:30", "08T00:30"],
  ["untilTomorrow", "07T12:00", "08T06:00"],
  ["untilTomorrow", "08T01:00", "08T06:00"],
  ["untilTomorrow", "08T06:00", "09T06:00"],
] as const)("the pause %s from %s ends at %s", (duration, now, expectedEnd) => {
  const state = extendPause(INITIAL_PAUSE_STATE, duration, createClock(now));

  expect(formatPauseEnd(state, noSchedule, createClock(now))).toBe(expectedEnd);
});

test("a pause until tomorrow ends at 06:00 local time after the UTC offset changes", () => {
  const state = extendPause(
    INITIAL_PAUSE_STATE,
    "untilTomorrow",
    createClock("07T20:00", 60),
  );

  expect(formatPauseEnd(state, noSchedule, createClock("08T02:00", 120))).toBe(
    "08T04:00",
  );
});

test("a wall clock set back by days ends a pause instead of prolonging it", () => {
  const state = extendPause(
    INITIAL_PAUSE_STATE,
    "fifteenMinutes",
    createClock("07T12:00"),
  );

  expect(formatPauseEnd(state, noSchedule, createClock("01T12:00"))).toBeNull();
});

test.each([
  ["07T21:59", null],
  ["07T22:00", "08T07:00"],
  ["08T06:59", "08T07:00"],
  ["08T07:00", null],
])("a schedule across midnight at %s ends at %s", (now, expectedEnd) => {
  expect(
    formatPauseEnd(INITIAL_PAUSE_STATE, nightSchedule, createClock(now)),
  ).toBe(expectedEnd);
});

test.each([
  ["07T08:59", null],
  ["07T09:00", "07T17:00"],
  ["07T17:00", null],
])("a schedule within one day at %s ends at %s", (now, expectedEnd) => {
  expect(
    formatPauseEnd(INITIAL_PAUSE_STATE, daySchedule, createClock(now)),
  ).toBe(expectedEnd);
});

test("a requested pause that runs into a scheduled period lasts to the period's end", () => {
  const state = extendPause(
    INITIAL_PAUSE_STATE,
    "oneHour",
    createClock("07T21:30"),
  );

  expect(formatPauseEnd(state, nightSchedule, createClock("07T21:30"))).toBe(
    "08T07:00",
  );
});

test("resuming before a scheduled period does not skip it", () => {
  const state = endPause(nightSchedule, createClock("07T21:30"));

  expect(formatPauseEnd(state, nightSchedule, createClock("07T22:00"))).toBe(
    "08T07:00",
  );
});

test("a requested pause inside a skipped period keeps its own length", () => {
  const clock = createClock("07T23:00");
  const state = extendPause(
    endPause(nightSchedule, clock),
    "fifteenMinutes",
    clock,
  );

  expect(formatPauseEnd(state, nightSchedule, clock)).toBe("07T23:15");
});
