import { fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Linking } from "react-native";
import {
  getStatusChip,
  openApp,
  openTab,
  pressButton,
  renderApp,
  renderMonitoringApp,
  runStep,
} from "../helpers/app";
import { createPhone, getAppState, seedRecords } from "../helpers/phone";

async function renderDaySheet() {
  const phone = createPhone();
  seedRecords(phone, [{ date: "2027-01-06", monitoredSec: 600 }]);
  await renderApp({}, phone);
  await openTab("Today");
  await pressButton("Wed 6 Jan");
  return phone;
}

/** Android delivers Back to a Modal's window as `requestClose`. */
function pressBackInSheet(buttonName: string) {
  const sheetButton = screen.getByRole("button", { name: buttonName });
  return runStep(() => fireEvent(sheetButton, "requestClose"));
}

test("a notification tap opens Monitor from a screen above Settings", async () => {
  const phone = await renderMonitoringApp();
  await openTab("Settings");
  await pressButton("About / precautions");

  await runStep(() => phone.notifier.emitEvent("bodyPressed"));

  expect(getStatusChip()).toHaveAccessibleName("Monitoring");
  expect(
    screen.queryByText("Your privacy", { includeHiddenElements: true }),
  ).toBeNull();
});

test("a notification tap closes an open sheet", async () => {
  const phone = await renderDaySheet();

  await runStep(() => phone.notifier.emitEvent("bodyPressed"));

  expect(
    screen.queryByText("Wednesday 6 January", { includeHiddenElements: true }),
  ).toBeNull();
});

test("giraffeup://monitor opens Monitor", async () => {
  const addEventListener = jest.spyOn(Linking, "addEventListener");
  await renderApp();
  await openTab("Settings");
  const urlListener = addEventListener.mock.lastCall?.[1];

  await runStep(() => urlListener?.({ url: "giraffeup://monitor" }));

  expect(screen.getByRole("tab", { name: "Monitor" })).toBeSelected();
});

test("Back closes a day's sheet and stays on Today", async () => {
  await renderDaySheet();

  await pressBackInSheet("Close");

  expect(screen.queryByText("Wednesday 6 January")).toBeNull();
  expect(screen.getByRole("tab", { name: "Today" })).toBeSelected();
});

test("Back closes the Notice sheet without acknowledging it", async () => {
  const phone = createPhone();
  await openApp(phone);

  await pressBackInSheet("Got it");

  expect(screen.queryByRole("button", { name: "Got it" })).toBeNull();
  expect(getAppState(phone).settings.noticeAcknowledged).toBe(false);
});

test("Back closes a dialog and stays on Settings", async () => {
  await renderApp();
  await openTab("Settings");
  await pressButton("Delete all records");

  await runStep(() => DeviceEventEmitter.emit("hardwareBackPress", {}));

  expect(screen.queryByText("Delete all records?")).toBeNull();
  expect(screen.getByRole("tab", { name: "Settings" })).toBeSelected();
});
