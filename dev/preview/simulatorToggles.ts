import type { Simulator } from "./simulator";

export type Toggle = [
  label: string,
  isOn: boolean,
  setValue: (isOn: boolean) => void,
];

export function listPhoneToggles(simulator: Simulator): Toggle[] {
  const { pose } = simulator;
  const { device, appVisibility } = simulator.phone;
  return [
    [
      "Landscape",
      pose.isLandscape,
      (isLandscape) => simulator.setPose({ isLandscape }),
    ],
    [
      "On a table",
      pose.isOnTable,
      (isOnTable) => simulator.setPose({ isOnTable }),
    ],
    [
      "Face down",
      pose.isFaceDown,
      (isFaceDown) => simulator.setPose({ isFaceDown }),
    ],
    [
      "Covered",
      pose.isCovered,
      (isCovered) => simulator.setPose({ isCovered }),
    ],
    [
      "Screen off",
      !device.getState().screenOn,
      (isOn) => simulator.setScreenOn(!isOn),
    ],
    [
      "App in background",
      !appVisibility.isVisible(),
      (isOn) => simulator.setAppVisible(!isOn),
    ],
    ["In a call", device.callActive, (isOn) => (device.callActive = isOn)],
    [
      "Do Not Disturb",
      device.doNotDisturbOn,
      (isOn) => (device.doNotDisturbOn = isOn),
    ],
    [
      "No motion sensor",
      !device.accelerometerPresent,
      (isOn) => (device.accelerometerPresent = !isOn),
    ],
  ];
}

export function listSystemToggles(simulator: Simulator): Toggle[] {
  const { notifier, overlay, systemSettings, connectivity, storage } =
    simulator.phone;

  function setNotificationsDenied(isDenied: boolean): void {
    notifier.promptAnswer = isDenied ? "denied" : "granted";
    notifier.permission = notifier.promptAnswer;
    void notifier.emitEvent("blockStateChanged");
  }

  function setChannelBlocked(isBlocked: boolean): void {
    notifier.warningChannelBlocked = isBlocked;
    void notifier.emitEvent("blockStateChanged");
  }

  return [
    [
      "Deny notifications",
      notifier.promptAnswer === "denied",
      setNotificationsDenied,
    ],
    [
      "Block warning channel",
      notifier.warningChannelBlocked,
      setChannelBlocked,
    ],
    [
      "Grant overlay",
      overlay.permissionGranted,
      (isOn) => (overlay.permissionGranted = isOn),
    ],
    [
      "Battery optimised",
      systemSettings.batteryOptimized,
      (isOn) => (systemSettings.batteryOptimized = isOn),
    ],
    [
      "Storage full",
      storage.maxDatabaseBytes === 0,
      (isOn) => (storage.maxDatabaseBytes = isOn ? 0 : Infinity),
    ],
    ["Offline", !connectivity.online, (isOn) => connectivity.setOnline(!isOn)],
    [
      "Ad unfilled",
      !simulator.isAdFilled,
      (isOn) => (simulator.isAdFilled = !isOn),
    ],
  ];
}
