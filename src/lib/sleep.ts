import type { DeviceState } from "@/src/types/device";
import type { SleepReason } from "@/src/types/model";
import type { Tilt } from "./tilt";

/** Returns null when no sleep condition holds. */
export function getSleepReason(
  device: DeviceState,
  tilt: Tilt | null,
  stationarySleepOn: boolean,
): SleepReason | null {
  if (!device.screenOn) return "screenOff";
  if (device.keyguardLocked) return "locked";
  if (device.callActive) return "call";
  // A face-down phone is usually covered too; face down is the more specific reason.
  if (tilt?.isFaceDown) return "faceDown";
  if (device.proximityNear) return "covered";
  if (stationarySleepOn && tilt?.isStationary) return "stationary";
  return null;
}
