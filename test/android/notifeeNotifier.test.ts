import { getChannel, nativeState, resetNativeState } from "./notifeeNativeMock";

import notifee, { AndroidImportance, TriggerType } from "@notifee/react-native";
import { NotifeeNotifier } from "@/src/services/android/notifier/notifeeNotifier";
import type { PersistentContent } from "@/src/types/notifier";

const content: PersistentContent = {
  text: "Monitoring posture",
  actions: ["pause", "stop"],
};
let notifier: NotifeeNotifier;

beforeEach(() => {
  resetNativeState();
  notifier = new NotifeeNotifier();
});

test.each([
  [1, "granted"],
  [0, "denied"],
])(
  "authorization status %i is %s",
  async (authorizationStatus, expectedPermission) => {
    nativeState.authorizationStatus = authorizationStatus;

    expect(await notifier.requestPermission()).toBe(expectedPermission);
    expect(await notifier.getPermission()).toBe(expectedPermission);
  },
);

describe("the foreground service", () => {
  test("starts with an ongoing notification that opens the app", async () => {
    await notifier.startService(content);

    expect(nativeState.isRunnerPending).toBe(true);
    expect(nativeState.displayed.get("status")?.android).toMatchObject({
      ongoing: true,
      onlyAlertOnce: true,
      localOnly: true,
      autoCancel: false,
      pressAction: { id: "default", launchActivity: "default" },
    });
  });

  test("has actions that launch no Activity", async () => {
    await notifier.startService(content);

    expect(nativeState.displayed.get("status")?.android?.actions).toEqual([
      { title: "Pause 15 min", pressAction: { id: "pause" } },
      { title: "Stop", pressAction: { id: "stop" } },
    ]);
  });

  test("rejects a start that the runner never confirms", async () => {
    nativeState.canStartService = false;

    const rejection = expect(notifier.startService(content)).rejects.toThrow(
      "did not start within 10000 ms",
    );
    await jest.advanceTimersByTimeAsync(10_000);

    await rejection;
  });

  test("resolves its runner when it stops", async () => {
    await notifier.startService(content);

    await notifier.stopService();

    expect(nativeState).toMatchObject({
      isServiceStarted: false,
      isRunnerPending: false,
    });
  });

  test("is not restarted by a late update", async () => {
    await notifier.startService(content);
    await notifier.stopService();

    await notifier.showPersistent(content);

    expect(nativeState.isServiceStarted).toBe(false);
  });

  test("leaves no notification when Android stopped it first", async () => {
    await notifier.startService(content);
    nativeState.isServiceStarted = false;
    await notifier.showPersistent(content);

    await notifier.stopService();

    expect(nativeState.displayed.size).toBe(0);
  });
});

describe("a warning", () => {
  const { HIGH, DEFAULT } = AndroidImportance;

  test.each([
    {
      headsUp: true,
      soundOn: true,
      vibrationOn: true,
      id: "warning-sound-vibration",
    },
    { headsUp: true, soundOn: true, vibrationOn: false, id: "warning-sound" },
    {
      headsUp: true,
      soundOn: false,
      vibrationOn: true,
      id: "warning-vibration",
    },
    { headsUp: true, soundOn: false, vibrationOn: false, id: "warning" },
    {
      headsUp: false,
      soundOn: true,
      vibrationOn: true,
      id: "overlay-sound-vibration",
    },
  ])("uses the channel $id for its options", async ({ id, ...options }) => {
    await notifier.showWarning(options);

    const channel = getChannel(nativeState.displayed.get("warning"));
    expect(channel).toMatchObject({
      id,
      importance: options.headsUp ? HIGH : DEFAULT,
      vibration: options.vibrationOn,
    });
    expect(channel?.sound).toBe(options.soundOn ? "default" : undefined);
  });

  test.each([
    ["warning-sound", true],
    ["warning-vibration", false],
  ])(
    "with sound only, when %s is blocked, is blocked: %s",
    async (blockedChannelId, expected) => {
      nativeState.blockedChannelId = blockedChannelId;
      const options = { headsUp: true, soundOn: true, vibrationOn: false };

      expect(await notifier.isWarningChannelBlocked(options)).toBe(expected);
    },
  );

  test("can be cancelled", async () => {
    await notifier.showWarning({
      headsUp: true,
      soundOn: true,
      vibrationOn: true,
    });

    await notifier.cancelWarning();

    expect(nativeState.displayed.size).toBe(0);
  });

  test("shows its message for 4 s and opens the app", async () => {
    await notifier.showWarning({
      headsUp: true,
      soundOn: true,
      vibrationOn: true,
    });

    expect(nativeState.displayed.get("warning")).toMatchObject({
      body: "You've been looking down. Raise your phone.",
      android: {
        timeoutAfter: 4000,
        pressAction: { launchActivity: "default" },
      },
    });
  });
});

describe("the watchdog", () => {
  const triggerEpochMs = Date.now() + 3_600_000;

  beforeEach(() => notifier.startService(content));

  test("is a silent, local WorkManager trigger", async () => {
    await notifier.renewWatchdog(triggerEpochMs);

    const [watchdog] = nativeState.scheduled.values();
    expect(watchdog?.trigger).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: triggerEpochMs,
      repeatFrequency: -1,
    });
    expect(watchdog?.notification.android?.localOnly).toBe(true);
    expect(getChannel(watchdog?.notification)).toMatchObject({
      importance: AndroidImportance.LOW,
      vibration: false,
    });
  });

  test("replaces an earlier process's trigger under a new id", async () => {
    await notifier.renewWatchdog(triggerEpochMs);
    const [previousId] = nativeState.scheduled.keys();

    await new NotifeeNotifier().renewWatchdog(triggerEpochMs);

    expect(nativeState.scheduled.size).toBe(1);
    expect(nativeState.scheduled.has(previousId)).toBe(false);
  });

  test("can be displayed at once in place of its trigger", async () => {
    await notifier.renewWatchdog(triggerEpochMs);

    await notifier.showWatchdog();

    expect([...nativeState.displayed.values()].at(-1)?.title).toBe(
      "Monitoring was stopped by the system",
    );
    expect(nativeState.scheduled.size).toBe(0);
  });

  test("removes a delivered watchdog and no other notification", async () => {
    nativeState.displayed.set("watchdog-delivered", {});

    await notifier.renewWatchdog(triggerEpochMs);

    expect([...nativeState.displayed.keys()]).toEqual(["status"]);
  });

  test("removes a delivered watchdog that Android does not list yet", async () => {
    await notifier.renewWatchdog(triggerEpochMs);
    const [deliveredId] = nativeState.scheduled.keys();
    nativeState.scheduled.clear();
    nativeState.displayed.set(deliveredId, {});
    jest.spyOn(notifee, "getDisplayedNotifications").mockResolvedValueOnce([]);

    await notifier.renewWatchdog(triggerEpochMs);

    expect(nativeState.displayed.has(deliveredId)).toBe(false);
  });
});
