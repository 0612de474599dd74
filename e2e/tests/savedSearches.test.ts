import { openRegisteredApp } from '../support/app.ts';
import { expect, test } from '../support/fixtures.ts';

test('a search saved from the empty state pushes a new place, which Search marks as new', async ({
  page,
  seeker,
  createActiveListing,
}) => {
  await openRegisteredApp(page, seeker);
  await page.getByRole('checkbox', { name: 'Studio' }).click();
  await expect(page.getByText('0 places')).toBeVisible();
  await page.getByRole('button', { name: 'Save this search' }).click();
  await expect(page.getByRole('button', { name: 'Search saved' })).toBeVisible();
  await page.getByRole('button', { name: 'Reset filters' }).click();

  await createActiveListing({ type: 'studio', title: 'Attic studio' });
  await page.getByRole('button', { name: /^Notification from New place.*Attic studio/ }).click();

  await expect(page.getByRole('heading', { name: 'Attic studio' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('checkbox', { name: 'Studio' })).toBeChecked();
  await expect(page.getByRole('button', { name: /Attic studio.*New/ })).toBeVisible();
});
