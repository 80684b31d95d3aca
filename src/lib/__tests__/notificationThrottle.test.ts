import {
  shouldUpdateNotification,
  type NotificationState,
} from "../notificationThrottle";
import { STOPPED_SNAPSHOT } from "../status";

const displayed: NotificationState = {
  snapshot: { ...STOPPED_SNAPSHOT, status: "monitoring" },
  angleDeg: 50,
  utcOffsetMinutes: 0,
  elapsedRealtimeMs: 0,
};
const sleepingSnapshot = {
  ...STOPPED_SNAPSHOT,
  status: "sleeping",
  sleepReason: "covered",
} as const;

test.each([
  [{ snapshot: sleepingSnapshot }, true],
  [{ utcOffsetMinutes: 60 }, true],
  [{ angleDeg: 53, elapsedRealtimeMs: 10_000 }, true],
  [{ angleDeg: 52.9, elapsedRealtimeMs: 60_000 }, false],
  [{ angleDeg: 80, elapsedRealtimeMs: 9999 }, false],
])("shouldUpdateNotification after %j is %s", (changes, expected) => {
  expect(
    shouldUpdateNotification(displayed, { ...displayed, ...changes }),
  ).toBe(expected);
});

test("a new angle causes no update during sleep", () => {
  const sleeping = { ...displayed, snapshot: sleepingSnapshot };

  expect(
    shouldUpdateNotification(sleeping, {
      ...sleeping,
      angleDeg: 80,
      elapsedRealtimeMs: 60_000,
    }),
  ).toBe(false);
});
