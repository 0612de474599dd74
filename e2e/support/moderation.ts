import type { Page } from '@playwright/test';

import { listQueueItemsOfLister } from '../../dev/client/moderation.ts';
import type { SignedInUser } from '../../dev/client/users.ts';
import { expect } from './fixtures.ts';
import { stubList } from './network.ts';

/** Leaves the items of other tests out of the queue that `page` receives. */
export async function limitQueueToLister(
  page: Page,
  moderator: SignedInUser,
  lister: SignedInUser,
): Promise<void> {
  await stubList(page, '/moderation/verifications', () =>
    listQueueItemsOfLister(moderator, lister),
  );
}

export async function openQueue(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Profile & privacy' }).click();
  await page.getByRole('button', { name: 'Moderation queue' }).click();
}

/** Scrolls the queue, which loads further pages, until it shows `title`, and opens that item. */
export async function openQueueItem(page: Page, title: string): Promise<void> {
  const rows = page.getByRole('button', { name: /(New|Edited), waiting/ });
  const row = rows.filter({ hasText: title });
  await rows.first().hover();
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 500);
        return row.count();
      },
      { intervals: [100] },
    )
    .toBe(1);
  await row.click();
}
