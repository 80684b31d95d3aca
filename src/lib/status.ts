import type { SleepReason, StatusSnapshot } from "@/src/types/model";

interface StatusInput {
  isStarted: boolean;
  pauseEndEpochMs: number | null;
  sleepReason: SleepReason | null;
  sensorTimedOut: boolean;
}

export const STOPPED_SNAPSHOT: StatusSnapshot = {
  status: "stopped",
  pausedUntil: null,
  sleepReason: null,
  sensorUnavailable: false,
};

/** Precedence: stopped, paused, sleeping, monitoring. */
export function deriveStatus({
  isStarted,
  pauseEndEpochMs,
  sleepReason,
  sensorTimedOut,
}: StatusInput): StatusSnapshot {
  if (!isStarted) return STOPPED_SNAPSHOT;
  if (pauseEndEpochMs !== null) {
    return {
      ...STOPPED_SNAPSHOT,
      status: "paused",
      pausedUntil: new Date(pauseEndEpochMs).toISOString(),
    };
  }
  if (sleepReason !== null) {
    return { ...STOPPED_SNAPSHOT, status: "sleeping", sleepReason };
  }
  return {
    ...STOPPED_SNAPSHOT,
    status: "monitoring",
    sensorUnavailable: sensorTimedOut,
  };
}
