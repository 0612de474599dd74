import type { Page } from '@playwright/test';

import type { Schemas } from '../../dev/client/api.ts';
import { createRoommate, likeStudent, verifyStudent } from '../../dev/client/roommates.ts';
import { getButton, openApp } from '../support/app.ts';
import { captureLoadStates } from '../support/loadStates.ts';
import { failRequests, setOffline, stallRequests } from '../support/network.ts';
import { dragTopCard, getTopCard, openNearbyDeck, openRoommatesTab } from '../support/roommates.ts';
import { expect, scene } from '../support/scene.ts';

/** Changes each deck on its way to the app, so that a scene need not swipe as a shared login. */
async function editDeck(page: Page, edit: (deck: Schemas['Deck']) => object): Promise<void> {
  await page.route(
    ({ pathname }) => pathname === '/deck',
    async (route) => {
      const response = await route.fetch();
      const deck = await response.json();
      await route.fulfill({ response, json: { ...deck, ...edit(deck) } });
    },
  );
}

function showOnlyCard(page: Page, firstName: string): Promise<void> {
  return editDeck(page, ({ items }) => ({
    items: items.filter(({ user }) => user.firstName === firstName),
    nextCursor: null,
  }));
}

scene('deck', async ({ page, text, logins, capture }) => {
  await openRoommatesTab(page, logins.seeker, text);
  await expect(getTopCard(page)).toBeVisible();
  await capture('1a-deck');

  await failRequests(page, '/swipes');
  await dragTopCard(page, 130);
  await capture('1b-like');
  await page.mouse.move(30, 240, { steps: 10 });
  await capture('1c-pass');
  await page.mouse.up();
  await expect(getButton(page, text.common.retry)).toBeVisible();
  await capture('1d-failed-swipe');

  await openRoommatesTab(page, logins.seeker, text);
  await getButton(page, text.deck.settings).click();
  await capture('1e-settings');
  await getButton(page, text.common.done).click();
  await setOffline(page);
  await capture('1f-offline');
});

for (const [name, firstName] of Object.entries({
  full: 'Lukas',
  'no-photo': 'Elif',
  private: 'Tomás',
})) {
  scene(`card: ${name}`, async ({ page, text, logins, capture }) => {
    await showOnlyCard(page, firstName);
    await openRoommatesTab(page, logins.seeker, text);
    await expect(getTopCard(page)).toBeVisible();
    await capture(`2-${name}-card`);
    await getButton(page, text.deck.openProfile).click();
    await capture(`2-${name}-profile`);
    await page
      .getByText(text.roommateProfile.fields.partyLevel, { exact: true })
      .scrollIntoViewIfNeeded();
    await capture(`2-${name}-score`);
  });
}

scene('deck states', async ({ page, text, logins, capture }) => {
  const restore = await stallRequests(page, '/deck');
  await openRoommatesTab(page, logins.seeker, text);
  await capture('3a-loading');
  await restore();

  await failRequests(page, '/deck');
  await openRoommatesTab(page, logins.seeker, text);
  await expect(page.getByText(text.common.loadErrorTitle)).toBeVisible();
  await capture('3b-error');

  await editDeck(page, ({ allowance }) => ({
    allowance: { ...allowance, remainingCount: 0, canUndo: true },
  }));
  await getButton(page, text.common.retry).click();
  await expect(page.getByText(text.deck.limit.title)).toBeVisible();
  await capture('3c-limit');
});

scene('prerequisites', async ({ page, text, stack, university, seeker, capture }) => {
  await verifyStudent(stack, seeker);
  await openRoommatesTab(page, seeker, text);
  await expect(page.getByText(text.deck.noProfile.title)).toBeVisible();
  await capture('4a-no-profile');
  await getButton(page, text.deck.noProfile.action).click();
  await getButton(page, text.common.save).click();
  await capture('4b-editor-errors');

  await openRoommatesTab(
    page,
    await createRoommate(stack, { university }, { active: false }),
    text,
  );
  await expect(page.getByText(text.deck.paused.title)).toBeVisible();
  await capture('4c-paused');
});

