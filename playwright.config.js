const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./e2e/support/findChromium');

// Workers load this file again and inherit the id. Playwright empties the output directory when it
// starts, so concurrent runs each need their own.
process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid);

module.exports = defineConfig({
  outputDir: `build/playwright/${process.env.PLAYWRIGHT_RUN_ID}`,
  globalSetup: './e2e/support/globalSetup.js',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: '75%',
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.js',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
