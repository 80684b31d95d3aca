import { useIsFocused } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";
import { useRuntime } from "./useRuntime";

/** True while the calling screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const { appVisibility } = useRuntime().services;
  const subscribeToVisibility = useCallback(
    (onChange: () => void) => {
      const subscription = appVisibility.addListener(onChange);
      return () => subscription.remove();
    },
    [appVisibility],
  );
  const isAppVisible = useSyncExternalStore(subscribeToVisibility, () =>
    appVisibility.isVisible(),
  );
  return useIsFocused() && isAppVisible;
}
