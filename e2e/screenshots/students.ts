import { waitForCode } from '../../dev/client/devService.ts';
import { rejectLetter } from '../../dev/client/roommates.ts';
import { generateEmail, signIn } from '../../dev/client/users.ts';
import { getButton, openApp, pickFiles } from '../support/app.ts';
import { PDF_FILE } from '../support/listingEditor.ts';
import { failRequests, stallRequests } from '../support/network.ts';
import { openRoommatesTab } from '../support/roommates.ts';
import { expect, scene } from '../support/scene.ts';

scene('onboarding', async ({ page, stack, text, capture }) => {
  await openApp(page, await signIn(stack));
  await page.getByRole('textbox', { name: text.onboarding.name.label }).fill('Mia Keller');
  await getButton(page, text.common.continue).click();
  await expect(page.getByText(text.onboarding.role.title)).toBeVisible();
  await getButton(page, text.common.continue).click();
  await page.getByRole('button', { name: text.catalogue.university.label }).click();
  await page.getByLabel(text.catalogue.university.search, { exact: true }).fill('rwth');
  await page.getByRole('button', { name: 'RWTH Aachen University' }).click();
  await getButton(page, text.onboarding.location.finish).click();
  await expect(page.getByText(text.student.email.title)).toBeVisible();
  await capture('1-onboarding');
});

scene('code', async ({ page, stack, text, university, seeker, capture }) => {
  await openRoommatesTab(page, seeker, text);
  await expect(page.getByText(text.deck.unverified.title)).toBeVisible();
  await capture('2a-unverified');

  await getButton(page, text.deck.unverified.action).click();
  const emailField = page.getByRole('textbox', { name: text.student.email.label });
  await emailField.fill('ana@mail.example');
  await emailField.press('Enter');
  await expect(page.getByText(text.errors.field.not_university_email)).toBeVisible();
  await capture('2b-wrong-domain');

  const email = generateEmail(university.emailDomains[0]);
  await emailField.fill(email);
  await emailField.press('Enter');
  const code = await waitForCode(stack, email);
  await capture('2c-code');
  await page.getByRole('textbox', { name: text.common.codeLabel }).fill(code);
  await expect(page.getByText(text.student.verified.message)).toBeVisible();
  await capture('2d-verified');
});

scene('letter', async ({ page, text, seeker, moderator, capture }) => {
  await openRoommatesTab(page, seeker, text);
  await getButton(page, text.deck.unverified.action).click();
  await getButton(page, text.student.email.useLetter).click();
  await capture('3a-letter');
  await pickFiles(page, [{ ...PDF_FILE, name: 'Admission.pdf' }], () =>
    page.getByRole('button', { name: text.uploads.addDocument }).click(),
  );
  await getButton(page, text.student.letter.submit).click();
  await expect(getButton(page, text.student.pending.options)).toBeVisible();
  await capture('3b-pending-tab');
  await getButton(page, text.student.pending.options).click();
  await capture('3c-pending');

  await rejectLetter(moderator, seeker, text.studentReview.reasons.name);
  await openRoommatesTab(page, seeker, text);
  await expect(page.getByText(text.student.rejected.title)).toBeVisible();
  await capture('3d-rejected-tab');
  await getButton(page, text.student.rejected.action).click();
  await capture('3e-rejected');
});

scene('no university', async ({ page, text, seeker, capture }) => {
  await seeker.api.PATCH('/me', { body: { universityId: null } });
  await openApp(page, seeker);
  await getButton(page, text.account.title).click();
  await capture('4a-account');
  await page.getByRole('button', { name: text.student.title }).click();
  await capture('4b-no-university');
});

scene('states', async ({ page, text, seeker, capture }) => {
  async function openVerification(): Promise<void> {
    await openApp(page, seeker);
    await getButton(page, text.account.title).click();
    await page.getByRole('button', { name: text.student.title }).click();
  }

  await stallRequests(page, '/student/verification');
  await openVerification();
  await capture('4c-loading');

  await failRequests(page, '/student/verification');
  await openVerification();
  await expect(page.getByText(text.common.loadErrorTitle)).toBeVisible();
  await capture('4d-error');
});

scene('review', async ({ page, text, logins, capture }) => {
  await openApp(page, logins.moderator);
  await getButton(page, text.account.title).click();
  await page.getByRole('button', { name: text.moderation.title }).click();
  await page.getByRole('radio', { name: text.moderation.kinds.students }).click();
  const row = page.getByRole('button', { name: 'Sofia Marchetti' });
  await expect(row).toBeVisible();
  await capture('5a-queue');
  await row.click();
  await expect(getButton(page, text.moderation.approve)).toBeEnabled();
  await capture('5b-review');
  await getButton(page, text.moderation.reject).click();
  await capture('5c-reasons');
});
