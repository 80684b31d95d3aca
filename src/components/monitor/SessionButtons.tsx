import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MONITOR_TEXT } from "@/src/constants/strings/monitor";
import { useRuntime } from "@/src/hooks/useRuntime";
import { useSelectorWhileVisible } from "@/src/hooks/useStore";
import { SPACING } from "@/src/ui/styles/metrics";
import ActionButton from "../common/ActionButton";
import PauseDialog from "./PauseDialog";

export default function SessionButtons(): ReactNode {
  const { controller } = useRuntime();
  const isPaused = useSelectorWhileVisible(
    (state) => state.monitor.status === "paused",
  );
  const [isPauseDialogVisible, setIsPauseDialogVisible] = useState(false);

  return (
    <View style={styles.row}>
      {isPaused ? (
        <ActionButton
          mode="contained"
          icon="play"
          style={styles.button}
          onPress={() => void controller.resumeMonitoring()}
        >
          {MONITOR_TEXT.resume}
        </ActionButton>
      ) : (
        <ActionButton
          mode="outlined"
          icon="pause"
          style={styles.button}
          onPress={() => setIsPauseDialogVisible(true)}
        >
          {MONITOR_TEXT.pause}
        </ActionButton>
      )}
      <ActionButton
        mode={isPaused ? "outlined" : "contained"}
        icon={isPaused ? undefined : "stop"}
        style={styles.button}
        onPress={() => void controller.stopMonitoring()}
      >
        {MONITOR_TEXT.stop}
      </ActionButton>
      {isPauseDialogVisible && (
        <PauseDialog onDismiss={() => setIsPauseDialogVisible(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.small },
  button: { flexGrow: 1 },
});
