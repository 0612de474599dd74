import type { Page } from '@playwright/test';

import { approveListing, createPendingListing } from '../../dev/client/listings.ts';
import { findUniversity } from '../../dev/client/users.ts';
import { getButton, openApp, pickFiles } from '../support/app.ts';
import { addPhotos, PDF_FILE } from '../support/listingEditor.ts';
import { failRequests, setOffline, stallRequests } from '../support/network.ts';
import { expect, scene } from '../support/scene.ts';

async function openStep(page: Page, stepTitle: string) {
  await page.getByRole('button', { name: `, ${stepTitle}` }).click();
}

scene('new listing', async ({ page, text, logins, createUser, capture }) => {
  scene.slow();
  const { editor } = text;
  const next = getButton(page, text.common.next);
  const university = await findUniversity(logins.seeker.api, 'RWTH');
  await openApp(page, await createUser({ displayName: 'Hanna Vogel', university }));
  await getButton(page, text.tabs.addListing).click();
  await capture('1-type');

  await next.click();
  await capture('2a-address-empty');
  await page.getByLabel(editor.address.label).fill('Turmstraße 12');
  await expect(page.getByText(editor.address.status.found)).toBeVisible();
  await capture('2b-address');
  await page.getByRole('switch').scrollIntoViewIfNeeded();
  await capture('2c-address-end');

  await next.click();
  await page.getByLabel(editor.price.rent).fill('420');
  await page.getByLabel(editor.price.deposit).fill('3000');
  await page.getByRole('switch').click();
  await capture('3-price');
  await page.getByLabel(editor.price.deposit).fill('840');

  await next.click();
  await page.getByRole('switch').click();
  await capture('4-dates');

  await next.click();
  await capture('5a-photos-empty');
  await addPhotos(page, 5, text.photos);
  await expect(page.getByText(text.uploads.cover, { exact: true })).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await capture('5b-photos');
  await page.getByRole('button', { name: /3\D+5/ }).click();
  await capture('5c-photo-menu');
  await getButton(page, text.uploads.makeCover).click();

  await next.click();
  await page.getByLabel(editor.description.title).fill('Bright room in a flat of three');
  await page
    .getByLabel(editor.description.text)
    .fill('South-facing, with a desk, a wardrobe and a shared kitchen. Two flatmates.');
  await capture('6-details');

  await next.click();
  await capture('7a-proof-empty');
  await pickFiles(page, [PDF_FILE], () =>
    page.getByRole('button', { name: text.uploads.addDocument }).click(),
  );
  await expect(page.getByText(text.uploads.uploaded)).toBeVisible();
  await capture('7b-proof');

  await getButton(page, editor.preview.step).click();
  await capture('8a-preview');
  await page.getByText(text.listing.location.afterMessage).scrollIntoViewIfNeeded();
  await failRequests(page, '/listings');
  await getButton(page, editor.publish).click();
  await expect(getButton(page, text.common.retry)).toBeVisible();
  await capture('8b-publish-error');
});

scene('failures', async ({ page, text, lister, capture }) => {
  const { editor } = text;
  await openApp(page, lister);
  await getButton(page, text.tabs.addListing).click();
  await openStep(page, editor.proof.step);
  await getButton(page, editor.preview.step).click();
  await capture('9a-missing-fields');

  await page.getByLabel(editor.address.label).fill('Nowhere Lane 3');
  await expect(page.getByText(editor.address.status.notFound)).toBeVisible();
  await capture('9b-address-not-found');

  await openStep(page, editor.photos.step);
  const restoreUploads = await failRequests(page, '/media');
  await addPhotos(page, 2, text.photos);
  await expect(getButton(page, text.uploads.retry)).toBeVisible();
  await capture('9c-upload-failed');
  await restoreUploads();
  await stallRequests(page, '/media');
  await getButton(page, text.uploads.retry).click();
  await capture('9d-uploading');

  await setOffline(page);
  await getButton(page, text.common.close).click();
  await capture('9e-offline-discard');
});

scene('edit', async ({ page, text, stack, university, lister, moderator, capture }) => {
  const { id } = await createPendingListing(stack, lister, university);
  await approveListing(moderator, id);
  await openApp(page, lister);
  await page.getByRole('tab', { name: text.tabs.myListings }).click();
  await page.getByRole('button', { name: /^Bright room/ }).click();
  await openStep(page, text.editor.price.step);
  await page.getByLabel(text.editor.price.rent).fill('1.250,50');
  await getButton(page, text.common.save).click();
  await expect(page.getByText(text.editor.review.title)).toBeVisible();
  await capture('9f-review-notice');
});

scene('edit states', async ({ page, text, stack, university, lister, capture }) => {
  const { id } = await createPendingListing(stack, lister, university);
  async function openEditor(): Promise<void> {
    await openApp(page, lister);
    await page.getByRole('tab', { name: text.tabs.myListings }).click();
    await page.getByRole('button', { name: /^Bright room/ }).click();
  }

  await stallRequests(page, `/listings/${id}`);
  await openEditor();
  await capture('9g-loading');

  await failRequests(page, `/listings/${id}`);
  await openEditor();
  await expect(page.getByText(text.common.loadErrorTitle)).toBeVisible();
  await capture('9h-error');
});
