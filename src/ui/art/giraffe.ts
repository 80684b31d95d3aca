// The one drawing of the mascot, as SVG path data. The app and the asset generator both render it.
//
// The giraffe faces left. Its neck is a chain of segments. Each part has its origin at its lower
// joint, and the next joint is NECK_SEGMENT_LENGTH above it.
import type { Band } from "@/src/types/model";

export interface Shape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  transform?: string;
}

export interface Bounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

export const GIRAFFE_COLORS = {
  coat: "#F7B13C",
  shade: "#E0922A",
  patch: "#B5621F",
  hair: "#A8561A",
  muzzle: "#FBD9A2",
  blush: "#F2865A",
  ink: "#3A2008",
  highlight: "#FFFFFF",
  backdrop: "#4A2A10",
};

export const NECK_SEGMENT_LENGTH = 24;
/** Rotation of each neck joint, and of the head, when the giraffe droops fully. */
export const NECK_JOINT_DROOP_DEG = -15;
export const HEAD_DROOP_DEG = 40;

export const NECK_SEGMENT_BOUNDS: Bounds = {
  left: -20,
  top: -44,
  width: 46,
  height: 46,
};
export const HEAD_BOUNDS: Bounds = {
  left: -58,
  top: -76,
  width: 106,
  height: 96,
};

const { coat, shade, patch, hair, muzzle, blush, ink, highlight } =
  GIRAFFE_COLORS;

function createEllipse(
  centerX: number,
  centerY: number,
  radiusX: number,
  radiusY: number,
  fill: string,
): Shape {
  const halfArc = `a${radiusX} ${radiusY} 0 1 0`;
  return {
    d: `M${centerX - radiusX} ${centerY}${halfArc} ${2 * radiusX} 0${halfArc} ${-2 * radiusX} 0Z`,
    fill,
  };
}

function createLine(d: string, stroke: string, strokeWidth: number): Shape {
  return { d, fill: "none", stroke, strokeWidth };
}

/** The stroke rounds the polygon's corners. */
function createPatch(d: string): Shape {
  return { d, fill: patch, stroke: patch, strokeWidth: 4 };
}

/** The rounded top fills the wedge that opens when the next joint rotates. */
function createNeckSegment(patchPath: string, index: number): Shape[] {
  const bottom = 19 - index;
  const top = bottom - 1;
  const length = NECK_SEGMENT_LENGTH;
  return [
    createEllipse(bottom - 0.5, -7, 6.5, 7.5, hair),
    createEllipse(top, -19.5, 6.5, 7.5, hair),
    {
      d: `M${-bottom} 1L${-top} ${-length}A${top} ${top} 0 0 1 ${top} ${-length}L${bottom} 1Z`,
      fill: coat,
    },
    createPatch(patchPath),
  ];
}

/** From the shoulders up. */
export const NECK_SEGMENTS: Shape[][] = [
  "M-12 -7L-13 -15L-6 -19L-1 -13L-4 -6ZM8 -8L8 -13L12 -14L13 -8Z",
  "M1 -7L0 -15L7 -19L12 -14L10 -6ZM-12 -9L-12 -14L-9 -15L-8 -9Z",
  "M-10 -7L-11 -15L-4 -19L1 -14L-2 -6ZM9 -15L9 -18L11 -18L11 -14Z",
  "M1 -6L-1 -13L4 -18L10 -15L9 -7ZM-10 -14L-10 -17L-8 -18L-8 -14Z",
  "M-8 -5L-9 -11L-3 -14L1 -10L-2 -5Z",
].map(createNeckSegment);

const HEAD: Shape[] = [
  // Far ear and ossicones
  {
    d: "M-22 -40C-28 -53 -41 -56 -50 -52C-48 -41 -37 -33 -26 -33Z",
    fill: shade,
  },
  createLine("M-14 -46L-18 -66", shade, 7),
  createEllipse(-18.5, -68, 6.5, 6, hair),
  createLine("M4 -46L7 -66", coat, 7),
  createEllipse(7.5, -68, 6.5, 6, hair),
  // Near ear
  { d: "M13 -38C20 -53 36 -56 47 -51C44 -37 31 -28 17 -29Z", fill: coat },
  { d: "M22 -36C26 -45 33 -48 40 -47C37 -40 30 -35 22 -36Z", fill: patch },
  // Skull and muzzle
  {
    d: "M23 -22C23 -41 10 -51 -6 -51C-22 -51 -31 -41 -34 -28C-36 -20 -42 -17 -46 -13L-20 13C4 11 23 0 23 -22Z",
    fill: coat,
  },
  {
    d: "M-35 -18C-20 -19 -7 -10 -7 1C-7 12 -19 18 -33 18C-47 18 -57 11 -57 0C-57 -11 -47 -17 -35 -18Z",
    fill: muzzle,
  },
  createEllipse(-46, -5, 2.1, 2.8, patch),
  createEllipse(-33, -6, 2.3, 3, patch),
  createPatch("M-8 -44L-4 -46L-1 -43L-5 -41Z"),
  createPatch("M14 -22L17 -24L18 -19L15 -17Z"),
  createEllipse(4, -11, 6, 4.5, blush),
];

const OPEN_EYES: Shape[] = [
  createEllipse(-24, -28, 3.8, 5.4, ink),
  createEllipse(-2, -26, 4.6, 5.8, ink),
  createEllipse(-25, -30, 1.4, 1.6, highlight),
  createEllipse(-3.4, -28.2, 1.7, 1.8, highlight),
];

export const HEAD_BY_BAND: Record<Band, Shape[]> = {
  good: [...HEAD, ...OPEN_EYES, createLine("M-44 6Q-30 15 -17 3", ink, 2.6)],
  slightlyLow: [...HEAD, ...OPEN_EYES, createLine("M-41 8L-22 7", ink, 2.6)],
  lookingDown: [
    ...HEAD,
    {
      d: "M-28 -26L-20 -29C-19 -20 -28 -19 -28 -26ZM-7 -27L3 -24C2 -17 -8 -18 -7 -27Z",
      fill: ink,
    },
    createLine("M-29 -32L-21 -36M-6 -35L3 -31", ink, 1.8),
    createLine("M-41 10Q-31 3 -21 9", ink, 2.6),
  ],
};

/** The square around the head and upper neck that the icons and the portrait show, relative to the head's joint. */
export const PORTRAIT_FRAME = { centerX: -5, centerY: -16, size: 148 };

/** Lists the shapes of the upright giraffe, with the head's joint at the origin. */
export function listPortraitShapes(band: Band): Shape[] {
  const neck = NECK_SEGMENTS.flatMap((shapes, index) => {
    const transform = `translate(0 ${(NECK_SEGMENTS.length - index) * NECK_SEGMENT_LENGTH})`;
    return shapes.map((shape) => ({ ...shape, transform }));
  });
  return [...neck, ...HEAD_BY_BAND[band]];
}
