// Loads the production index.ts with only native modules replaced.
import "./intentLauncherNativeMock";
import { emitBackgroundEvent, nativeState } from "./notifeeNativeMock";

import { EventType } from "@notifee/react-native";
import { render, screen } from "@testing-library/react-native";
import { AppRegistry, AppState } from "react-native";
import type postureDevice from "@/modules/posture-device";
import { pressButton, runStep } from "../helpers/app";
import { createPhone, holdAngle, readStoredEvents } from "../helpers/phone";

const phone = createPhone();
const { device, overlay } = phone;

const nativeModule: typeof postureDevice = {
  hasAccelerometer: () => device.hasAccelerometer(),
  isForegroundServiceRunning: () => nativeState.isServiceStarted,
  getState: () => ({ ...device.getState(), epochMs: Date.now() }),
  startUpdates: (updateIntervalMs, sensorsEnabled) =>
    device.startUpdates({ updateIntervalMs, sensorsEnabled }),
  stopUpdates: () => device.stopUpdates(),
  addListener: (_eventName, listener) => device.addUpdateListener(listener),
  hasOverlayPermission: () => overlay.hasPermission(),
  showBanner: (message, durationMs) => overlay.showBanner(message, durationMs),
  hideBanner: () => overlay.hideBanner(),
};

function loadRootComponent() {
  jest.doMock("@/modules/posture-device", () => nativeModule);
  jest.doMock("@react-native-async-storage/async-storage", () => phone.storage);
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  jest.requireActual("@/index");
  const componentProvider = registerComponent.mock.calls.findLast(
    ([appKey]) => appKey === "main",
  )?.[1];
  if (!componentProvider)
    throw new Error('index.ts registered no "main" component');
  return componentProvider();
}

test("index.ts monitors, warns and stops after its React tree is unmounted", async () => {
  const consoleError = jest.spyOn(console, "error");
  AppState.currentState = "active";
  const RootComponent = loadRootComponent();
  render(<RootComponent />);
  await runStep(phone.clock.flushPromises);
  await pressButton("Got it");
  await pressButton("Start Monitoring");
  screen.unmount();

  await holdAngle(phone, 30, 11);
  expect([...nativeState.displayed.keys()]).toEqual(["status", "warning"]);
  expect(readStoredEvents(phone)).toHaveLength(1);

  await emitBackgroundEvent({
    type: EventType.ACTION_PRESS,
    detail: { pressAction: { id: "stop" } },
  });
  expect(nativeState).toMatchObject({
    isServiceStarted: false,
    isRunnerPending: false,
  });
  expect([...nativeState.displayed, ...nativeState.scheduled]).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
});
