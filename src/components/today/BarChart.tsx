import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Line, Path, Svg } from "react-native-svg";
import { useAppTheme } from "@/src/hooks/useAppTheme";
import { createBarPath } from "@/src/lib/barPath";
import { SINGLE_LINE_MAX_FONT_SCALE, SPACING } from "@/src/ui/styles/metrics";
import SecondaryText from "../common/SecondaryText";

const PLOT_HEIGHT = 112;
/** Half a label's line height, which centres each value label on its grid line. */
const PLOT_MARGIN = 8;
const SVG_HEIGHT = PLOT_HEIGHT + 2 * PLOT_MARGIN;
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

  function renderGridLine(ratio: number): ReactNode {
    const y = (1 - ratio) * PLOT_HEIGHT;
    return (
      <Line
        key={ratio}
        x1={0}
        x2={values.length}
        y1={y}
        y2={y}
        stroke={colors.outlineVariant}
      />
    );
  }

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.valueAxis}>
        {GRID_RATIOS.map((ratio) => renderLabel(formatValue(ratio * maxValue)))}
      </View>
      <View style={styles.plot}>
        <Svg
          width="100%"
          height={SVG_HEIGHT}
          viewBox={`0 ${-PLOT_MARGIN} ${values.length} ${SVG_HEIGHT}`}
          preserveAspectRatio="none"
        >
          {GRID_RATIOS.map(renderGridLine)}
          <Path d={createBarPath(values, maxValue, PLOT_HEIGHT)} fill={color} />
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
