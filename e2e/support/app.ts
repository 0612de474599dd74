import type { Locator, Page } from '@playwright/test';

import type { LaunchOptions } from '../../dev/app/browser/launchOptions.ts';
import type { SignedInUser } from '../../dev/client/users.ts';

export interface OpenAppOptions extends Omit<LaunchOptions, 'token' | 'userId'> {
  path?: string;
}

export interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Starts the app, signed in as `user` if one is given. `page.reload()` then acts as a restart. */
export async function openApp(
  page: Page,
  user?: SignedInUser,
  { path = '/', ...launchOptions }: OpenAppOptions = {},
): Promise<void> {
  const session = user && { token: user.token, userId: user.id };
  // Without notifications, neither their offer nor a banner covers the screen under test.
  const options = { pushPermission: 'denied', ...launchOptions, ...session };
  // A navigation that changes only the fragment would not load the page again.
  await page.goto('about:blank');
  await page.goto(`${path}#${new URLSearchParams(options)}`);
}

/** Starts the app with notifications allowed, and waits until the server has its push token. */
export async function openRegisteredApp(page: Page, user: SignedInUser): Promise<void> {
  const registration = page.waitForResponse(
    (response) => response.url().endsWith('/me/push-token') && response.status() === 204,
  );
  await openApp(page, user, { pushPermission: 'granted' });
  await registration;
}

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Runs `openPicker`, and answers the photo or document picker that it opens with `files`. */
export async function pickFiles(
  page: Page,
  files: PickedFile[],
  openPicker: () => Promise<unknown>,
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(files);
}

/** Acts as a move to the background or back, which a headless browser never makes. */
export async function setForeground(page: Page, isForeground: boolean): Promise<void> {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isForeground ? 'visible' : 'hidden',
  );
}
