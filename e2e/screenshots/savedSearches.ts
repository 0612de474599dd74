import { listMail } from '../../dev/client/devService.ts';
import { listSavedSearches, saveSearch } from '../../dev/client/searches.ts';
import { openApp } from '../support/app.ts';
import { failRequests, setOffline, stallRequests } from '../support/network.ts';
import { expect, scene } from '../support/scene.ts';

scene('saving', async ({ page, text, seeker, capture }) => {
  await openApp(page, seeker);
  await page.getByRole('button', { name: text.saved.title }).click();
  await page.getByRole('radio', { name: text.savedSearches.sections.searches }).click();
  await expect(page.getByText(text.savedSearches.emptyTitle)).toBeVisible();
  await capture('1-none');

  await page.getByRole('button', { name: text.saved.emptyAction }).click();
  await page.getByText(text.savedSearches.save).click();
  await expect(page.getByText(text.savedSearches.savedToast)).toBeVisible();
  await capture('2-saved');

  await failRequests(page, '/saved-searches');
  await page.getByRole('button', { name: text.savedSearches.saved }).click();
  await expect(page.getByRole('button', { name: text.common.retry })).toBeVisible();
  await capture('7-refresh-error');
});

scene('states', async ({ page, text, seeker, capture }) => {
  async function openSavedSearches(): Promise<void> {
    await openApp(page, seeker);
    await page.getByRole('button', { name: text.saved.title }).click();
    await page.getByRole('radio', { name: text.savedSearches.sections.searches }).click();
  }

  await stallRequests(page, '/saved-searches');
  await openSavedSearches();
  await capture('7-loading');

  await failRequests(page, '/saved-searches');
  await openSavedSearches();
  await expect(page.getByText(text.common.loadErrorTitle)).toBeVisible();
  await capture('7-error');
});

scene('offline', async ({ page, text, logins, capture }) => {
  await openApp(page, logins.seeker);
  await page.getByRole('button', { name: text.saved.title }).click();
  await page.getByRole('radio', { name: text.savedSearches.sections.searches }).click();
  await expect(page.getByRole('switch').first()).toBeVisible();
  await setOffline(page);
  await capture('7-offline');
});

scene(
  'matches',
  async ({ page, text, stack, seeker, university, createActiveListing, capture }) => {
    const cityId = university.city.id;
    await saveSearch(seeker, {
      cityId,
      type: ['studio', 'flat'],
      priceMin: 50_000,
      priceMax: 90_000,
      furnished: true,
    });
    await saveSearch(seeker, { cityId, universityId: university.id });
    await createActiveListing({ title: 'Attic room with a view' });
    await expect
      .poll(async () => (await listSavedSearches(seeker))[0]?.newListingIds)
      .toHaveLength(1);
    const findLink = async (): Promise<string | undefined> =>
      (await listMail(stack, seeker.email)).at(-1)?.text.match(/\/unsubscribe\/\S+/)?.[0];
    await expect.poll(findLink).toBeDefined();

    await openApp(page, seeker);
    await expect(page.getByRole('button', { name: /Attic room/ })).toBeVisible();
    await capture('3-badge');
    await page.getByRole('button', { name: text.saved.title }).click();
    await page.getByRole('switch').last().click();
    await capture('4-list');
    await page.getByRole('button', { name: university.shortName }).last().click();
    await capture('5-delete');
    await page.getByRole('button', { name: text.common.cancel }).click();
    await page.getByRole('button', { name: text.savedSearches.anyPlace }).click();
    await expect(page.getByText(text.savedSearches.newTag, { exact: true })).toBeVisible();
    await capture('6-new');

    await page.goto(`${stack.apiUrl}${await findLink()}`);
    await capture('8-unsubscribe');
    await page.getByRole('button').click();
    await expect(page.getByRole('button')).toBeHidden();
    await capture('9-unsubscribed');
  },
);
