import { useState } from "react";
import { useRuntime } from "./useRuntime";

/** Ignores a second tap during a start, because Notifee tracks one permission request at a time. */
export function useStartMonitoring(): {
  isStarting: boolean;
  startMonitoring: () => void;
} {
  const { controller } = useRuntime();
  const [isStarting, setIsStarting] = useState(false);

  function startMonitoring(): void {
    if (isStarting) return;
    setIsStarting(true);
    void controller.startMonitoring().then(() => setIsStarting(false));
  }

  return { isStarting, startMonitoring };
}
