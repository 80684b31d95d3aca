import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Services } from "@/src/types/services";
import { appVisibility } from "./appVisibility";
import { buildInfo } from "./buildInfo";
import { connectivity } from "./connectivity";
import { deviceSensors } from "./deviceSensors";
import { errorReporter } from "./errorReporter";
import { navigationBar } from "./navigationBar";
import { NotifeeNotifier } from "./notifier/notifeeNotifier";
import { overlay } from "./overlay";
import { sharing } from "./sharing";
import { systemSettings } from "./systemSettings";

export function createAndroidServices(): Omit<Services, "BannerSlot"> {
  return {
    device: deviceSensors,
    notifier: new NotifeeNotifier(),
    overlay,
    systemSettings,
    storage: AsyncStorage,
    sharing,
    connectivity,
    appVisibility,
    navigationBar,
    buildInfo,
    errorReporter,
  };
}
