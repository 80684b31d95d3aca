import { DARK_COLORS, LIGHT_COLORS } from "../colors";

/** Relative luminance as defined by WCAG 2. */
function computeLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function listPairsBelow(
  minRatio: number,
  foregrounds: string[],
  backgrounds: string[],
) {
  return foregrounds
    .flatMap((foreground) =>
      backgrounds.map((background) => [foreground, background]),
    )
    .filter((pair) => {
      const luminances = pair.map((color) => computeLuminance(color) + 0.05);
      return Math.max(...luminances) / Math.min(...luminances) < minRatio;
    });
}

describe.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("the %s theme", (_name, colors) => {
  const { level1, level2, level3 } = colors.elevation;

  test("has AA contrast for text on its surfaces", () => {
    const textColors = [
      colors.onSurface,
      colors.onSurfaceVariant,
      colors.primary,
      colors.error,
      ...Object.values(colors.band),
    ];

    expect(
      listPairsBelow(4.5, textColors, [
        colors.background,
        level1,
        level2,
        level3,
      ]),
    ).toEqual([]);
  });

  test.each([
    ["onPrimary", "primary"],
    ["onPrimaryContainer", "primaryContainer"],
    ["onSecondaryContainer", "secondaryContainer"],
    ["onTertiaryContainer", "tertiaryContainer"],
    ["onErrorContainer", "errorContainer"],
    ["onSurfaceVariant", "surfaceVariant"],
    ["inverseOnSurface", "inverseSurface"],
  ] as const)("has AA contrast for %s on %s", (foreground, background) => {
    expect(
      listPairsBelow(4.5, [colors[foreground]], [colors[background]]),
    ).toEqual([]);
  });

  test("has a contrast of 3 for arcs, bars and outlines", () => {
    expect(
      listPairsBelow(
        3,
        [...Object.values(colors.bandFill), colors.outline],
        [level1, level2],
      ),
    ).toEqual([]);
  });
});
