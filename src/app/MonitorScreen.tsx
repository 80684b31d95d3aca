import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import ScreenScrollView from "@/src/components/common/ScreenScrollView";
import StorageAlerts from "@/src/components/common/StorageAlerts";
import LiveGauge from "@/src/components/gauge/LiveGauge";
import BackoffOffer from "@/src/components/monitor/BackoffOffer";
import BlockedWarningsAlert from "@/src/components/monitor/BlockedWarningsAlert";
import ControlPanel from "@/src/components/monitor/ControlPanel";
import StoppedBySystemAlert from "@/src/components/monitor/StoppedBySystemAlert";
import NoticeSheet from "@/src/components/notice/NoticeSheet";
import { useAppSelector, useIsStarted } from "@/src/hooks/useStore";

export default function MonitorScreen(): ReactNode {
  const isStarted = useIsStarted();
  const stoppedBySystem = useAppSelector(
    (state) => state.monitor.stoppedBySystem,
  );

  return (
    <>
      <ScreenScrollView style={styles.gaugeArea}>
        <StorageAlerts />
        {isStarted && <BlockedWarningsAlert />}
        {stoppedBySystem ? <StoppedBySystemAlert /> : <BackoffOffer />}
        <LiveGauge />
      </ScreenScrollView>
      <ScreenScrollView style={styles.controls}>
        <ControlPanel />
      </ScreenScrollView>
      <NoticeSheet />
    </>
  );
}

const styles = StyleSheet.create({
  gaugeArea: { flex: 1 },
  // The controls stay in view under any alert, and scroll on their own when large text makes them tall.
  controls: { flexGrow: 0, maxHeight: "65%" },
});
