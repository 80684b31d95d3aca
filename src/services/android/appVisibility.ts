import { AppState } from "react-native";
import type { AppVisibility } from "@/src/types/services";

export const appVisibility: AppVisibility = {
  isVisible: () => AppState.currentState === "active",
  addListener: (listener) =>
    AppState.addEventListener("change", (state) =>
      listener(state === "active"),
    ),
};
