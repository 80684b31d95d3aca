import type { ReactNode } from "react";
import { View } from "react-native";
import { COMMON_TEXT } from "@/src/constants/strings/common";
import { START_ERROR_MESSAGES } from "@/src/constants/strings/monitor";
import { useAppTheme } from "@/src/hooks/useAppTheme";
import { useSystemActions } from "@/src/hooks/useSystemActions";
import { useSystemStatus } from "@/src/hooks/useSystemStatus";
import type { StartError } from "@/src/types/model";
import ActionButton from "../common/ActionButton";
import IconText from "../common/IconText";

export default function StartErrorMessage({
  startError,
}: {
  startError: StartError;
}): ReactNode {
  const { colors } = useAppTheme();
  const { notificationsBlocked } = useSystemStatus();
  const { openSettingsPage } = useSystemActions();
  const isPermissionError = startError === "permissionDenied";
  if (isPermissionError && notificationsBlocked === false) return null;

  return (
    <View aria-live="polite">
      <IconText
        role="alert"
        icon="alert-circle-outline"
        variant="bodyMedium"
        color={colors.error}
      >
        {START_ERROR_MESSAGES[startError]}
      </IconText>
      {isPermissionError && (
        <ActionButton onPress={() => void openSettingsPage("notifications")}>
          {COMMON_TEXT.openSettings}
        </ActionButton>
      )}
    </View>
  );
}
