import { approveListing } from '../../dev/client/listings.ts';
import { getButton, openApp } from '../support/app.ts';
import { expect, test } from '../support/fixtures.ts';
import { listOwnListings } from '../support/listingEditor.ts';
import { limitQueueToLister, openQueue, openQueueItem } from '../support/moderation.ts';

const PAGE_SIZE = 20;

test('the next item opens after a decision', async ({
  page,
  lister,
  moderator,
  createPendingListing,
}) => {
  await createPendingListing({ title: 'Older room' });
  await createPendingListing({ title: 'Newer room' });
  await limitQueueToLister(page, moderator, lister);
  await openApp(page, moderator);
  await openQueue(page);
  await openQueueItem(page, 'Older room');

  await getButton(page, 'Approve').click();

  await expect(page.getByRole('heading', { name: 'Newer room' })).toBeVisible();
});

test('a decision on a superseded version leads to the latest one', async ({
  page,
  lister,
  moderator,
  createPendingListing,
}) => {
  const { id } = await createPendingListing({ title: 'First title' });
  await limitQueueToLister(page, moderator, lister);
  await openApp(page, moderator);
  await openQueue(page);
  await openQueueItem(page, 'First title');
  await expect(getButton(page, 'Approve')).toBeEnabled();
  const body = { title: 'Second title' };
  await lister.api.PATCH('/listings/{id}', { params: { path: { id } }, body });

  await getButton(page, 'Approve').click();
  await getButton(page, 'Continue').click();

  await expect(page.getByRole('heading', { name: 'Second title' })).toBeVisible();
  expect(await listOwnListings(lister)).toMatchObject([{ status: 'pending' }]);
});

test('an item beyond the first page can be opened', async ({
  page,
  university,
  moderator,
  createPendingListing,
}) => {
  test.slow();
  const title = `Last room in ${university.city.name}`;
  const earlierListings = await Promise.all(
    Array.from({ length: PAGE_SIZE }, () => createPendingListing()),
  );
  await createPendingListing({ title });
  await openApp(page, moderator);
  await openQueue(page);

  await openQueueItem(page, title);

  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  // Shortens the shared queue for the other tests.
  await Promise.all(earlierListings.map(({ id }) => approveListing(moderator, id)));
});
