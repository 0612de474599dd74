import { createPriceRange } from '../../dev/client/listings.ts';
import { openApp } from '../support/app.ts';
import { expect, test } from '../support/fixtures.ts';
import { getButton } from '../support/listingEditor.ts';

test('the editor and the detail show the usual range', async ({
  page,
  otherPage,
  stack,
  university,
  seeker,
  lister,
  moderator,
}) => {
  await createPriceRange(stack, lister, moderator, university);
  const expectedText = `Most rooms in ${university.city.name} ask €340 to €460.`;

  await openApp(page, lister);
  await getButton(page, 'List a place').click();
  await getButton(page, 'Next').click();
  await page.getByLabel('Street and house number').fill('Lindenstraße 12');
  await expect(page.getByText('Found it.')).toBeVisible();
  await getButton(page, 'Next').click();
  await expect(page.getByText(expectedText)).toBeVisible();

  await openApp(otherPage, seeker);
  await otherPage.getByRole('button', { name: 'Room for' }).first().click();
  await expect(otherPage.getByText(expectedText)).toBeVisible();
});
