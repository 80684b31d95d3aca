import { fireEvent, screen } from "@testing-library/react-native";
import { seedHistory } from "@/dev/sampleData";
import { DARK_COLORS } from "@/src/ui/styles/colors";
import {
  getStatusChip,
  killAndReopenApp,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  runStep,
  slideWarningAngle,
} from "../helpers/app";
import { createPhone, getAppState, readStoredRecords } from "../helpers/phone";

async function renderSettings(phone = createPhone()) {
  await renderApp({}, phone);
  await openTab("Settings");
  return phone;
}

test("the slider shows its live value", async () => {
  await renderSettings();

  await slideWarningAngle(27);

  expect(screen.getByText("Warn below 27°")).toBeOnTheScreen();
});

test.each([
  ["Sound", { soundOn: false }],
  ["Vibration", { vibrationOn: false }],
  ["Ignore when lying on a table", { stationarySleepOn: false }],
  ["Ease off when I ignore warnings", { backoffOn: true }],
  ["Daily pause", { dailyPauseOn: true }],
])("the switch %s survives a restart", async (label, expectedSettings) => {
  const phone = await renderSettings();

  await pressControl("switch", label);
  await killAndReopenApp(phone);

  expect(getAppState(phone).settings).toMatchObject(expectedSettings);
});

test("the Dark theme overrides the system's", async () => {
  const phone = await renderSettings();

  await pressButton("Dark");

  expect(phone.navigationBar.iconStyle).toBe("light");
  expect(screen.getByText("Theme")).toHaveStyle({
    color: DARK_COLORS.onSurface,
  });
});

describe("the overlay switch", () => {
  test("turns on at once when the permission is already granted", async () => {
    const phone = await renderSettings();
    phone.overlay.permissionGranted = true;

    await pressControl("switch", "Full-screen overlay");

    expect(getAppState(phone).settings.overlayOn).toBe(true);
  });

  test("reverts when the explanation is cancelled", async () => {
    const phone = await renderSettings();
    await pressControl("switch", "Full-screen overlay");

    await pressButton("Cancel");

    expect(
      screen.getByRole("switch", { name: "Full-screen overlay" }),
    ).not.toBeChecked();
    expect(phone.systemSettings.currentPage).toBeNull();
  });

  test("is off when the user returns after revoking the permission", async () => {
    const phone = await renderSettings();
    phone.overlay.permissionGranted = true;
    await pressControl("switch", "Full-screen overlay");
    await runStep(() => phone.appVisibility.setVisible(false));

    phone.overlay.permissionGranted = false;
    await runStep(() => phone.appVisibility.setVisible(true));

    expect(
      screen.getByRole("switch", { name: "Full-screen overlay" }),
    ).not.toBeChecked();
  });
});

test("the battery row refreshes after the exclusion dialog", async () => {
  const phone = await renderSettings();
  await pressButton("Battery optimisation");
  expect(phone.systemSettings.currentPage).toBe("batteryExclusion");

  phone.systemSettings.batteryOptimized = false;
  await runStep(() => phone.systemSettings.closePage());

  expect(
    screen.getByText("Excluded, for steadier monitoring"),
  ).toBeOnTheScreen();
});

test.each([
  ["Xiaomi", "Xiaomi, Redmi, POCO"],
  ["HONOR", "Huawei, Honor"],
  ["Google", "Most Android phones"],
])(
  "power saver help on a phone from %s starts with %s",
  async (manufacturer, expectedTitle) => {
    const phone = await renderSettings();
    phone.buildInfo.manufacturer = manufacturer;

    await pressButton("Device power saver help");

    const [sectionHeading, firstGuideHeading] = screen.getAllByRole("heading");
    expect(sectionHeading).toHaveTextContent("For this phone");
    expect(firstGuideHeading).toHaveTextContent(expectedTitle);
  },
);

test("About reopens the Notice text", async () => {
  await renderSettings();

  await pressButton("About / precautions");

  expect(screen.getByText(/It is not a medical device/)).toBeOnTheScreen();
  expect(screen.getByText(/see a doctor/)).toBeOnTheScreen();
});

test.each([
  ["Delete", 0],
  ["Cancel", 3],
])(
  "%s in the Delete all records dialog leaves %i records",
  async (buttonLabel, expectedCount) => {
    const phone = createPhone();
    seedHistory(phone, { dayCount: 3, warningsPerDay: 2 });
    await renderSettings(phone);

    await pressButton("Delete all records");
    await pressButton(buttonLabel);

    expect(readStoredRecords(phone)).toHaveLength(expectedCount);
  },
);

describe("the daily pause", () => {
  async function enterStartHour(hour: string) {
    await pressControl("switch", "Daily pause");
    await pressButton("Pause starts");
    await pressButton("toggle keyboard");
    fireEvent.changeText(screen.getByDisplayValue("22"), hour);
    await pressButton("Save");
  }

  test("pauses from the time chosen in the picker", async () => {
    await renderSettings();
    await enterStartHour("11");

    await openTab("Monitor");
    await pressButton("Start Monitoring");

    expect(getStatusChip()).toHaveAccessibleName("Paused until 07:00");
  });

  test("stores whole minutes when a fraction is typed", async () => {
    const phone = await renderSettings();
    await pressControl("switch", "Daily pause");
    await pressButton("Pause starts");
    await pressButton("toggle keyboard");

    fireEvent.changeText(screen.getByDisplayValue("00"), ".5");
    await pressButton("Save");

    expect(getAppState(phone).settings.dailyPauseStartMinute).toBe(22 * 60);
  });

  test("rejects a start time equal to the end time", async () => {
    const phone = await renderSettings();

    await enterStartHour("7");

    expect(
      screen.getByText("Choose different start and end times."),
    ).toBeOnTheScreen();
    expect(getAppState(phone).settings.dailyPauseStartMinute).toBe(22 * 60);
  });
});
