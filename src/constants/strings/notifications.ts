import type { SleepReason } from "@/src/types/model";
import type { NotificationAction, WarningOptions } from "@/src/types/notifier";

export const WARNING_MESSAGE = "You've been looking down. Raise your phone.";

const SLEEP_REASON_LABELS: Record<SleepReason, string> = {
  screenOff: "screen off",
  locked: "locked",
  call: "in a call",
  covered: "covered",
  faceDown: "face down",
  stationary: "on a table",
};

export const STATUS_TEXT = {
  stopped: "Stopped",
  monitoring: "Monitoring",
  sensorUnavailable: "Sensor unavailable",
  formatPaused: (time: string): string => `Paused until ${time}`,
  formatSleeping: (reason: SleepReason): string =>
    `Sleeping (${SLEEP_REASON_LABELS[reason]})`,
  formatMonitoringPosture: (angleDeg: number | null): string =>
    angleDeg === null
      ? "Monitoring posture"
      : `Monitoring posture – angle ${Math.round(angleDeg)}°`,
};

export const ACTION_LABELS: Record<NotificationAction, string> = {
  pause: "Pause 15 min",
  resume: "Resume",
  stop: "Stop",
};

export const WATCHDOG_TEXT = {
  title: "Monitoring was stopped by the system",
  body: "Tap to open Giraffe Up and start it again.",
};

export const CHANNEL_TEXT = {
  status: "Monitoring status",
  watchdog: "Monitoring stopped",
  formatWarningName: ({
    headsUp,
    soundOn,
    vibrationOn,
  }: WarningOptions): string => {
    const effects = [soundOn && "sound", vibrationOn && "vibration"].filter(
      Boolean,
    );
    return `${headsUp ? "Warnings" : "Overlay warnings"} (${effects.join(" and ") || "silent"})`;
  },
};
