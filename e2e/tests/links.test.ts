import { captureCode } from '../../dev/client/devService.ts';
import { openApp } from '../support/app.ts';
import { expect, test } from '../support/fixtures.ts';

test('a listing link opens the listing after sign-in', async ({
  page,
  stack,
  seeker,
  createActiveListing,
}) => {
  const { id } = await createActiveListing({ title: 'Attic studio' });
  await openApp(page, undefined, { link: `semestead://listings/${id}` });

  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(seeker.email);
  const code = await captureCode(stack, seeker.email, () =>
    page.getByRole('button', { name: 'Send code' }).click(),
  );
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);

  await expect(page.getByRole('heading', { name: 'Attic studio' })).toBeVisible();
});
