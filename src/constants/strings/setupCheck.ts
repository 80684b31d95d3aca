import type { SetupCheckId } from "@/src/types/systemStatus";

interface CheckText {
  title: string;
  passed: string;
  failed: string;
  fix?: string;
}

export const CHECK_TEXT: Record<SetupCheckId, CheckText> = {
  motionSensor: {
    title: "Motion sensor",
    passed: "Working",
    failed:
      'No readings. Turn off "Sensors off" in Quick Settings if you have it, or restart your phone.',
  },
  proximity: {
    title: "Proximity sensor",
    passed: "Clear",
    failed:
      "Covered, so monitoring sleeps. Check for a case or dirt at the top of the screen.",
  },
  notifications: {
    title: "Notification permission",
    passed: "Allowed",
    failed: "Not allowed, so warnings can't appear",
    fix: "Allow",
  },
  warningChannel: {
    title: "Warning notifications",
    passed: "Turned on",
    failed: "Turned off in your phone's settings",
    fix: "Turn on",
  },
  doNotDisturb: {
    title: "Do Not Disturb",
    passed: "Off",
    failed: "On, so warnings are silenced",
    fix: "Turn off",
  },
  battery: {
    title: "Battery optimisation",
    passed: "Excluded, for steadier monitoring",
    failed: "On, so the system may stop monitoring",
    fix: "Exclude",
  },
  overlay: {
    title: "Overlay permission",
    passed: "Allowed",
    failed: "Not allowed. Only the overlay needs it.",
    fix: "Allow",
  },
};

export const SETUP_CHECK_TEXT = {
  introduction:
    "Not warned when you expected to be? These are the things that can get in the way.",
  unknown: "Not checked yet",
  measuring: "Measuring…",
  monitoring: "Monitoring status",
  sendTest: "Send a test warning",
  testSent: "Test warning sent. It isn't counted.",
  testBlocked:
    "Test warning sent, but your phone may hide it. Check the items marked above.",
  testFailed: "The test warning couldn't be sent. Please try again.",
  shareResult: "Share this result",
  reportTitle: "Giraffe Up setup check",
  formatSampleRate: (rateHz: number): string =>
    `at ${rateHz.toFixed(1)} readings a second`,
};
