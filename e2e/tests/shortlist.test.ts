import type { Page } from '@playwright/test';

import { sendMessages } from '../../dev/client/chat.ts';
import { createMatch, createRoommate } from '../../dev/client/roommates.ts';
import type { SignedInUser } from '../../dev/client/users.ts';
import { openConversation } from '../support/chat.ts';
import { expect, test } from '../support/fixtures.ts';

async function openShortlist(page: Page, user: SignedInUser, otherName: string) {
  await openConversation(page, user, otherName);
  await page.getByRole('button', { name: /^Our shortlist/ }).click();
}

test('two matched students find a flat within their budget and agree on it', async ({
  page,
  otherPage,
  stack,
  university,
  createActiveListing,
}) => {
  const ana = await createRoommate(stack, { university });
  const ben = await createRoommate(stack, { university, displayName: 'Ben Ito' });
  const { conversationId } = await createMatch(ana, ben);
  await sendMessages(stack, ben, conversationId, 'Shall we look for a flat?');
  await createActiveListing({ type: 'flat', title: 'Garden flat', priceMonthly: 120_000 });
  await createActiveListing({ type: 'flat', title: 'Penthouse', priceMonthly: 120_100 });
  await openShortlist(otherPage, ben, 'Ana');
  await openShortlist(page, ana, 'Ben');

  await page.getByRole('button', { name: 'Find a place for us' }).click();
  await expect(page.getByText('1 place, nearest first')).toBeVisible();
  await page.getByRole('button', { name: 'Add to shortlist, Garden flat' }).click();
  await expect(page.getByText('On your shortlist')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await otherPage.getByRole('checkbox', { name: 'Vote yes, Garden flat' }).click();

  await expect(
    page.getByRole('button', { name: /€600\s+per person.*You both like it/ }),
  ).toBeVisible();
});
