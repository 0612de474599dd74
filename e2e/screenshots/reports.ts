import { listCasesOfAuthor, reportTarget, resolveCase } from '../../dev/client/safety.ts';
import { getButton, openApp } from '../support/app.ts';
import { captureLoadStates } from '../support/loadStates.ts';
import { stubList } from '../support/network.ts';
import { chooseMenuAction, openQueueOfKind } from '../support/safety.ts';
import { expect, scene } from '../support/scene.ts';

scene('report queue', async ({ page, text, logins, capture }) => {
  const dismissButton = getButton(page, text.reportReview.dismiss);
  await openApp(page, logins.moderator);
  await openQueueOfKind(page, 'reports', text);
  const listingRow = page.getByRole('button', { name: 'Luxury studio' });
  await expect(listingRow).toBeVisible();
  await capture('1a-queue');

  await page
    .getByRole('button', { name: text.reportReview.messageFrom.replace('%{name}', 'Victor') })
    .click();
  await expect(dismissButton).toBeEnabled();
  await capture('1b-message');
  await getButton(page, text.common.back).click();

  await listingRow.click();
  await expect(dismissButton).toBeEnabled();
  await capture('1c-listing');
  await getButton(page, text.reportReview.act).click();
  await capture('1d-actions');
  await getButton(page, text.reportReview.suspend).click();
  await expect(getButton(page, text.moderation.otherReason)).toBeVisible();
  await capture('1e-reasons');
});

scene(
  'decided case',
  async ({ page, text, seeker, lister, moderator, createActiveListing, capture }) => {
    await createActiveListing();
    await reportTarget(seeker, 'user', lister.id, { reason: 'impersonation' });
    await lister.api.DELETE('/me');
    await stubList(page, '/moderation/reports', () => listCasesOfAuthor(moderator, lister));
    await openApp(page, moderator);
    await openQueueOfKind(page, 'reports', text);
    await page.getByRole('button', { name: 'Lena' }).click();
    await expect(getButton(page, text.reportReview.dismiss)).toBeEnabled();
    await capture('2a-deleted-author');

    await resolveCase(moderator, lister, 'dismiss');
    await getButton(page, text.reportReview.dismiss).click();
    await expect(page.getByText(text.reportReview.decided.title)).toBeVisible();
    await capture('2b-decided');
    await getButton(page, text.common.continue).click();
    await expect(page.getByText(text.moderation.emptyTitle)).toBeVisible();
    await capture('2c-empty');
  },
);

scene('university request', async ({ page, text, logins, capture }) => {
  await openApp(page, logins.moderator);
  await openQueueOfKind(page, 'universities', text);
  const row = page.getByRole('button', { name: 'Aachen School of Design' });
  await expect(row).toBeVisible();
  await capture('3a-requests');
  await row.click();
  await capture('3b-university');
  await getButton(page, text.universityReview.add).click();
  await page
    .getByRole('textbox', { name: text.universityReview.shortName })
    .scrollIntoViewIfNeeded();
  await capture('3c-campus-missing');
});

scene('past decisions', async ({ page, text, logins, capture }) => {
  await openApp(page, logins.moderator);
  await openQueueOfKind(page, 'reports', text);
  await chooseMenuAction(page, text.decisionLog.title, text);
  await expect(page.getByText(text.decisionLog.action.suspend_account).first()).toBeVisible();
  await capture('4a-log');
  await getButton(page, text.common.back).click();
  await chooseMenuAction(page, text.suspendedAccounts.title, text);
  await expect(page.getByText('Rick Stone')).toBeVisible();
  await capture('4b-suspended-accounts');
});

scene('case not loaded', async ({ page, text, logins, capture }) => {
  const apiPath = /^\/moderation\/reports\/[^/]+$/;
  await captureLoadStates({ page, text, capture }, '5a-case', apiPath, async () => {
    await openApp(page, logins.moderator);
    await openQueueOfKind(page, 'reports', text);
    await page.getByRole('button', { name: 'Luxury studio' }).click();
  });
});

scene('no past decisions', async ({ page, text, logins, capture }) => {
  const apiPath = '/moderation/decisions';
  await captureLoadStates({ page, text, capture }, '5b-log', apiPath, async () => {
    await openApp(page, logins.moderator);
    await openQueueOfKind(page, 'reports', text);
    await chooseMenuAction(page, text.decisionLog.title, text);
  });

  await stubList(page, apiPath, async () => []);
  await getButton(page, text.common.retry).click();
  await expect(page.getByText(text.decisionLog.emptyTitle)).toBeVisible();
  await capture('5c-log-empty');

  await stubList(page, '/moderation/suspensions', async () => []);
  await getButton(page, text.common.back).click();
  await chooseMenuAction(page, text.suspendedAccounts.title, text);
  await expect(page.getByText(text.suspendedAccounts.emptyTitle)).toBeVisible();
  await capture('5d-nobody-suspended');
});
