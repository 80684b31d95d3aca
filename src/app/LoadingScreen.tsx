import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import CenteredScreen from "@/src/components/common/CenteredScreen";
import SecondaryText from "@/src/components/common/SecondaryText";
import { COMMON_TEXT } from "@/src/constants/strings/common";
import { useAppTheme } from "@/src/hooks/useAppTheme";

/** It can render before every first screen, so it has no artwork. */
export default function LoadingScreen(): ReactNode {
  const { colors } = useAppTheme();
  return (
    <CenteredScreen>
      <ActivityIndicator size="large" color={colors.primary} />
      <SecondaryText style={styles.text}>{COMMON_TEXT.loading}</SecondaryText>
    </CenteredScreen>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: "center" },
});
