import type { Page } from '@playwright/test';

import { openChatSocket, sendMessages, startConversation } from '../../dev/client/chat.ts';
import type { Schemas } from '../../dev/client/api.ts';
import { fetchRoomPhoto } from '../../dev/client/devService.ts';
import { uploadMedia } from '../../dev/client/media.ts';
import { getButton, openApp } from '../support/app.ts';
import { captureLoadStates } from '../support/loadStates.ts';
import { failRequests, setOffline, stallRequests } from '../support/network.ts';
import { expect, scene } from '../support/scene.ts';

function getTab(page: Page, name: string) {
  return page.getByRole('tab', { name });
}

function buildTap(conversationId: string) {
  return { tappedPush: JSON.stringify({ type: 'message', conversationId }) };
}

scene('chats', async ({ page, text, stack, logins, capture }) => {
  const socket = await openChatSocket(stack, logins.studentLister);
  await openApp(page, logins.seeker);
  await getTab(page, text.tabs.chats).click();
  await expect(page.getByRole('button', { name: /^Hanna, / })).toBeVisible();
  await capture('01-chats');
  socket.close();

  await setOffline(page);
  await capture('02-chats-offline');
});

scene('without chats', async ({ page, text, seeker, capture }) => {
  const restoreStalled = await stallRequests(page, '/conversations');
  await openApp(page, seeker);
  await getTab(page, text.tabs.chats).click();
  await capture('03-loading');
  await restoreStalled();

  const restoreFailed = await failRequests(page, '/conversations');
  await page.reload();
  await getTab(page, text.tabs.chats).click();
  await expect(getButton(page, text.common.retry)).toBeVisible();
  await capture('04-error');
  await restoreFailed();

  await getButton(page, text.common.retry).click();
  await expect(page.getByText(text.chats.empty.all.title)).toBeVisible();
  await capture('05-empty');
});

scene(
  'conversation',
  async ({ page, text, stack, seeker, lister, createActiveListing, capture }) => {
    const { title, id: listingId } = await createActiveListing();
    const composer = page.getByRole('textbox', { name: text.conversation.composer.label });
    const sendText = async (body: string) => {
      await composer.fill(body);
      await getButton(page, text.conversation.composer.send).click();
    };
    await openApp(page, seeker, { pushPermission: 'undetermined' });
    await page.getByText(title!).click();
    await capture('06-detail');
    await getButton(page, text.conversation.messageLister.replace('%{name}', 'Lena')).click();
    await expect(composer).toBeVisible();
    await capture('07-new');

    await sendText('Hi Lena, I start in April. Is the room still free?');
    await expect(page.getByText(text.notifications.offer.title)).toBeVisible();
    await capture('08-offer');
    await getButton(page, text.common.notNow).click();

    const { data } = await seeker.api.POST('/conversations', { body: { listingId } });
    const conversationId = data!.id;
    const socket = await openChatSocket(stack, lister);
    socket.sendEvent({ type: 'read', conversationId, sequence: 1 });
    await socket.sendMessage(conversationId, 'It is! Would you like to see it?');
    await socket.sendMessage(
      conversationId,
      '',
      await uploadMedia(lister, 'message', await fetchRoomPhoto(stack)),
    );
    await sendText('Yes please');
    await expect(getButton(page, text.conversation.openPhoto)).toBeVisible();
    socket.sendEvent({ type: 'typing', conversationId });
    await capture('09-conversation');
    socket.close();

    await getButton(page, text.conversation.openPhoto).click();
    await capture('10-viewer');
    await getButton(page, text.common.close).click();
    // The browser scrolls back to the photo when the closed viewer returns the focus to it.
    await expect(getButton(page, text.conversation.openPhoto)).toBeFocused();

    await setOffline(page);
    await sendText('Great, let me check my train.');
    await expect(page.getByText(text.conversation.state.queued, { exact: true })).toBeInViewport();
    await capture('11-queued');
    await setOffline(page, false);

    await composer.fill('A very long story. '.repeat(107));
    await capture('12-too-long');
  },
);

