import { sendMessages, startConversation } from '../../dev/client/chat.ts';
import { reportTarget, resolveCase } from '../../dev/client/safety.ts';
import { signIn } from '../../dev/client/users.ts';
import { getButton, openApp } from '../support/app.ts';
import { getMessage } from '../support/chat.ts';
import { captureLoadStates } from '../support/loadStates.ts';
import { failRequests, setOffline } from '../support/network.ts';
import { expect, scene } from '../support/scene.ts';
import { readScreenshotOptions } from '../support/screenshotOptions.ts';

scene(
  'report and block',
  async ({ page, text, stack, seeker, lister, createActiveListing, capture }) => {
    const body = 'Wire me €900 today and I’ll send you the keys by post.';
    const conversationId = await startConversation(stack, seeker, (await createActiveListing()).id);
    await sendMessages(stack, lister, conversationId, body);
    await openApp(page, seeker);
    await page.getByRole('tab', { name: text.tabs.chats }).click();
    await page.getByRole('button', { name: /^Lena, / }).click();
    await getMessage(page, body).click({ delay: 800 });
    await capture('1a-message-menu');

    await getButton(page, text.report.action.message).click();
    await getButton(page, text.report.send).click();
    await capture('1b-report');
    await page.getByRole('radio', { name: text.report.reason.scam }).click();
    await page
      .getByRole('textbox', { name: text.report.details })
      .fill('I haven’t seen the room yet.');
    const restore = await failRequests(page, '/reports');
    await getButton(page, text.report.send).click();
    await capture('1c-report-failed');
    await restore();
    await getButton(page, text.report.send).click();
    await expect(page.getByText(text.report.sent.title)).toBeVisible();
    await capture('1d-report-sent');

    await getButton(page, text.block.action.replace('%{name}', 'Lena')).click();
    await capture('1e-block');
    await getButton(page, text.block.confirm.action).click();
    await getButton(page, text.common.moreActions).click();
    await capture('2a-blocked-menu');

    await page.reload();
    await getButton(page, text.account.title).click();
    await getButton(page, text.block.list.title).click();
    const unblockButton = getButton(page, text.block.unblock.actionFor.replace('%{name}', 'Lena'));
    await expect(unblockButton).toBeVisible();
    await capture('2b-blocked-users');
    await setOffline(page);
    await capture('2b-blocked-users-offline');
    await setOffline(page, false);
    await unblockButton.click();
    await getButton(page, text.block.unblock.action).click();
    await expect(page.getByText(text.block.list.emptyTitle)).toBeVisible();
    await capture('2c-nobody-blocked');
  },
);

scene('blocked users not loaded', async ({ page, text, seeker, capture }) => {
  await captureLoadStates({ page, text, capture }, '2d-blocked-users', '/blocks', async () => {
    await openApp(page, seeker);
    await getButton(page, text.account.title).click();
    await getButton(page, text.block.list.title).click();
  });
});

scene('account deletion', async ({ page, text, logins, capture }) => {
  await openApp(page, logins.seeker);
  await getButton(page, text.account.title).click();
  await getButton(page, text.accountData.deletion.label).scrollIntoViewIfNeeded();
  await capture('3a-account');
  await getButton(page, text.accountData.deletion.label).click();
  await capture('3b-deletion');
  await getButton(page, text.accountData.deletion.action).click();
  await capture('3c-confirmation');
});

scene(
  'suspension',
  async ({ page, text, seeker, lister, moderator, createActiveListing, capture }) => {
    await reportTarget(seeker, 'listing', (await createActiveListing()).id);
    await resolveCase(moderator, lister, 'suspend');
    await openApp(page, lister);
    await expect(page.getByText(text.suspension.title)).toBeVisible();
    await capture('4-suspended');
  },
);

scene('missing university', async ({ page, text, stack, capture }) => {
  await openApp(page, await signIn(stack));
  await page.getByRole('textbox').fill('Ana Silva');
  await getButton(page, text.common.continue).click();
  await getButton(page, text.common.continue).click();
  await page.getByRole('button', { name: text.catalogue.university.label }).click();
  await page.getByLabel(text.catalogue.university.search, { exact: true }).fill('Academy of Bees');
  await expect(page.getByText(text.catalogue.university.emptyTitle)).toBeVisible();
  await capture('5a-not-found');

  await getButton(page, text.universityRequest.action).click();
  await getButton(page, text.universityRequest.send).click();
  await capture('5b-request');
  await page.getByRole('dialog').getByRole('button', { name: text.catalogue.city.label }).click();
  await page.getByLabel(text.catalogue.city.search, { exact: true }).fill('Aachen');
  await page.getByRole('button', { name: /^Aachen/ }).click();
  await getButton(page, text.universityRequest.send).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('5c-requested');
});

scene('policy pages', async ({ page, stack, capture }) => {
  const { language } = readScreenshotOptions();
  for (const name of ['privacy', 'terms', 'support']) {
    await page.goto(`${stack.apiUrl}/policies/${name}?locale=${language}`);
    await capture(`6-${name}`);
  }
});
