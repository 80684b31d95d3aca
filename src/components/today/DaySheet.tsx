import type { ReactNode } from "react";
import { Text } from "react-native-paper";
import { COMMON_TEXT } from "@/src/constants/strings/common";
import { TODAY_TEXT } from "@/src/constants/strings/today";
import { formatLongDate } from "@/src/lib/localTime";
import type { DayRecord } from "@/src/types/model";
import ActionButton from "../common/ActionButton";
import SecondaryText from "../common/SecondaryText";
import Sheet from "../common/Sheet";
import DayStatistics from "./DayStatistics";
import HourlyWarningsChart from "./HourlyWarningsChart";

export default function DaySheet({
  record,
  onDismiss,
}: {
  record: DayRecord;
  onDismiss: () => void;
}): ReactNode {
  return (
    <Sheet closesOnGesture onDismiss={onDismiss}>
      <Text role="heading" variant="titleLarge">
        {formatLongDate(record.date)}
      </Text>
      <DayStatistics record={record} />
      <Text role="heading" variant="titleMedium">
        {TODAY_TEXT.warningsByHour}
      </Text>
      {record.warningCount > 0 ? (
        <HourlyWarningsChart record={record} />
      ) : (
        <SecondaryText>{TODAY_TEXT.noWarnings}</SecondaryText>
      )}
      <ActionButton mode="outlined" onPress={onDismiss}>
        {COMMON_TEXT.close}
      </ActionButton>
    </Sheet>
  );
}
