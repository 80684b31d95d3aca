import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useAppTheme } from "@/src/hooks/useAppTheme";
import { SPACING } from "@/src/ui/styles/metrics";

/** A whole-window layout for screens outside the navigator. */
export default function CenteredScreen({
  children,
}: PropsWithChildren): ReactNode {
  const { colors } = useAppTheme();
  return (
    <SafeAreaView
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.medium,
    padding: SPACING.large,
  },
});
