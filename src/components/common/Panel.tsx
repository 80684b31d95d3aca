import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import { Surface } from "react-native-paper";
import { CARD_RADIUS, SPACING } from "@/src/ui/styles/metrics";

interface Props extends PropsWithChildren {
  /** Rows bring their own padding, so that their ripple reaches the panel's edges. */
  containsRows?: boolean;
  style?: ViewStyle;
}

export default function Panel({
  containsRows = false,
  style,
  children,
}: Props): ReactNode {
  return (
    <Surface
      mode="flat"
      elevation={1}
      style={[styles.panel, !containsRows && styles.padded, style]}
    >
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: CARD_RADIUS, overflow: "hidden" },
  padded: { padding: SPACING.medium, gap: 12 },
});
