import { useEffect, useState } from "react";
import { SECOND_MS } from "@/src/constants/time";
import { getLocalDate } from "@/src/lib/localTime";
import type { DayRecordsByDate, LocalDate } from "@/src/types/model";
import { useIsScreenVisible } from "./useIsScreenVisible";
import { useRuntime } from "./useRuntime";
import { useSelectorWhileVisible } from "./useStore";

/** Flushes pending time when the screen becomes visible and when the date changes. */
export function useCurrentRecords(): {
  today: LocalDate;
  days: DayRecordsByDate;
} {
  const { services, controller } = useRuntime();
  const isVisible = useIsScreenVisible();
  const days = useSelectorWhileVisible((state) => state.records.days);
  const [today, setToday] = useState(() =>
    getLocalDate(services.device.getState()),
  );

  useEffect(() => {
    if (!isVisible) return;
    function refreshDate(): void {
      setToday(getLocalDate(services.device.getState()));
    }
    refreshDate();
    const intervalId = setInterval(refreshDate, SECOND_MS);
    return () => clearInterval(intervalId);
  }, [isVisible, services]);

  useEffect(() => {
    if (isVisible) void controller.flushRecords();
  }, [controller, isVisible, today]);

  return { today, days };
}
