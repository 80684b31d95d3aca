import type { ReactNode } from "react";
import ScreenScrollView from "@/src/components/common/ScreenScrollView";
import StorageAlerts from "@/src/components/common/StorageAlerts";
import EmptyToday from "@/src/components/today/EmptyToday";
import RecentDays from "@/src/components/today/RecentDays";
import TodaySummary from "@/src/components/today/TodaySummary";
import TrendSection from "@/src/components/today/TrendSection";
import { useCurrentRecords } from "@/src/hooks/useCurrentRecords";
import { useRuntime } from "@/src/hooks/useRuntime";
import { useIsStarted } from "@/src/hooks/useStore";
import { createEmptyRecord } from "@/src/lib/statistics";

export default function TodayScreen(): ReactNode {
  const { BannerSlot } = useRuntime().services;
  const { today, days } = useCurrentRecords();
  const isStarted = useIsStarted();
  const record = days[today];

  return (
    <>
      <ScreenScrollView>
        <StorageAlerts />
        {record || isStarted ? (
          <TodaySummary record={record ?? createEmptyRecord(today)} />
        ) : (
          <EmptyToday />
        )}
        <RecentDays days={days} today={today} />
        <TrendSection days={days} today={today} />
      </ScreenScrollView>
      <BannerSlot />
    </>
  );
}
