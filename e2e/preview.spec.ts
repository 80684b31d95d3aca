import { expect, test, type Page } from "@playwright/test";

/** Launches the app for the first time, starts monitoring and returns the phone's frame. */
async function startMonitoring(page: Page) {
  // Starts at noon, so that no test crosses midnight.
  await page.clock.setSystemTime(new Date(2027, 0, 7, 12));
  await page.goto("/");
  const app = page.frameLocator("iframe");
  await app.getByRole("button", { name: "Got it" }).click();
  await app.getByRole("button", { name: "Start Monitoring" }).click();
  await expect(app.getByRole("status", { name: "Monitoring" })).toBeVisible();
  return app;
}

test("a low phone warns over another app, then pauses and stops from the notification", async ({
  page,
}) => {
  const app = await startMonitoring(page);
  const notifications = page.getByRole("group", { name: "Notifications" });

  await page.getByLabel("App in background").check();
  await page.getByLabel("Tilt").fill("30");
  await expect(
    app.getByText("You've been looking down. Raise your phone."),
  ).toBeVisible();

  await notifications.getByRole("button", { name: "Pause 15 min" }).click();
  await notifications.getByRole("button", { name: /^Paused until/ }).click();
  await expect(
    app.getByRole("status", { name: /^Paused until/ }),
  ).toBeVisible();

  await notifications.getByRole("button", { name: "Stop" }).click();
  await expect(app.getByRole("status", { name: "Stopped" })).toBeVisible();
  await expect(notifications.getByRole("button")).toHaveCount(0);
});

test("a first launch leads to a shared summary", async ({ page }) => {
  const app = await startMonitoring(page);
  await app.getByRole("tab", { name: "Today" }).click();
  await page.getByRole("button", { name: "Skip 5 min" }).click();
  await page.getByRole("button", { name: "Skip 10 s" }).click();
  await expect(app.getByLabel("Monitoring time: 0:05")).toBeVisible();

  await app.getByRole("button", { name: "Share" }).click();

  await expect(page.getByRole("group", { name: "Share sheet" })).toContainText(
    "Today: 0h 05m monitored, 100% good posture, 0 warnings.",
  );
});

test("the Notice sheet scrolls to its button when it does not fit", async ({
  page,
}) => {
  await page.goto("/?width=320&height=284");
  const app = page.frameLocator("iframe");
  const acknowledgeButton = app.getByRole("button", { name: "Got it" });

  await app.getByText("Welcome to Giraffe Up").hover();
  await expect(acknowledgeButton).not.toBeInViewport();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(acknowledgeButton).toBeInViewport({ ratio: 1, timeout: 1000 });
  }).toPass();
});
