import { MONITOR_TEXT } from "@/src/constants/strings/monitor";
import {
  CHECK_TEXT,
  SETUP_CHECK_TEXT,
} from "@/src/constants/strings/setupCheck";
import type { BuildInfo } from "@/src/types/services";
import type {
  SensorStatus,
  SetupCheckId,
  SystemStatus,
} from "@/src/types/systemStatus";

export interface SetupCheck {
  id: SetupCheckId;
  /** `optional` marks a failed check that the app works without. */
  result: "passed" | "failed" | "optional" | "unknown";
  description: string;
}

const OPTIONAL_CHECK_IDS: SetupCheckId[] = ["battery", "overlay"];

export function createSetupCheck(
  id: SetupCheckId,
  hasFailed: boolean | null,
): SetupCheck {
  if (hasFailed === null)
    return { id, result: "unknown", description: SETUP_CHECK_TEXT.unknown };
  if (!hasFailed)
    return { id, result: "passed", description: CHECK_TEXT[id].passed };
  return {
    id,
    result: OPTIONAL_CHECK_IDS.includes(id) ? "optional" : "failed",
    description: CHECK_TEXT[id].failed,
  };
}

export function listSetupChecks(
  sensors: SensorStatus,
  system: SystemStatus,
): SetupCheck[] {
  return [
    createMotionSensorCheck(sensors),
    createSetupCheck("proximity", sensors.proximityNear),
    createSetupCheck("notifications", system.notificationsBlocked),
    createSetupCheck("warningChannel", system.warningChannelBlocked),
    createSetupCheck("doNotDisturb", sensors.doNotDisturbOn),
    createSetupCheck("battery", system.batteryOptimized),
    createSetupCheck("overlay", system.overlayBlocked),
  ];
}

export function formatSetupReport(
  checks: SetupCheck[],
  statusText: string,
  buildInfo: BuildInfo,
): string {
  return [
    SETUP_CHECK_TEXT.reportTitle,
    `App ${buildInfo.appVersion}, Android ${buildInfo.androidVersion}, ${buildInfo.manufacturer} ${buildInfo.model}`,
    `${SETUP_CHECK_TEXT.monitoring}: ${statusText}`,
    ...checks.map(
      ({ id, description }) => `${CHECK_TEXT[id].title}: ${description}`,
    ),
  ].join("\n");
}

function createMotionSensorCheck({
  hasAccelerometer,
  sampleRateHz,
}: SensorStatus): SetupCheck {
  const id = "motionSensor";
  if (!hasAccelerometer)
    return { id, result: "failed", description: MONITOR_TEXT.noSensor };
  if (sampleRateHz === null)
    return { id, result: "unknown", description: SETUP_CHECK_TEXT.measuring };
  if (sampleRateHz === 0) return createSetupCheck(id, true);
  return {
    id,
    result: "passed",
    description: `${CHECK_TEXT[id].passed}, ${SETUP_CHECK_TEXT.formatSampleRate(sampleRateHz)}`,
  };
}
