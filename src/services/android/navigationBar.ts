import { NavigationBar } from "expo-navigation-bar";
import type { SystemNavigationBar } from "@/src/types/services";

export const navigationBar: SystemNavigationBar = {
  setIconStyle: (style) => {
    // setStyle skips a value equal to its cached one, and that cache outlives the Activity.
    NavigationBar.setStyle(style === "light" ? "dark" : "light");
    NavigationBar.setStyle(style);
  },
};
