import { StatusBar } from "expo-status-bar";
import {
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";
import { useRuntime } from "@/src/hooks/useRuntime";
import { useAppSelector } from "@/src/hooks/useStore";
import { createAppTheme } from "@/src/ui/styles/themes";

export default function ThemeProvider({
  children,
}: PropsWithChildren): ReactNode {
  const { navigationBar } = useRuntime().services;
  const themeSetting = useAppSelector((state) => state.settings.theme);
  const systemScheme = useColorScheme();
  const reduceMotion = useReducedMotion();
  const isDark =
    (themeSetting === "auto" ? systemScheme : themeSetting) === "dark";
  const systemIconStyle = isDark ? "light" : "dark";
  const theme = useMemo(
    () => createAppTheme(isDark, reduceMotion),
    [isDark, reduceMotion],
  );

  useEffect(() => {
    navigationBar.setIconStyle(systemIconStyle);
  }, [navigationBar, systemIconStyle]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={systemIconStyle} />
      {children}
    </PaperProvider>
  );
}
