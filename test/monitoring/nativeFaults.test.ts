import {
  advanceSeconds,
  createPhone,
  getAppState,
  holdAngle,
  readStoredRecord,
  startInBackground,
} from "../helpers/phone";

describe("a rejected native call", () => {
  test.each(["showPersistent", "showWarning", "renewWatchdog"] as const)(
    "to %s is reported while monitoring continues",
    async (method) => {
      const phone = createPhone();
      phone.notifier.faults.rejectCalls(method);
      await startInBackground({}, phone);

      await holdAngle(phone, 30, 21);

      expect(String(phone.errorReporter.errors[0])).toContain(method);
      expect(readStoredRecord(phone).warningCount).toBe(2);
    },
  );

  test.each(["cancelWarning", "stopService", "cancelAll"] as const)(
    "to %s is reported and Stop still applies",
    async (method) => {
      const phone = await startInBackground();
      phone.notifier.faults.rejectCalls(method);

      await phone.notifier.pressAction("stop");

      expect(String(phone.errorReporter.errors[0])).toContain(method);
      expect(getAppState(phone).monitor.status).toBe("stopped");
      expect(phone.device.options).toBeNull();
    },
  );

  test("to hideBanner is reported and Pause still applies", async () => {
    const phone = await startInBackground();
    phone.overlay.faults.rejectCalls("hideBanner");

    await phone.notifier.pressAction("pause");

    expect(phone.errorReporter.errors).toHaveLength(1);
    expect(getAppState(phone).monitor.status).toBe("paused");
  });

  test("to showPersistent is retried after 10 s", async () => {
    const phone = await startInBackground();
    phone.notifier.faults.rejectCalls("showPersistent");
    await phone.notifier.pressAction("pause");
    await advanceSeconds(phone, 9);

    phone.notifier.faults.clearFaults();
    await advanceSeconds(phone, 1);

    expect(phone.errorReporter.errors).toHaveLength(1);
    expect(phone.notifier.persistent?.text).toBe("Paused until 12:15");
  });

  test("to startUpdates shows Sensor unavailable until a retry succeeds", async () => {
    const phone = await startInBackground();
    await phone.notifier.pressAction("pause");
    phone.device.faults.rejectCalls("startUpdates");
    await phone.notifier.pressAction("resume");
    await advanceSeconds(phone, 5);
    expect(getAppState(phone).monitor.sensorUnavailable).toBe(true);

    phone.device.faults.clearFaults();
    await advanceSeconds(phone, 2);

    expect(getAppState(phone).monitor.sensorUnavailable).toBe(false);
  });

  test("to stopUpdates is retried at the next update", async () => {
    const phone = await startInBackground();
    phone.device.faults.rejectCalls("stopUpdates");
    await phone.notifier.pressAction("stop");

    phone.device.faults.clearFaults();
    await advanceSeconds(phone, 1);

    expect(phone.device.options).toBeNull();
  });
});
