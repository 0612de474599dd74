import { openApp } from '../support/app.ts';
import { expect, scene } from '../support/scene.ts';

scene('profile', async ({ page, text, logins, capture }) => {
  await openApp(page, logins.seeker);
  await page.getByRole('button', { name: text.account.title }).click();
  await expect(page.getByText(text.account.sections.settings)).toBeVisible();
  await capture('1-account');

  await page.getByRole('button', { name: text.account.language.label }).click();
  await capture('2-language');
  await page.getByRole('radio', { name: text.account.language.system }).click();

  const signOutEverywhere = text.account.signOut.everywhere.label;
  await page.getByRole('button', { name: signOutEverywhere }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('3-account-end');
  await page.getByRole('button', { name: signOutEverywhere }).click();
  await capture('4-sign-out');
  await page.getByRole('button', { name: text.common.cancel }).click();

  await page.getByRole('button', { name: text.account.details.title }).click();
  await capture('5-details');
});
