import { sendMessages } from '../../dev/client/chat.ts';
import { createMatch, createRoommate } from '../../dev/client/roommates.ts';
import { openApp } from '../support/app.ts';
import { failRequests } from '../support/network.ts';
import { expect, scene } from '../support/scene.ts';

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
  await page.getByRole('tab', { name: text.tabs.chats }).click();
  await page.getByRole('button', { name: /^Ben, / }).click();
  await page.getByRole('button', { name: text.shortlist.title }).click();
  await expect(page.getByText(text.common.loadErrorTitle)).toBeVisible();
  await capture('7-error');

  await restoreRequests();
  await page.getByRole('button', { name: text.common.retry }).click();
  await expect(page.getByText(text.shortlist.empty.title)).toBeVisible();
  await capture('6-empty');

  await ben.api.DELETE('/matches/{id}', { params: { path: { id } } });
  await expect(page.getByText(text.shortlist.ended.title)).toBeVisible();
  await capture('8-ended');
});
