import { useState, type ReactNode } from "react";
import { Text } from "react-native-paper";
import { RETENTION_DAY_COUNT } from "@/src/constants/rules";
import { TODAY_TEXT } from "@/src/constants/strings/today";
import { useAppTheme } from "@/src/hooks/useAppTheme";
import { formatShortDate, shiftDate } from "@/src/lib/localTime";
import {
  describeTrend,
  formatPercentage,
  formatWeekComparison,
} from "@/src/lib/recordText";
import {
  compareWeeks,
  computeTrend,
  WEEK_DAY_COUNT,
} from "@/src/lib/statistics";
import type { DayRecordsByDate, LocalDate } from "@/src/types/model";
import Panel from "../common/Panel";
import SecondaryText from "../common/SecondaryText";
import Section from "../common/Section";
import SegmentedChoice from "../common/SegmentedChoice";
import BarChart from "./BarChart";

const RANGE_OPTIONS = [WEEK_DAY_COUNT, 30, RETENTION_DAY_COUNT].map(
  (value) => ({
    value,
    label: TODAY_TEXT.formatDayCount(value),
  }),
);

export default function TrendSection({
  days,
  today,
}: {
  days: DayRecordsByDate;
  today: LocalDate;
}): ReactNode {
  const { colors } = useAppTheme();
  const [dayCount, setDayCount] = useState(WEEK_DAY_COUNT);
  if (Object.keys(days).length === 0) return null;

  const points = computeTrend(days, today, dayCount);
  const values = points.map(({ goodPct }) => goodPct);
  const comparison = compareWeeks(days, today);
  return (
    <Section title={TODAY_TEXT.trend}>
      <Panel>
        {comparison && (
          <Text variant="bodyLarge">{formatWeekComparison(comparison)}</Text>
        )}
        <BarChart
          values={values}
          maxValue={100}
          formatValue={formatPercentage}
          axisLabels={[
            formatShortDate(shiftDate(today, 1 - dayCount)),
            TODAY_TEXT.today,
          ]}
          color={colors.bandFill.good}
          description={describeTrend(points)}
        />
        {values.includes(null) && (
          <SecondaryText variant="bodySmall">
            {TODAY_TEXT.trendLegend}
          </SecondaryText>
        )}
        <SegmentedChoice
          options={RANGE_OPTIONS}
          value={dayCount}
          onChange={setDayCount}
        />
      </Panel>
    </Section>
  );
}
