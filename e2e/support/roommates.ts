import type { Locator, Page } from '@playwright/test';

import type { SignedInUser } from '../../dev/client/users.ts';
import { en } from '../../mobile/src/locales/en/index.ts';
import { getButton, openApp } from './app.ts';
import { expect } from './fixtures.ts';

export function getTopCard(page: Page): Locator {
  return page.getByRole('article');
}

export async function openRoommatesTab(page: Page, user: SignedInUser, text = en): Promise<void> {
  await openApp(page, user);
  await page.getByRole('tab', { name: text.tabs.roommates }).click();
}

/** Turns "Near my city" on, which leaves the students of other tests out of the deck. */
export async function openNearbyDeck(page: Page, user: SignedInUser, text = en): Promise<void> {
  await openRoommatesTab(page, user, text);
  await getButton(page, text.deck.settings).click();
  await page.getByRole('switch', { name: text.deck.nearby.label }).click();
  await getButton(page, text.common.done).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Drags the top card sideways and keeps holding it. */
export async function dragTopCard(page: Page, distance: number): Promise<void> {
  const { x, y, width } = (await getTopCard(page).boundingBox())!;
  await page.mouse.move(x + width / 2, y + 120);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + 120, { steps: 10 });
}
