import type { Locator, Page } from '@playwright/test';

import { openApp } from '../support/app.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, setOffline } from '../support/network.ts';

function getCards(page: Page): Locator {
  return page.getByRole('button', { name: /^€.* a month/ });
}

async function enterRentRange(page: Page, min: string, max: string): Promise<void> {
  await page.getByRole('button', { name: /^Filters/ }).click();
  await page.getByLabel('Rent from').fill(min);
  await page.getByLabel('Rent up to').fill(max);
}

test('acceptance 4: the price filter 400 to 700 shows only the 500 listing', async ({
  page,
  seeker,
  createActiveListing,
}) => {
  for (const priceMonthly of [30_000, 50_000, 80_000]) {
    await createActiveListing({ priceMonthly });
  }
  await openApp(page, seeker);

  await enterRentRange(page, '400', '700');
  await page.getByRole('button', { name: 'Show 1 place' }).click();

  await expect(getCards(page)).toHaveText([/^€500/]);
});

test('a malformed rent shows an inline error and keeps the text', async ({ page, seeker }) => {
  await openApp(page, seeker);

  await enterRentRange(page, '400-500', '');
  await page.getByRole('button', { name: /^Show/ }).click();

  await expect(page.getByRole('alert')).toHaveText('Enter one amount, like 450 or 450.50.');
  await expect(page.getByLabel('Rent from')).toHaveValue('400-500');
});

test('the reset button of the empty state restores the results', async ({
  page,
  seeker,
  createActiveListing,
}) => {
  await createActiveListing({ type: 'room' });
  await openApp(page, seeker);
  await page.getByRole('checkbox', { name: 'Studio' }).click();

  await page.getByRole('button', { name: 'Reset filters' }).click();

  await expect(getCards(page)).toHaveCount(1);
});

test('filters persist across a restart', async ({ page, seeker }) => {
  await openApp(page, seeker);
  await page.getByRole('checkbox', { name: 'Studio' }).click();

  await page.reload();

  await expect(page.getByRole('checkbox', { name: 'Studio' })).toBeChecked();
});

test('the cheapest sort orders by rent', async ({ page, seeker, createActiveListing }) => {
  await createActiveListing({ priceMonthly: 60_000 });
  await createActiveListing({ priceMonthly: 35_000 });
  await openApp(page, seeker);

  await page.getByRole('button', { name: /nearest first/i }).click();
  await page.getByRole('radio', { name: 'Cheapest first' }).click();

  await expect(getCards(page)).toHaveText([/^€350/, /^€600/]);
});

test('the retry button loads the results after a server error', async ({
  page,
  seeker,
  createActiveListing,
}) => {
  await createActiveListing();
  const restoreRequests = await failRequests(page, '/listings');
  await openApp(page, seeker);
  await page.getByText('This didn’t load').waitFor();
  await restoreRequests();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(getCards(page)).toHaveCount(1);
});

test('an offline save is refused with a toast', async ({ page, seeker, createActiveListing }) => {
  await createActiveListing();
  await openApp(page, seeker);
  await getCards(page).waitFor();
  await setOffline(page);

  await page.getByRole('button', { name: 'Save place' }).click();

  await expect(page.getByText('You’re offline. Connect and try again.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save place' })).toBeVisible();
});

for (const timezoneId of ['Europe/Berlin', 'America/Los_Angeles']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a calendar date shows the same day', async ({ page, seeker, createActiveListing }) => {
      const nextYear = new Date().getFullYear() + 1;
      await createActiveListing({ availableFrom: `${nextYear}-09-01` });
      await openApp(page, seeker);

      await getCards(page).click();

      await expect(page.getByText(`1 September ${nextYear}`)).toBeVisible();
    });
  });
}

test('a price pin on the map opens the listing', async ({ page, seeker, createActiveListing }) => {
  await createActiveListing({ title: 'Attic studio', priceMonthly: 51_000 });
  await openApp(page, seeker);
  await page.getByRole('button', { name: 'Map', exact: true }).click();

  await page.getByRole('button', { name: 'Place for €510 a month' }).click();

  await expect(page.getByRole('heading', { name: 'Attic studio' })).toBeVisible();
});
