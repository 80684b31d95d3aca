import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { SCREEN_TITLES } from "@/src/constants/strings/common";
import { RELIABILITY_SETTINGS_TEXT } from "@/src/constants/strings/settings";
import { useSystemStatus } from "@/src/hooks/useSystemStatus";
import { createSetupCheck } from "@/src/lib/setupChecks";
import type { AppNavigation } from "@/src/types/navigation";
import Chevron from "../common/Chevron";
import ListRow from "../common/ListRow";
import Panel from "../common/Panel";
import Section from "../common/Section";
import SetupCheckRow from "./SetupCheckRow";

export default function ReliabilitySection(): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const { notificationsBlocked, batteryOptimized } = useSystemStatus();

  return (
    <Section title={RELIABILITY_SETTINGS_TEXT.section}>
      <Panel containsRows>
        <SetupCheckRow
          check={createSetupCheck("notifications", notificationsBlocked)}
        />
        <SetupCheckRow check={createSetupCheck("battery", batteryOptimized)} />
        <ListRow
          icon="shield-check-outline"
          title={SCREEN_TITLES.powerSaverHelp}
          description={RELIABILITY_SETTINGS_TEXT.powerSaverHelp}
          trailing={<Chevron />}
          onPress={() => navigation.navigate("PowerSaverHelp")}
        />
        <ListRow
          icon="clipboard-check-outline"
          title={SCREEN_TITLES.setupCheck}
          description={RELIABILITY_SETTINGS_TEXT.setupCheck}
          trailing={<Chevron />}
          onPress={() => navigation.navigate("SetupCheck")}
        />
      </Panel>
    </Section>
  );
}
