import { useEffect, useState } from "react";
import { useIsScreenVisible } from "./useIsScreenVisible";
import { useRuntime } from "./useRuntime";

export function useIsOnline(): boolean {
  const { connectivity, errorReporter } = useRuntime().services;
  const isVisible = useIsScreenVisible();
  const [isOnline, setIsOnline] = useState(false);

  useEffect(() => {
    if (!isVisible) return;
    connectivity.isOnline().then(setIsOnline, errorReporter.report);
    const subscription = connectivity.addListener(setIsOnline);
    return () => subscription.remove();
  }, [connectivity, errorReporter, isVisible]);

  return isOnline;
}
