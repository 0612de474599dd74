import { getButton, openApp } from '../support/app.ts';
import { failRequests, setOffline } from '../support/network.ts';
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
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: signOutEverywhere }).scrollIntoViewIfNeeded();
  await capture('3-account-end');
  await page.getByRole('button', { name: signOutEverywhere }).click();
  await capture('4-sign-out');
  await page.getByRole('button', { name: text.common.cancel }).click();

  await page.getByRole('button', { name: text.account.details.title }).click();
  await capture('5-details');
});

scene('failures', async ({ page, text, seeker, capture }) => {
  await openApp(page, seeker);
  await getButton(page, text.account.title).click();
  await getButton(page, text.account.avatar.change).click();
  await capture('6-photo');
  await page.keyboard.press('Escape');

  await getButton(page, text.account.details.title).click();
  await page.getByRole('textbox', { name: text.onboarding.name.label }).fill('Ana Maria Silva');
  await failRequests(page, '/me');
  await getButton(page, text.common.save).click();
  await expect(getButton(page, text.common.retry)).toBeVisible();
  await capture('7-details-error');

  await setOffline(page);
  await capture('7-details-offline');
});
