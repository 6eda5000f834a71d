import { defineConfig } from "@playwright/test";

import { findChromium } from "./support/chromium";

// Playwright empties its output folder at the start, so runs side by side need one each.
// Workers read this file again, and inherit the name.
process.env.E2E_RUN ??= `run-${process.pid}`;

export default defineConfig({
  testDir: ".",
  outputDir: `../../test-results/${process.env.E2E_RUN}`,
  globalSetup: "./support/exportApp.ts",
  reporter: "list",
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
});
