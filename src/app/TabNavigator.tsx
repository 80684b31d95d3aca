import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { BottomNavigation } from "react-native-paper";
import { APP_NAME, SCREEN_TITLES } from "@/src/constants/strings/common";
import type { TabParamList } from "@/src/types/navigation";
import { SINGLE_LINE_MAX_FONT_SCALE } from "@/src/ui/styles/metrics";
import MonitorScreen from "./MonitorScreen";
import SettingsScreen from "./SettingsScreen";
import TodayScreen from "./TodayScreen";

const Tab = createBottomTabNavigator<TabParamList>();

/** In the order of the screens below. Each key is a screen's name. */
const TAB_BAR_ITEMS = [
  { key: "Monitor", title: SCREEN_TITLES.monitor, focusedIcon: "gauge" },
  {
    key: "Today",
    title: SCREEN_TITLES.today,
    focusedIcon: "chart-box",
    unfocusedIcon: "chart-box-outline",
  },
  {
    key: "Settings",
    title: SCREEN_TITLES.settings,
    focusedIcon: "cog",
    unfocusedIcon: "cog-outline",
  },
];

function renderTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  return (
    <BottomNavigation.Bar
      navigationState={{ index: state.index, routes: TAB_BAR_ITEMS }}
      safeAreaInsets={insets}
      labelMaxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
      getAccessibilityLabel={({ route }) => route.title}
      onTabPress={({ route }) => navigation.navigate(route.key)}
    />
  );
}

export default function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShadowVisible: false }}
    >
      <Tab.Screen
        name="Monitor"
        component={MonitorScreen}
        options={{ title: APP_NAME }}
      />
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={{ title: SCREEN_TITLES.today }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: SCREEN_TITLES.settings }}
      />
    </Tab.Navigator>
  );
}
