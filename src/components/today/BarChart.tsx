import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Line, Rect, Svg } from "react-native-svg";
import { useAppTheme } from "@/src/hooks/useAppTheme";
import { SINGLE_LINE_MAX_FONT_SCALE, SPACING } from "@/src/ui/styles/metrics";
import SecondaryText from "../common/SecondaryText";

const PLOT_HEIGHT = 112;
/** Half a label's line height, which centres each value label on its grid line. */
const PLOT_MARGIN = 8;
const SVG_HEIGHT = PLOT_HEIGHT + 2 * PLOT_MARGIN;
/** Distinguishes a value of zero from a gap. */
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.7;
const GRID_RATIOS = [1, 0.5, 0];

interface Props {
  /** Null leaves a gap. */
  values: (number | null)[];
  maxValue: number;
  formatValue: (value: number) => string;
  /** Spread evenly under the plot. */
  axisLabels: string[];
  color: string;
  /** The text equivalent that TalkBack reads. */
  description: string;
}

export default function BarChart({
  values,
  maxValue,
  formatValue,
  axisLabels,
  color,
  description,
}: Props): ReactNode {
  const { colors } = useAppTheme();
  const slotWidthPct = 100 / values.length;

  function renderGridLine(ratio: number): ReactNode {
    const y = PLOT_MARGIN + (1 - ratio) * PLOT_HEIGHT;
    return (
      <Line
        key={ratio}
        x1="0"
        x2="100%"
        y1={y}
        y2={y}
        stroke={colors.outlineVariant}
      />
    );
  }

  function renderBar(value: number | null, index: number): ReactNode {
    if (value === null) return null;
    const height = Math.max(MIN_BAR_HEIGHT, (value / maxValue) * PLOT_HEIGHT);
    return (
      <Rect
        key={index}
        x={`${(index + (1 - BAR_WIDTH_RATIO) / 2) * slotWidthPct}%`}
        y={PLOT_MARGIN + PLOT_HEIGHT - height}
        width={`${BAR_WIDTH_RATIO * slotWidthPct}%`}
        height={height}
        rx={2}
        fill={color}
      />
    );
  }

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.valueAxis}>
        {GRID_RATIOS.map((ratio) => renderLabel(formatValue(ratio * maxValue)))}
      </View>
      <View style={styles.plot}>
        <Svg width="100%" height={SVG_HEIGHT}>
          {GRID_RATIOS.map(renderGridLine)}
          {values.map(renderBar)}
        </Svg>
        <View style={styles.categoryAxis}>{axisLabels.map(renderLabel)}</View>
      </View>
    </View>
  );
}

function renderLabel(label: string): ReactNode {
  return (
    <SecondaryText
      key={label}
      variant="bodySmall"
      maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
    >
      {label}
    </SecondaryText>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: SPACING.small },
  valueAxis: {
    height: SVG_HEIGHT,
    alignItems: "flex-end",
    justifyContent: "space-between",
  },
  plot: { flex: 1 },
  categoryAxis: { flexDirection: "row", justifyContent: "space-between" },
});
