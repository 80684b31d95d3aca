const BAR_WIDTH = 0.7;
/** Distinguishes a value of zero from a gap. */
const MIN_BAR_HEIGHT = 3;

/**
 * Returns SVG path data for all bars, which renders faster than one element per bar.
 * Each value takes one unit of x, bars rise from y = `plotHeight`, and null leaves a gap.
 */
export function createBarPath(
  values: (number | null)[],
  maxValue: number,
  plotHeight: number,
): string {
  return values
    .map((value, index) => {
      if (value === null) return "";
      const left = index + 0.5 - BAR_WIDTH / 2;
      const height = Math.max(MIN_BAR_HEIGHT, (value / maxValue) * plotHeight);
      return `M${left.toFixed(2)} ${plotHeight}v${-height}h${BAR_WIDTH}v${height}Z`;
    })
    .join("");
}
