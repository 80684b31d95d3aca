import {
  advanceSeconds,
  createPhone,
  getAppState,
  holdAngle,
  startInBackground,
} from "../helpers/phone";

const HOUR_SEC = 3600;

test("a kill is reported 60 minutes after the last renewal, without opening the app", async () => {
  const phone = await startInBackground();
  await holdAngle(phone, 70, 25 * 60);
  phone.killProcess();

  await advanceSeconds(phone, 54 * 60);
  expect(phone.notifier.isWatchdogDisplayed).toBe(false);

  await advanceSeconds(phone, 60);
  expect(phone.notifier.isWatchdogDisplayed).toBe(true);
});

test("a kill is reported once", async () => {
  const phone = await startInBackground();
  phone.killProcess();

  await advanceSeconds(phone, HOUR_SEC);

  expect(phone.notifier.isWatchdogScheduled).toBe(false);
});

test("the watchdog is renewed every 10 minutes", async () => {
  const phone = await startInBackground();
  const renewWatchdog = jest.spyOn(phone.notifier, "renewWatchdog");

  await holdAngle(phone, 70, 35 * 60);

  expect(renewWatchdog).toHaveBeenCalledTimes(3);
});

test("a watchdog delivered during a long screen-off is replaced", async () => {
  const phone = await startInBackground();
  phone.device.setScreenOn(false);

  await advanceSeconds(phone, 8 * HOUR_SEC);

  expect(phone.notifier.isWatchdogDisplayed).toBe(false);
  expect(phone.notifier.isWatchdogScheduled).toBe(true);
});

test("Start removes a delivered watchdog", async () => {
  const phone = await startInBackground();
  phone.killProcess();
  await advanceSeconds(phone, HOUR_SEC);

  await startInBackground({}, phone);

  expect(phone.notifier.isWatchdogDisplayed).toBe(false);
});

test("a rejected renewal is retried", async () => {
  const phone = createPhone();
  phone.notifier.faults.rejectCalls("renewWatchdog");
  await startInBackground({}, phone);

  phone.notifier.faults.clearFaults();
  await advanceSeconds(phone, 10);

  expect(phone.notifier.isWatchdogScheduled).toBe(true);
});

test("a service that ends in a surviving process is reported within 5 s", async () => {
  const phone = await startInBackground();
  phone.notifier.terminateService();

  await advanceSeconds(phone, 5);

  expect(phone.notifier.isWatchdogDisplayed).toBe(true);
  expect(getAppState(phone).monitor).toMatchObject({
    status: "stopped",
    stoppedBySystem: true,
  });
});

test("a watchdog that finds the service ended stays displayed", async () => {
  const phone = await startInBackground();
  phone.device.setScreenOn(false);
  phone.notifier.terminateService();

  await advanceSeconds(phone, HOUR_SEC);

  expect(phone.notifier.isWatchdogDisplayed).toBe(true);
  expect(phone.notifier.isWatchdogScheduled).toBe(false);
});
