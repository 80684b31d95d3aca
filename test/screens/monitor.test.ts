import { screen } from "@testing-library/react-native";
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
  advanceSeconds,
  createPhone,
  getAppState,
  holdAngle,
  startInBackground,
} from "../helpers/phone";

describe("the Notice sheet", () => {
  test("states the three precautions at the first launch", async () => {
    await openApp(createPhone());

    expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
    expect(
      screen.getByText(/pain or numbness, see a doctor/),
    ).toBeOnTheScreen();
    expect(screen.getByText(/moving vehicle/)).toBeOnTheScreen();
  });

  test("stays closed once it is acknowledged", async () => {
    const phone = createPhone();
    await openApp(phone);
    await pressButton("Got it");

    await killAndReopenApp(phone);

    expect(screen.queryByRole("button", { name: "Got it" })).toBeNull();
  });
});

describe("the gauge", () => {
  test.each([
    [30, "Looking down"],
    [45, "A little too low"],
    [70, "Good grip"],
  ])("shows %i° as %s while stopped", async (angleDeg, bandLabel) => {
    const phone = await renderApp();

    await runStep(() => holdAngle(phone, angleDeg, 3));

    expect(screen.getByText(`${angleDeg}°`)).toBeOnTheScreen();
    expect(
      screen.getByRole("img", { name: "Phone angle gauge" }),
    ).toHaveAccessibilityValue({ text: bandLabel });
  });

  test("announces the band but not the angle", async () => {
    const phone = await renderApp();

    await runStep(() => holdAngle(phone, 70, 3));

    expect(screen.getByText("Good grip")).toHaveProp(
      "accessibilityLiveRegion",
      "polite",
    );
    expect(screen.getByText("70°")).not.toHaveProp("accessibilityLiveRegion");
  });

  test("releases the sensors in the background while stopped", async () => {
    const phone = await renderApp();
    expect(phone.device.options).toEqual({
      updateIntervalMs: 100,
      sensorsEnabled: true,
    });

    await runStep(() => phone.appVisibility.setVisible(false));

    expect(phone.device.options).toBeNull();
  });
});

test("a device with no accelerometer cannot start", async () => {
  const phone = createPhone();
  phone.device.accelerometerPresent = false;

  await renderApp({}, phone);

  expect(
    screen.getByText("This device has no motion sensor"),
  ).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: "Phone angle gauge" })).toBeDisabled();
  expect(
    screen.getByRole("button", { name: "Start Monitoring" }),
  ).toBeDisabled();
});

test("a silent sensor shows in the status chip", async () => {
  const phone = await renderMonitoringApp();
  phone.device.motion = null;

  await runStep(() => advanceSeconds(phone, 5));

  expect(getStatusChip()).toHaveAccessibleName("Sensor unavailable");
});

describe("a denied notification permission", () => {
  function renderDeniedStart() {
    const phone = createPhone();
    phone.notifier.promptAnswer = "denied";
    return renderMonitoringApp({}, phone);
  }

  test("prevents the start", async () => {
    const phone = await renderDeniedStart();

    expect(
      screen.getByRole("alert", { name: /needs to show notifications/ }),
    ).toBeOnTheScreen();
    expect(getStatusChip()).toHaveAccessibleName("Stopped");
    expect(phone.notifier.serviceStartCount).toBe(0);
  });

  test("clears its error once the user grants it in system settings", async () => {
    const phone = await renderDeniedStart();
    await pressButton("Open settings");
    expect(phone.systemSettings.currentPage).toBe("notifications");

    phone.notifier.permission = "granted";
    await runStep(() => phone.systemSettings.closePage());

    expect(screen.queryByRole("alert")).toBeNull();
  });
});

test("the sound toggle silences the next warning", async () => {
  const phone = await renderMonitoringApp();

  await pressControl("switch", "Sound");
  await runStep(() => holdAngle(phone, 30, 11));

  expect(phone.notifier.warningCalls).toMatchObject([
    { soundOn: false, vibrationOn: true },
  ]);
});

test.each([
  ["15 minutes", "Paused until 12:15"],
  ["1 hour", "Paused until 13:00"],
  ["Until tomorrow (06:00)", "Paused until 06:00"],
])("the pause option %s shows %s", async (optionLabel, expectedStatus) => {
  await renderMonitoringApp();

  await pressButton("Pause");
  await pressButton(optionLabel);

  expect(getStatusChip()).toHaveAccessibleName(expectedStatus);
});

test("Resume now ends a pause", async () => {
  const phone = await renderMonitoringApp();
  await runStep(() => phone.notifier.pressAction("pause"));

  await pressButton("Resume now");

  expect(getStatusChip()).toHaveAccessibleName("Monitoring");
});

describe("the backoff offer", () => {
  async function renderAfterWarnings(warningCount: number) {
    const phone = await startInBackground();
    await holdAngle(phone, 30, warningCount * 10 + 1);
    return renderApp({}, phone);
  }

  test("is absent after 9 consecutive warnings", async () => {
    await renderAfterWarnings(9);

    expect(screen.queryByRole("button", { name: "Ease off" })).toBeNull();
  });

  test("turns backoff on after 10 consecutive warnings", async () => {
    const phone = await renderAfterWarnings(10);

    await pressButton("Ease off");

    expect(getAppState(phone).settings.backoffOn).toBe(true);
    expect(screen.queryByRole("button", { name: "Ease off" })).toBeNull();
  });

  test("does not return once dismissed", async () => {
    const phone = await renderAfterWarnings(10);

    await pressButton("No thanks");
    await runStep(() => holdAngle(phone, 30, 21));

    expect(getAppState(phone).settings.backoffOn).toBe(false);
    expect(screen.queryByRole("button", { name: "Ease off" })).toBeNull();
  });
});
