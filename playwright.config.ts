import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/browser';

// The tests build their records in the browser's zone.
process.env.TZ = 'America/New_York';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: process.env.TZ,
    permissions: ['notifications'],
    actionTimeout: 15_000,
  },
});
