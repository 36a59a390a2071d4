import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE } from './scripts/browser/chromium';

export default defineConfig({
  testDir: 'browser-tests',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: chromiumOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
