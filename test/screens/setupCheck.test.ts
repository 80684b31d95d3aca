import { screen } from "@testing-library/react-native";
import { seedHistory } from "@/dev/sampleData";
import { openTab, pressButton, renderApp, runStep } from "../helpers/app";
import {
  advanceSeconds,
  createPhone,
  readStoredEvents,
  readStoredRecord,
  startInBackground,
} from "../helpers/phone";

async function renderSetupCheck(phone = createPhone()) {
  await renderApp({}, phone);
  await openTab("Settings");
  await pressButton("Check my setup");
  await runStep(() => advanceSeconds(phone, 2));
  return phone;
}

test("the motion sensor row shows the measured rate", async () => {
  const phone = await renderSetupCheck();
  expect(
    screen.getByText("Working, at 10.0 readings a second"),
  ).toBeOnTheScreen();

  await runStep(() => advanceSeconds(phone, 1));
  phone.device.motion = null;
  await runStep(() => advanceSeconds(phone, 1));

  expect(
    screen.getByText("Working, at 5.0 readings a second"),
  ).toBeOnTheScreen();
});

test("time on a system page does not lower the measured rate", async () => {
  const phone = await renderSetupCheck();
  await pressButton("Battery optimisation");
  await runStep(() => advanceSeconds(phone, 30));

  await runStep(() => phone.systemSettings.closePage());
  await runStep(() => advanceSeconds(phone, 1));

  expect(
    screen.getByText("Working, at 10.0 readings a second"),
  ).toBeOnTheScreen();
});

test("a silent motion sensor fails its check", async () => {
  const phone = createPhone();
  phone.device.motion = null;

  await renderSetupCheck(phone);

  expect(screen.getByText(/^No readings/)).toBeOnTheScreen();
});

test("the proximity row follows the sensor", async () => {
  const phone = await renderSetupCheck();

  await runStep(() => phone.device.setCovered(true));

  expect(screen.getByText(/^Covered/)).toBeOnTheScreen();
});

test.each([
  ["Notification permission", "notifications"],
  ["Warning notifications", "warningChannel"],
  ["Do Not Disturb", "doNotDisturb"],
  ["Battery optimisation", "batteryExclusion"],
  ["Overlay permission", "overlay"],
])("the failed check %s opens the %s page", async (title, expectedPage) => {
  const phone = createPhone();
  phone.notifier.warningChannelBlocked = true;
  phone.device.doNotDisturbOn = true;
  await renderSetupCheck(phone);

  await pressButton(title);

  expect(phone.systemSettings.currentPage).toBe(expectedPage);
});

describe("a test warning", () => {
  test("uses the overlay and the sound settings", async () => {
    const phone = await startInBackground({ overlayOn: true, soundOn: false });
    phone.overlay.permissionGranted = true;
    await renderSetupCheck(phone);

    await pressButton("Send a test warning");

    expect(phone.overlay.displayedMessage).toMatch(/Raise your phone/);
    expect(phone.notifier.displayedWarning).toEqual({
      headsUp: false,
      soundOn: false,
      vibrationOn: true,
    });
  });

  test("is not counted", async () => {
    const phone = await renderSetupCheck(await startInBackground());

    await pressButton("Send a test warning");
    await runStep(() => phone.notifier.pressAction("stop"));

    expect(phone.notifier.warningCalls).toHaveLength(1);
    expect(readStoredRecord(phone).warningCount).toBe(0);
    expect(readStoredEvents(phone)).toEqual([]);
  });

  test("says when the phone would hide it", async () => {
    await renderSetupCheck();

    await pressButton("Send a test warning");

    expect(screen.getByText(/your phone may hide it/)).toBeOnTheScreen();
  });

  test("says when the notifier rejects it", async () => {
    const phone = await renderSetupCheck();
    phone.notifier.faults.rejectCalls("showWarning");

    await pressButton("Send a test warning");

    expect(screen.getByText(/couldn't be sent/)).toBeOnTheScreen();
  });
});

test("the shared result holds the versions and the checks, and no records", async () => {
  const phone = createPhone();
  seedHistory(phone, { dayCount: 2, warningsPerDay: 3 });
  await renderSetupCheck(await startInBackground({}, phone));

  await pressButton("Share this result");

  expect(phone.sharing.messages[0]?.split("\n")).toEqual([
    "Giraffe Up setup check",
    "App 1.0.0, Android 15, samsung Simulator",
    "Monitoring status: Monitoring",
    "Motion sensor: Working, at 10.0 readings a second",
    "Proximity sensor: Clear",
    "Notification permission: Allowed",
    "Warning notifications: Turned on",
    "Do Not Disturb: Off",
    "Battery optimisation: On, so the system may stop monitoring",
    "Overlay permission: Not allowed. Only the overlay needs it.",
  ]);
});
