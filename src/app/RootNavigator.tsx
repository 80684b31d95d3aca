import {
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, type ReactNode } from "react";
import { SCREEN_TITLES } from "@/src/constants/strings/common";
import { useAppTheme } from "@/src/hooks/useAppTheme";
import { useRuntime } from "@/src/hooks/useRuntime";
import { useAppSelector } from "@/src/hooks/useStore";
import type { StackParamList } from "@/src/types/navigation";
import { createNavigationTheme } from "@/src/ui/styles/themes";
import AboutScreen from "./AboutScreen";
import LoadingScreen from "./LoadingScreen";
import PowerSaverHelpScreen from "./PowerSaverHelpScreen";
import SetupCheckScreen from "./SetupCheckScreen";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator<StackParamList>();

const linking: LinkingOptions<StackParamList> = {
  prefixes: ["giraffeup://"],
  config: { screens: { Tabs: { screens: { Monitor: "monitor" } } } },
};

export default function RootNavigator(): ReactNode {
  const theme = useAppTheme();
  const { events } = useRuntime().controller;
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const isRehydrated = useAppSelector((state) => state.storage.isRehydrated);

  useEffect(() => {
    function openMonitor(): void {
      // Before the navigator is ready there is nothing to do, because Monitor is its initial tab.
      if (!navigationRef.isReady()) return;
      navigationRef.navigate("Tabs", { screen: "Monitor" }, { pop: true });
    }
    events.on("bodyPressed", openMonitor);
    return () => events.off("bodyPressed", openMonitor);
  }, [events, navigationRef]);

  if (!isRehydrated) return <LoadingScreen />;
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={createNavigationTheme(theme)}
    >
      <Stack.Navigator screenOptions={{ headerShadowVisible: false }}>
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ headerShown: false }}
        />
        <Stack.Screen
          name="SetupCheck"
          component={SetupCheckScreen}
          options={{ title: SCREEN_TITLES.setupCheck }}
        />
        <Stack.Screen
          name="PowerSaverHelp"
          component={PowerSaverHelpScreen}
          options={{ title: SCREEN_TITLES.powerSaverHelp }}
        />
        <Stack.Screen
          name="About"
          component={AboutScreen}
          options={{ title: SCREEN_TITLES.about }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
