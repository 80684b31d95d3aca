// Must stay first: uuid needs crypto.getRandomValues, which Hermes lacks.
import "react-native-get-random-values";

import { registerRootComponent } from "expo";
import { createElement } from "react";
import App from "@/src/app/App";
import PlaceholderBannerSlot from "@/src/components/today/PlaceholderBannerSlot";
import { createAndroidServices } from "@/src/services/android/androidServices";
import { createAppRuntime } from "@/src/services/appRuntime";

// Created before the root component, because a notification event runs this file with no Activity.
const runtime = createAppRuntime({
  ...createAndroidServices(),
  BannerSlot: PlaceholderBannerSlot,
});

registerRootComponent(() => createElement(App, { runtime }));
