import {
  GENERIC_GUIDE,
  MANUFACTURER_GUIDES,
  type PowerSaverGuide,
} from "@/src/constants/strings/powerSaverHelp";

export function partitionGuides(manufacturer: string): {
  matchingGuide: PowerSaverGuide;
  otherGuides: PowerSaverGuide[];
} {
  const matchingGuide =
    MANUFACTURER_GUIDES.find((guide) =>
      guide.manufacturers.includes(manufacturer.toLowerCase()),
    ) ?? GENERIC_GUIDE;
  const otherGuides = [...MANUFACTURER_GUIDES, GENERIC_GUIDE].filter(
    (guide) => guide !== matchingGuide,
  );
  return { matchingGuide, otherGuides };
}
