import type { Band } from "@/src/types/model";
import {
  GIRAFFE_COLORS,
  listPortraitShapes,
  PORTRAIT_FRAME,
} from "@/src/ui/art/giraffe";

export interface PortraitOptions {
  band: Band;
  style: "transparent" | "square" | "circle" | "monochrome";
  /** The image's side as a multiple of the portrait frame's. */
  frameScale: number;
}

const CUTOUT_COLORS = [
  GIRAFFE_COLORS.ink,
  GIRAFFE_COLORS.highlight,
  GIRAFFE_COLORS.patch,
];

export function renderPortraitSvg({
  band,
  style,
  frameScale,
}: PortraitOptions): string {
  const { centerX, centerY } = PORTRAIT_FRAME;
  const size = PORTRAIT_FRAME.size * frameScale;
  const left = centerX - size / 2;
  const top = centerY - size / 2;
  const frame = `x="${left}" y="${top}" width="${size}" height="${size}" rx="${style === "circle" ? size / 2 : 0}"`;

  const content =
    style === "monochrome"
      ? `<mask id="silhouette">${renderPaths(band, getMaskColor)}</mask><rect ${frame} fill="white" mask="url(#silhouette)"/>`
      : `<rect ${frame} fill="${style === "transparent" ? "none" : GIRAFFE_COLORS.backdrop}"/>${renderPaths(band, (color) => color)}`;

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${left} ${top} ${size} ${size}">
    <clipPath id="frame"><rect ${frame}/></clipPath>
    <g clip-path="url(#frame)" stroke-linecap="round" stroke-linejoin="round">${content}</g>
  </svg>`;
}

function renderPaths(band: Band, mapColor: (color: string) => string): string {
  return listPortraitShapes(band)
    .map(
      ({ d, fill, stroke = "none", strokeWidth = 0, transform = "" }) =>
        `<path d="${d}" fill="${mapColor(fill)}" stroke="${mapColor(stroke)}" stroke-width="${strokeWidth}" transform="${transform}"/>`,
    )
    .join("");
}

function getMaskColor(color: string): string {
  if (color === "none") return color;
  return CUTOUT_COLORS.includes(color) ? "black" : "white";
}
