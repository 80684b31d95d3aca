import type { ReactNode } from "react";
import { MONITOR_TEXT } from "@/src/constants/strings/monitor";
import { useRuntime } from "@/src/hooks/useRuntime";
import { useStartMonitoring } from "@/src/hooks/useStartMonitoring";
import ActionButton from "../common/ActionButton";

export default function StartButton(): ReactNode {
  const { device } = useRuntime().services;
  const { isStarting, startMonitoring } = useStartMonitoring();

  return (
    <ActionButton
      mode="contained"
      icon="play"
      loading={isStarting}
      disabled={!device.hasAccelerometer()}
      onPress={startMonitoring}
    >
      {MONITOR_TEXT.start}
    </ActionButton>
  );
}
