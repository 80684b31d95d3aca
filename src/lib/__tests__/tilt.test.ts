import type { Vector } from "@/src/types/device";
import { updateTilt, type Tilt } from "../tilt";

/** Feeds samples at 10 Hz whose x alternates between plus and minus `noiseG`. */
function computeTilt(
  { y, z }: Omit<Vector, "x">,
  durationMs: number,
  noiseG = 0,
) {
  let tilt: Tilt | null = null;
  for (let timeMs = 0; timeMs <= durationMs; timeMs += 100) {
    const x = timeMs % 200 === 0 ? noiseG : -noiseG;
    tilt = updateTilt(tilt, { elapsedRealtimeMs: timeMs, x, y, z }, 100);
  }
  return tilt;
}

test.each([
  [-0.71, 1900, false],
  [-0.71, 2000, true],
  [-0.69, 5000, false],
])("z = %d g for %i ms gives isFaceDown %s", (z, durationMs, expected) => {
  expect(computeTilt({ y: 0.7, z }, durationMs)?.isFaceDown).toBe(expected);
});

test.each([
  [0.007, 2900, false],
  [0.007, 3000, true],
  [0.009, 5000, false],
])(
  "a flat phone with %d g of noise for %i ms gives isStationary %s",
  (noiseG, durationMs, expected) => {
    expect(computeTilt({ y: 0, z: 1 }, durationMs, noiseG)?.isStationary).toBe(
      expected,
    );
  },
);

test("a motionless phone above 10° is not stationary", () => {
  expect(computeTilt({ y: 0.19, z: 0.98 }, 5000)?.isStationary).toBe(false);
});
