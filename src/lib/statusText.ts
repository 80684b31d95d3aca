import { STATUS_TEXT } from "@/src/constants/strings/notifications";
import type { StatusSnapshot } from "@/src/types/model";
import type { PersistentContent } from "@/src/types/notifier";
import { formatClockTime } from "./localTime";

export function formatStatus(
  snapshot: StatusSnapshot,
  utcOffsetMinutes: number,
): string {
  if (snapshot.pausedUntil !== null) {
    const epochMs = Date.parse(snapshot.pausedUntil);
    return STATUS_TEXT.formatPaused(
      formatClockTime({ epochMs, utcOffsetMinutes }),
    );
  }
  if (snapshot.sleepReason !== null) {
    return STATUS_TEXT.formatSleeping(snapshot.sleepReason);
  }
  if (snapshot.sensorUnavailable) return STATUS_TEXT.sensorUnavailable;
  return snapshot.status === "stopped"
    ? STATUS_TEXT.stopped
    : STATUS_TEXT.monitoring;
}

export function getPersistentContent(
  snapshot: StatusSnapshot,
  angleDeg: number | null,
  utcOffsetMinutes: number,
): PersistentContent {
  const showsAngle =
    snapshot.status === "monitoring" && !snapshot.sensorUnavailable;
  return {
    text: showsAngle
      ? STATUS_TEXT.formatMonitoringPosture(angleDeg)
      : formatStatus(snapshot, utcOffsetMinutes),
    actions:
      snapshot.status === "paused"
        ? ["resume", "pause", "stop"]
        : ["pause", "stop"],
  };
}
