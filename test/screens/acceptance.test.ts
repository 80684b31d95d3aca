import { screen } from "@testing-library/react-native";
import { createTableMotion } from "../fakes/motion";
import {
  getStatusChip,
  openApp,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderMonitoringApp,
  runStep,
  slideWarningAngle,
} from "../helpers/app";
import {
  advanceSeconds,
  createPhone,
  holdAngle,
  readStoredRecord,
} from "../helpers/phone";

test("check 1: the first start asks for permission", async () => {
  const phone = createPhone();
  await openApp(phone);
  await pressButton("Got it");
  expect(phone.notifier.promptCount).toBe(0);

  await pressButton("Start Monitoring");

  expect(phone.notifier.promptCount).toBe(1);
  expect(phone.notifier.persistent).toEqual({
    text: "Monitoring posture",
    actions: ["pause", "stop"],
  });
  expect(getStatusChip()).toHaveAccessibleName("Monitoring");
});

test("check 2: the default warning fires", async () => {
  const phone = await renderMonitoringApp();
  await runStep(() => holdAngle(phone, 70, 2));

  await runStep(() => holdAngle(phone, 30, 11));
  await openTab("Today");

  expect(phone.notifier.warningCalls).toMatchObject([
    { headsUp: true, vibrationOn: true },
  ]);
  expect(screen.getByLabelText("Warnings: 1")).toBeOnTheScreen();
});

test("check 3: a brief glance is ignored", async () => {
  const phone = await renderMonitoringApp();

  await runStep(() => holdAngle(phone, 30, 6));
  await runStep(() => holdAngle(phone, 60, 20));

  expect(phone.notifier.warningCalls).toEqual([]);
});

test("check 4: strict settings warn at 50°", async () => {
  const phone = await renderMonitoringApp();
  await openTab("Settings");
  await slideWarningAngle(60);
  await pressButton("5 s");

  await runStep(() => holdAngle(phone, 50, 6));

  expect(phone.notifier.warningCalls).toHaveLength(1);
});

test("check 5: Pause in the notification suppresses warnings", async () => {
  const phone = await renderMonitoringApp();

  await runStep(() => phone.notifier.pressAction("pause"));
  await runStep(() => holdAngle(phone, 20, 30));

  expect(phone.notifier.persistent?.text).toBe("Paused until 12:15");
  expect(phone.notifier.warningCalls).toEqual([]);
});

test("check 6: Stop in the notification stops monitoring", async () => {
  const phone = await renderMonitoringApp();

  await runStep(() => phone.notifier.pressAction("stop"));

  expect(phone.notifier.persistent).toBeNull();
  expect(getStatusChip()).toHaveAccessibleName("Stopped");
});

test("check 7: a face-down phone sleeps", async () => {
  const phone = await renderMonitoringApp();
  await runStep(() => holdAngle(phone, 70, 5));

  phone.device.motion = createTableMotion("faceDown");
  await runStep(() => advanceSeconds(phone, 20));

  expect(getStatusChip()).toHaveAccessibleName("Sleeping (face down)");
  expect(phone.notifier.warningCalls).toEqual([]);
  await pressButton("Stop");
  expect(readStoredRecord(phone).monitoredSec).toBe(5);
});

test("check 8: a denied overlay permission reverts the switch", async () => {
  const phone = await renderApp();
  await openTab("Settings");
  await pressControl("switch", "Full-screen overlay");
  await pressButton("Open settings");
  expect(phone.systemSettings.currentPage).toBe("overlay");

  await runStep(() => phone.systemSettings.closePage());

  expect(
    screen.getByRole("switch", { name: "Full-screen overlay" }),
  ).not.toBeChecked();
  expect(screen.getByText("Overlay needs permission")).toBeOnTheScreen();
});

test("check 9: the overlay warns over another app", async () => {
  const phone = await renderMonitoringApp();
  await openTab("Settings");
  await pressControl("switch", "Full-screen overlay");
  await pressButton("Open settings");
  phone.overlay.permissionGranted = true;
  await runStep(() => phone.systemSettings.closePage());

  await runStep(() => phone.appVisibility.setVisible(false));
  await runStep(() => holdAngle(phone, 30, 11));

  expect(phone.overlay.displayedMessage).toBe(
    "You've been looking down. Raise your phone.",
  );
});

test("check 10: Share sends the time, the percentage and the warning count", async () => {
  const phone = await renderMonitoringApp();
  await runStep(() => phone.appVisibility.setVisible(false));
  await runStep(() => holdAngle(phone, 30, 65));
  await runStep(() => holdAngle(phone, 70, 536));
  await runStep(() => phone.appVisibility.setVisible(true));

  await openTab("Today");
  await pressButton("Share");

  expect(phone.sharing.messages).toEqual([
    "Today: 0h 10m monitored, 89% good posture, 6 warnings.",
  ]);
});

test("check 11: Today is empty on a fresh install", async () => {
  await renderApp();

  await openTab("Today");

  expect(
    screen.getByRole("heading", { name: "No monitoring yet today" }),
  ).toBeOnTheScreen();
});
