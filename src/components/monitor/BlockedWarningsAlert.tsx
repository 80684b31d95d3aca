import type { ReactNode } from "react";
import { COMMON_TEXT } from "@/src/constants/strings/common";
import { BLOCKED_WARNINGS_TEXT } from "@/src/constants/strings/monitor";
import { useSystemActions } from "@/src/hooks/useSystemActions";
import { useSystemStatus } from "@/src/hooks/useSystemStatus";
import AlertCard from "../common/AlertCard";

export default function BlockedWarningsAlert(): ReactNode {
  const { notificationsBlocked, warningChannelBlocked } = useSystemStatus();
  const { openSettingsPage } = useSystemActions();
  if (!notificationsBlocked && !warningChannelBlocked) return null;

  const page = notificationsBlocked ? "notifications" : "warningChannel";
  return (
    <AlertCard
      kind="error"
      title={BLOCKED_WARNINGS_TEXT.title}
      body={
        notificationsBlocked
          ? BLOCKED_WARNINGS_TEXT.notificationsBlocked
          : BLOCKED_WARNINGS_TEXT.channelBlocked
      }
      actions={[
        {
          label: COMMON_TEXT.openSettings,
          onPress: () => void openSettingsPage(page),
        },
      ]}
    />
  );
}
