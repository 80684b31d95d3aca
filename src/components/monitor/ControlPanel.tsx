import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAppSelector, useIsStarted } from "@/src/hooks/useStore";
import Panel from "../common/Panel";
import QuickToggle from "./QuickToggle";
import SessionButtons from "./SessionButtons";
import StartButton from "./StartButton";
import StartErrorMessage from "./StartErrorMessage";
import StatusChip from "./StatusChip";

export default function ControlPanel(): ReactNode {
  const isStarted = useIsStarted();
  const startError = useAppSelector((state) => state.monitor.startError);

  return (
    <Panel style={styles.panel}>
      <View style={styles.statusRow}>
        <StatusChip />
        <View style={styles.toggles}>
          <QuickToggle settingName="soundOn" />
          <QuickToggle settingName="vibrationOn" />
        </View>
      </View>
      {startError && <StartErrorMessage startError={startError} />}
      {isStarted ? <SessionButtons /> : <StartButton />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: 8, gap: 8 },
  statusRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  toggles: { flexDirection: "row", marginRight: -8 },
});
