import { defineConfig } from "@playwright/test";
import which from "which";

const PORT = 8099;

export default defineConfig({
  testDir: "e2e",
  workers: 1,
  reporter: "list",
  // The first page load waits for Metro to bundle the preview.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 900, height: 1000 },
    launchOptions: {
      executablePath: which.sync(
        String(process.env.CHROMIUM_PATH ?? "chromium"),
      ),
    },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    port: PORT,
    timeout: 120_000,
  },
});
