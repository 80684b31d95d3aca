import type { ReactNode } from "react";
import ScreenScrollView from "@/src/components/common/ScreenScrollView";
import StorageAlerts from "@/src/components/common/StorageAlerts";
import AppSection from "@/src/components/settings/AppSection";
import ScheduleSection from "@/src/components/settings/ScheduleSection";
import ReliabilitySection from "@/src/components/settings/ReliabilitySection";
import WarningRuleSection from "@/src/components/settings/WarningRuleSection";
import WarningStyleSection from "@/src/components/settings/WarningStyleSection";

export default function SettingsScreen(): ReactNode {
  return (
    <ScreenScrollView>
      <StorageAlerts />
      <WarningRuleSection />
      <WarningStyleSection />
      <ScheduleSection />
      <ReliabilitySection />
      <AppSection />
    </ScreenScrollView>
  );
}
