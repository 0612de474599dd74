import type { Page } from '@playwright/test';

import { en } from '../../mobile/src/locales/en/index.ts';
import { getButton } from './app.ts';

export async function openQueueOfKind(
  page: Page,
  kind: keyof typeof en.moderation.kinds,
  text = en,
): Promise<void> {
  await getButton(page, text.account.title).click();
  await page.getByRole('button', { name: text.moderation.title }).click();
  await page.getByRole('radio', { name: text.moderation.kinds[kind] }).click();
}

export async function chooseMenuAction(page: Page, label: string, text = en): Promise<void> {
  await getButton(page, text.common.moreActions).click();
  await getButton(page, label).click();
}
