import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { COMMON_TEXT } from "@/src/constants/strings/common";
import { STOPPED_BY_SYSTEM_TEXT } from "@/src/constants/strings/monitor";
import { useRuntime } from "@/src/hooks/useRuntime";
import { useStartMonitoring } from "@/src/hooks/useStartMonitoring";
import { useSystemActions } from "@/src/hooks/useSystemActions";
import { useSystemStatus } from "@/src/hooks/useSystemStatus";
import type { AppNavigation } from "@/src/types/navigation";
import AlertCard from "../common/AlertCard";

export default function StoppedBySystemAlert(): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const { controller } = useRuntime();
  const { startMonitoring } = useStartMonitoring();
  const { openSettingsPage } = useSystemActions();
  // Android shows no exclusion dialog for an app that is already excluded.
  const batteryPage =
    useSystemStatus().batteryOptimized === false ? "app" : "batteryExclusion";
  const { title, body, startAgain, batteryHelp, protectedAppHelp } =
    STOPPED_BY_SYSTEM_TEXT;

  return (
    <AlertCard
      kind="error"
      title={title}
      body={body}
      links={[
        {
          label: batteryHelp,
          onPress: () => void openSettingsPage(batteryPage),
        },
        {
          label: protectedAppHelp,
          onPress: () => navigation.navigate("PowerSaverHelp"),
        },
      ]}
      actions={[
        { label: startAgain, onPress: startMonitoring },
        {
          label: COMMON_TEXT.dismiss,
          onPress: () => void controller.acknowledgeSystemStop(),
        },
      ]}
    />
  );
}
