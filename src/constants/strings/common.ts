export const APP_NAME = "Giraffe Up";

export const COMMON_TEXT = {
  cancel: "Cancel",
  close: "Close",
  dismiss: "Dismiss",
  tryAgain: "Try again",
  openSettings: "Open settings",
  share: "Share",
  noValue: "–",
  shareFailed: "Couldn't open the share sheet. Please try again.",
  settingsPageFailed:
    "Couldn't open that page. Look for Giraffe Up in your phone's Settings, under Apps.",
  loading: "Opening your records…",
};

export const SCREEN_TITLES = {
  monitor: "Monitor",
  today: "Today",
  settings: "Settings",
  setupCheck: "Check my setup",
  powerSaverHelp: "Device power saver help",
  about: "About / precautions",
};

export const RECOVERY_TEXT = {
  title: "Something went wrong",
  body: "This screen ran into a problem. Your records are safe, and if monitoring was on, it still is.",
};

export const STORAGE_TEXT = {
  readFailed: {
    title: "Some saved data couldn't be opened",
    body: "Nothing has been erased, but new changes may not be saved until it opens.",
  },
  newerFormat: {
    title: "Update Giraffe Up",
    body: "Some of your data was saved by a newer version. It is untouched, but new changes may not be saved until you update.",
  },
  writeFailed: {
    title: "Your latest changes aren't saved yet",
    body: "Your phone may be out of space. Free some up, and Giraffe Up will keep trying.",
  },
  contentRepaired: {
    title: "Some saved data was damaged",
    body: "Everything readable was kept, along with a copy of the rest. Please check your settings and recent days.",
  },
};
