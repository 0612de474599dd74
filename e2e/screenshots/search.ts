import { readData } from '../../dev/client/api.ts';
import { openApp } from '../support/app.ts';
import { failRequests, setOffline, stallRequests } from '../support/network.ts';
import { expect, scene } from '../support/scene.ts';

const CARD_NAME = /€/;

scene('results', async ({ page, text, logins, capture }) => {
  await openApp(page, logins.seeker);
  await expect(page.getByRole('button', { name: CARD_NAME }).first()).toBeVisible();
  await capture('1-results');

  await page.getByRole('button', { name: text.filters.title }).click();
  await page.getByLabel(text.filters.priceMin).fill('300');
  await page.getByLabel(text.filters.priceMax).fill('600');
  await page.getByRole('dialog').getByRole('checkbox', { name: text.listing.type.room }).click();
  await page.getByRole('button', { name: text.filters.moveIn }).click();
  await page.getByLabel(text.filters.moveIn, { exact: true }).fill('2099-04-01');
  await capture('2-filters');

  await page.getByLabel(text.filters.priceMax).fill('200');
  await page.getByRole('dialog').getByRole('button').last().click();
  await expect(page.getByText(text.filters.priceOrder)).toBeVisible();
  await capture('2-filters-invalid');

  await page.getByLabel(text.filters.priceMin).fill('1');
  await page.getByLabel(text.filters.priceMax).fill('20');
  await page.getByRole('dialog').getByRole('button').last().click();
  await expect(page.getByText(text.search.empty.title)).toBeVisible();
  await capture('3-empty');

  await page.getByRole('button', { name: text.search.empty.reset }).click();
  const summary = text.search.sort.nearest.summary.other.replace('%{count}', '\\d+');
  await page.getByRole('button', { name: new RegExp(summary) }).click();
  await capture('4-sort');
});

scene('states', async ({ page, text, logins, capture }) => {
  const resumeRequests = await stallRequests(page, '/listings');
  await openApp(page, logins.seeker);
  await expect(page.getByRole('tab', { name: text.tabs.search, exact: true })).toBeVisible();
  await capture('5-loading');

  const restoreRequests = await failRequests(page, '/listings');
  await resumeRequests();
  await page.reload();
  await expect(page.getByText(text.common.loadErrorTitle)).toBeVisible();
  await capture('5-error');

  await restoreRequests();
  await page.getByRole('button', { name: text.common.retry }).click();
  await expect(page.getByRole('button', { name: CARD_NAME }).first()).toBeVisible();
  await page.waitForLoadState('networkidle');
  await setOffline(page);
  await page.getByRole('button', { name: text.listing.save }).first().click();
  await expect(page.getByText(text.errors.connection.offline)).toBeVisible();
  await capture('5-offline');
});

scene('detail', async ({ page, text, logins, capture }) => {
  await openApp(page, logins.seeker);
  await page.getByRole('button', { name: CARD_NAME }).first().click();
  await expect(page.getByText(text.listing.deposit, { exact: true })).toBeVisible();
  await capture('6-detail');

  await page.getByRole('button', { name: text.listing.badge.verified }).click();
  await capture('6-detail-badge');
  await page.getByRole('button', { name: text.common.done }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.mouse.click(160, 180);
  await expect(page.getByRole('button', { name: text.photos.zoomIn })).toBeVisible();
  await capture('6-detail-viewer');
  await page.getByRole('button', { name: text.common.close }).click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 420);
  await capture('6-detail-facts');
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 2000);
  await capture('6-detail-location');

  await page.getByRole('button', { name: text.common.moreActions }).click();
  await capture('6-detail-menu');
});

scene('detail states', async ({ page, text, logins, capture }) => {
  const detailPath = /^\/listings\/[0-9a-f-]{36}$/;
  await openApp(page, logins.seeker);
  const resumeRequests = await stallRequests(page, detailPath);
  await page.getByRole('button', { name: CARD_NAME }).first().click();
  await capture('7-detail-loading');

  await failRequests(page, detailPath, 'not_found');
  await resumeRequests();
  await page.reload();
  await page.getByRole('button', { name: CARD_NAME }).first().click();
  await expect(page.getByText(text.listing.gone.title)).toBeVisible();
  await capture('7-detail-gone');

  await failRequests(page, detailPath);
  await page.reload();
  await page.getByRole('button', { name: CARD_NAME }).first().click();
  await expect(page.getByText(text.common.loadErrorTitle)).toBeVisible();
  await capture('7-detail-error');

  await page.getByRole('button', { name: text.common.back }).click();
  await setOffline(page);
  await page.getByRole('button', { name: CARD_NAME }).nth(1).click();
  await capture('7-detail-offline');
});

