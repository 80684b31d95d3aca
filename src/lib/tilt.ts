import {
  FACE_DOWN_DELAY_MS,
  FACE_DOWN_Z_G,
  STATIONARY_MAX_ANGLE_DEG,
  STATIONARY_MAX_DEVIATION_G,
  STATIONARY_WINDOW_MS,
} from "@/src/constants/rules";
import type { Sample, Vector } from "@/src/types/device";
import { computeAngleDeg, filterGravity } from "./angle";

/** The phone's orientation and stillness, derived from an unbroken run of samples. */
export interface Tilt {
  gravity: Vector;
  angleDeg: number;
  faceDownSinceMs: number | null;
  isFaceDown: boolean;
  isStationary: boolean;
  /** The fewest recent raw samples that span `STATIONARY_WINDOW_MS`. */
  windowSamples: Sample[];
}

/** Pass null as `previous` to seed the filter from `sample`. */
export function updateTilt(
  previous: Tilt | null,
  sample: Sample,
  deltaMs: number,
): Tilt {
  const nowMs = sample.elapsedRealtimeMs;
  const gravity = previous
    ? filterGravity(previous.gravity, sample, deltaMs)
    : sample;
  const angleDeg = computeAngleDeg(gravity);
  const faceDownSinceMs =
    gravity.z < FACE_DOWN_Z_G ? (previous?.faceDownSinceMs ?? nowMs) : null;
  const windowSamples = appendToWindow(previous?.windowSamples ?? [], sample);

  return {
    gravity,
    angleDeg,
    faceDownSinceMs,
    isFaceDown:
      faceDownSinceMs !== null && nowMs - faceDownSinceMs >= FACE_DOWN_DELAY_MS,
    isStationary:
      angleDeg < STATIONARY_MAX_ANGLE_DEG &&
      spansWindow(windowSamples[0], sample) &&
      computeDeviationG(windowSamples) < STATIONARY_MAX_DEVIATION_G,
    windowSamples,
  };
}

function appendToWindow(windowSamples: Sample[], sample: Sample): Sample[] {
  const samples = [...windowSamples, sample];
  while (spansWindow(samples[1], sample)) samples.shift();
  return samples;
}

function spansWindow(first: Sample | undefined, last: Sample): boolean {
  return (
    first !== undefined &&
    last.elapsedRealtimeMs - first.elapsedRealtimeMs >= STATIONARY_WINDOW_MS
  );
}

/** Returns sqrt(var x + var y + var z). */
function computeDeviationG(samples: Sample[]): number {
  let sumX = 0;
  let sumY = 0;
  let sumZ = 0;
  let sumOfSquares = 0;
  for (const { x, y, z } of samples) {
    sumX += x;
    sumY += y;
    sumZ += z;
    sumOfSquares += x * x + y * y + z * z;
  }
  const meanMagnitude = Math.hypot(sumX, sumY, sumZ) / samples.length;
  const variance = sumOfSquares / samples.length - meanMagnitude ** 2;
  // Rounding can make the variance of identical samples slightly negative.
  return Math.sqrt(Math.max(variance, 0));
}
