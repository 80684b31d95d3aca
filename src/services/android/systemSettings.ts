import {
  ActivityAction,
  startActivityAsync,
  type IntentLauncherParams,
} from "expo-intent-launcher";
import { openSettings } from "expo-linking";
import appConfig from "@/app.json";
import type { WarningOptions } from "@/src/types/notifier";
import type { SettingsPage, SystemSettings } from "@/src/types/services";
import { getWarningChannel } from "./notifier/channels";
import { isBatteryOptimized } from "./notifier/notifeeNotifier";

const PACKAGE_NAME = appConfig.expo.android.package;
const PACKAGE_DATA: IntentLauncherParams = { data: `package:${PACKAGE_NAME}` };
const PACKAGE_EXTRA = { "android.provider.extra.APP_PACKAGE": PACKAGE_NAME };

function startSettingsActivity(
  page: SettingsPage,
  warningOptions: WarningOptions,
): Promise<unknown> {
  switch (page) {
    case "app":
      return openSettings();
    case "notifications":
      return startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, {
        extra: PACKAGE_EXTRA,
      });
    case "warningChannel":
      return startActivityAsync(ActivityAction.CHANNEL_NOTIFICATION_SETTINGS, {
        extra: {
          ...PACKAGE_EXTRA,
          "android.provider.extra.CHANNEL_ID":
            getWarningChannel(warningOptions).id,
        },
      });
    case "doNotDisturb":
      return startActivityAsync(ActivityAction.ZEN_MODE_SETTINGS);
    case "batteryExclusion":
      return startActivityAsync(
        ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS,
        PACKAGE_DATA,
      );
    case "overlay":
      return startActivityAsync(
        ActivityAction.MANAGE_OVERLAY_PERMISSION,
        PACKAGE_DATA,
      );
  }
}

export const systemSettings: SystemSettings = {
  isBatteryOptimized,
  openPage: async (page, warningOptions) => {
    await startSettingsActivity(page, warningOptions);
  },
};
