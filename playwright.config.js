const { defineConfig } = require("@playwright/test");

const { findChromium } = require("./e2e/support/chromium");
const { PORT_OFFSET, PREVIEW_URL, START_TIME } = require("./e2e/support/stack");

module.exports = defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.js",
  // The tests share one server, and some make its providers fail.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "es-CL",
    timezoneId: "America/Santiago",
    reducedMotion: "reduce",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: "node dev/start.js --test",
    cwd: __dirname,
    url: PREVIEW_URL,
    env: { DEV_PORT_OFFSET: String(PORT_OFFSET), DEV_START_TIME: START_TIME },
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 },
  },
});
