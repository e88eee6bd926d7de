import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './harness/chromium';

/** Returns the fixed-offset zone in which it is now between 9 and 10 in the morning. */
function getMorningTimeZone(): string {
  const offsetHours = ((9 - new Date().getUTCHours() + 35) % 24) - 11;
  // The sign of an Etc/GMT name is the opposite of its offset.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

export default defineConfig({
  globalSetup: './harness/buildPreview.ts',
  outputDir: './output/results',
  forbidOnly: Boolean(process.env.CI),
  // Touch gestures depend on real timing, which a busy machine can stretch. A retry is reported.
  retries: process.env.CI ? 1 : 0,
  workers: process.env.CI ? 2 : 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    // "Today, 6:00 PM" is then upcoming at whatever hour the tests run, with the real clock.
    timezoneId: getMorningTimeZone(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: './flows' },
    { name: 'screenshots', testDir: './screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
