import type { ThemeSetting } from "@/src/types/model";

export const WARNING_RULE_TEXT = {
  section: "When to warn",
  threshold: "Warning angle",
  interval: "Warning interval",
  formatThreshold: (thresholdDeg: number): string =>
    `Warn below ${thresholdDeg}°`,
  formatInterval: (intervalSec: number): string =>
    `Warn after ${intervalSec} seconds of looking down`,
  formatIntervalOption: (intervalSec: number): string => `${intervalSec} s`,
};

export const SWITCH_TEXT = {
  backoffOn: {
    title: "Ease off when I ignore warnings",
    on: "Each ignored warning doubles the wait, up to 5 minutes",
    off: "Warnings repeat at the set interval",
  },
  stationarySleepOn: {
    title: "Ignore when lying on a table",
    on: "Monitoring sleeps while the phone lies flat and still",
    off: "A phone lying flat counts as looking down",
  },
  soundOn: {
    title: "Sound",
    on: "Warnings play a sound",
    off: "Warnings make no sound",
  },
  vibrationOn: {
    title: "Vibration",
    on: "Warnings vibrate",
    off: "Warnings don't vibrate",
  },
  overlayOn: {
    title: "Full-screen overlay",
    on: "Warnings show as a large banner over other apps",
    off: "Warnings show as a notification",
  },
  dailyPauseOn: {
    title: "Daily pause",
    on: "Monitoring pauses at the same time every day",
    off: "No pause is scheduled",
  },
};

export const WARNING_STYLE_TEXT = {
  section: "How to warn",
  overlayDialogTitle: "Allow the overlay",
  overlayDialogBody:
    'To show a banner over other apps, Giraffe Up needs the "Display over other apps" permission. On the next page, pick Giraffe Up, allow it, then come back.',
  overlayDenied: "Overlay needs permission",
};

export const SCHEDULE_SETTINGS_TEXT = {
  section: "When to stay quiet",
  start: "Pause starts",
  end: "Pause ends",
  save: "Save",
  sameTime: "Choose different start and end times.",
  formatNextDay: (time: string): string => `${time} the next day`,
};

export const RELIABILITY_SETTINGS_TEXT = {
  section: "Keep it running",
  setupCheck: "Find out why a warning didn't come",
  powerSaverHelp: "Add Giraffe Up to your phone's protected apps",
};

export const THEME_OPTIONS: { value: ThemeSetting; label: string }[] = [
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
  { value: "auto", label: "Auto" },
];

export const APP_SETTINGS_TEXT = {
  section: "App",
  theme: "Theme",
  themeDescriptions: {
    light: "Always light",
    dark: "Always dark",
    auto: "Follows your phone",
  },
  about: "Not a medical device",
  deleteRecords: "Delete all records",
  deleteDescription: "Your settings are kept",
  deleteDialogTitle: "Delete all records?",
  deleteDialogBody:
    "Every day's figures and warnings will be removed from this phone. This can't be undone.",
  deleteConfirm: "Delete",
  deleteSucceeded: "All records deleted",
  deleteFailed: "Some records couldn't be deleted. Please try again.",
};
