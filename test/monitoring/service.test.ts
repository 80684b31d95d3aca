import {
  advanceSeconds,
  createPhone,
  getAppState,
  holdAngle,
  readStoredRecord,
  startInBackground,
} from "../helpers/phone";

test("a double tap on Start starts one service", async () => {
  const phone = createPhone();
  const { controller } = phone.launchProcess();

  await Promise.all([
    controller.startMonitoring(),
    controller.startMonitoring(),
  ]);

  expect(phone.notifier.serviceStartCount).toBe(1);
});

test("a permission prompt that never resolves does not block a later Start", async () => {
  const phone = createPhone();
  phone.notifier.faults.stallCalls("requestPermission");
  void phone.launchProcess().controller.startMonitoring();
  await phone.clock.flushPromises();
  phone.notifier.faults.discardStalledCalls();

  await startInBackground({}, phone);

  expect(getAppState(phone).monitor.status).toBe("monitoring");
});

test("acknowledgeSystemStop does not end a new session", async () => {
  const phone = await startInBackground();

  await phone.launchProcess().controller.acknowledgeSystemStop();

  expect(phone.notifier.isServiceRunning).toBe(true);
});

test("Stop releases the sensors, the service and the watchdog", async () => {
  const phone = await startInBackground();

  await phone.notifier.pressAction("stop");

  expect(phone.device.options).toBeNull();
  expect(phone.notifier.isServiceRunning).toBe(false);
  expect(phone.notifier.isWatchdogScheduled).toBe(false);
});

test.each(["showPersistent", "showWarning"] as const)(
  "no notification appears after Stop when %s is slow",
  async (method) => {
    const phone = await startInBackground();
    phone.notifier.faults.stallCalls(method);
    await holdAngle(phone, 30, 11);
    await phone.notifier.pressAction("stop");

    phone.notifier.faults.clearFaults();
    await advanceSeconds(phone, 1);

    expect(phone.notifier.persistent).toBeNull();
    expect(phone.notifier.displayedWarning).toBeNull();
  },
);

describe("the persistent notification", () => {
  test("shows the first angle at the first update", async () => {
    const phone = await startInBackground();

    await holdAngle(phone, 52, 1);

    expect(phone.notifier.persistent?.text).toBe(
      "Monitoring posture – angle 52°",
    );
  });

  test("shows a new angle at most every 10 s", async () => {
    const phone = await startInBackground();
    const initialCount = phone.notifier.persistentUpdateCount;

    for (let angleDeg = 50; angleDeg < 80; angleDeg++)
      await holdAngle(phone, angleDeg, 1);

    expect(phone.notifier.persistentUpdateCount - initialCount).toBe(3);
  });

  test("ends on the latest status when calls would finish out of order", async () => {
    const phone = await startInBackground();
    phone.notifier.faults.stallCalls("showPersistent");
    phone.device.setCovered(true);
    await phone.notifier.pressAction("pause");

    phone.notifier.faults.clearFaults();
    await phone.clock.flushPromises();

    expect(phone.notifier.persistent?.text).toBe("Paused until 12:15");
  });

  test("returns at the next update after it is swiped away", async () => {
    const phone = await startInBackground();
    await phone.notifier.dismissPersistent();

    await holdAngle(phone, 70, 1);

    expect(phone.notifier.persistent?.text).toBe(
      "Monitoring posture – angle 70°",
    );
  });

  test("returns after notifications are blocked and unblocked", async () => {
    const phone = await startInBackground();
    await phone.notifier.pressAction("pause");
    phone.notifier.persistent = null;

    await phone.notifier.emitEvent("blockStateChanged");
    await advanceSeconds(phone, 1);

    expect(phone.notifier.persistent).toMatchObject({
      text: "Paused until 12:15",
    });
  });

  test("shows Sensor unavailable after 5 s without a sample", async () => {
    const phone = await startInBackground();
    phone.device.motion = null;

    await advanceSeconds(phone, 4);
    expect(phone.notifier.persistent?.text).toBe("Monitoring posture");

    await advanceSeconds(phone, 1);
    expect(phone.notifier.persistent?.text).toBe("Sensor unavailable");
  });

  test("recovers when samples return", async () => {
    const phone = await startInBackground();
    phone.device.motion = null;
    await advanceSeconds(phone, 6);

    await holdAngle(phone, 70, 1);

    expect(phone.notifier.persistent?.text).toBe(
      "Monitoring posture – angle 70°",
    );
  });
});

describe("before rehydration ends", () => {
  test("Pause waits for an earlier Start", async () => {
    const phone = createPhone();
    phone.storage.faults.stallCalls("getItem");
    void phone.launchProcess().controller.startMonitoring();
    await phone.clock.flushPromises();
    await phone.notifier.emitEvent("pause");

    phone.storage.faults.clearFaults();
    await phone.clock.flushPromises();

    expect(getAppState(phone).monitor.status).toBe("paused");
  });

  test.each([
    ["stop", false],
    ["pause", true],
  ] as const)(
    "%s from a killed session overwrites nothing",
    async (action, stoppedBySystem) => {
      const phone = await startInBackground();
      await holdAngle(phone, 30, 11);
      phone.killProcess();
      phone.storage.faults.stallCalls("getItem");
      await phone.notifier.emitEvent(action);

      phone.storage.faults.clearFaults();
      await phone.clock.flushPromises();

      expect(getAppState(phone).monitor).toMatchObject({
        status: "stopped",
        stoppedBySystem,
      });
      expect(readStoredRecord(phone).warningCount).toBe(1);
    },
  );
});
