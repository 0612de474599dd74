import { sendMessages, startConversation } from '../../dev/client/chat.ts';
import { openApp, openRegisteredApp, setForeground } from '../support/app.ts';
import { getComposer, getMessage, openConversation, sendText, test } from '../support/chat.ts';
import { expect } from '../support/fixtures.ts';

test('acceptance 8: a message to an app in the background is pushed, and the tap opens it', async ({
  page,
  otherPage,
  seeker,
  lister,
  conversationId: _conversationId,
}) => {
  await openRegisteredApp(otherPage, seeker);
  await setForeground(otherPage, false);
  await openConversation(page, lister, 'Ana');

  await sendText(page, 'Yes, it is!');
  await otherPage.getByRole('button', { name: 'Notification from Lena: Yes, it is!' }).click();
  await setForeground(otherPage, true);

  await expect(getComposer(otherPage)).toBeVisible();
  await expect(getMessage(otherPage, 'Yes, it is!')).toBeVisible();
});

test('a tap that starts the app opens its conversation', async ({
  page,
  lister,
  conversationId,
}) => {
  await openApp(page, lister, { tappedPush: JSON.stringify({ type: 'message', conversationId }) });

  await expect(page.getByRole('heading', { name: 'Ana' })).toBeVisible();
});

test('a tap opens its conversation while another one is open', async ({
  page,
  stack,
  lister,
  createUser,
  createActiveListing,
}) => {
  const [ana, ben] = [await createUser(), await createUser({ displayName: 'Ben Ito' })];
  const { id: listingId } = await createActiveListing();
  await startConversation(stack, ana, listingId);
  const conversationId = await startConversation(stack, ben, listingId);
  await openRegisteredApp(page, lister);
  await openConversation(page, lister, 'Ana', { pushPermission: 'granted' });
  await setForeground(page, false);

  await sendMessages(stack, ben, conversationId, 'Any news?');
  await page.getByRole('button', { name: 'Notification from Ben: Any news?' }).click();
  await setForeground(page, true);

  await expect(page.getByRole('heading', { name: 'Ben' })).toBeVisible();
  await expect(getMessage(page, 'Any news?')).toBeVisible();
});

test('the push for an approval opens the listing', async ({
  page,
  lister,
  createActiveListing,
}) => {
  await openRegisteredApp(page, lister);

  await createActiveListing({ title: 'Attic room' });
  await page.getByRole('button', { name: /^Notification from/ }).click();

  await expect(page.getByRole('heading', { name: 'Attic room' })).toBeVisible();
});
