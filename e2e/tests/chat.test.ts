import { listMessageBodies, sendMessages } from '../../dev/client/chat.ts';
import { fetchRoomPhoto } from '../../dev/client/devService.ts';
import { getButton, openApp, pickFiles, setForeground } from '../support/app.ts';
import {
  getComposer,
  getMarks,
  getMessage,
  openConversation,
  sendText,
  test,
} from '../support/chat.ts';
import { expect } from '../support/fixtures.ts';
import { setOffline } from '../support/network.ts';

const FIRST_MESSAGE = 'Is the room still free?';

test('the first message about a listing reveals its exact address', async ({
  page,
  seeker,
  createActiveListing,
}) => {
  await createActiveListing();
  await openApp(page, seeker);
  await page.getByText('Bright room near campus').click();
  await getButton(page, 'Message Lena').click();
  await expect(page.getByText('€420 a month, Lindenstraße', { exact: true })).toBeVisible();

  await sendText(page, 'Hello!');

  await expect(page.getByText('€420 a month, Lindenstraße 12')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByText(/^Lindenstraße 12, /)).toBeVisible();
});

test.describe('in a conversation', () => {
  test.beforeEach(({ conversationId }) => void conversationId);

  test('acceptance 7: typing shows on the other phone and clears after 5 seconds', async ({
    page,
    otherPage,
    seeker,
    lister,
  }) => {
    await otherPage.clock.install();
    await openConversation(page, seeker, 'Lena');
    await openConversation(otherPage, lister, 'Ana');
    await expect(getMessage(page, 'Online')).toBeVisible();
    await expect(getMessage(otherPage, 'Online')).toBeVisible();
    const typingLine = otherPage.getByText('Ana is typing…');

    await getComposer(page).fill('Hel');

    await expect(typingLine).toBeVisible({ timeout: 2_000 });
    await otherPage.clock.fastForward(5_000);
    await expect(typingLine).toBeHidden({ timeout: 2_000 });
  });

  test('acceptance 9: a message is queued offline and sent when the network returns', async ({
    page,
    otherPage,
    seeker,
    lister,
  }) => {
    await openConversation(page, seeker, 'Lena');
    await expect(getMarks(page, 'Sent')).toHaveCount(1);
    await setOffline(page);
    await sendText(page, 'From the plane');
    await expect(getMarks(page, 'Queued')).toBeVisible();

    await setOffline(page, false);

    await expect(getMarks(page, 'Sent')).toHaveCount(2);
    await openConversation(otherPage, lister, 'Ana');
    await expect(getMessage(otherPage, 'From the plane')).toHaveCount(1);
  });

  test('a message becomes delivered when the other app starts', async ({
    page,
    otherPage,
    seeker,
    lister,
  }) => {
    await openConversation(page, seeker, 'Lena');

    await openApp(otherPage, lister);

    await expect(getMarks(page, 'Delivered')).toBeVisible();
  });

  test('a message becomes read when the other member opens the chat', async ({
    page,
    otherPage,
    seeker,
    lister,
  }) => {
    await openConversation(page, seeker, 'Lena');

    await openConversation(otherPage, lister, 'Ana');

    await expect(getMarks(page, 'Read')).toBeVisible();
  });

  test('online changes to last seen when the other app moves to the background', async ({
    page,
    otherPage,
    seeker,
    lister,
  }) => {
    await openApp(otherPage, lister);
    await openConversation(page, seeker, 'Lena');
    await expect(getMessage(page, 'Online')).toBeVisible();

    await setForeground(otherPage, false);

    await expect(page.getByText(/^Last seen/)).toBeVisible();
  });

  test('a queued photo arrives before the text that follows it', async ({
    page,
    stack,
    seeker,
    conversationId,
  }) => {
    const buffer = Buffer.from(await (await fetchRoomPhoto(stack)).arrayBuffer());
    await openConversation(page, seeker, 'Lena');
    await setOffline(page);
    await getButton(page, 'Add a photo').click();
    await pickFiles(page, [{ name: 'room.jpg', mimeType: 'image/jpeg', buffer }], () =>
      getButton(page, 'Choose from library').click(),
    );
    await expect(getMarks(page, 'Queued')).toBeVisible();
    await sendText(page, 'My room now');

    await setOffline(page, false);

    await expect(getMarks(page, 'Sent')).toHaveCount(3);
    expect(await listMessageBodies(seeker, conversationId)).toEqual([
      FIRST_MESSAGE,
      '',
      'My room now',
    ]);
  });

  test('a queued message is sent after the next start', async ({
    page,
    seeker,
    conversationId,
  }) => {
    await openConversation(page, seeker, 'Lena');
    await setOffline(page);
    await sendText(page, 'Before the crash');
    await expect(getMarks(page, 'Queued')).toBeVisible();
    await page.goto('about:blank');
    await setOffline(page, false);

    await page.goto('/');

    await expect
      .poll(() => listMessageBodies(seeker, conversationId))
      .toEqual([FIRST_MESSAGE, 'Before the crash']);
  });

  test('scrolling up loads the history to its start', async ({
    page,
    stack,
    seeker,
    lister,
    conversationId,
  }) => {
    const bodies = Array.from({ length: 70 }, (_, index) => `Line ${index + 1}`);
    await sendMessages(stack, lister, conversationId, ...bodies);
    await openConversation(page, seeker, 'Lena');
    await getMessage(page, 'Line 70').hover();

    await expect(async () => {
      await page.mouse.wheel(0, -1500);
      await expect(getMessage(page, FIRST_MESSAGE)).toBeInViewport({ timeout: 300 });
    }).toPass({ timeout: 20_000 });
  });

  test('a new message does not move the history that the user is reading', async ({
    page,
    stack,
    seeker,
    lister,
    conversationId,
  }) => {
    const bodies = Array.from({ length: 25 }, (_, index) => `Line ${index + 1}`);
    await sendMessages(stack, lister, conversationId, ...bodies);
    await openConversation(page, seeker, 'Lena');
    await getMessage(page, 'Line 25').hover();
    await page.mouse.wheel(0, -600);
    await expect(getButton(page, 'Show the latest messages')).toBeVisible();
    const boxBefore = await getMessage(page, 'Line 13').boundingBox();

    await sendMessages(stack, lister, conversationId, 'One more');

    await expect(page.getByText('One more')).not.toHaveCount(0);
    await expect.poll(() => getMessage(page, 'Line 13').boundingBox()).toEqual(boxBefore);
  });

  test('a new message comes into view at the end of a long history', async ({
    page,
    stack,
    seeker,
    lister,
    conversationId,
  }) => {
    const bodies = Array.from({ length: 25 }, (_, index) => `Line ${index + 1}`);
    await sendMessages(stack, lister, conversationId, ...bodies);
    await openConversation(page, seeker, 'Lena');
    await expect(getMessage(page, 'Line 25')).toBeInViewport();

    await sendMessages(stack, lister, conversationId, 'One more');

    await expect(getMessage(page, 'One more')).toBeInViewport({ ratio: 1 });
  });
});
