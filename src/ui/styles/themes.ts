import type { Theme as NavigationTheme } from "@react-navigation/native";
import { configureFonts, type MD3Theme } from "react-native-paper";
import { DARK_COLORS, LIGHT_COLORS } from "./colors";
import { FONT_FAMILIES } from "./fonts";

export type AppTheme = MD3Theme & { colors: typeof LIGHT_COLORS };

// Each family holds a single weight. A heavier fontWeight would make Android use the system font.
const REGULAR = {
  fontFamily: FONT_FAMILIES.regular,
  fontWeight: "400",
} as const;
const BOLD = { fontFamily: FONT_FAMILIES.bold, fontWeight: "400" } as const;
const EXTRA_BOLD = {
  fontFamily: FONT_FAMILIES.extraBold,
  fontWeight: "400",
} as const;
const BODY = { ...REGULAR, letterSpacing: 0.1 };

const fonts = {
  ...configureFonts({
    config: {
      displayLarge: EXTRA_BOLD,
      displayMedium: EXTRA_BOLD,
      displaySmall: EXTRA_BOLD,
      headlineLarge: EXTRA_BOLD,
      headlineMedium: EXTRA_BOLD,
      headlineSmall: EXTRA_BOLD,
      titleLarge: EXTRA_BOLD,
      titleMedium: BOLD,
      titleSmall: BOLD,
      labelLarge: { ...BOLD, fontSize: 15 },
      labelMedium: BOLD,
      labelSmall: BOLD,
      bodyLarge: BODY,
      bodyMedium: BODY,
      bodySmall: BODY,
    },
  }),
  default: BODY,
};

export function createAppTheme(
  isDark: boolean,
  reduceMotion: boolean,
): AppTheme {
  return {
    version: 3,
    isV3: true,
    dark: isDark,
    roundness: 5,
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    fonts,
    animation: { scale: reduceMotion ? 0 : 1 },
  };
}

export function createNavigationTheme({
  dark,
  colors,
}: AppTheme): NavigationTheme {
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
    fonts: {
      regular: REGULAR,
      medium: EXTRA_BOLD,
      bold: EXTRA_BOLD,
      heavy: EXTRA_BOLD,
    },
  };
}
