import { defineConfig } from "@playwright/test";
import testConfig from "./playwright.config";

/** `npm run screenshots -- phone -g Timer` captures only the matching app and tours. */
export default defineConfig(testConfig, { testMatch: "captureScreenshots.ts", timeout: 600_000 });
