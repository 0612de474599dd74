import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { listMessageBodies, sendMessages, startConversation } from '../../dev/client/chat.ts';
import { createRoommate } from '../../dev/client/roommates.ts';
import {
  blockUser,
  listCasesOfAuthor,
  listRequestsOfCity,
  reportLatestMessage,
  resolveCase,
} from '../../dev/client/safety.ts';
import { signIn } from '../../dev/client/users.ts';
import { getButton, openApp } from '../support/app.ts';
import { getMessage, openConversation, sendText, showConversation, test } from '../support/chat.ts';
import { expect } from '../support/fixtures.ts';
import { stubList } from '../support/network.ts';
import { getTopCard, openNearbyDeck } from '../support/roommates.ts';
import { chooseMenuAction, openQueueOfKind } from '../support/safety.ts';

async function deleteAccount(page: Page) {
  await getButton(page, 'Profile & privacy').click();
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
}

test('acceptance 11: a blocked user’s message is refused and the blocker leaves their deck', async ({
  page,
  otherPage,
  stack,
  university,
  createActiveListing,
}) => {
  const ana = await createRoommate(stack, { university });
  const ben = await createRoommate(stack, { university, displayName: 'Ben Adler' });
  const conversationId = await startConversation(
    stack,
    ben,
    (await createActiveListing({}, ana)).id,
    'Hi',
  );
  await openNearbyDeck(otherPage, ben);
  await expect(getTopCard(otherPage)).toContainText('Ana');
  await openConversation(page, ana, 'Ben');

  await chooseMenuAction(page, 'Block Ben');
  await getButton(page, 'Block').click();
  await expect(page.getByText('You blocked Ben.')).toBeVisible();
  await showConversation(otherPage, 'Ana');
  await sendText(otherPage, 'Hello?');

  await expect(
    otherPage.getByText('Your message couldn’t be delivered in this chat.'),
  ).toBeVisible();
  expect(await listMessageBodies(ana, conversationId)).toEqual(['Hi']);
  await otherPage.reload();
  await otherPage.getByRole('tab', { name: 'Roommates' }).click();
  await expect(otherPage.getByText('No more students for now')).toBeVisible();
});

test('acceptance 12: deleting an account removes its listing and photos, and chats show a deleted user', async ({
  page,
  otherPage,
  stack,
  seeker,
  lister,
  createActiveListing,
}) => {
  const { id, photoKeys } = await createActiveListing();
  await sendMessages(stack, lister, await startConversation(stack, seeker, id), 'Yes, it is');
  await openConversation(otherPage, seeker, 'Lena');
  await expect(getMessage(otherPage, 'Yes, it is')).toBeVisible();
  await openApp(page, lister);

  await deleteAccount(page);

  await expect(otherPage.getByRole('heading', { name: 'Deleted user' })).toBeVisible();
  await expect(getMessage(otherPage, 'Message from a deleted user')).toBeVisible();
  await expect(getMessage(otherPage, 'Yes, it is')).toBeHidden();
  await expect(getMessage(otherPage, 'This listing was removed')).toBeVisible();
  for (const path of [`/listings/${id}`, `/media/${photoKeys[0]}`]) {
    const headers = { Authorization: `Bearer ${seeker.token}` };
    expect((await fetch(`${stack.apiUrl}${path}`, { headers })).status).toBe(404);
  }
});