scene('refusal', async ({ page, text, stack, seeker, lister, createActiveListing, capture }) => {
  const listing = await createActiveListing();
  const conversationId = await startConversation(stack, seeker, listing.id);
  await sendMessages(
    stack,
    lister,
    conversationId,
    'Sorry, it went yesterday.',
    `https://example.org/${'rooms'.repeat(12)}`,
  );
  await lister.api.DELETE('/listings/{id}', { params: { path: { id: listing.id } } });
  await page.routeWebSocket(/\/ws$/, (socket) => {
    socket.send(JSON.stringify({ type: 'ready' }));
    socket.onMessage((frame) => {
      const event = JSON.parse(String(frame));
      socket.send(JSON.stringify({ ...event, type: 'error', code: 'conversation_closed' }));
    });
  });
  await openApp(page, seeker, buildTap(conversationId));
  await page.getByRole('textbox').fill('Do you have another one?');
  await getButton(page, text.conversation.composer.send).click();
  await expect(page.getByText(text.conversation.notice.refused)).toBeVisible();
  await capture('13-refused');

  await getButton(page, text.conversation.discard.label).click();
  await capture('14-discard');
  await getButton(page, text.conversation.discard.confirm).click();
  await expect(page.getByText(text.conversation.notice.refused)).toBeHidden();

  await page.route(`**/conversations/${conversationId}`, async (route) => {
    const response = await route.fetch();
    const json: Schemas['Conversation'] = await response.json();
    const otherMember = { ...json.otherMember, firstName: null, isDeleted: true, lastSeenAt: null };
    await route.fulfill({ response, json: { ...json, status: 'closed', otherMember } });
  });
  await openApp(page, seeker, buildTap(conversationId));
  await expect(page.getByText(text.conversation.notice.closed)).toBeVisible();
  await capture('15-deleted-user');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

scene('history', async ({ page, text, stack, seeker, lister, createActiveListing, capture }) => {
  const conversationId = await startConversation(stack, seeker, (await createActiveListing()).id);
  const bodies = Array.from({ length: 20 }, (_, index) => `House rule ${index + 1}`);
  await sendMessages(stack, lister, conversationId, ...bodies);
  await openApp(page, seeker, buildTap(conversationId));
  await page.getByText('House rule 20', { exact: true }).hover();
  await page.mouse.wheel(0, -400);
  await expect(getButton(page, text.conversation.showLatest)).toBeVisible();
  await capture('19-history');
});

scene('unavailable', async ({ page, text, stack, seeker, createActiveListing, capture }) => {
  const conversationId = await startConversation(stack, seeker, (await createActiveListing()).id);
  await captureLoadStates({ page, text, capture }, '16-messages', /\/messages$/, async () => {
    await openApp(page, seeker, buildTap(conversationId));
    await expect(page.getByRole('textbox')).toBeVisible();
  });

  await openApp(page, seeker, buildTap(crypto.randomUUID()));
  await expect(page.getByText(text.conversation.gone.title)).toBeVisible();
  await capture('17-gone');
});

scene('notifications', async ({ page, text, seeker, capture }) => {
  for (const pushPermission of ['undetermined', 'denied', 'granted'] as const) {
    await openApp(page, seeker, { pushPermission });
    await getButton(page, text.account.title).click();
    await getButton(page, text.notifications.title).click();
    await expect(page.getByText(text.notifications.footnote)).toBeVisible();
    await capture(`18-notifications-${pushPermission}`);
  }
});

scene('notifications not loaded', async ({ page, text, seeker, capture }) => {
  const apiPath = '/me/notification-settings';
  await captureLoadStates({ page, text, capture }, '18-notifications', apiPath, async () => {
    await openApp(page, seeker);
    await getButton(page, text.account.title).click();
    await getButton(page, text.notifications.title).click();
  });
});
