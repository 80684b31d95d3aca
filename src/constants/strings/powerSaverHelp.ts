// The menu paths come from dontkillmyapp.com (CC BY 4.0) and the manufacturers' help pages.

export interface PowerSaverGuide {
  title: string;
  /** Lower-case values of Android's Build.MANUFACTURER. */
  manufacturers: string[];
  steps: string[];
}

const LOCK_IN_RECENTS_STEP = "Open your recent apps and lock Giraffe Up there.";
const ALLOW_BACKGROUND_STEP =
  "Under Battery usage, switch on background activity and auto launch.";

export const MANUFACTURER_GUIDES: PowerSaverGuide[] = [
  {
    title: "Samsung",
    manufacturers: ["samsung"],
    steps: [
      "In Settings, open Battery, then Background usage limits.",
      'Switch off "Put unused apps to sleep".',
      'Open "Never sleeping apps" and add Giraffe Up.',
    ],
  },
  {
    title: "Xiaomi, Redmi, POCO",
    manufacturers: ["xiaomi", "redmi", "poco"],
    steps: [
      "In Settings, open Apps, then Manage apps, then Giraffe Up.",
      'Switch on Autostart, and set Battery saver to "No restrictions".',
      LOCK_IN_RECENTS_STEP,
    ],
  },
  {
    title: "Huawei, Honor",
    manufacturers: ["huawei", "honor"],
    steps: [
      "In Settings, open Battery (or Apps), then App launch.",
      'Set Giraffe Up to "Manage manually" and turn on its three switches.',
    ],
  },
  {
    title: "OnePlus",
    manufacturers: ["oneplus"],
    steps: [
      "In Settings, open Apps, then App management, then Giraffe Up.",
      ALLOW_BACKGROUND_STEP,
      LOCK_IN_RECENTS_STEP,
    ],
  },
  {
    title: "Oppo, Realme",
    manufacturers: ["oppo", "realme"],
    steps: ["Open Giraffe Up's App info page.", ALLOW_BACKGROUND_STEP],
  },
  {
    title: "Vivo",
    manufacturers: ["vivo"],
    steps: [
      "In Settings, open Battery, then Background power consumption management, and allow Giraffe Up.",
      "In More settings, open Applications, then Autostart, and switch on Giraffe Up.",
    ],
  },
  {
    title: "Asus",
    manufacturers: ["asus"],
    steps: [
      "In Mobile Manager, open PowerMaster, then Settings.",
      'Switch off "Clean up in suspend".',
      'Switch off "Auto-deny apps from auto starting".',
    ],
  },
];

export const GENERIC_GUIDE: PowerSaverGuide = {
  title: "Most Android phones",
  manufacturers: [],
  steps: [
    "In Settings, open Apps, then Giraffe Up.",
    'Open App battery usage and choose "Unrestricted".',
  ],
};

export const POWER_SAVER_TEXT = {
  introduction:
    "Some phones close apps to save power, which stops monitoring. Add Giraffe Up to the protected apps to prevent that. Menu names vary between versions.",
  thisPhone: "For this phone",
  otherPhones: "For other phones",
  openAppSettings: "Open app settings",
  credit:
    "Based on dontkillmyapp.com (CC BY 4.0) and the manufacturers' help pages.",
};
