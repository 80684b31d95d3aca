import { render } from "@testing-library/react-native";
import { Profiler, type ComponentType } from "react";
import App from "@/src/app/App";
import type { FakePhone } from "../fakes/fakePhone";
import { openTab, runStep } from "../helpers/app";
import { holdAngle, startInBackground } from "../helpers/phone";

const mockOnRender = jest.fn<void, [profilerId: string]>();

/** Replaces a module's default component with the same component inside a Profiler. */
function mockProfileModule(modulePath: string, profilerId: string) {
  const Component = jest.requireActual<{ default: ComponentType }>(
    modulePath,
  ).default;
  return function ProfiledComponent() {
    return (
      <Profiler id={profilerId} onRender={mockOnRender}>
        <Component />
      </Profiler>
    );
  };
}

jest.mock("@/src/components/gauge/LiveGauge", () =>
  mockProfileModule("@/src/components/gauge/LiveGauge", "gauge"),
);
jest.mock("@/src/components/monitor/ControlPanel", () =>
  mockProfileModule("@/src/components/monitor/ControlPanel", "controls"),
);
jest.mock("@/src/components/monitor/BlockedWarningsAlert", () =>
  mockProfileModule("@/src/components/monitor/BlockedWarningsAlert", "alerts"),
);

/** Mounts all three tabs, and ends on `tabName`. */
async function renderProfiledApp(tabName: string) {
  const phone = await startInBackground({ noticeAcknowledged: true });
  phone.appVisibility.setVisible(true);
  render(
    <Profiler id="app" onRender={mockOnRender}>
      <App runtime={phone.launchProcess()} />
    </Profiler>,
  );
  await runStep(phone.clock.flushPromises);
  for (const name of ["Today", "Settings", tabName]) await openTab(name);
  return phone;
}

/** Holds each angle for one second, and returns the ids of the Profilers that saw a render. */
async function collectRenderedIds(phone: FakePhone, anglesDeg: number[]) {
  mockOnRender.mockClear();
  for (const angleDeg of anglesDeg)
    await runStep(() => holdAngle(phone, angleDeg, 1));
  return new Set(mockOnRender.mock.calls.map(([profilerId]) => profilerId));
}

/** Long enough for a warning and a flush. */
const LONG_SEQUENCE_DEG = Array.from({ length: 40 }, (_, index) => 20 + index);
const SHORT_SEQUENCE_DEG = [70, 45, 30, 80];

test.each(["Monitor", "Today", "Settings"])(
  "nothing renders in the background with %s focused",
  async (tabName) => {
    const phone = await renderProfiledApp(tabName);
    await runStep(() => phone.appVisibility.setVisible(false));

    expect(await collectRenderedIds(phone, LONG_SEQUENCE_DEG)).toEqual(
      new Set(),
    );
  },
);

test("nothing renders from samples while Settings is visible", async () => {
  const phone = await renderProfiledApp("Settings");

  expect(await collectRenderedIds(phone, LONG_SEQUENCE_DEG)).toEqual(new Set());
});

test("nothing renders from samples between flushes while Today is visible", async () => {
  const phone = await renderProfiledApp("Today");

  expect(await collectRenderedIds(phone, SHORT_SEQUENCE_DEG)).toEqual(
    new Set(),
  );
});

test("only the gauge renders while the needle moves", async () => {
  const phone = await renderProfiledApp("Monitor");

  expect(await collectRenderedIds(phone, SHORT_SEQUENCE_DEG)).toEqual(
    new Set(["app", "gauge"]),
  );
});
