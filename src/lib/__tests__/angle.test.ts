import { computeAngleDeg, filterGravity, getBand } from "../angle";

test.each([
  ["flat", { x: 0, y: 0, z: 1 }, 0],
  ["portrait", { x: 0, y: 0.5, z: Math.sqrt(0.75) }, 30],
  ["landscape", { x: -0.5, y: 0, z: Math.sqrt(0.75) }, 30],
  ["upright", { x: 0, y: 1, z: 0 }, 90],
  ["overhead", { x: 0, y: 0.8, z: -0.6 }, 90],
])(
  "computeAngleDeg of a %s phone at %j is %i",
  (_pose, gravity, expectedDeg) => {
    expect(computeAngleDeg(gravity)).toBeCloseTo(expectedDeg);
  },
);

describe("filterGravity", () => {
  const flat = { x: 0, y: 0, z: 1 };
  const upright = { x: 0, y: 1, z: 0 };

  test("has an alpha of 0.2 at 10 Hz", () => {
    expect(filterGravity(flat, upright, 100).y).toBeCloseTo(0.2);
  });

  test("has the same response time at 20 Hz", () => {
    expect(
      filterGravity(filterGravity(flat, upright, 50), upright, 50).y,
    ).toBeCloseTo(0.2);
  });
});

test.each([
  [39.9, "lookingDown"],
  [40, "slightlyLow"],
  [49.9, "slightlyLow"],
  [50, "good"],
])("getBand of %d° with a threshold of 40° is %s", (angleDeg, expectedBand) => {
  expect(getBand(angleDeg, 40)).toBe(expectedBand);
});
