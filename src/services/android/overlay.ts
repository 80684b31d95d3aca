import postureDevice from "@/modules/posture-device";
import type { Overlay } from "@/src/types/device";

export const overlay: Overlay = {
  hasPermission: () => postureDevice.hasOverlayPermission(),
  showBanner: (message, durationMs) =>
    postureDevice.showBanner(message, durationMs),
  hideBanner: () => postureDevice.hideBanner(),
};
