import {
  AndroidCategory,
  type Notification,
  type NotificationAndroid,
} from "@notifee/react-native";
import { v4 as createUuid } from "uuid";
import { WARNING_DURATION_MS } from "@/src/constants/rules";
import { APP_NAME } from "@/src/constants/strings/common";
import {
  ACTION_LABELS,
  WARNING_MESSAGE,
  WATCHDOG_TEXT,
} from "@/src/constants/strings/notifications";
import type { PersistentContent, WarningOptions } from "@/src/types/notifier";
import { LIGHT_COLORS } from "@/src/ui/styles/colors";
import {
  getWarningChannel,
  STATUS_CHANNEL,
  WATCHDOG_CHANNEL,
} from "./channels";

export const PERSISTENT_ID = "status";
export const WARNING_ID = "warning";
const WATCHDOG_ID_PREFIX = "watchdog-";

const COMMON_OPTIONS: NotificationAndroid = {
  smallIcon: "ic_stat_giraffe",
  color: LIGHT_COLORS.primary,
  localOnly: true,
  // Only the id "default" opens the app.
  pressAction: { id: "default" },
};

/** Pass `asForegroundService` on the first display only, or a late update would restart a stopped service. */
export function createPersistentNotification(
  content: PersistentContent,
  { asForegroundService }: { asForegroundService: boolean },
): Notification {
  return {
    id: PERSISTENT_ID,
    title: content.text,
    android: {
      ...COMMON_OPTIONS,
      channelId: STATUS_CHANNEL.id,
      asForegroundService,
      ongoing: true,
      onlyAlertOnce: true,
      autoCancel: false,
      actions: content.actions.map((id) => ({
        title: ACTION_LABELS[id],
        pressAction: { id },
      })),
    },
  };
}

export function createWarningNotification(
  options: WarningOptions,
): Notification {
  return {
    id: WARNING_ID,
    title: APP_NAME,
    body: WARNING_MESSAGE,
    android: {
      ...COMMON_OPTIONS,
      channelId: getWarningChannel(options).id,
      timeoutAfter: WARNING_DURATION_MS,
    },
  };
}

/** Notifee deletes a trigger's row asynchronously, which can delete the row of a new trigger with the same id. */
export function createWatchdogNotification(): Notification {
  return {
    id: `${WATCHDOG_ID_PREFIX}${createUuid()}`,
    ...WATCHDOG_TEXT,
    android: {
      ...COMMON_OPTIONS,
      channelId: WATCHDOG_CHANNEL.id,
      category: AndroidCategory.ERROR,
    },
  };
}

export function isWatchdogId(id: string | undefined): id is string {
  return id?.startsWith(WATCHDOG_ID_PREFIX) ?? false;
}