for (const cause of ['deletes their account', 'is blocked']) {
  test(`the badge clears when the sender of an unread message ${cause}`, async ({
    page,
    stack,
    seeker,
    lister,
    conversationId,
  }) => {
    await openApp(page, lister);
    await sendMessages(stack, seeker, conversationId, 'Hello?');
    await expect(page.getByRole('tab', { name: 'Chats, 2 unread' })).toBeVisible();

    await (cause === 'is blocked' ? blockUser(lister, seeker) : seeker.api.DELETE('/me'));

    await expect(page.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
  });
}

test('blocking from a card’s profile takes the card out of the deck', async ({
  page,
  stack,
  university,
}) => {
  await createRoommate(stack, { university, displayName: 'Ben Adler' });
  await openNearbyDeck(page, await createRoommate(stack, { university }));

  await getButton(page, 'See full profile').click();
  await page.getByRole('button', { name: /actions for Ben/i }).click();
  await getButton(page, 'Block Ben').click();
  await getButton(page, 'Block').click();

  await expect(page.getByText('No more students for now')).toBeVisible();
});

test('a message reported by a long press is removed by a moderator', async ({
  page,
  otherPage,
  stack,
  seeker,
  lister,
  moderator,
  conversationId,
}) => {
  await sendMessages(stack, lister, conversationId, 'Wire me the deposit');
  await openConversation(page, seeker, 'Lena');
  await getMessage(page, 'Wire me the deposit').click({ delay: 800 });
  await getButton(page, 'Report this message').click();
  await page.getByRole('radio', { name: 'Scam or asks for money' }).click();
  await getButton(page, 'Send report').click();
  await getButton(page, 'Done').click();
  await stubList(otherPage, '/moderation/reports', () => listCasesOfAuthor(moderator, lister));
  await openApp(otherPage, moderator);

  await openQueueOfKind(otherPage, 'reports');
  await otherPage.getByRole('button', { name: 'Message from Lena' }).click();
  await getButton(otherPage, 'Take action').click();
  await getButton(otherPage, 'Remove the message').click();
  await otherPage.getByRole('button', { name: /^Asking for money/ }).click();

  await expect(getMessage(page, 'This message was removed')).toBeVisible();
});

test('a suspension replaces the open app with its reason', async ({
  page,
  seeker,
  lister,
  moderator,
  conversationId,
}) => {
  await openConversation(page, seeker, 'Lena');
  await reportLatestMessage(lister, conversationId);

  await resolveCase(moderator, seeker, 'suspend', 'You sent spam.');

  await expect(page.getByText('You sent spam.')).toBeVisible();
});

test('Download my data saves the account as a JSON file', async ({ page, seeker }) => {
  await openApp(page, seeker);
  await getButton(page, 'Profile & privacy').click();
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Download my data' }).click();

  const content = await readFile(await (await download).path(), 'utf8');
  expect(JSON.parse(content).account.email).toBe(seeker.email);
});

test('a student goes on with a city and gets the university that a moderator adds', async ({
  page,
  otherPage,
  stack,
  university: { city },
  moderator,
}) => {
  const student = await signIn(stack);
  await openApp(page, student);
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana Silva');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Continue').click();
  await page.getByRole('button', { name: 'University' }).click();
  await getButton(page, 'My university is missing').click();
  await page.getByRole('textbox', { name: 'University name' }).fill('Academy of Bees');
  await page.getByRole('dialog').getByRole('button', { name: 'City' }).click();
  await page.getByLabel('Search cities', { exact: true }).fill(city.name);
  await page.getByRole('button', { name: city.name }).click();
  await getButton(page, 'Ask us to add it').click();
  await getButton(page, 'Get started').click();
  await expect(page.getByRole('tab', { name: 'Search' })).toBeVisible();
  await stubList(otherPage, '/moderation/university-requests', () =>
    listRequestsOfCity(moderator, city.id),
  );
  await openApp(otherPage, moderator);

  await openQueueOfKind(otherPage, 'universities');
  await otherPage.getByRole('button', { name: 'Academy of Bees' }).click();
  await getButton(otherPage, 'Move the pin north').click();
  await otherPage.getByRole('textbox', { name: 'Student email domains' }).fill('@Bees.example');
  await getButton(otherPage, 'Add').click();

  await expect(otherPage.getByText('All caught up')).toBeVisible();
  expect((await student.api.GET('/me')).data?.university).toMatchObject({
    name: 'Academy of Bees',
    emailDomains: ['bees.example'],
  });
});
