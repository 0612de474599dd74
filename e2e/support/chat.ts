import type { Locator, Page } from '@playwright/test';

import { startConversation } from '../../dev/client/chat.ts';
import type { SignedInUser } from '../../dev/client/users.ts';
import { openApp, type OpenAppOptions } from './app.ts';
import { expect, test as baseTest } from './fixtures.ts';

/** `conversationId` is the seeker Ana's enquiry to the lister Lena, with one message. */
export const test = baseTest.extend<{ conversationId: string }>({
  async conversationId({ stack, seeker, createActiveListing }, use) {
    const listing = await createActiveListing();
    await use(await startConversation(stack, seeker, listing.id));
  },
});

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message' });
}

/** Matches the marks of the user's own messages, such as "13:52, Sent". */
export function getMarks(page: Page, state: string): Locator {
  return page.getByRole('img', { name: new RegExp(`(^|, )${state}$`) });
}

export async function showConversation(page: Page, otherName: string): Promise<void> {
  await page.getByRole('tab', { name: /^Chats/ }).click();
  await page.getByRole('button', { name: new RegExp(`^${otherName}, `) }).click();
  await expect(getComposer(page)).toBeVisible();
}

export async function openConversation(
  page: Page,
  user: SignedInUser,
  otherName: string,
  options?: OpenAppOptions,
): Promise<void> {
  await openApp(page, user, options);
  await showConversation(page, otherName);
}

export async function sendText(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Leaves out the row in Chats, which stays mounted behind the conversation. */
export function getMessage(page: Page, text: string): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
