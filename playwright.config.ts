import {defineConfig} from '@playwright/test';

import {CHROMIUM_LAUNCH_OPTIONS} from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
