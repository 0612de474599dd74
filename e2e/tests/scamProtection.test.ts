import { sendMessages } from '../../dev/client/chat.ts';
import { fetchRoomPhoto } from '../../dev/client/devService.ts';
import { createPriceRange } from '../../dev/client/listings.ts';
import { uploadMedia } from '../../dev/client/media.ts';
import { shrinkPhoto } from '../../dev/seed/pictures/copies.ts';
import { getButton, openApp } from '../support/app.ts';
import { getMessage, openConversation, sendText, test } from '../support/chat.ts';
import { expect } from '../support/fixtures.ts';
import { limitQueueToLister, openQueue } from '../support/moderation.ts';

const SCAM_MESSAGE = 'Please pay the deposit before the viewing.';
const WARNING_TITLE = 'Be careful with paying before a viewing';

test('only the recipient of a scam message is warned', async ({
  page,
  otherPage,
  seeker,
  lister,
  conversationId: _conversationId,
}) => {
  await openConversation(page, seeker, 'Lena');
  await openConversation(otherPage, lister, 'Ana');

  await sendText(otherPage, SCAM_MESSAGE);

  await expect(getMessage(page, SCAM_MESSAGE)).toBeVisible();
  await expect(page.getByText(WARNING_TITLE)).toBeVisible();
  await expect(otherPage.getByText(WARNING_TITLE)).toBeHidden();
});

test('a scam warning leads to a report', async ({
  page,
  stack,
  seeker,
  lister,
  conversationId,
}) => {
  await sendMessages(stack, lister, conversationId, SCAM_MESSAGE);
  await openConversation(page, seeker, 'Lena');

  await getButton(page, 'Report').click();
  await getButton(page, 'Send report').click();

  await expect(page.getByText('Thanks for telling us')).toBeVisible();
});

test('the moderator sees a copied photo, a low rent and scam wording', async ({
  page,
  stack,
  university,
  lister,
  moderator,
  createUser,
  createActiveListing,
  createPendingListing,
}) => {
  await createPriceRange(stack, lister, moderator, university);
  const photo = await fetchRoomPhoto(stack);
  await createActiveListing({
    priceMonthly: 40_000,
    photoKeys: [await uploadMedia(lister, 'listing', photo)],
  });
  const scammer = await createUser({ roles: ['lister'] });
  const photoKeys = [await uploadMedia(scammer, 'listing', await shrinkPhoto(photo))];
  await createPendingListing(
    { priceMonthly: 15_000, description: 'Pay by Western Union', photoKeys },
    scammer,
  );
  await limitQueueToLister(page, moderator, scammer);
  await openApp(page, moderator);

  await openQueue(page);
  await page.getByRole('button', { name: '3 risk signals' }).click();

  await expect(page.getByText('Photo used by another account')).toBeVisible();
  await expect(
    page.getByText('It asks €150. The median for this type here is €400.'),
  ).toBeVisible();
  await expect(page.getByText('“Pay by Western Union”')).toBeVisible();
});
