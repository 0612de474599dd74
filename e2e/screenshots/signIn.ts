import { waitForCode } from '../../dev/client/devService.ts';
import { generateEmail, signIn } from '../../dev/client/users.ts';
import { openApp } from '../support/app.ts';
import { failRequests, setOffline } from '../support/network.ts';
import { expect, scene } from '../support/scene.ts';

scene('email', async ({ page, text, capture }) => {
  await openApp(page);
  await expect(page.getByText(text.signIn.welcome.tagline)).toBeVisible();
  await capture('1-welcome');

  await page.getByRole('button', { name: text.signIn.welcome.continue }).click();
  const emailField = page.getByRole('textbox', { name: text.signIn.email.label });
  await emailField.fill('mia.keller@');
  await emailField.press('Enter');
  await expect(page.getByText(text.errors.emailFormat)).toBeVisible();
  await capture('2-email-invalid');

  await failRequests(page, '/auth/start');
  await emailField.fill('mia.keller@rwth.example');
  await emailField.press('Enter');
  await expect(page.getByRole('button', { name: text.common.retry })).toBeVisible();
  await capture('2-email-server-error');

  await setOffline(page);
  await emailField.press('Enter');
  await expect(page.getByText(text.errors.connection.offline)).toBeVisible();
  await capture('2-email-offline');
});

scene('code', async ({ page, stack, text, capture }) => {
  const email = generateEmail();
  await openApp(page);
  await page.getByRole('button', { name: text.signIn.welcome.continue }).click();
  await page.getByRole('textbox', { name: text.signIn.email.label }).fill(email);
  await page.getByRole('button', { name: text.signIn.email.submit }).click();
  const codeField = page.getByRole('textbox', { name: text.common.codeLabel });
  await codeField.fill('482');
  await capture('3-code');

  const code = await waitForCode(stack, email);
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('3-code-incorrect');
});

scene('onboarding', async ({ page, stack, text, capture }) => {
  await openApp(page, await signIn(stack));
  await page.getByRole('textbox', { name: text.onboarding.name.label }).fill('Mia Keller');
  await capture('4-name');

  await page.getByRole('button', { name: text.common.continue }).click();
  await expect(page.getByText(text.onboarding.role.title)).toBeVisible();
  await capture('5-role');

  await page.getByRole('button', { name: text.common.continue }).click();
  const restoreRequests = await failRequests(page, '/universities');
  await page.getByRole('button', { name: text.catalogue.university.label }).click();
  await expect(page.getByText(text.common.loadErrorTitle)).toBeVisible();
  await capture('6-university-error');

  await restoreRequests();
  await page.getByLabel(text.catalogue.university.search, { exact: true }).fill('aachen');
  await expect(page.getByText('FH Aachen')).toBeVisible();
  await capture('6-university-search');

  await page.getByRole('button', { name: 'RWTH Aachen University' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('7-location');
});
