import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { TODAY_TEXT } from "@/src/constants/strings/today";
import { useAppTheme } from "@/src/hooks/useAppTheme";
import { useHourlyWarnings } from "@/src/hooks/useHourlyWarnings";
import { describeHourlyWarnings } from "@/src/lib/recordText";
import type { DayRecord } from "@/src/types/model";
import ActionButton from "../common/ActionButton";
import SecondaryText from "../common/SecondaryText";
import BarChart from "./BarChart";

const TIME_LABELS = ["00:00", "12:00", "24:00"];

export default function HourlyWarningsChart({
  record,
}: {
  record: DayRecord;
}): ReactNode {
  const { colors } = useAppTheme();
  const { countsByHour, retryLoad } = useHourlyWarnings(record);

  if (countsByHour === "loading")
    return <ActivityIndicator color={colors.primary} />;
  if (countsByHour === "failed") {
    return (
      <>
        <SecondaryText role="alert">
          {TODAY_TEXT.warningsLoadFailed}
        </SecondaryText>
        <ActionButton onPress={retryLoad}>
          {TODAY_TEXT.reloadWarnings}
        </ActionButton>
      </>
    );
  }
  // An even maximum keeps the middle grid line on a whole number.
  const maxCount = Math.ceil(Math.max(1, ...countsByHour) / 2) * 2;
  return (
    <BarChart
      values={countsByHour.map((count) => (count > 0 ? count : null))}
      maxValue={maxCount}
      formatValue={String}
      axisLabels={TIME_LABELS}
      color={colors.bandFill.lookingDown}
      description={describeHourlyWarnings(countsByHour)}
    />
  );
}
