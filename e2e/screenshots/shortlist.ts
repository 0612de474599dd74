import type { Page } from '@playwright/test';

import { sendMessages } from '../../dev/client/chat.ts';
import { createMatch, createRoommate } from '../../dev/client/roommates.ts';
import { shortlistListing } from '../../dev/client/searches.ts';
import type { en } from '../../mobile/src/locales/en/index.ts';
import { getButton, openApp } from '../support/app.ts';
import { failRequests, setOffline, stallRequests } from '../support/network.ts';
import { expect, scene } from '../support/scene.ts';

async function openShortlist(page: Page, text: typeof en, partnerName: string): Promise<void> {
  await page.getByRole('tab', { name: text.tabs.chats }).click();
  await page.getByRole('button', { name: new RegExp(`^${partnerName}, `) }).click();
  await page.getByRole('button', { name: text.shortlist.title }).click();
}

scene('filled', async ({ page, text, logins, capture }) => {
  await openApp(page, logins.seeker);
  await page.getByRole('tab', { name: text.tabs.chats }).click();
  await page.getByRole('button', { name: /^Mei, / }).click();
  await expect(page.getByRole('button', { name: text.shortlist.title })).toBeVisible();
  await capture('1-conversation');
  await page.getByRole('button', { name: text.shortlist.title }).click();
  await expect(page.getByText(text.shortlist.agreed)).toBeVisible();
  await capture('2-list');
  await page.getByText(text.shortlist.partnerVote.no, { exact: true }).scrollIntoViewIfNeeded();
  await capture('3-votes');

  await page.getByRole('button', { name: text.shortlist.find }).click();
  await expect(page.getByText(text.shortlist.isAdded).first()).toBeVisible();
  await capture('4-search');
  await page
    .getByRole('button', { name: /€.*flat/ })
    .first()
    .click();
  await page.getByRole('button', { name: text.common.moreActions }).click();
  await capture('5-menu');
});

scene('states', async ({ page, text, stack, university, capture }) => {
  const ana = await createRoommate(stack, { university });
  const ben = await createRoommate(
    stack,
    { university, displayName: 'Ben Ito' },
    { visibility: { budget: 'hidden' } },
  );
  const { id, conversationId } = await createMatch(ana, ben);
  await sendMessages(stack, ben, conversationId, 'Shall we look for a flat?');
  const restoreRequests = await failRequests(page, `/matches/${id}/shortlist`);
  await openApp(page, ana);
  await openShortlist(page, text, 'Ben');
  await expect(page.getByText(text.common.loadErrorTitle)).toBeVisible();
  await capture('7-error');

  await restoreRequests();
  await page.getByRole('button', { name: text.common.retry }).click();
  await expect(page.getByRole('heading', { name: text.shortlist.empty.title })).toBeVisible();
  await capture('6-empty');

  await ben.api.DELETE('/matches/{id}', { params: { path: { id } } });
  await expect(page.getByText(text.shortlist.ended.title)).toBeVisible();
  await capture('8-ended');
});

scene('loading', async ({ page, text, logins, capture }) => {
  await stallRequests(page, /\/shortlist$/);
  await openApp(page, logins.seeker);
  await openShortlist(page, text, 'Mei');
  await capture('7-loading');
});

scene(
  'entries',
  async ({ page, text, stack, university, lister, createActiveListing, capture }) => {
    const ana = await createRoommate(stack, { university });
    const ben = await createRoommate(stack, { university, displayName: 'Ben Ito' });
    const { id: matchId, conversationId } = await createMatch(ana, ben);
    await sendMessages(stack, ben, conversationId, 'Shall we look for a flat?');
    const createFlat = async (title: string): Promise<string> =>
      (await createActiveListing({ type: 'flat', title, priceMonthly: 96_000 })).id;
    await shortlistListing(ana, matchId, await createFlat('Garden flat'));
    const rentedId = await createFlat('Loft by the river');
    await shortlistListing(ben, matchId, rentedId);
    await lister.api.POST('/listings/{id}/mark-rented', { params: { path: { id: rentedId } } });
    await createFlat('Attic flat for two');

    await openApp(page, ana);
    await openShortlist(page, text, 'Ben');
    await expect(
      page.getByText(text.listing.unavailable.rented.tag, { exact: true }),
    ).toBeVisible();
    await capture('9a-rented');
    await page.getByText(text.shortlist.partnerVote.none).scrollIntoViewIfNeeded();
    await capture('9b-no-vote');

    await getButton(page, text.shortlist.removal.label.replace('%{title}', 'Garden flat')).click();
    await expect(page.getByText(text.shortlist.removal.title)).toBeVisible();
    await capture('9c-remove');
    await getButton(page, text.common.cancel).click();
    await expect(page.getByRole('dialog')).toBeHidden();

    await page.getByRole('button', { name: text.shortlist.find }).click();
    await page.getByRole('button', { name: text.shortlist.add }).scrollIntoViewIfNeeded();
    await capture('9d-add');

    await getButton(page, text.common.done).click();
    await expect(page.getByRole('button', { name: text.shortlist.find })).toBeVisible();
    await setOffline(page);
    await capture('9e-offline');
  },
);
