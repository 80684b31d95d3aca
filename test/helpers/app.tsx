import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { setImmediate } from "node:timers/promises";
import App from "@/src/app/App";
import type { Settings } from "@/src/types/model";
import type { FakePhone } from "../fakes/fakePhone";
import { changeSettings, createPhone } from "./phone";

const ANIMATION_DURATION_MS = 500;

/** Runs an operation that changes the rendered app, then finishes its promises and animations. */
export async function runStep(operation: () => unknown) {
  await act(async () => {
    await operation();
  });
  await act(async () => {
    await setImmediate();
    jest.advanceTimersByTime(ANIMATION_DURATION_MS);
  });
}

export async function openApp(phone: FakePhone) {
  phone.appVisibility.setVisible(true);
  render(<App runtime={phone.launchProcess()} />);
  await runStep(phone.clock.flushPromises);
}

/** Opens the app past the Notice sheet. */
export async function renderApp(
  settings: Partial<Settings> = {},
  phone = createPhone(),
) {
  await changeSettings(phone, { noticeAcknowledged: true, ...settings });
  await openApp(phone);
  return phone;
}

export async function renderMonitoringApp(
  settings: Partial<Settings> = {},
  phone = createPhone(),
) {
  await renderApp(settings, phone);
  await pressButton("Start Monitoring");
  return phone;
}

export async function killAndReopenApp(phone: FakePhone) {
  screen.unmount();
  await phone.clock.flushPromises();
  phone.killProcess();
  await openApp(phone);
}

export function pressControl(role: string, name: string | RegExp) {
  const control = screen.getByRole(role, { name });
  return runStep(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

export function openTab(name: string) {
  // Paper's tab bar ignores touches until its first layout, and the test renderer performs none.
  fireEvent(screen.getByRole("tab", { name }), "layout", {
    nativeEvent: { layout: { width: 390, height: 80 } },
  });
  return pressControl("tab", name);
}

export function getStatusChip() {
  return screen.getByRole("status");
}

export function slideWarningAngle(angleDeg: number) {
  const slider = screen.getByRole("slider", { name: "Warning angle" });
  return runStep(() => fireEvent(slider, "valueChange", angleDeg));
}
