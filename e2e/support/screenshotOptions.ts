import path from 'node:path';

import type { TestLoginName } from '../../dev/client/testLogins.ts';
import type { SignedInUser } from '../../dev/client/users.ts';
import { ROOT_DIRECTORY } from '../../dev/stack/paths.ts';

export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

export const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

export interface ScreenshotOptions {
  widths: number[];
  colorSchemes: ('light' | 'dark')[];
  language: string;
  scansAccessibility: boolean;
  sessions: Record<TestLoginName, Omit<SignedInUser, 'api'>>;
}

/** `npm run screenshots` passes its options to Playwright's processes in this variable. */
export function readScreenshotOptions(): ScreenshotOptions {
  if (!process.env.SCREENSHOT_OPTIONS) {
    throw new Error('SCREENSHOT_OPTIONS is unset: run the scenes with npm run screenshots');
  }
  return JSON.parse(process.env.SCREENSHOT_OPTIONS) as ScreenshotOptions;
}
