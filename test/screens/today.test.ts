import { screen } from "@testing-library/react-native";
import { createFakeBannerSlot } from "@/dev/preview/fakeBannerSlot";
import { seedHistory } from "@/dev/sampleData";
import PlaceholderBannerSlot from "@/src/components/today/PlaceholderBannerSlot";
import type { Services } from "@/src/types/services";
import {
  openTab,
  pressButton,
  renderApp,
  renderMonitoringApp,
  runStep,
} from "../helpers/app";
import {
  createPhone,
  holdAngle,
  seedRecords,
  startInBackground,
} from "../helpers/phone";

async function renderToday(records: Parameters<typeof seedRecords>[1]) {
  const phone = createPhone();
  seedRecords(phone, records);
  await renderApp({}, phone);
  await openTab("Today");
  return phone;
}

test("the figures include time that is not flushed yet when the tab opens", async () => {
  const phone = await renderMonitoringApp();
  await runStep(() => holdAngle(phone, 30, 5));
  await runStep(() => holdAngle(phone, 70, 15));

  await openTab("Today");

  expect(screen.getByLabelText("Good posture: 75%")).toBeOnTheScreen();
  expect(screen.getByLabelText("Looking down: 5 s")).toBeOnTheScreen();
});

test("the monitoring time shows as h:mm", async () => {
  await renderToday([{ date: "2027-01-07", monitoredSec: 7500 }]);

  expect(screen.getByLabelText("Monitoring time: 2:05")).toBeOnTheScreen();
});

test("the open tab moves to the new day right after midnight", async () => {
  const phone = await renderMonitoringApp(
    {},
    createPhone("2027-01-07T23:59:30Z"),
  );
  await runStep(() => holdAngle(phone, 30, 15));
  await openTab("Today");
  expect(screen.getByLabelText("Warnings: 1")).toBeOnTheScreen();

  await runStep(() => holdAngle(phone, 70, 17));
  await runStep(() => jest.advanceTimersByTime(1000));

  expect(screen.getByLabelText("Warnings: 0")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Thu 7 Jan" })).toHaveTextContent(
    /30 s/,
  );
});

test("the empty state leads to Monitor", async () => {
  await renderToday([]);

  await pressButton("Go to Monitor");

  expect(screen.getByRole("tab", { name: "Monitor" })).toBeSelected();
});

test("earlier days stay visible under the empty state", async () => {
  await renderToday([{ date: "2027-01-06", monitoredSec: 600, belowSec: 60 }]);

  expect(screen.getByText("No monitoring yet today")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Wed 6 Jan" })).toHaveTextContent(
    /10 min.*90%/,
  );
});

test("the list holds the last 7 dates only", async () => {
  await renderToday([
    { date: "2026-12-31", monitoredSec: 600 },
    { date: "2027-01-01", monitoredSec: 600 },
  ]);

  expect(screen.getByRole("button", { name: "Fri 1 Jan" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Thu 31 Dec" })).toBeNull();
});

describe("a day's sheet", () => {
  test("shows that day's figures", async () => {
    await renderToday([
      { date: "2027-01-06", monitoredSec: 600, belowSec: 60 },
    ]);

    await pressButton("Wed 6 Jan");

    expect(
      screen.getByRole("heading", { name: "Wednesday 6 January" }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("Good posture: 90%")).toBeOnTheScreen();
  });

  test("charts the stored warnings by local hour", async () => {
    const phone = createPhone("2027-01-07T12:29:35Z");
    phone.clock.utcOffsetMinutes = 330;
    await startInBackground({}, phone);
    await holdAngle(phone, 30, 31);
    await renderApp({}, phone);
    await openTab("Today");

    await pressButton("Today");

    expect(
      screen.getByRole("img", {
        name: "Warnings by hour. From 17:00: 2 warnings. From 18:00: 1 warning.",
      }),
    ).toBeOnTheScreen();
  });

  test("can retry events that failed to load", async () => {
    const phone = createPhone();
    seedHistory(phone, { dayCount: 2, warningsPerDay: 3 });
    await renderApp({}, phone);
    await openTab("Today");
    phone.storage.faults.rejectCalls("getItem");
    await pressButton("Wed 6 Jan");
    expect(
      screen.getByRole("alert", { name: /warnings couldn't be opened/ }),
    ).toBeOnTheScreen();

    phone.storage.faults.clearFaults();
    await pressButton("Load again");

    expect(
      screen.getByRole("img", { name: /^Warnings by hour/ }),
    ).toBeOnTheScreen();
  });
});

describe("the trend", () => {
  const records = [
    { date: "2026-11-01", monitoredSec: 100, belowSec: 100 },
    { date: "2026-12-30", monitoredSec: 100, belowSec: 40 },
    { date: "2027-01-06", monitoredSec: 100, belowSec: 25 },
  ];

  test.each([
    ["7 days", /1 of 7 days monitored\. Wed 6 Jan: 75%\.$/],
    ["30 days", /2 of 30 days monitored\. .* Wed 30 Dec: 60%\.$/],
    ["90 days", /3 of 90 days monitored\. .* Sun 1 Nov: 0%\.$/],
  ])(
    "over %s describes the monitored days only",
    async (rangeLabel, expectedDescription) => {
      await renderToday(records);

      await pressButton(rangeLabel);

      expect(
        screen.getByRole("img", { name: expectedDescription }),
      ).toBeOnTheScreen();
    },
  );

  test("compares two weeks that both have data", async () => {
    await renderToday(records);

    expect(
      screen.getByText(
        "75% good posture in the last 7 days, up 15 points from the 7 days before.",
      ),
    ).toBeOnTheScreen();
  });

  test("makes no comparison in the first week", async () => {
    await renderToday([{ date: "2027-01-06", monitoredSec: 100 }]);

    expect(screen.queryByText(/the 7 days before/)).toBeNull();
  });
});

describe("the ad slot", () => {
  async function renderBannerSlot(BannerSlot: Services["BannerSlot"]) {
    const phone = createPhone();
    phone.BannerSlot = BannerSlot;
    await renderApp({}, phone);
    await openTab("Today");
    return phone;
  }

  test("collapses when the device goes offline", async () => {
    const phone = await renderBannerSlot(PlaceholderBannerSlot);
    expect(screen.getByLabelText(/^Advertisement/)).toBeOnTheScreen();

    await runStep(() => phone.connectivity.setOnline(false));

    expect(screen.queryByLabelText(/^Advertisement/)).toBeNull();
  });

  test("collapses when no ad fills it", async () => {
    await renderBannerSlot(createFakeBannerSlot(() => false));

    expect(screen.queryByLabelText(/^Advertisement/)).toBeNull();
  });
});
