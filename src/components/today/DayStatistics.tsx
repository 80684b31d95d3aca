import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { TODAY_TEXT } from "@/src/constants/strings/today";
import { useAppTheme } from "@/src/hooks/useAppTheme";
import {
  formatHoursMinutes,
  formatMinutes,
  formatPercentage,
} from "@/src/lib/recordText";
import { computeGoodPct } from "@/src/lib/statistics";
import type { DayRecord } from "@/src/types/model";
import { SINGLE_LINE_MAX_FONT_SCALE, SPACING } from "@/src/ui/styles/metrics";
import SecondaryText from "../common/SecondaryText";

export default function DayStatistics({
  record,
}: {
  record: DayRecord;
}): ReactNode {
  const { colors } = useAppTheme();
  const goodPct = computeGoodPct([record]);
  const percentage = formatPercentage(goodPct);
  const metrics = [
    { label: TODAY_TEXT.warnings, value: String(record.warningCount) },
    {
      label: TODAY_TEXT.monitoringTime,
      value: formatHoursMinutes(record.monitoredSec),
    },
    {
      label: TODAY_TEXT.lookingDownTime,
      value: formatMinutes(record.belowSec),
    },
  ];

  return (
    <View style={styles.container}>
      <View
        accessible
        aria-label={`${TODAY_TEXT.goodPosture}: ${percentage}`}
        style={styles.headline}
      >
        <Text
          variant="displayLarge"
          maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
        >
          {percentage}
        </Text>
        <SecondaryText variant="titleMedium">
          {TODAY_TEXT.goodPosture}
        </SecondaryText>
      </View>
      <View style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
        <View
          style={[
            styles.track,
            {
              width: `${goodPct ?? 0}%`,
              backgroundColor: colors.bandFill.good,
            },
          ]}
        />
      </View>
      <View style={styles.metrics}>
        {metrics.map(({ label, value }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            style={styles.metric}
          >
            <Text variant="titleLarge">{value}</Text>
            <SecondaryText variant="bodySmall">{label}</SecondaryText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.small },
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 12,
  },
  track: { height: 12, borderRadius: 6 },
  metrics: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 12,
    marginVertical: SPACING.small,
  },
  metric: { flexGrow: 1 },
});
