import { useState, type ReactNode } from "react";
import { Text } from "react-native-paper";
import { TODAY_TEXT } from "@/src/constants/strings/today";
import { formatShortDate } from "@/src/lib/localTime";
import { formatMinutes, formatPercentage } from "@/src/lib/recordText";
import {
  computeGoodPct,
  listRecords,
  WEEK_DAY_COUNT,
} from "@/src/lib/statistics";
import type { DayRecordsByDate, LocalDate } from "@/src/types/model";
import Chevron from "../common/Chevron";
import ListRow from "../common/ListRow";
import Panel from "../common/Panel";
import Section from "../common/Section";
import DaySheet from "./DaySheet";

export default function RecentDays({
  days,
  today,
}: {
  days: DayRecordsByDate;
  today: LocalDate;
}): ReactNode {
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const selectedRecord = selectedDate === null ? undefined : days[selectedDate];
  const records = listRecords(days, today, WEEK_DAY_COUNT).reverse();
  if (records.length === 0) return null;

  return (
    <Section title={TODAY_TEXT.recentDays}>
      <Panel containsRows>
        {records.map((record) => (
          <ListRow
            key={record.date}
            title={
              record.date === today
                ? TODAY_TEXT.today
                : formatShortDate(record.date)
            }
            description={formatMinutes(record.monitoredSec)}
            trailing={
              <>
                <Text variant="titleMedium">
                  {formatPercentage(computeGoodPct([record]))}
                </Text>
                <Chevron />
              </>
            }
            onPress={() => setSelectedDate(record.date)}
          />
        ))}
      </Panel>
      {selectedRecord && (
        <DaySheet
          record={selectedRecord}
          onDismiss={() => setSelectedDate(null)}
        />
      )}
    </Section>
  );
}
