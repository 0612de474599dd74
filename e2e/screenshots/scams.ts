import { SCAM_LISTING_TITLE } from '../../dev/seed/scam.ts';
import { getButton, openApp } from '../support/app.ts';
import { expect, scene } from '../support/scene.ts';

scene('chat warning', async ({ page, text, logins, capture }) => {
  await openApp(page, logins.seeker);
  await page.getByRole('tab', { name: text.tabs.chats }).click();
  await page.getByRole('button', { name: /^Marcus, / }).click();
  await expect(getButton(page, text.scamWarning.report)).toBeVisible();
  await capture('1-chat-warning');
});

scene('risk signals', async ({ page, text, logins, capture }) => {
  await openApp(page, logins.moderator);
  await getButton(page, text.account.title).click();
  await page.getByRole('button', { name: text.moderation.title }).click();
  const row = page.getByRole('button', { name: SCAM_LISTING_TITLE });
  await row.scrollIntoViewIfNeeded();
  await capture('2-queue');

  await row.click();
  await expect(getButton(page, text.moderation.approve)).toBeEnabled();
  await capture('3-signals');
});

scene('usual range on the detail', async ({ page, text, logins, capture }) => {
  await openApp(page, logins.seeker);
  await page.getByRole('button', { name: /€/ }).first().click();
  await page.getByText(text.listing.deposit, { exact: true }).scrollIntoViewIfNeeded();
  await capture('4-detail');
});

scene('usual range in the editor', async ({ page, text, logins, capture }) => {
  await openApp(page, logins.landlord);
  await getButton(page, text.tabs.addListing).click();
  await page.getByRole('button', { name: text.editor.price.step }).click();
  await page.getByLabel(text.editor.price.rent).fill('420');
  await capture('5-editor');
});
