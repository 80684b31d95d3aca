import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import ActionButton from "@/src/components/common/ActionButton";
import Chevron from "@/src/components/common/Chevron";
import ListRow from "@/src/components/common/ListRow";
import Panel from "@/src/components/common/Panel";
import ScreenScrollView from "@/src/components/common/ScreenScrollView";
import SecondaryText from "@/src/components/common/SecondaryText";
import SetupCheckRow from "@/src/components/settings/SetupCheckRow";
import { SETUP_CHECK_TEXT } from "@/src/constants/strings/setupCheck";
import { useRuntime } from "@/src/hooks/useRuntime";
import { useSensorStatus } from "@/src/hooks/useSensorStatus";
import { useSnackbar } from "@/src/hooks/useSnackbar";
import { useStatusText } from "@/src/hooks/useStatusText";
import { useSystemActions } from "@/src/hooks/useSystemActions";
import { useSystemStatus } from "@/src/hooks/useSystemStatus";
import { formatSetupReport, listSetupChecks } from "@/src/lib/setupChecks";
import type { AppNavigation } from "@/src/types/navigation";

export default function SetupCheckScreen(): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const { controller, services } = useRuntime();
  const sensorStatus = useSensorStatus();
  const systemStatus = useSystemStatus();
  const statusText = useStatusText();
  const showSnackbar = useSnackbar();
  const { shareText } = useSystemActions();
  const checks = listSetupChecks(sensorStatus, systemStatus);

  async function sendTestWarning(): Promise<void> {
    if (!(await controller.sendTestWarning())) {
      showSnackbar(SETUP_CHECK_TEXT.testFailed);
      return;
    }
    // Android drops a blocked notification without an error.
    const isBlocked =
      systemStatus.notificationsBlocked ||
      systemStatus.warningChannelBlocked ||
      sensorStatus.doNotDisturbOn;
    showSnackbar(
      isBlocked ? SETUP_CHECK_TEXT.testBlocked : SETUP_CHECK_TEXT.testSent,
    );
  }

  return (
    <ScreenScrollView>
      <SecondaryText variant="bodyLarge">
        {SETUP_CHECK_TEXT.introduction}
      </SecondaryText>
      <Panel containsRows>
        <ListRow
          icon="gauge"
          title={SETUP_CHECK_TEXT.monitoring}
          description={statusText}
          trailing={<Chevron />}
          onPress={() =>
            navigation.navigate("Tabs", { screen: "Monitor" }, { pop: true })
          }
        />
        {checks.map((check) => (
          <SetupCheckRow key={check.id} check={check} />
        ))}
      </Panel>
      <ActionButton
        mode="contained"
        icon="bell-ring-outline"
        onPress={() => void sendTestWarning()}
      >
        {SETUP_CHECK_TEXT.sendTest}
      </ActionButton>
      <ActionButton
        mode="outlined"
        icon="share-variant"
        onPress={() =>
          void shareText(
            formatSetupReport(checks, statusText, services.buildInfo),
          )
        }
      >
        {SETUP_CHECK_TEXT.shareResult}
      </ActionButton>
    </ScreenScrollView>
  );
}
