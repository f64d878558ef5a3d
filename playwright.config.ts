import { defineConfig } from "@playwright/test";

import { getChromiumPath } from "./scripts/chromium";

const PORT = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "dot",
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: { executablePath: getChromiumPath() },
  },
  projects: [
    { name: "e2e", testIgnore: "screenshots/**" },
    { name: "screenshots", testMatch: "screenshots/*.spec.ts" },
  ],
  webServer: { command: `sirv dev/dist --single --quiet --port ${PORT}`, port: PORT },
});