scene('map', async ({ page, text, logins, capture }) => {
  await openApp(page, logins.seeker);
  await page.getByRole('button', { name: text.map.title, exact: true }).click();
  const map = page.getByRole('group', { name: text.map.label });
  await expect(map.getByRole('button', { name: CARD_NAME }).first()).toBeVisible();
  await capture('8-map');

  await failRequests(page, '/listings/map');
  await page.getByRole('checkbox', { name: 'RWTH' }).click();
  await expect(page.getByText(text.map.error)).toBeVisible();
  await capture('8-map-error');

  await stallRequests(page, '/listings/map');
  await page.reload();
  await page.getByRole('button', { name: text.map.title, exact: true }).click();
  await expect(page.getByText(text.map.loading)).toBeVisible();
  await capture('8-map-loading');

  await setOffline(page);
  await page.getByRole('checkbox', { name: text.listing.type.room }).click();
  await expect(page.getByText(text.map.offline)).toBeVisible();
  await capture('8-map-offline');
});

scene('city without listings', async ({ page, text, seeker, university, capture }) => {
  await openApp(page, seeker);
  await expect(page.getByText(text.search.empty.unfilteredTitle)).toBeVisible();
  await capture('3-empty-city');

  await page.getByRole('button', { name: text.map.title, exact: true }).click();
  await expect(page.getByText(text.map.empty)).toBeVisible();
  await capture('8-map-empty');
  await page.getByRole('button', { name: text.common.back }).click();

  const changeCity = text.search.changeCity.replace('%{city}', university.city.name);
  await page.getByRole('button', { name: changeCity }).click();
  await expect(page.getByRole('button', { name: 'London' })).toBeVisible();
  await capture('4-city');
  await page.getByLabel(text.catalogue.city.search).fill('Atlantis');
  await expect(page.getByText(text.catalogue.city.emptyTitle)).toBeVisible();
  await capture('4-city-not-found');
});

scene('saved', async ({ page, text, seeker, logins, capture }) => {
  await openApp(page, seeker);
  await page.getByRole('button', { name: text.saved.title }).click();
  await expect(page.getByText(text.saved.emptyTitle)).toBeVisible();
  await capture('9-saved-empty');

  const { cityId } = await readData(logins.seeker.api.GET('/me'));
  const query = { cityId: cityId!, limit: 3 };
  const { items } = await readData(seeker.api.GET('/listings', { params: { query } }));
  for (const { id } of items) {
    await seeker.api.PUT('/saved-listings/{id}', { params: { path: { id } } });
  }
  await page.reload();
  await page.getByRole('button', { name: text.saved.title }).click();
  await expect(page.getByRole('button', { name: text.listing.unsave }).first()).toBeVisible();
  await capture('9-saved');

  await setOffline(page);
  await capture('9-saved-offline');
});

scene('saved states', async ({ page, text, seeker, capture }) => {
  await stallRequests(page, '/saved-listings');
  await openApp(page, seeker);
  await page.getByRole('button', { name: text.saved.title }).click();
  await capture('9-saved-loading');

  await failRequests(page, '/saved-listings');
  await page.reload();
  await page.getByRole('button', { name: text.saved.title }).click();
  await expect(page.getByText(text.common.loadErrorTitle)).toBeVisible();
  await capture('9-saved-error');
});

scene('cluster', async ({ page, text, seeker, createActiveListing, capture }) => {
  await createActiveListing({ title: 'Attic room with a view' });
  await createActiveListing({ title: 'Garden room in the same house' });
  await openApp(page, seeker);
  await page.getByRole('button', { name: text.map.title, exact: true }).click();
  await page.getByRole('button', { name: text.map.cluster.other.replace('%{count}', '2') }).click();
  await expect(page.getByRole('dialog').getByText('Garden room')).toBeVisible();
  await capture('8-map-cluster');
});
