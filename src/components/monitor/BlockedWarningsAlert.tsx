import type { ReactNode } from "react";
import { COMMON_TEXT } from "@/src/constants/strings/common";
import { BLOCKED_WARNINGS_TEXT } from "@/src/constants/strings/monitor";
import { useAppSelector } from "@/src/hooks/useStore";
import { useSystemActions } from "@/src/hooks/useSystemActions";
import { useSystemStatus } from "@/src/hooks/useSystemStatus";
import AlertCard from "../common/AlertCard";

export default function BlockedWarningsAlert(): ReactNode {
  const { notificationsBlocked, warningChannelBlocked } = useSystemStatus();
  const { openSettingsPage } = useSystemActions();
  const overlayOn = useAppSelector((state) => state.settings.overlayOn);
  if (!notificationsBlocked && !warningChannelBlocked) return null;

  const page = notificationsBlocked ? "notifications" : "warningChannel";
  return (
    <AlertCard
      kind="error"
      title={
        overlayOn
          ? BLOCKED_WARNINGS_TEXT.overlayTitle
          : BLOCKED_WARNINGS_TEXT.title
      }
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
