import {
  ActivityAction,
  startActivityAsync,
  type IntentLauncherParams,
} from "expo-intent-launcher";
import { openSettings } from "expo-linking";
import appConfig from "@/app.json";
import type { SystemSettings } from "@/src/types/services";
import { getWarningChannel } from "./notifier/channels";
import { isBatteryOptimized } from "./notifier/notifeeNotifier";

const PACKAGE_NAME = appConfig.expo.android.package;
const PACKAGE_URI = `package:${PACKAGE_NAME}`;
const PACKAGE_EXTRA = { "android.provider.extra.APP_PACKAGE": PACKAGE_NAME };

async function openPage(
  action: ActivityAction,
  params?: IntentLauncherParams,
): Promise<void> {
  await startActivityAsync(action, params);
}

export const systemSettings: SystemSettings = {
  isBatteryOptimized,
  openAppSettings: openSettings,
  openBatteryExclusionDialog: () =>
    openPage(ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS, {
      data: PACKAGE_URI,
    }),
  openBatterySettings: () =>
    openPage(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS),
  openNotificationSettings: () =>
    openPage(ActivityAction.APP_NOTIFICATION_SETTINGS, {
      extra: PACKAGE_EXTRA,
    }),
  openWarningChannelSettings: (options) =>
    openPage(ActivityAction.CHANNEL_NOTIFICATION_SETTINGS, {
      extra: {
        ...PACKAGE_EXTRA,
        "android.provider.extra.CHANNEL_ID": getWarningChannel(options).id,
      },
    }),
  openDoNotDisturbSettings: () => openPage(ActivityAction.ZEN_MODE_SETTINGS),
  openOverlaySettings: () =>
    openPage(ActivityAction.MANAGE_OVERLAY_PERMISSION, { data: PACKAGE_URI }),
};
