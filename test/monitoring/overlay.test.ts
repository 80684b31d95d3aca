import {
  advanceSeconds,
  changeSettings,
  createPhone,
  getAppState,
  holdAngle,
  readStoredEvents,
  startInBackground,
} from "../helpers/phone";

describe("with the overlay on", () => {
  function startWithOverlay() {
    const phone = createPhone();
    phone.overlay.permissionGranted = true;
    return startInBackground({ overlayOn: true }, phone);
  }

  test("the banner replaces the heads-up and keeps its sound and vibration", async () => {
    const phone = await startWithOverlay();

    await holdAngle(phone, 30, 11);

    expect(phone.notifier.warningCalls).toMatchObject([
      { headsUp: false, soundOn: true, vibrationOn: true },
    ]);
    expect(readStoredEvents(phone)).toMatchObject([{ channel: "overlay" }]);
  });

  test("a silent banner posts no notification", async () => {
    const phone = await startWithOverlay();
    await changeSettings(phone, { soundOn: false, vibrationOn: false });

    await holdAngle(phone, 30, 11);

    expect(phone.overlay.displayedMessage).not.toBeNull();
    expect(phone.notifier.warningCalls).toEqual([]);
  });

  test("the banner closes after 4 s", async () => {
    const phone = await startWithOverlay();
    await holdAngle(phone, 30, 14);
    expect(phone.overlay.displayedMessage).not.toBeNull();

    await advanceSeconds(phone, 0.1);

    expect(phone.overlay.displayedMessage).toBeNull();
  });

  test("a revoked permission falls back to a heads-up and switches overlayOn off", async () => {
    const phone = await startWithOverlay();
    phone.overlay.permissionGranted = false;

    await holdAngle(phone, 30, 11);

    expect(phone.notifier.warningCalls).toMatchObject([{ headsUp: true }]);
    expect(getAppState(phone).settings.overlayOn).toBe(false);
  });

  test("a window that cannot be added falls back to a heads-up and keeps overlayOn", async () => {
    const phone = await startWithOverlay();
    phone.overlay.canAddWindow = false;

    await holdAngle(phone, 30, 11);

    expect(phone.notifier.warningCalls).toMatchObject([{ headsUp: true }]);
    expect(getAppState(phone).settings.overlayOn).toBe(true);
  });

  test("a rejected showBanner is reported and falls back to a heads-up", async () => {
    const phone = await startWithOverlay();
    phone.overlay.faults.rejectCalls("showBanner");

    await holdAngle(phone, 30, 11);

    expect(phone.notifier.warningCalls).toMatchObject([{ headsUp: true }]);
    expect(phone.errorReporter.errors).toHaveLength(1);
  });

  test("Do Not Disturb replaces the banner with a counted notification", async () => {
    const phone = await startWithOverlay();
    phone.device.doNotDisturbOn = true;

    await holdAngle(phone, 30, 11);

    expect(phone.overlay.displayedMessage).toBeNull();
    expect(readStoredEvents(phone)).toMatchObject([
      { channel: "notification" },
    ]);
  });

  test.each(["pause", "stop"] as const)(
    "%s removes the banner at once, even while the notifier stalls",
    async (action) => {
      const phone = await startWithOverlay();
      phone.notifier.faults.stallCalls("showWarning");
      await holdAngle(phone, 30, 11);
      expect(phone.overlay.displayedMessage).not.toBeNull();

      await phone.notifier.pressAction(action);

      expect(phone.overlay.displayedMessage).toBeNull();
    },
  );

  test("a banner call that finishes after Stop posts no notification", async () => {
    const phone = await startWithOverlay();
    phone.overlay.faults.stallCalls("showBanner");
    await holdAngle(phone, 30, 11);
    await phone.notifier.pressAction("stop");

    phone.overlay.faults.clearFaults();
    await phone.clock.flushPromises();

    expect(phone.notifier.warningCalls).toEqual([]);
  });
});
