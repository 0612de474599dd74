import type { Page } from '@playwright/test';

import type { en } from '../../mobile/src/locales/en/index.ts';
import { failRequests, stallRequests } from './network.ts';
import { expect } from './scene.ts';

interface SceneContext {
  page: Page;
  text: typeof en;
  capture: (name: string) => Promise<void>;
}

/** Captures `NAME-loading` and `NAME-error`. `openScreen` must start the app, as it runs twice. */
export async function captureLoadStates(
  { page, text, capture }: SceneContext,
  name: string,
  apiPath: string | RegExp,
  openScreen: () => Promise<void>,
): Promise<void> {
  const restoreStalled = await stallRequests(page, apiPath);
  await openScreen();
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await capture(`${name}-loading`);
  await restoreStalled();

  const restoreFailed = await failRequests(page, apiPath);
  await openScreen();
  await expect(page.getByRole('button', { name: text.common.retry })).toBeVisible();
  await capture(`${name}-error`);
  await restoreFailed();
}
