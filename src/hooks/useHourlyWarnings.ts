import { useEffect, useState } from "react";
import type { DayRecord } from "@/src/types/model";
import { useRuntime } from "./useRuntime";

type HourlyWarnings = number[] | "loading" | "failed";

export function useHourlyWarnings({ date, warningCount }: DayRecord): {
  countsByHour: HourlyWarnings;
  retryLoad: () => void;
} {
  const { warningLog } = useRuntime().persistence;
  const [countsByHour, setCountsByHour] = useState<HourlyWarnings>("loading");
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    // Storage calls finish in order, and the storage layer has already reported a failed read.
    warningLog
      .countWarningsByHour(date)
      .then(setCountsByHour, () => setCountsByHour("failed"));
  }, [date, retryCount, warningCount, warningLog]);

  return { countsByHour, retryLoad: () => setRetryCount(retryCount + 1) };
}
