import { Platform, type PlatformAndroidStatic } from "react-native";
import appConfig from "@/app.json";
import type { BuildInfo } from "@/src/types/services";

const { Release, Manufacturer, Model } = (Platform as PlatformAndroidStatic)
  .constants;

export const buildInfo: BuildInfo = {
  appVersion: appConfig.expo.version,
  androidVersion: Release,
  manufacturer: Manufacturer,
  model: Model,
};