scene('match', async ({ page, text, stack, university, capture }) => {
  const [viewer, other] = await Promise.all([
    createRoommate(stack, { university }),
    createRoommate(stack, { university, displayName: 'Maximiliane-Charlotte' }, { partyLevel: 4 }),
  ]);
  await likeStudent(other, viewer);
  await openNearbyDeck(page, viewer, text);
  await capture('5a-long-name');
  await page.getByRole('button', { name: text.matches.title }).click();
  await expect(page.getByText(text.matches.empty.title)).toBeVisible();
  await capture('5b-no-matches');
  await getButton(page, text.matches.ended.title).click();
  await expect(page.getByText(text.matches.ended.emptyTitle)).toBeVisible();
  await capture('5b-no-ended-matches');
  await getButton(page, text.common.back).click();
  await getButton(page, text.matches.empty.action).click();
  await getButton(page, text.deck.like).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('5c-match-without-photos');
  await getButton(page, text.matches.sheet.close).click();
  await capture('5d-empty');
});

scene('match sheet', async ({ page, text, logins, capture }) => {
  const { data } = await logins.seeker.api.GET('/matches', { params: { query: { limit: 1 } } });
  await page.route(/\/matches\?unseen/, (route) => route.fulfill({ json: data }));
  await openApp(page, logins.seeker);
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('6a-match');
});

scene('matches', async ({ page, text, logins, capture }) => {
  await openRoommatesTab(page, logins.seeker, text);
  await page.getByRole('button', { name: text.matches.title }).click();
  const menuButton = getButton(page, text.matches.actionsFor.replace('%{name}', 'Mei'));
  await expect(menuButton).toBeVisible();
  await capture('6b-matches');
  await setOffline(page);
  await capture('6b-matches-offline');
  await setOffline(page, false);
  await menuButton.click();
  await capture('6c-menu');
  await getButton(page, text.matches.unmatch.action).click();
  await expect(page.getByText(text.matches.unmatch.message)).toBeVisible();
  await capture('6d-unmatch');
  await getButton(page, text.common.cancel).click();
  await menuButton.click();
  await getButton(page, text.deck.openProfile).click();
  await expect(
    getButton(page, text.roommateProfile.message.replace('%{name}', 'Mei')),
  ).toBeVisible();
  await capture('6e-matched-profile');
  await getButton(page, text.common.back).click();
  await getButton(page, text.matches.ended.title).click();
  await capture('6f-ended');
});

scene('matches not loaded', async ({ page, text, logins, capture }) => {
  await captureLoadStates({ page, text, capture }, '6g-matches', '/matches', async () => {
    await openRoommatesTab(page, logins.seeker, text);
    await page.getByRole('button', { name: text.matches.title }).click();
  });
});

scene('profile not loaded', async ({ page, text, logins, capture }) => {
  const path = /^\/roommate-profiles\//;
  await captureLoadStates({ page, text, capture }, '6h-profile', path, async () => {
    await openApp(page, logins.seeker);
    await page.getByRole('tab', { name: text.tabs.chats }).click();
    await page.getByRole('button', { name: /^Mei, / }).click();
    await getButton(page, text.common.moreActions).click();
    await getButton(page, text.deck.openProfile).click();
  });
});

scene('profile gone', async ({ page, text, logins, capture }) => {
  await failRequests(page, /^\/roommate-profiles\//, 'not_found');
  await openRoommatesTab(page, logins.seeker, text);
  await getButton(page, text.deck.openProfile).click();
  await expect(page.getByText(text.roommateProfile.gone.title)).toBeVisible();
  await capture('6h-profile-gone');
});

scene('editor not loaded', async ({ page, text, logins, capture }) => {
  await openRoommatesTab(page, logins.seeker, text);
  await getButton(page, text.deck.settings).click();
  await stallRequests(page, '/me/roommate-profile');
  await getButton(page, text.profileEditor.open).click();
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await capture('7-editor-loading');
});

scene('editor', async ({ page, text, logins, capture }) => {
  const { fields } = text.roommateProfile;
  await openRoommatesTab(page, logins.seeker, text);
  await getButton(page, text.deck.settings).click();
  await getButton(page, text.profileEditor.open).click();
  await page.getByRole('button', { name: `${fields.budget}, ` }).click();
  await capture('7b-visibility');
  await page.getByRole('radio', { name: text.profileEditor.visibility.matches.label }).click();
  await capture('7a-editor');
  await page.getByText(text.profileEditor.paused.description).scrollIntoViewIfNeeded();
  await capture('7c-editor-end');
  await getButton(page, text.profileEditor.preview.open).click();
  await capture('7d-preview-stranger');
  await page.getByRole('radio', { name: text.profileEditor.preview.matches }).click();
  await capture('7e-preview-match');
});
