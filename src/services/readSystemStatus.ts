import type { WarningOptions } from "@/src/types/notifier";
import type { Services } from "@/src/types/services";
import type { SystemStatus } from "@/src/types/systemStatus";

export const UNKNOWN_SYSTEM_STATUS: SystemStatus = {
  notificationsBlocked: null,
  warningChannelBlocked: null,
  batteryOptimized: null,
  overlayBlocked: null,
};

/** A rejected call is reported and leaves its field null. */
export async function readSystemStatus(
  services: Services,
  warningOptions: WarningOptions,
): Promise<SystemStatus> {
  const { notifier, systemSettings, overlay, errorReporter } = services;
  function handleError(error: unknown): null {
    errorReporter.report(error);
    return null;
  }

  const [notificationsBlocked, warningChannelBlocked, batteryOptimized] =
    await Promise.all([
      notifier
        .getPermission()
        .then((permission) => permission === "denied", handleError),
      notifier.isWarningChannelBlocked(warningOptions).catch(handleError),
      systemSettings.isBatteryOptimized().catch(handleError),
    ]);
  return {
    notificationsBlocked,
    warningChannelBlocked,
    batteryOptimized,
    overlayBlocked: !overlay.hasPermission(),
  };
}
