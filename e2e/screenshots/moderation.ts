import { fetchRoomPhoto } from '../../dev/client/devService.ts';
import { approveListing, createPendingListing } from '../../dev/client/listings.ts';
import { uploadMedia } from '../../dev/client/media.ts';
import { getButton, openApp } from '../support/app.ts';
import { PDF_FILE } from '../support/listingEditor.ts';
import { limitQueueToLister } from '../support/moderation.ts';
import { failRequests, setOffline, stallRequests } from '../support/network.ts';
import { expect, scene } from '../support/scene.ts';

scene('queue', async ({ page, text, logins, capture }) => {
  await openApp(page, logins.moderator);
  await getButton(page, text.account.title).click();
  await capture('1-account');

  await page.getByRole('button', { name: text.moderation.title }).click();
  const firstRow = page.getByRole('button', { name: `${text.moderation.new}, ` }).first();
  await expect(firstRow).toBeVisible();
  await capture('2-queue');

  await firstRow.click();
  await expect(getButton(page, text.moderation.approve)).toBeEnabled();
  await capture('3-item');

  await getButton(page, text.moderation.reject).click();
  await capture('4-reasons');
  await getButton(page, text.moderation.otherReason).click();
  await capture('5-own-reason');
});

scene('edited item', async ({ page, text, stack, university, lister, moderator, capture }) => {
  const { id, photoKeys } = await createPendingListing(stack, lister, university);
  const params = { path: { id } };
  await approveListing(moderator, id);
  const body = {
    title: 'Sunny room near campus',
    priceMonthly: 45_000,
    photoKeys: [...photoKeys, await uploadMedia(lister, 'listing', await fetchRoomPhoto(stack))],
    proofKey: await uploadMedia(lister, 'proof', new Blob([new Uint8Array(PDF_FILE.buffer)])),
  };
  await lister.api.PATCH('/listings/{id}', { params, body });
  await limitQueueToLister(page, moderator, lister);
  await openApp(page, moderator);
  await getButton(page, text.account.title).click();
  await page.getByRole('button', { name: text.moderation.title }).click();
  await page.getByRole('button', { name: body.title }).click();
  await expect(getButton(page, text.moderation.approve)).toBeEnabled();
  await capture('6a-changes');
  await page.getByText(text.listing.deposit, { exact: true }).scrollIntoViewIfNeeded();
  await capture('6b-proof');

  await lister.api.DELETE('/listings/{id}', { params });
  await getButton(page, text.moderation.approve).click();
  await expect(page.getByText(text.moderation.outdated.title)).toBeVisible();
  await capture('7-outdated');

  await getButton(page, text.common.continue).click();
  await expect(page.getByText(text.moderation.emptyTitle)).toBeVisible();
  await capture('8-empty');
});

scene('states', async ({ page, text, logins, capture }) => {
  const itemPath = /^\/moderation\/verifications\/[0-9a-f-]{36}$/;
  const firstRow = page.getByRole('button', { name: `${text.moderation.new}, ` }).first();
  async function openQueue(): Promise<void> {
    await openApp(page, logins.moderator);
    await getButton(page, text.account.title).click();
    await page.getByRole('button', { name: text.moderation.title }).click();
  }

  const resumeQueue = await stallRequests(page, '/moderation/verifications');
  await openQueue();
  await capture('9a-loading');

  const restoreQueue = await failRequests(page, '/moderation/verifications');
  await resumeQueue();
  await openQueue();
  await expect(page.getByText(text.common.loadErrorTitle)).toBeVisible();
  await capture('9b-error');
  await restoreQueue();

  await failRequests(page, itemPath);
  await getButton(page, text.common.retry).click();
  await firstRow.click();
  await expect(page.getByText(text.common.loadErrorTitle)).toBeVisible();
  await capture('9c-item-error');

  await getButton(page, text.common.back).click();
  await setOffline(page);
  await capture('9d-offline');
});
