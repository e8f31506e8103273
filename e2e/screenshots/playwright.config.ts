import {defineConfig} from '@playwright/test';

import baseConfig from '../../playwright.config';

const DEMO_HOUR = 9;

/** Returns a time zone in which it is now mid-morning, as it is in the demo data. */
function findMorningTimeZone(): string {
  const offsetHours = ((DEMO_HOUR - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign in an Etc/GMT name is the inverse of the UTC offset.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

process.env.OUTGATE_DEMO_TIME_ZONE ??= findMorningTimeZone();

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.scenes.ts',
  metadata: {includeDemoData: true},
  timeout: 300_000,
  use: {
    timezoneId: process.env.OUTGATE_DEMO_TIME_ZONE,
    deviceScaleFactor: 2,
    contextOptions: {reducedMotion: 'reduce'},
  },
});
