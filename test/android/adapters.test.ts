import { startActivity } from "./intentLauncherNativeMock";
import { nativeState } from "./notifeeNativeMock";

import { errorReporter } from "@/src/services/android/errorReporter";
import { systemSettings } from "@/src/services/android/systemSettings";

const packageData = { data: "package:app.giraffeup" };
const packageExtra = { "android.provider.extra.APP_PACKAGE": "app.giraffeup" };

test.each([
  ["overlay", "android.settings.action.MANAGE_OVERLAY_PERMISSION", packageData],
  [
    "batteryExclusion",
    "android.settings.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS",
    packageData,
  ],
  [
    "notifications",
    "android.settings.APP_NOTIFICATION_SETTINGS",
    { extra: packageExtra },
  ],
  [
    "warningChannel",
    "android.settings.CHANNEL_NOTIFICATION_SETTINGS",
    {
      extra: {
        ...packageExtra,
        "android.provider.extra.CHANNEL_ID": "warning-sound",
      },
    },
  ],
] as const)(
  "the %s page starts %s",
  async (page, expectedAction, expectedParams) => {
    await systemSettings.openPage(page, {
      headsUp: true,
      soundOn: true,
      vibrationOn: false,
    });

    expect(startActivity).toHaveBeenLastCalledWith(
      expectedAction,
      expectedParams,
    );
  },
);

test.each([true, false])(
  "isBatteryOptimized follows the native value %s",
  async (isOptimized) => {
    nativeState.isBatteryOptimized = isOptimized;

    expect(await systemSettings.isBatteryOptimized()).toBe(isOptimized);
  },
);

test("report does not throw when logging fails", () => {
  jest.spyOn(console, "error").mockImplementationOnce(() => {
    throw new Error("Injected logging fault");
  });

  expect(() => errorReporter.report(new Error("Original error"))).not.toThrow();
});
