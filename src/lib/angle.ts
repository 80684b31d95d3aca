import {
  FILTER_ALPHA,
  SAMPLE_PERIOD_MS,
  SLIGHTLY_LOW_BAND_DEG,
  UPRIGHT_DEG,
} from "@/src/constants/rules";
import type { Vector } from "@/src/types/device";
import type { Band } from "@/src/types/model";

/** Returns the screen's angle from flat (0) to upright (90), in portrait and landscape alike. */
export function computeAngleDeg({ x, y, z }: Vector): number {
  const angleDeg = (Math.atan2(Math.hypot(x, y), z) * 180) / Math.PI;
  return Math.min(angleDeg, UPRIGHT_DEG);
}

/** Low-pass filter. Its alpha scales with `deltaMs`, so the response time is independent of the sample rate. */
export function filterGravity(
  gravity: Vector,
  sample: Vector,
  deltaMs: number,
): Vector {
  const alpha = 1 - (1 - FILTER_ALPHA) ** (deltaMs / SAMPLE_PERIOD_MS);
  return {
    x: gravity.x + alpha * (sample.x - gravity.x),
    y: gravity.y + alpha * (sample.y - gravity.y),
    z: gravity.z + alpha * (sample.z - gravity.z),
  };
}

export function getBand(angleDeg: number, thresholdDeg: number): Band {
  if (angleDeg < thresholdDeg) return "lookingDown";
  if (angleDeg < thresholdDeg + SLIGHTLY_LOW_BAND_DEG) return "slightlyLow";
  return "good";
}
