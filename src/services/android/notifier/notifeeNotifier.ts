import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from "@notifee/react-native";
import type {
  Notifier,
  NotifierEvent,
  PermissionResult,
  PersistentContent,
  WarningOptions,
} from "@/src/types/notifier";
import {
  getWarningChannel,
  STATUS_CHANNEL,
  WATCHDOG_CHANNEL,
} from "./channels";
import { ForegroundService } from "./foregroundService";
import {
  createPersistentNotification,
  createWarningNotification,
  createWatchdogNotification,
  isWatchdogId,
  PERSISTENT_ID,
  WARNING_ID,
} from "./payloads";

/** Create it from the entry file, so that Notifee's handlers exist before a headless task runs. */
export class NotifeeNotifier implements Notifier {
  private readonly service = new ForegroundService();
  private lastWatchdogId: string | undefined;

  async requestPermission(): Promise<PermissionResult> {
    return parsePermission(await notifee.requestPermission());
  }

  async getPermission(): Promise<PermissionResult> {
    return parsePermission(await notifee.getNotificationSettings());
  }

  isWarningChannelBlocked(options: WarningOptions): Promise<boolean> {
    return notifee.isChannelBlocked(getWarningChannel(options).id);
  }

  async startService(content: PersistentContent): Promise<void> {
    await notifee.createChannels([STATUS_CHANNEL, WATCHDOG_CHANNEL]);
    await this.service.startService(
      createPersistentNotification(content, { asForegroundService: true }),
    );
  }

  async showPersistent(content: PersistentContent): Promise<void> {
    await notifee.displayNotification(
      createPersistentNotification(content, { asForegroundService: false }),
    );
  }

  async stopService(): Promise<void> {
    await this.service.stopService();
    // An update that was posted after Android stopped the service is not removed with it.
    await notifee.cancelDisplayedNotification(PERSISTENT_ID);
  }

  async showWarning(options: WarningOptions): Promise<void> {
    // Created on demand, so that system settings list only the combinations in use.
    await notifee.createChannel(getWarningChannel(options));
    await notifee.displayNotification(createWarningNotification(options));
  }

  cancelWarning(): Promise<void> {
    return notifee.cancelDisplayedNotification(WARNING_ID);
  }

  renewWatchdog(triggerEpochMs: number): Promise<void> {
    return this.replaceWatchdog((notification) =>
      notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp: triggerEpochMs,
      }),
    );
  }

  showWatchdog(): Promise<void> {
    return this.replaceWatchdog((notification) =>
      notifee.displayNotification(notification),
    );
  }

  cancelAll(): Promise<void> {
    return notifee.cancelAllNotifications();
  }

  setEventHandler(handler: (event: NotifierEvent) => Promise<void>): void {
    async function handleEvent(event: Event): Promise<void> {
      const notifierEvent = parseEvent(event);
      if (notifierEvent) await handler(notifierEvent);
    }
    notifee.onForegroundEvent((event) => void handleEvent(event));
    notifee.onBackgroundEvent(handleEvent);
  }

  /** `postNotification` resolves with the new notification's id. */
  private async replaceWatchdog(
    postNotification: (notification: Notification) => Promise<string>,
  ): Promise<void> {
    // The native lists cover earlier processes, but a watchdog that is being delivered can be in neither.
    const scheduledIds = await notifee.getTriggerNotificationIds();
    const displayedNotifications = await notifee.getDisplayedNotifications();
    const knownIds = new Set([
      ...scheduledIds,
      ...displayedNotifications.map(({ id }) => id),
      this.lastWatchdogId,
    ]);
    const previousIds = [...knownIds].filter(isWatchdogId);

    this.lastWatchdogId = await postNotification(createWatchdogNotification());
    if (previousIds.length > 0) {
      await notifee.cancelAllNotifications(previousIds);
    }
  }
}

/** True while the app is not exempt from battery optimization. */
export function isBatteryOptimized(): Promise<boolean> {
  return notifee.isBatteryOptimizationEnabled();
}

function parsePermission({
  authorizationStatus,
}: NotificationSettings): PermissionResult {
  return authorizationStatus === AuthorizationStatus.AUTHORIZED
    ? "granted"
    : "denied";
}

function parseEvent({ type, detail }: Event): NotifierEvent | null {
  const notificationId = detail.notification?.id;
  const actionId = detail.pressAction?.id;
  switch (type) {
    case EventType.ACTION_PRESS:
      return actionId === "pause" ||
        actionId === "resume" ||
        actionId === "stop"
        ? actionId
        : null;
    case EventType.PRESS:
      return "bodyPressed";
    case EventType.DISMISSED:
      return notificationId === PERSISTENT_ID ? "persistentDismissed" : null;
    case EventType.DELIVERED:
      return isWatchdogId(notificationId) ? "watchdogDelivered" : null;
    case EventType.APP_BLOCKED:
    case EventType.CHANNEL_BLOCKED:
      return "blockStateChanged";
    default:
      return null;
  }
}
