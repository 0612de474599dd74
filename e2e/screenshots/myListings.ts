import { approveListing, createPendingListing, rejectListing } from '../../dev/client/listings.ts';
import { getButton, openApp } from '../support/app.ts';
import { failRequests, setOffline, stallRequests } from '../support/network.ts';
import { expect, scene } from '../support/scene.ts';

scene('every status', async ({ page, text, stack, university, lister, moderator, capture }) => {
  async function createApproved(title: string) {
    const { id } = await createPendingListing(stack, lister, university, { title });
    await approveListing(moderator, id);
    return { path: { id } };
  }
  const rejected = await createPendingListing(stack, lister, university);
  await rejectListing(moderator, rejected.id, text.moderation.reasons.photos);
  await createPendingListing(stack, lister, university, { title: 'Studio above the bakery' });
  await createApproved('Two rooms with a balcony, five minutes on foot from the main library');
  const edited = await createApproved('Attic room');
  await lister.api.PATCH('/listings/{id}', { params: edited, body: { priceMonthly: 39_000 } });
  await lister.api.POST('/listings/{id}/pause', { params: await createApproved('Garden room') });
  await lister.api.POST('/listings/{id}/mark-rented', { params: await createApproved('Loft') });
  await lister.api.POST('/listings', { body: { cityId: university.city.id } });

  await openApp(page, lister);
  await page.getByRole('tab', { name: text.tabs.myListings }).click();
  await expect(getButton(page, text.myListings.fix)).toBeVisible();
  await capture('1-list');

  await getButton(page, text.myListings.fix).click();
  await expect(getButton(page, text.common.next)).toBeVisible();
  await capture('2-fix');
  await getButton(page, text.common.close).click();

  await getButton(page, text.myListings.fix).hover();
  await page.mouse.wheel(0, 500);
  await capture('3-list-active');
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 2000);
  await capture('3-list-end');

  const menuLabel = text.myListings.menuLabel.replace('%{title}', 'Garden room');
  await getButton(page, menuLabel).click();
  await capture('4-menu');
  await getButton(page, text.myListings.delete.label).click();
  await expect(page.getByText(text.myListings.delete.title)).toBeVisible();
  await capture('5-delete');
});

scene('without listings', async ({ page, text, lister, capture }) => {
  const tab = page.getByRole('tab', { name: text.tabs.myListings });
  const restoreStalled = await stallRequests(page, '/me/listings');
  await openApp(page, lister);
  await tab.click();
  await capture('6-loading');
  await restoreStalled();

  const restoreFailed = await failRequests(page, '/me/listings');
  await page.reload();
  await tab.click();
  await expect(getButton(page, text.common.retry)).toBeVisible();
  await capture('7-error');
  await restoreFailed();

  await getButton(page, text.common.retry).click();
  await expect(page.getByRole('heading', { name: text.myListings.emptyTitle })).toBeVisible();
  await capture('8-empty');

  await getButton(page, text.myListings.emptyAction).first().click();
  await page.getByRole('switch').click();
  await page.reload();
  await tab.click();
  await capture('9-unfinished');
});

scene('offline', async ({ page, text, logins, capture }) => {
  await openApp(page, logins.landlord);
  await page.getByRole('tab', { name: text.tabs.myListings }).click();
  await expect(page.getByText(text.myListings.group.rejected.title)).toBeVisible();
  await page.waitForLoadState('networkidle');
  await setOffline(page);
  await capture('7-offline');
});
