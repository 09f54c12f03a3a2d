import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions } from "./dev/stack/getChromiumLaunchOptions";
import { APP_OPTIONS } from "./test/support/browser/appOptions";
import { portBase, TEST_TIME_ZONE } from "./test/support/environment";

export default defineConfig({
  globalSetup: "./test/support/browser/globalSetup.ts",
  outputDir: `test-results/${portBase}`,
  reporter: "list",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: getChromiumLaunchOptions(),
    // A closing sheet otherwise stays in the page while it animates, and duplicates its text.
    contextOptions: { reducedMotion: "reduce" },
    locale: "en-GB",
    timezoneId: TEST_TIME_ZONE,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "phone", testDir: "test/browser/phone", use: APP_OPTIONS.phone },
    { name: "office", testDir: "test/browser/office", use: APP_OPTIONS.office },
  ],
});
