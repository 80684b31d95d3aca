import { compareWeeks, computeTrend, createEmptyRecord } from "../statistics";

function createDays(
  ...rows: [date: string, monitoredSec: number, belowSec: number][]
) {
  return Object.fromEntries(
    rows.map(([date, monitoredSec, belowSec]) => [
      date,
      { ...createEmptyRecord(date), monitoredSec, belowSec },
    ]),
  );
}

test("computeTrend distinguishes a day without monitoring from 0%", () => {
  const days = createDays(
    ["2027-01-05", 60, 60],
    ["2027-01-06", 0, 0],
    ["2027-01-07", 3, 1],
  );

  expect(computeTrend(days, "2027-01-07", 4)).toEqual([
    { date: "2027-01-04", goodPct: null },
    { date: "2027-01-05", goodPct: 0 },
    { date: "2027-01-06", goodPct: null },
    { date: "2027-01-07", goodPct: 67 },
  ]);
});

test("compareWeeks weights days by monitored time", () => {
  const days = createDays(
    ["2026-12-31", 100, 50],
    ["2027-01-01", 100, 100],
    ["2027-01-07", 900, 0],
  );

  expect(compareWeeks(days, "2027-01-07")).toEqual({
    currentPct: 90,
    previousPct: 50,
  });
});

test.each([
  ["2026-12-24", "2027-01-07"],
  ["2026-12-25", "2026-12-31"],
])(
  "compareWeeks is null with records on %s and %s only",
  (firstDate, secondDate) => {
    const days = createDays([firstDate, 100, 0], [secondDate, 100, 0]);

    expect(compareWeeks(days, "2027-01-07")).toBeNull();
  },
);
