import {
  AndroidConfig,
  withAndroidManifest,
  type ConfigPlugin,
} from "expo/config-plugins";

const SERVICE_NAME = "app.notifee.core.ForegroundService";

const monitorService = {
  $: {
    "android:name": SERVICE_NAME,
    "android:exported": "false" as const,
    "android:foregroundServiceType": "specialUse",
    "tools:replace": "android:foregroundServiceType",
  },
  property: [
    {
      $: {
        "android:name": "android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE",
        "android:value":
          "User-started monitoring of the device tilt, to show posture reminders while other apps are in use",
      },
    },
  ],
};

/** Notifee declares its service as `shortService`, which Android 14 and later end after about 3 minutes. */
const withMonitorService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(
      manifestConfig.modResults,
    );
    const application =
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$["android:name"] !== SERVICE_NAME,
    );
    application.service = [...otherServices, monitorService];
    return manifestConfig;
  });

export default withMonitorService;
