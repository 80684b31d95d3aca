import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AD_TEXT } from "@/src/constants/strings/today";
import { useAppTheme } from "@/src/hooks/useAppTheme";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { SINGLE_LINE_MAX_FONT_SCALE, SPACING } from "@/src/ui/styles/metrics";
import SecondaryText from "../common/SecondaryText";

/** Collapses while the device is offline, and when `message` is null because no ad fills the slot. */
export default function AdBanner({
  message,
}: {
  message: string | null;
}): ReactNode {
  const { colors } = useAppTheme();
  const isOnline = useIsOnline();
  if (!isOnline || message === null) return null;

  return (
    <View
      accessible
      aria-label={`${AD_TEXT.label}: ${message}`}
      style={[styles.banner, { borderColor: colors.outlineVariant }]}
    >
      <SecondaryText
        variant="labelSmall"
        maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
        style={[styles.badge, { borderColor: colors.outline }]}
      >
        {AD_TEXT.badge}
      </SecondaryText>
      <SecondaryText
        variant="bodySmall"
        maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
      >
        {message}
      </SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.small,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  badge: { borderWidth: 1, borderRadius: 4, paddingHorizontal: 5 },
});
