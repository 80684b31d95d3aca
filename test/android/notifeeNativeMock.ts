// Replaces only Notifee's native module, so its JavaScript validates every payload.
// Import this file before anything that imports Notifee.
import type {
  AndroidChannel,
  Event,
  Notification,
  Trigger,
} from "@notifee/react-native";
import { AppRegistry, DeviceEventEmitter, NativeModules } from "react-native";

const EVENT_NAME = "app.notifee.notification-event";
const SERVICE_TASK_NAME = "app.notifee.foreground-service-headless-task";

const registerHeadlessTask = jest
  .spyOn(AppRegistry, "registerHeadlessTask")
  .mockImplementation();

function runHeadlessTask(taskName: string, data: unknown) {
  const taskProvider = registerHeadlessTask.mock.calls.find(
    ([name]) => name === taskName,
  )?.[1];
  if (!taskProvider)
    throw new Error(`Headless task "${taskName}" is not registered`);
  return taskProvider()(data);
}

function createNativeState() {
  return {
    channels: new Map<string, AndroidChannel>(),
    displayed: new Map<string | undefined, Notification>(),
    scheduled: new Map<
      string | undefined,
      { notification: Notification; trigger: Trigger }
    >(),
    authorizationStatus: 1,
    blockedChannelId: "",
    isBatteryOptimized: true,
    canStartService: true,
    isServiceStarted: false,
    isRunnerPending: false,
  };
}

export const nativeState = createNativeState();

export function resetNativeState() {
  Object.assign(nativeState, createNativeState());
}

export function getChannel(notification: Notification | undefined) {
  return nativeState.channels.get(notification?.android?.channelId ?? "");
}

export function emitBackgroundEvent(event: Event) {
  return runHeadlessTask(EVENT_NAME, event);
}

export function emitForegroundEvent(event: Event) {
  DeviceEventEmitter.emit(EVENT_NAME, event);
  return Promise.resolve();
}

async function runService(notification: Notification) {
  nativeState.isServiceStarted = true;
  nativeState.isRunnerPending = true;
  await runHeadlessTask(SERVICE_TASK_NAME, { notification });
  nativeState.isRunnerPending = false;
}

const nativeMethods = {
  requestPermission: () => ({
    authorizationStatus: nativeState.authorizationStatus,
  }),
  getNotificationSettings: () => ({
    authorizationStatus: nativeState.authorizationStatus,
  }),
  isChannelBlocked: (id: string) => id === nativeState.blockedChannelId,
  isBatteryOptimizationEnabled: () => nativeState.isBatteryOptimized,
  createChannel: (channel: AndroidChannel) =>
    nativeState.channels.set(channel.id, channel),
  createChannels: (channels: AndroidChannel[]) =>
    channels.forEach(nativeMethods.createChannel),
  displayNotification: (notification: Notification) => {
    if (notification.android?.asForegroundService) {
      if (!nativeState.canStartService) return;
      if (!nativeState.isServiceStarted) void runService(notification);
    }
    // Android drops a notification whose channel does not exist.
    if (getChannel(notification))
      nativeState.displayed.set(notification.id, notification);
  },
  stopForegroundService: () => {
    if (nativeState.isServiceStarted) nativeState.displayed.delete("status");
    nativeState.isServiceStarted = false;
  },
  createTriggerNotification: (notification: Notification, trigger: Trigger) =>
    nativeState.scheduled.set(notification.id, { notification, trigger }),
  getTriggerNotificationIds: () => [...nativeState.scheduled.keys()],
  getDisplayedNotifications: () =>
    [...nativeState.displayed].map(([id, notification]) => ({
      id,
      notification,
    })),
  cancelAllNotificationsWithIds: (ids: string[]) => {
    for (const id of ids) {
      nativeState.displayed.delete(id);
      nativeState.scheduled.delete(id);
    }
  },
  cancelAllNotifications: () => {
    nativeState.displayed.clear();
    nativeState.scheduled.clear();
  },
};

const asyncMethods = Object.entries<(...parameters: never[]) => unknown>(
  nativeMethods,
).map(
  ([name, method]) =>
    [
      name,
      (...parameters: never[]) =>
        Promise.resolve().then(() => method(...parameters)),
    ] as const,
);

NativeModules.NotifeeApiModule = {
  ...Object.fromEntries(asyncMethods),
  ANDROID_API_LEVEL: 35,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
