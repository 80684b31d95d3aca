import type { Band, PauseDuration, StartError } from "@/src/types/model";
import { WATCHDOG_TEXT } from "./notifications";

export const BAND_LABELS: Record<Band, string> = {
  lookingDown: "Looking down",
  slightlyLow: "A little too low",
  good: "Good grip",
};

export const PAUSE_OPTIONS: {
  duration: PauseDuration;
  label: string;
  icon: string;
}[] = [
  { duration: "fifteenMinutes", label: "15 minutes", icon: "coffee-outline" },
  { duration: "oneHour", label: "1 hour", icon: "clock-outline" },
  {
    duration: "untilTomorrow",
    label: "Until tomorrow (06:00)",
    icon: "weather-night",
  },
];

export const START_ERROR_MESSAGES: Record<StartError, string> = {
  permissionDenied:
    "Giraffe Up needs to show notifications to warn you. Allow them, then start again.",
  startFailed:
    "Monitoring couldn't start. Try again, and restart your phone if this keeps happening.",
};

export const MONITOR_TEXT = {
  gaugeLabel: "Phone angle gauge",
  waitingForSensor: "Waiting for the sensor…",
  noSensor: "This device has no motion sensor",
  start: "Start Monitoring",
  stop: "Stop",
  pause: "Pause",
  resume: "Resume now",
  pauseTitle: "Pause monitoring",
  formatToggleState: (label: string, isOn: boolean): string =>
    `${label} ${isOn ? "on" : "off"}`,
};

export const STOPPED_BY_SYSTEM_TEXT = {
  title: WATCHDOG_TEXT.title,
  body: "A power saver, a restart or an update can do this.",
  startAgain: "Start again",
  batteryHelp: "Battery optimisation",
  protectedAppHelp: "Protected apps help",
};

export const BLOCKED_WARNINGS_TEXT = {
  title: "Warnings can't reach you",
  overlayTitle: "Warnings can't sound or vibrate",
  notificationsBlocked: "Notifications are turned off for Giraffe Up.",
  channelBlocked:
    "Warnings are turned off in your phone's notification settings.",
};

export const BACKOFF_OFFER_TEXT = {
  title: "Too many warnings?",
  body: "Giraffe Up can wait longer each time you ignore one, up to 5 minutes.",
  accept: "Ease off",
  decline: "No thanks",
};
