import type { Page } from '@playwright/test';

import { getButton, openApp } from '../support/app.ts';
import { expect, test } from '../support/fixtures.ts';
import { fillNewListing, listOwnListings, openStep } from '../support/listingEditor.ts';
import { openQueue, openQueueItem } from '../support/moderation.ts';

const EMPTY_SEARCH = /^No places/;

async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

async function chooseAction(page: Page, label: string): Promise<void> {
  await page.getByRole('button', { name: /^Actions for/ }).click();
  await getButton(page.getByRole('dialog'), label).click();
}

async function expectGroup(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

test('acceptance 2: a published listing is pending for its owner and absent from search', async ({
  page,
  otherPage,
  lister,
  seeker,
}) => {
  await openApp(page, lister);
  await fillNewListing(page, 'Quiet room by the park');

  await getButton(page, 'Publish').click();

  await expectGroup(page, 'Pending review');
  await expect(
    page.getByRole('button', { name: /^Quiet room by the park.*Pending/ }),
  ).toBeVisible();
  await openApp(otherPage, seeker);
  await expect(otherPage.getByText(EMPTY_SEARCH)).toBeVisible();
});

test('acceptance 3: an approved listing shows in search with the verified badge', async ({
  page,
  otherPage,
  university,
  moderator,
  seeker,
  createPendingListing,
}) => {
  const title = `Attic room in ${university.city.name}`;
  await createPendingListing({ title });
  await openApp(page, moderator);
  await openQueue(page);
  await openQueueItem(page, title);

  await getButton(page, 'Approve').click();

  await expect(page.getByText('Approved.')).toBeVisible();
  await openApp(otherPage, seeker);
  await expect(otherPage.getByRole('button', { name: title })).toContainText('Verified');
});

test('a listing is published, rejected, fixed, resubmitted, approved, paused and deleted', async ({
  page,
  otherPage,
  university,
  lister,
  moderator,
}) => {
  test.slow();
  const title = `Call me, ${university.city.name}`;
  const fixedTitle = `Sunny room, ${university.city.name}`;
  const reason = 'The text has contact details or asks for payment.';

  await test.step('publish', async () => {
    await openApp(page, lister);
    await fillNewListing(page, title);
    await getButton(page, 'Publish').click();
    await expectGroup(page, 'Pending review');
  });
  await test.step('reject', async () => {
    await openApp(otherPage, moderator);
    await openQueue(otherPage);
    await openQueueItem(otherPage, title);
    await getButton(otherPage, 'Reject').click();
    await getButton(otherPage, reason).click();
    await expect(otherPage.getByText('Rejected, with your reason.')).toBeVisible();
  });
  await test.step('fix and resubmit', async () => {
    await page.reload();
    await openTab(page, 'My listings');
    await expect(page.getByText(reason)).toBeVisible();
    await getButton(page, 'Edit and resubmit').click();
    await openStep(page, 'Details');
    await page.getByLabel('Title', { exact: true }).fill(fixedTitle);
    await getButton(page, 'Resubmit').click();
    await expectGroup(page, 'Pending review');
  });
  await test.step('approve', async () => {
    await otherPage.reload();
    await openQueue(otherPage);
    await openQueueItem(otherPage, fixedTitle);
    await getButton(otherPage, 'Approve').click();
    await expect(otherPage.getByText('Approved.')).toBeVisible();
    await page.reload();
    await expect(page.getByRole('button', { name: fixedTitle })).toContainText('Verified');
  });
  await test.step('pause', async () => {
    await openTab(page, 'My listings');
    await expectGroup(page, 'Active');
    await chooseAction(page, 'Pause');
    await expectGroup(page, 'Paused');
    await openTab(page, 'Search');
    await expect(page.getByText(EMPTY_SEARCH)).toBeVisible();
  });
  await test.step('delete', async () => {
    await openTab(page, 'My listings');
    await chooseAction(page, 'Delete');
    await getButton(page.getByRole('dialog', { name: 'Delete this listing?' }), 'Delete').click();
    await expect(page.getByText('No listings yet')).toBeVisible();
    expect(await listOwnListings(lister)).toEqual([]);
  });
});

test('a rented listing returns to search when it is published again', async ({
  page,
  lister,
  createActiveListing,
}) => {
  await createActiveListing();
  await openApp(page, lister);
  await openTab(page, 'My listings');
  await chooseAction(page, 'Mark as rented');
  await expectGroup(page, 'Rented');

  await chooseAction(page, 'Publish again');

  await expectGroup(page, 'Active');
  await openTab(page, 'Search');
  await expect(page.getByRole('button', { name: /a month.*Bright room/ })).toBeVisible();
});
