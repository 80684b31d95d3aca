import type { ReactNode } from "react";
import { COMMON_TEXT } from "@/src/constants/strings/common";
import { useSystemActions } from "@/src/hooks/useSystemActions";
import { formatShareText } from "@/src/lib/recordText";
import type { DayRecord } from "@/src/types/model";
import ActionButton from "../common/ActionButton";
import Panel from "../common/Panel";
import DayStatistics from "./DayStatistics";

export default function TodaySummary({
  record,
}: {
  record: DayRecord;
}): ReactNode {
  const { shareText } = useSystemActions();

  return (
    <Panel>
      <DayStatistics record={record} />
      <ActionButton
        mode="contained"
        icon="share-variant"
        disabled={record.monitoredSec === 0}
        onPress={() => void shareText(formatShareText(record))}
      >
        {COMMON_TEXT.share}
      </ActionButton>
    </Panel>
  );
}
