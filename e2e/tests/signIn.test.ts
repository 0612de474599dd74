import type { Page } from '@playwright/test';

import { captureCode } from '../../dev/client/devService.ts';
import { getStackAddress } from '../../dev/client/stackAddress.ts';
import { generateEmail } from '../../dev/client/users.ts';
import { openApp } from '../support/app.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests } from '../support/network.ts';

async function submitEmail(page: Page, email: string) {
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

function requestCode(page: Page, email: string) {
  return captureCode(getStackAddress(), email, () => submitEmail(page, email));
}

function enterCode(page: Page, code: string) {
  return page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

function getSearchTab(page: Page) {
  return page.getByRole('tab', { name: 'Search' });
}

test('acceptance 1: a new seeker signs up and finds no demo data', async ({ page }) => {
  await openApp(page);

  await enterCode(page, await requestCode(page, generateEmail()));
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana Silva');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: /^I’m looking/ }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'University' }).click();
  await page.getByLabel('Search by name or city', { exact: true }).fill('rwth');
  await page.getByRole('button', { name: 'RWTH Aachen University' }).click();
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByRole('button', { name: 'Not now' }).click();

  await expect(page.getByText(/^No places/)).toBeVisible();
});

test('an address in another letter case opens the existing account', async ({ page, seeker }) => {
  await openApp(page);

  await enterCode(page, await requestCode(page, ` ${seeker.email.toUpperCase()} `));

  await expect(getSearchTab(page)).toBeVisible();
});

test('a code pasted with a space is accepted', async ({ page, seeker }) => {
  await openApp(page);
  const code = await requestCode(page, seeker.email);

  await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(getSearchTab(page)).toBeVisible();
});

test('the right code still works after an incorrect one', async ({ page, seeker }) => {
  await openApp(page);
  const code = await requestCode(page, seeker.email);
  await enterCode(page, code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();

  await enterCode(page, code);

  await expect(getSearchTab(page)).toBeVisible();
});

test('a retry after a server error sends the code to the typed address', async ({ page }) => {
  const email = generateEmail();
  await openApp(page);
  const restoreRequests = await failRequests(page, '/auth/start');
  await submitEmail(page, email);
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await retryButton.waitFor();
  await restoreRequests();

  await retryButton.click();

  await expect(page.getByText(`Enter the code we sent to ${email}`)).toBeVisible();
});

test('the session outlives a restart', async ({ page, seeker }) => {
  await openApp(page);
  await enterCode(page, await requestCode(page, seeker.email));
  await getSearchTab(page).waitFor();

  await page.reload();

  await expect(getSearchTab(page)).toBeVisible();
});

test('signing out on one phone leaves the other signed in', async ({ page, otherPage, seeker }) => {
  await openApp(otherPage);
  await enterCode(otherPage, await requestCode(otherPage, seeker.email));
  await getSearchTab(otherPage).waitFor();
  await openApp(page, seeker);

  await page.getByRole('button', { name: 'Profile & privacy' }).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('button', { name: 'Continue with email' }).waitFor();
  await otherPage.reload();

  await expect(getSearchTab(otherPage)).toBeVisible();
});
