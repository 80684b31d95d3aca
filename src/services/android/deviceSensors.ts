import postureDevice from "@/modules/posture-device";
import type { DeviceSensors } from "@/src/types/device";

export const deviceSensors: DeviceSensors = {
  hasAccelerometer: () => postureDevice.hasAccelerometer(),
  isForegroundServiceRunning: () => postureDevice.isForegroundServiceRunning(),
  getState: () => postureDevice.getState(),
  startUpdates: ({ updateIntervalMs, sensorsEnabled }) =>
    postureDevice.startUpdates(updateIntervalMs, sensorsEnabled),
  stopUpdates: () => postureDevice.stopUpdates(),
  addUpdateListener: (listener) =>
    postureDevice.addListener("onUpdate", listener),
};
