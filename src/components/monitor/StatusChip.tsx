import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";
import { useAppTheme } from "@/src/hooks/useAppTheme";
import { useStatusText } from "@/src/hooks/useStatusText";
import { useSelectorWhileVisible } from "@/src/hooks/useStore";
import { SINGLE_LINE_MAX_FONT_SCALE } from "@/src/ui/styles/metrics";

export default function StatusChip(): ReactNode {
  const { colors } = useAppTheme();
  const statusText = useStatusText();
  const variant = useSelectorWhileVisible(({ monitor }) =>
    monitor.sensorUnavailable ? "error" : monitor.status,
  );
  const { icon, backgroundColor, color } = {
    stopped: {
      icon: "stop-circle-outline",
      backgroundColor: colors.surfaceVariant,
      color: colors.onSurfaceVariant,
    },
    monitoring: {
      icon: "eye-outline",
      backgroundColor: colors.tertiaryContainer,
      color: colors.onTertiaryContainer,
    },
    paused: {
      icon: "pause-circle-outline",
      backgroundColor: colors.primaryContainer,
      color: colors.onPrimaryContainer,
    },
    sleeping: {
      icon: "sleep",
      backgroundColor: colors.surfaceVariant,
      color: colors.onSurfaceVariant,
    },
    error: {
      icon: "alert-circle-outline",
      backgroundColor: colors.errorContainer,
      color: colors.onErrorContainer,
    },
  }[variant];

  return (
    <View
      accessible
      role="status"
      aria-label={statusText}
      aria-live="polite"
      style={[styles.chip, { backgroundColor }]}
    >
      <Icon source={icon} size={18} color={color} />
      <Text
        variant="titleSmall"
        maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
        style={[styles.label, { color }]}
      >
        {statusText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: 6,
    borderRadius: 10,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  label: { flexShrink: 1 },
});
