import { createPriceRange } from '../../dev/client/listings.ts';
import { getButton, openApp } from '../support/app.ts';
import { expect, test } from '../support/fixtures.ts';
import { openStep } from '../support/listingEditor.ts';

const USUAL_RANGE = /^Most rooms in .* ask €340 to €460\.$/;

test.beforeEach(({ stack, lister, moderator, university }) =>
  createPriceRange(stack, lister, moderator, university),
);

test('the price step shows the usual range', async ({ page, lister }) => {
  await openApp(page, lister);
  await getButton(page, 'List a place').click();

  await openStep(page, 'Price');

  await expect(page.getByText(USUAL_RANGE)).toBeVisible();
});

test('the listing detail shows the usual range', async ({ page, seeker }) => {
  await openApp(page, seeker);

  await page.getByRole('button', { name: 'Room for' }).first().click();

  await expect(page.getByText(USUAL_RANGE)).toBeVisible();
});
