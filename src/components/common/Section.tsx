import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useAppTheme } from "@/src/hooks/useAppTheme";
import { SPACING } from "@/src/ui/styles/metrics";

export default function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.section}>
      <Text
        role="heading"
        variant="titleSmall"
        style={[styles.title, { color: colors.primary }]}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.small },
  title: { marginHorizontal: SPACING.medium, marginTop: 4 },
});
