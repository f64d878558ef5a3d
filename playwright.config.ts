import { defineConfig } from "@playwright/test";

import { getChromiumPath } from "./scripts/chromium";

const PORT = Number(process.env.PREVIEW_PORT ?? 4173);
/** Allows for the slowest step: importing the dictionary on a busy two-core machine. */
const STEP_TIMEOUT_MS = 60_000;

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 3 * STEP_TIMEOUT_MS,
  expect: { timeout: STEP_TIMEOUT_MS },
  reporter: "dot",
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: "UTC",
    actionTimeout: STEP_TIMEOUT_MS,
    launchOptions: { executablePath: getChromiumPath() },
  },
  projects: [
    { name: "e2e", testIgnore: "screenshots/**" },
    {
      name: "screenshots",
      testMatch: "screenshots/*.spec.ts",
      // Reduced motion makes scrolling instant, so that no screenshot shows it halfway.
      use: { contextOptions: { reducedMotion: "reduce" } },
    },
  ],
  webServer: { command: `sirv dev/dist --single --quiet --port ${PORT}`, port: PORT },
});
