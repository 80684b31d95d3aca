import { UPRIGHT_DEG } from "@/src/constants/rules";

export interface Point {
  x: number;
  y: number;
}

/** The coordinate system that the dial, the needle and the giraffe share. */
export const CANVAS = { width: 280, height: 336 };
export const DIAL_CENTER: Point = { x: 140, y: 314 };
export const DIAL_RADIUS = 136;
/** Hidden behind the dial. */
export const NECK_BASE: Point = { x: 172, y: 198 };

/** The dial runs from 0° on the left to 90° on the right. */
export function getDialPoint(angleDeg: number, radius: number): Point {
  const sweepRad = (angleDeg / UPRIGHT_DEG) * Math.PI;
  return {
    x: DIAL_CENTER.x - radius * Math.cos(sweepRad),
    y: DIAL_CENTER.y - radius * Math.sin(sweepRad),
  };
}

export function createArcPath(
  startDeg: number,
  endDeg: number,
  radius: number,
): string {
  const start = getDialPoint(startDeg, radius);
  const end = getDialPoint(endDeg, radius);
  return `M${start.x} ${start.y}A${radius} ${radius} 0 0 1 ${end.x} ${end.y}`;
}
