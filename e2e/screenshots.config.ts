import { defineConfig } from '@playwright/test';

import { PHONE_BROWSER } from './support/browser.ts';
import { PHONES, readScreenshotOptions } from './support/screenshotOptions.ts';

const { widths, language } = readScreenshotOptions();

export default defineConfig({
  testDir: 'screenshots',
  testMatch: '*.ts',
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_BROWSER,
    deviceScaleFactor: 2,
    locale: language === 'en' ? 'en-GB' : language,
    screenshot: 'only-on-failure',
  },
  projects: PHONES.filter(({ viewport }) => widths.includes(viewport.width)).map(
    ({ viewport }) => ({
      name: String(viewport.width),
      use: { viewport },
    }),
  ),
});
