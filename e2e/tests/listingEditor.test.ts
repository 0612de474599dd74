import type { Page } from '@playwright/test';

import { getButton, openApp } from '../support/app.ts';
import { expect, test } from '../support/fixtures.ts';
import { addPhotos, fillNewListing, listOwnListings, openStep } from '../support/listingEditor.ts';
import { failRequests } from '../support/network.ts';

async function startAtStep(page: Page, title: string): Promise<void> {
  await getButton(page, 'List a place').click();
  await openStep(page, title);
}

async function saveDraft(page: Page): Promise<void> {
  await getButton(page, 'Save draft').click();
  await expect(page.getByRole('heading', { name: 'Drafts' })).toBeVisible();
}

/** Lets the next request to a matching path reach the server, and drops its response. */
async function dropNextResponse(page: Page, path: RegExp): Promise<void> {
  let isDropped = false;
  await page.route(path, async (route) => {
    if (isDropped || route.request().method() !== 'POST') {
      return route.fallback();
    }
    isDropped = true;
    await route.fetch();
    await route.abort();
  });
}

test('a failed upload keeps the form and can be repeated', async ({ page, lister }) => {
  await openApp(page, lister);
  await startAtStep(page, 'Price');
  await page.getByLabel('Monthly rent').fill('512,05');
  await openStep(page, 'Photos');
  const restoreUploads = await failRequests(page, '/media');
  await addPhotos(page);
  await expect(page.getByText('A photo didn’t upload')).toBeVisible();
  await restoreUploads();

  await getButton(page, 'Upload again').click();

  await expect(page.getByText('Cover', { exact: true })).toBeVisible();
  await saveDraft(page);
  expect(await listOwnListings(lister)).toMatchObject([
    { priceMonthly: 51_205, photoKeys: [expect.any(String)] },
  ]);
});

test('the form survives a restart with its photo', async ({ page, lister }) => {
  await openApp(page, lister);
  await fillNewListing(page, 'Room with a balcony');

  await page.reload();
  await getButton(page, 'List a place').click();
  await getButton(page, 'Publish').click();

  await expect(page.getByRole('heading', { name: 'Pending review' })).toBeVisible();
  expect(await listOwnListings(lister)).toMatchObject([
    {
      title: 'Room with a balcony',
      exactAddress: 'Lindenstraße 12',
      photoKeys: [expect.any(String)],
    },
  ]);
});

for (const [request, path] of [
  ['create', /\/listings$/],
  ['publish', /\/publish$/],
] as const) {
  test(`a retry after a lost ${request} response leaves one listing`, async ({ page, lister }) => {
    await openApp(page, lister);
    await fillNewListing(page, 'Room with a balcony');
    await dropNextResponse(page, path);
    await getButton(page, 'Publish').click();

    await getButton(page, 'Try again').click();

    await expect(page.getByRole('heading', { name: 'Pending review' })).toBeVisible();
    expect(await listOwnListings(lister)).toMatchObject([{ status: 'pending' }]);
  });
}

test('an expired upload is sent again', async ({ page, lister }) => {
  await openApp(page, lister);
  const json = { key: crypto.randomUUID() };
  await page.route(/\/media$/, (route) => route.fulfill({ status: 201, json }), { times: 1 });
  await startAtStep(page, 'Photos');
  await addPhotos(page);
  await expect(page.getByText('Cover', { exact: true })).toBeVisible();

  await saveDraft(page);

  expect(await listOwnListings(lister)).toMatchObject([{ photoKeys: [expect.any(String)] }]);
});

for (const [address, message] of [
  ['Nowhere Lane 3', 'We couldn’t find this address.'],
  ['Outage Road 3', 'We can’t look up addresses right now.'],
] as const) {
  test(`the pin starts at the city centre for "${address}"`, async ({
    page,
    lister,
    university,
  }) => {
    await openApp(page, lister);
    await startAtStep(page, 'Address');
    await page.getByLabel('Street and house number').fill(address);
    await expect(page.getByText(message)).toBeVisible();

    await getButton(page, 'Move the pin north').click();
    await saveDraft(page);

    const [listing] = await listOwnListings(lister);
    expect(listing?.lat).toBeGreaterThan(university.city.lat);
    expect(listing?.lng).toBeCloseTo(university.city.lng, 5);
  });
}

test('dragging the map moves the pin', async ({ page, lister, university }) => {
  await openApp(page, lister);
  await startAtStep(page, 'Address');
  const map = page.getByRole('group', { name: 'Map with the pin of your place' });

  await map.dragTo(map, { sourcePosition: { x: 200, y: 100 }, targetPosition: { x: 120, y: 100 } });
  await expect(page.getByText('Move the map if the pin is off.')).toBeVisible();
  await saveDraft(page);

  const [listing] = await listOwnListings(lister);
  expect(listing?.lng).toBeGreaterThan(university.city.lng);
});

test('the preview shows the street without its number', async ({ page, lister }) => {
  await openApp(page, lister);

  await fillNewListing(page, 'Room with a balcony');

  await expect(page.getByText(/^Room on Lindenstraße, Testheim/)).toBeVisible();
});

test('saving a draft makes a seeker a lister', async ({ page, seeker }) => {
  await openApp(page, seeker);
  await getButton(page, 'List a place').click();

  await saveDraft(page);

  await expect(page.getByRole('tab', { name: 'My listings', selected: true })).toBeVisible();
});

test('an edit that needs no review keeps the badge', async ({
  page,
  lister,
  createActiveListing,
}) => {
  await createActiveListing();
  await openApp(page, lister);
  await page.getByRole('tab', { name: 'My listings' }).click();
  await page.getByRole('button', { name: /^Bright room/ }).click();
  await openStep(page, 'Address');
  await page.getByRole('switch', { name: 'Exact address only after I reply' }).click();

  await getButton(page, 'Save').click();

  await expect(page.getByText('Changes saved.')).toBeVisible();
  expect(await listOwnListings(lister)).toMatchObject([
    { status: 'active', verified: true, exactAddressAfterReply: true },
  ]);
});
