import { useEffect } from "react";
import type { ReadingListener } from "@/src/services/monitorLoop";
import { useIsScreenVisible } from "./useIsScreenVisible";
import { useRuntime } from "./useRuntime";

/** Calls the memoized `listener` at 10 Hz while the screen is visible. */
export function useLiveReadings(listener: ReadingListener): void {
  const { controller } = useRuntime();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) return;
    const subscription = controller.addReadingListener(listener);
    return () => subscription.remove();
  }, [controller, isVisible, listener]);
}
