import { screen } from "@testing-library/react-native";
import type { FakePhone } from "../fakes/fakePhone";
import {
  getStatusChip,
  killAndReopenApp,
  openApp,
  pressButton,
  pressControl,
  renderApp,
  renderMonitoringApp,
  runStep,
} from "../helpers/app";
import {
  getAppState,
  holdAngle,
  restartProcess,
  startInBackground,
} from "../helpers/phone";

function queryBanner() {
  return screen.queryByRole("alert", {
    name: "Monitoring was stopped by the system",
  });
}

async function renderAfterKill() {
  const phone = await renderMonitoringApp();
  await killAndReopenApp(phone);
  return phone;
}

test.each<[string, (phone: FakePhone) => unknown]>([
  ["monitoring", (phone) => holdAngle(phone, 70, 1)],
  ["paused", (phone) => phone.notifier.pressAction("pause")],
  ["sleeping", (phone) => phone.device.setScreenOn(false)],
])(
  "a kill while %s shows the banner, even after a background start",
  async (status, enterStatus) => {
    const phone = await startInBackground();
    await enterStatus(phone);
    await phone.clock.flushPromises();
    expect(getAppState(phone).monitor.status).toBe(status);

    await restartProcess(phone);
    phone.killProcess();
    await renderApp({}, phone);

    expect(queryBanner()).toBeOnTheScreen();
    expect(getStatusChip()).toHaveAccessibleName("Stopped");
  },
);

test("a service that ended in a surviving process shows the banner", async () => {
  const phone = await startInBackground();
  phone.notifier.terminateService();

  await renderApp({}, phone);

  expect(queryBanner()).toBeOnTheScreen();
  expect(getStatusChip()).toHaveAccessibleName("Stopped");
  expect(phone.notifier.isWatchdogDisplayed).toBe(false);
});

test("a kill after Stop shows no banner", async () => {
  const phone = await renderMonitoringApp();
  await pressButton("Stop");

  await killAndReopenApp(phone);

  expect(queryBanner()).toBeNull();
});

test("reopening after a swipe from Recents continues the same session", async () => {
  const phone = await renderMonitoringApp();
  screen.unmount();
  phone.appVisibility.setVisible(false);

  await openApp(phone);
  await runStep(() => holdAngle(phone, 30, 11));

  expect(queryBanner()).toBeNull();
  expect(phone.device.listeners.size).toBe(1);
  expect(phone.notifier.warningCalls).toHaveLength(1);
});

test("Start again restarts monitoring", async () => {
  await renderAfterKill();

  await pressButton("Start again");

  expect(queryBanner()).toBeNull();
  expect(getStatusChip()).toHaveAccessibleName("Monitoring");
});

test("a failed Start again keeps the banner", async () => {
  const phone = await renderAfterKill();
  phone.notifier.faults.rejectCalls("startService");

  await pressButton("Start again");

  expect(queryBanner()).toBeOnTheScreen();
});

test.each(["Start again", "Start Monitoring"])(
  "a double tap on %s requests the permission once",
  async (buttonLabel) => {
    const phone = await renderAfterKill();
    const requestPermission = jest.spyOn(phone.notifier, "requestPermission");
    phone.notifier.faults.stallCalls("requestPermission");

    await pressButton(buttonLabel);
    await pressButton(buttonLabel);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  },
);

test("Dismiss also cancels the pending watchdog", async () => {
  const phone = await renderAfterKill();

  await pressButton("Dismiss");

  expect(queryBanner()).toBeNull();
  expect(phone.notifier.isWatchdogScheduled).toBe(false);
});

test("the banner links to the battery exclusion dialog", async () => {
  const phone = await renderAfterKill();

  await pressControl("link", "Battery optimisation");

  expect(phone.systemSettings.currentPage).toBe("batteryExclusion");
});

test("the banner links to the protected apps help", async () => {
  await renderAfterKill();

  await pressControl("link", "Protected apps help");

  expect(
    screen.getByRole("heading", { name: "For this phone" }),
  ).toBeOnTheScreen();
});
