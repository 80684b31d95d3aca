import { screen } from "@testing-library/react-native";
import type { FakePhone } from "../fakes/fakePhone";
import {
  getStatusChip,
  openApp,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderMonitoringApp,
  runStep,
} from "../helpers/app";
import {
  createPhone,
  holdAngle,
  readStoredRecord,
  seedRecords,
} from "../helpers/phone";

describe("native faults", () => {
  test.each<[string, (phone: FakePhone) => void]>([
    [
      "requestPermission",
      (phone) => phone.notifier.faults.rejectCalls("requestPermission"),
    ],
    [
      "startService",
      (phone) => phone.notifier.faults.rejectCalls("startService"),
    ],
    [
      "startUpdates",
      (phone) => phone.device.faults.rejectCalls("startUpdates"),
    ],
  ])(
    "a rejected %s leaves the status Stopped, with a message",
    async (method, injectFault) => {
      const phone = createPhone();
      injectFault(phone);

      await renderMonitoringApp({}, phone);

      expect(
        screen.getByRole("alert", { name: /Monitoring couldn't start/ }),
      ).toBeOnTheScreen();
      expect(getStatusChip()).toHaveAccessibleName("Stopped");
      expect(phone.notifier.isServiceRunning).toBe(false);
      expect(String(phone.errorReporter.errors[0])).toContain(method);
    },
  );

  test.each<[string, (phone: FakePhone) => unknown]>([
    ["notifications", (phone) => (phone.notifier.permission = "denied")],
    [
      "warningChannel",
      (phone) => (phone.notifier.warningChannelBlocked = true),
    ],
  ])(
    "Monitor links to the %s page when warnings are blocked there",
    async (expectedPage, blockWarnings) => {
      const phone = await renderMonitoringApp();
      blockWarnings(phone);
      await runStep(() => phone.notifier.emitEvent("blockStateChanged"));
      expect(
        screen.getByRole("alert", { name: "Warnings can't reach you" }),
      ).toBeOnTheScreen();

      await pressButton("Open settings");

      expect(phone.systemSettings.currentPage).toBe(expectedPage);
    },
  );

  test("a rejected share sheet is reported and explained", async () => {
    const phone = await renderMonitoringApp();
    await runStep(() => holdAngle(phone, 70, 2));
    await openTab("Today");
    phone.sharing.faults.rejectCalls("shareText");

    await pressButton("Share");

    expect(screen.getByText(/Couldn't open the share sheet/)).toBeOnTheScreen();
    expect(phone.errorReporter.errors).toHaveLength(1);
  });

  test("a missing settings page is reported and App info opens instead", async () => {
    const phone = await renderApp();
    phone.systemSettings.missingPages.add("batteryExclusion");
    await openTab("Settings");

    await pressButton("Battery optimisation");

    expect(phone.systemSettings.currentPage).toBe("app");
    expect(phone.errorReporter.errors).toHaveLength(1);
  });

  test("the overlay switch reverts when no settings page opens", async () => {
    const phone = await renderApp();
    phone.systemSettings.faults.rejectCalls("openPage");
    await openTab("Settings");
    await pressControl("switch", "Full-screen overlay");

    await pressButton("Open settings");

    expect(screen.getByText(/Couldn't open that page/)).toBeOnTheScreen();
    expect(
      screen.getByRole("switch", { name: "Full-screen overlay" }),
    ).not.toBeChecked();
  });

  test("a battery state that cannot be read shows as unknown", async () => {
    const phone = await renderApp();
    phone.systemSettings.faults.rejectCalls("isBatteryOptimized");

    await openTab("Settings");

    expect(screen.getByText("Not checked yet")).toBeOnTheScreen();
    expect(phone.errorReporter.errors).toHaveLength(1);
  });
});

describe("storage faults", () => {
  test("a slow read shows the loading screen until it ends", async () => {
    const phone = createPhone();
    phone.storage.faults.stallCalls("getItem");
    await openApp(phone);
    expect(screen.getByText("Opening your records…")).toBeOnTheScreen();

    await runStep(() => phone.storage.faults.clearFaults());

    expect(getStatusChip()).toHaveAccessibleName("Stopped");
  });

  test("a rejected read can be retried", async () => {
    const phone = createPhone();
    seedRecords(phone, [
      { date: "2027-01-07", monitoredSec: 600, warningCount: 4 },
    ]);
    phone.storage.unreadableKeys.add("persist:records");
    await renderApp({}, phone);
    await openTab("Today");

    phone.storage.unreadableKeys.clear();
    await pressButton("Try again");

    expect(screen.getByLabelText("Warnings: 4")).toBeOnTheScreen();
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test.each([
    ["{truncated", "Some saved data was damaged"],
    [JSON.stringify({ _persist: '{"version":2}' }), "Update Giraffe Up"],
  ])("the stored row %s shows the alert %s", async (text, expectedTitle) => {
    const phone = createPhone();
    phone.storage.setRow("persist:records", text);

    await renderApp({}, phone);

    expect(
      screen.getByRole("alert", { name: expectedTitle }),
    ).toBeOnTheScreen();
  });

  test("a failed write is shown until the next flush succeeds", async () => {
    const phone = await renderMonitoringApp();
    phone.storage.faults.rejectCalls("setItem");
    await runStep(() => holdAngle(phone, 30, 11));
    expect(
      screen.getByRole("alert", { name: /aren't saved yet/ }),
    ).toBeOnTheScreen();

    phone.storage.faults.clearFaults();
    await runStep(() => holdAngle(phone, 70, 25));

    expect(screen.queryByRole("alert")).toBeNull();
    expect(readStoredRecord(phone).warningCount).toBe(1);
  });
});

describe("a render error", () => {
  async function renderRecoveryScreen() {
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, "error").mockImplementation();
    const phone = createPhone();
    phone.BannerSlot = () => {
      throw new Error("Injected render error");
    };
    await renderMonitoringApp({}, phone);
    await openTab("Today");
    consoleError.mockRestore();
    return phone;
  }

  test("is reported and shows the recovery screen", async () => {
    const phone = await renderRecoveryScreen();

    expect(
      screen.getByRole("heading", { name: "Something went wrong" }),
    ).toBeOnTheScreen();
    expect(phone.errorReporter.errors).toEqual([
      new Error("Injected render error"),
    ]);
  });

  test("does not interrupt monitoring", async () => {
    const phone = await renderRecoveryScreen();

    await runStep(() => holdAngle(phone, 30, 11));
    await pressButton("Try again");

    expect(phone.notifier.warningCalls).toHaveLength(1);
    expect(getStatusChip()).toHaveAccessibleName("Monitoring");
  });
});
