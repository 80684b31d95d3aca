import { useEffect, useState } from "react";
import {
  readSystemStatus,
  UNKNOWN_SYSTEM_STATUS,
} from "@/src/services/readSystemStatus";
import type { SystemStatus } from "@/src/types/systemStatus";
import { useIsScreenVisible } from "./useIsScreenVisible";
import { useRuntime } from "./useRuntime";
import { useWarningOptions } from "./useWarningOptions";

/** Reads the status each time the screen becomes visible, and when Android reports a blocked notification. */
export function useSystemStatus(): SystemStatus {
  const { services, controller } = useRuntime();
  const isVisible = useIsScreenVisible();
  const warningOptions = useWarningOptions();
  const [status, setStatus] = useState(UNKNOWN_SYSTEM_STATUS);

  useEffect(() => {
    if (!isVisible) return;
    let isCurrent = true;
    function refreshStatus(): void {
      void readSystemStatus(services, warningOptions).then((nextStatus) => {
        if (isCurrent) setStatus(nextStatus);
      });
    }
    refreshStatus();
    controller.events.on("blockStateChanged", refreshStatus);
    return () => {
      isCurrent = false;
      controller.events.off("blockStateChanged", refreshStatus);
    };
  }, [controller, isVisible, services, warningOptions]);

  return status;
}
