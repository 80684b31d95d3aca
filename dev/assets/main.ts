import { mkdirSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { Resvg } from "@resvg/resvg-js";
import { renderPortraitSvg, type PortraitOptions } from "./portraitSvg";

const RESOURCE_DIRECTORY = "modules/posture-device/android/src/main/res";
/** A launcher shows the central 72 dp of an adaptive icon's 108 dp. */
const ADAPTIVE_FRAME_SCALE = 108 / 72;

const images: (PortraitOptions & { filePath: string; sizePx: number })[] = [
  {
    filePath: "assets/icon.png",
    sizePx: 1024,
    band: "good",
    style: "square",
    frameScale: 1,
  },
  {
    filePath: "assets/icon-foreground.png",
    sizePx: 1024,
    band: "good",
    style: "transparent",
    frameScale: ADAPTIVE_FRAME_SCALE,
  },
  {
    filePath: "assets/icon-monochrome.png",
    sizePx: 1024,
    band: "good",
    style: "monochrome",
    frameScale: ADAPTIVE_FRAME_SCALE,
  },
  {
    filePath: "assets/splash.png",
    sizePx: 1024,
    band: "good",
    style: "circle",
    frameScale: 1,
  },
  {
    filePath: `${RESOURCE_DIRECTORY}/drawable-xxxhdpi/ic_stat_giraffe.png`,
    sizePx: 96,
    band: "good",
    style: "monochrome",
    frameScale: 0.84,
  },
  {
    filePath: `${RESOURCE_DIRECTORY}/drawable-xxxhdpi/posture_banner_giraffe.png`,
    sizePx: 384,
    band: "lookingDown",
    style: "circle",
    frameScale: 1,
  },
];

for (const { filePath, sizePx, ...options } of images) {
  const renderer = new Resvg(renderPortraitSvg(options), {
    fitTo: { mode: "width", value: sizePx },
  });
  mkdirSync(dirname(filePath), { recursive: true });
  writeFileSync(filePath, renderer.render().asPng());
  console.log(filePath);
}
