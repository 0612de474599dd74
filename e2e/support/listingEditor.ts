import type { Page } from '@playwright/test';

import { readData, type Schemas } from '../../dev/client/api.ts';
import { fetchRoomPhoto } from '../../dev/client/devService.ts';
import { getStackAddress } from '../../dev/client/stackAddress.ts';
import type { SignedInUser } from '../../dev/client/users.ts';
import * as commonText from '../../mobile/src/locales/en/common.ts';
import { getButton, pickFiles, type PickedFile } from './app.ts';
import { expect } from './fixtures.ts';

export const PDF_FILE: PickedFile = {
  name: 'Lease Turmstraße.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n'),
};

async function createPhotoFile(): Promise<PickedFile> {
  const photo = await fetchRoomPhoto(getStackAddress());
  return { name: 'room.jpg', mimeType: photo.type, buffer: Buffer.from(await photo.arrayBuffer()) };
}

interface PhotoLabels {
  addTitle: { other: string };
  library: string;
}

export async function addPhotos(
  page: Page,
  count = 1,
  labels: PhotoLabels = commonText.photos,
): Promise<void> {
  const files = await Promise.all(Array.from({ length: count }, createPhotoFile));
  await page.getByRole('button', { name: labels.addTitle.other }).click();
  await pickFiles(page, files, () => getButton(page, labels.library).click());
}

export async function openStep(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^Step \\d, ${title}`) }).click();
}

/** Starts a listing, fills in each step and stops on the preview. */
export async function fillNewListing(page: Page, title: string): Promise<void> {
  const nextButton = getButton(page, 'Next');
  await getButton(page, 'List a place').click();
  await nextButton.click();
  await page.getByLabel('Street and house number').fill('Lindenstraße 12');
  await expect(page.getByText('Found it.')).toBeVisible();
  await nextButton.click();
  await page.getByLabel('Monthly rent').fill('420');
  await nextButton.click();
  await nextButton.click();
  await addPhotos(page);
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
  await nextButton.click();
  await page.getByLabel('Title', { exact: true }).fill(title);
  await nextButton.click();
  await getButton(page, 'Preview').click();
}

export async function listOwnListings(owner: SignedInUser): Promise<Schemas['Listing'][]> {
  return (await readData(owner.api.GET('/me/listings'))).items;
}
