import { defineConfig } from '@playwright/test';

import { PHONE_BROWSER } from './support/browser.ts';

export default defineConfig({
  testDir: 'tests',
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE_BROWSER, screenshot: 'only-on-failure' },
});
