import type {
  NavigationProp,
  NavigatorScreenParams,
} from "@react-navigation/native";

export type TabParamList = {
  Monitor: undefined;
  Today: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  SetupCheck: undefined;
  PowerSaverHelp: undefined;
  About: undefined;
};

export type AppNavigation = NavigationProp<StackParamList & TabParamList>;
