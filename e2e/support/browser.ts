import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

import { SetupError } from '../../dev/stack/errors.ts';

function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH || which.sync('chromium', { nothrow: true });
  if (!executablePath) {
    throw new SetupError('Chromium is missing: put chromium on PATH, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

export const PHONE_BROWSER: PlaywrightTestConfig['use'] = {
  launchOptions: { executablePath: findChromium() },
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
  contextOptions: { reducedMotion: 'reduce' },
  actionTimeout: 15_000,
};
