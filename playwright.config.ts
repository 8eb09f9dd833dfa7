import { defineConfig } from "@playwright/test";
import { chromiumOptions } from "./scripts/lib/chromium";

const port = process.env.TEST_PORT ?? "4281";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: 2,
  // Journeys run in real time, which a busy CI machine can upset. A retried test is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: chromiumOptions(),
    locale: "en-GB",
    actionTimeout: 15_000,
    serviceWorkers: "block",
  },
  projects: [
    { name: "desktop", use: { viewport: { width: 1440, height: 900 } } },
    {
      name: "phone",
      use: { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true },
    },
  ],
  webServer: {
    command: `node scripts/run.mjs scripts/start.ts --port ${port}`,
    url: `http://127.0.0.1:${port}`,
    env: { BROWSER: "none" },
    timeout: 900_000,
  },
});
