import { addDays, format } from 'date-fns';

import { listMail } from '../../dev/client/devService.ts';
import { getButton, openApp } from '../support/app.ts';
import { getMessage, openConversation, test } from '../support/chat.ts';
import { expect } from '../support/fixtures.ts';

test.beforeEach(({ conversationId }) => void conversationId);

test('an enquiry becomes a booked viewing, which ends when the place is rented', async ({
  page,
  otherPage,
  stack,
  seeker,
  lister,
}) => {
  const listSubjects = async (email: string) =>
    (await listMail(stack, email)).map(({ subject }) => subject);
  await openConversation(otherPage, seeker, 'Lena');
  await openApp(page, lister);
  await page.getByRole('tab', { name: 'My listings' }).click();
  await page.getByRole('button', { name: /^1 enquiry, 1 unanswered/ }).click();
  await page.getByRole('button', { name: /^Ana, / }).click();

  await getButton(page, 'Offer a viewing').click();
  await page.getByLabel('Day 1').fill(format(addDays(new Date(), 3), 'yyyy-MM-dd'));
  await page.getByLabel('Time 1', { exact: true }).fill('10:15');
  await getButton(page, 'Add a time').click();
  await getButton(page, 'Send times').click();
  await otherPage.getByRole('button', { name: /10:45, Choose$/ }).click();

  await expect(getButton(page, 'Cancel viewing')).toBeVisible();
  await expect.poll(() => listSubjects(seeker.email)).toContain('Your viewing is booked');
  await expect.poll(() => listSubjects(lister.email)).toContain('Your viewing is booked');

  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Answered', exact: true })).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: /^Actions for/ }).click();
  await getButton(page, 'Mark as rented').click();
  await getButton(page, 'Mark and tell them').click();

  await expect(getMessage(otherPage, 'This place has been rented')).toBeVisible();
  await expect(getMessage(otherPage, 'Cancelled')).toBeVisible();
  await expect.poll(() => listSubjects(seeker.email)).toContain('Your viewing is cancelled');
});
