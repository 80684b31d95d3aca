import type { Vector } from "@/src/types/device";

/** The accelerometer reading at a monotonic time. */
export type Motion = (elapsedRealtimeMs: number) => Vector;

const TREMOR_AMPLITUDE_G = 0.012;

/** A phone held at `angleDeg`, with a deterministic hand tremor above the stationary limit. */
export function createHandheldMotion(
  angleDeg: number,
  orientation: "portrait" | "landscape" = "portrait",
): Motion {
  const angleRad = (angleDeg * Math.PI) / 180;
  const x = orientation === "landscape" ? Math.sin(angleRad) : 0;
  const y = orientation === "portrait" ? Math.sin(angleRad) : 0;
  const z = Math.cos(angleRad);
  return (timeMs) => ({
    x: x + TREMOR_AMPLITUDE_G * Math.sin(timeMs / 37),
    y: y + TREMOR_AMPLITUDE_G * Math.sin(timeMs / 41),
    z: z + TREMOR_AMPLITUDE_G * Math.sin(timeMs / 47),
  });
}

export function createTableMotion(side: "faceUp" | "faceDown"): Motion {
  return () => ({ x: 0, y: 0, z: side === "faceUp" ? 1 : -1 });
}
