import { formatShareText, formatWeekComparison } from "../recordText";

test.each([
  [6, "6 warnings"],
  [1, "1 warning"],
  [0, "0 warnings"],
])(
  "the share text for a count of %i ends with %s",
  (warningCount, expectedEnding) => {
    const record = {
      date: "2027-01-07",
      monitoredSec: 7500,
      belowSec: 975,
      warningCount,
      updatedAt: 0,
    };

    expect(formatShareText(record)).toBe(
      `Today: 2h 05m monitored, 87% good posture, ${expectedEnding}.`,
    );
  },
);

test.each([
  [79, "up 1 point from"],
  [85, "down 5 points from"],
  [80, "the same as"],
])("80%% after %i%% is %s the week before", (previousPct, expectedChange) => {
  expect(formatWeekComparison({ currentPct: 80, previousPct })).toBe(
    `80% good posture in the last 7 days, ${expectedChange} the 7 days before.`,
  );
});
