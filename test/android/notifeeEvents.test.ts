import { emitBackgroundEvent, emitForegroundEvent } from "./notifeeNativeMock";

import { EventType } from "@notifee/react-native";
import { NotifeeNotifier } from "@/src/services/android/notifier/notifeeNotifier";

describe.each([
  ["foreground", emitForegroundEvent],
  ["background", emitBackgroundEvent],
])("in the %s", (_appState, emitEvent) => {
  test.each([
    ["ACTION_PRESS", { pressAction: { id: "pause" } }, ["pause"]],
    ["ACTION_PRESS", { pressAction: { id: "resume" } }, ["resume"]],
    ["ACTION_PRESS", { pressAction: { id: "stop" } }, ["stop"]],
    ["PRESS", { pressAction: { id: "default" } }, ["bodyPressed"]],
    ["DISMISSED", { notification: { id: "status" } }, ["persistentDismissed"]],
    ["DISMISSED", { notification: { id: "warning" } }, []],
    [
      "DELIVERED",
      { notification: { id: "watchdog-1" } },
      ["watchdogDelivered"],
    ],
    ["DELIVERED", { notification: { id: "status" } }, []],
    ["CHANNEL_BLOCKED", {}, ["blockStateChanged"]],
    ["APP_BLOCKED", { blocked: true }, ["blockStateChanged"]],
  ] as const)(
    "%s with %j emits %j",
    async (typeName, detail, expectedEvents) => {
      const handler = jest.fn<Promise<void>, [string]>();
      new NotifeeNotifier().setEventHandler(handler);

      await emitEvent({ type: EventType[typeName], detail });

      expect(handler.mock.calls.flat()).toEqual(expectedEvents);
    },
  );
});
