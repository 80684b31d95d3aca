// A channel's importance, sound and vibration are immutable after creation. To change one, use a new id.
import { AndroidImportance, type AndroidChannel } from "@notifee/react-native";
import { CHANNEL_TEXT } from "@/src/constants/strings/notifications";
import type { WarningOptions } from "@/src/types/notifier";

const SILENT_CHANNEL_OPTIONS = {
  importance: AndroidImportance.LOW,
  vibration: false,
  lights: false,
};

export const STATUS_CHANNEL: AndroidChannel = {
  ...SILENT_CHANNEL_OPTIONS,
  id: "status",
  name: CHANNEL_TEXT.status,
  badge: false,
};

export const WATCHDOG_CHANNEL: AndroidChannel = {
  ...SILENT_CHANNEL_OPTIONS,
  id: "watchdog",
  name: CHANNEL_TEXT.watchdog,
};

export function getWarningChannel(options: WarningOptions): AndroidChannel {
  const { headsUp, soundOn, vibrationOn } = options;
  return {
    id: [
      headsUp ? "warning" : "overlay",
      soundOn && "sound",
      vibrationOn && "vibration",
    ]
      .filter(Boolean)
      .join("-"),
    name: CHANNEL_TEXT.formatWarningName(options),
    importance: headsUp ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
    vibration: vibrationOn,
    ...(soundOn && { sound: "default" }),
    badge: false,
    lights: false,
  };
}
