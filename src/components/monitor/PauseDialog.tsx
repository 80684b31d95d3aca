import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MONITOR_TEXT, PAUSE_OPTIONS } from "@/src/constants/strings/monitor";
import { useRuntime } from "@/src/hooks/useRuntime";
import type { PauseDuration } from "@/src/types/model";
import { SPACING } from "@/src/ui/styles/metrics";
import AppDialog from "../common/AppDialog";
import ListRow from "../common/ListRow";

export default function PauseDialog({
  onDismiss,
}: {
  onDismiss: () => void;
}): ReactNode {
  const { controller } = useRuntime();

  function selectDuration(duration: PauseDuration): void {
    void controller.pauseMonitoring(duration);
    onDismiss();
  }

  return (
    <AppDialog title={MONITOR_TEXT.pauseTitle} onDismiss={onDismiss}>
      <View style={styles.options}>
        {PAUSE_OPTIONS.map(({ duration, label, icon }) => (
          <ListRow
            key={duration}
            title={label}
            icon={icon}
            onPress={() => selectDuration(duration)}
          />
        ))}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: SPACING.small },
});
