import { screen, waitFor } from '@testing-library/react-native';

import { readData } from '../../dev/client/api';
import { approveListing, createPendingListing } from '../../dev/client/listings';
import { uploadMedia } from '../../dev/client/media';
import { listQueueItemsOfLister } from '../../dev/client/moderation';
import { createUniversity, createUser, type SignedInUser } from '../../dev/client/users';
import { stubList } from './support/network';
import { fillField, pressButton, renderApp, stack } from './support/renderApp';
import { createSeeker } from './support/users';

afterEach(() => jest.restoreAllMocks());

async function createQueueItem() {
  const university = await createUniversity(stack);
  const lister = await createUser(stack, { university, roles: ['lister'] });
  const moderator = await createUser(stack, { university, roles: ['seeker', 'moderator'] });
  const { id } = await createPendingListing(stack, lister, university);
  return { lister, moderator, params: { path: { id } } };
}

async function openQueueItem(moderator: SignedInUser, lister: SignedInUser) {
  stubList('/moderation/verifications', () => listQueueItemsOfLister(moderator, lister));
  const services = await renderApp(moderator);
  await pressButton('Profile & privacy');
  await pressButton(/^Moderation queue/);
  await pressButton(/waiting/);
  return services;
}

describe('the moderation queue', () => {
  it('has no row for other users', async () => {
    await renderApp(await createSeeker());

    await pressButton('Profile & privacy');

    await screen.findByText('Sign out');
    expect(screen.queryByText('Moderation queue')).not.toBeOnTheScreen();
  });

  it('shows what changed since the last approval', async () => {
    const { lister, moderator, params } = await createQueueItem();
    await approveListing(moderator, params.path.id);
    await lister.api.PATCH('/listings/{id}', { params, body: { priceMonthly: 45_000 } });

    await openQueueItem(moderator, lister);

    expect(await screen.findByText('Before: €420')).toBeOnTheScreen();
    expect(screen.getByText('Now: €450')).toBeOnTheScreen();
  });

  it('quotes scam wording as a risk signal', async () => {
    const { lister, moderator, params } = await createQueueItem();
    const body = { description: 'A quiet room. Pay with gift cards' };
    await lister.api.PATCH('/listings/{id}', { params, body });

    await openQueueItem(moderator, lister);

    expect(await screen.findByText('Gift cards')).toBeOnTheScreen();
    expect(screen.getByText('“Pay with gift cards”')).toBeOnTheScreen();
  });

  it('opens a PDF proof in the system viewer', async () => {
    const { lister, moderator, params } = await createQueueItem();
    const proofKey = await uploadMedia(lister, 'proof', new Blob(['%PDF-1.4\n%%EOF\n']));
    await lister.api.PATCH('/listings/{id}', { params, body: { proofKey } });
    const services = await openQueueItem(moderator, lister);

    await pressButton(/Open the PDF/);

    await waitFor(() =>
      expect(services.files.previewRemoteFile).toHaveBeenCalledWith(
        expect.objectContaining({
          url: `${stack.apiUrl}/media/${proofKey}`,
          headers: { Authorization: `Bearer ${moderator.token}` },
        }),
      ),
    );
  });

  it('rejects with a typed reason', async () => {
    const { lister, moderator, params } = await createQueueItem();
    await openQueueItem(moderator, lister);
    await pressButton('Reject');
    await pressButton('Write another reason');
    await fillField('Reason', 'Add a photo of the kitchen.');

    await pressButton('Reject with this reason');

    await screen.findByText('All caught up');
    expect(await readData(lister.api.GET('/listings/{id}', { params }))).toMatchObject({
      status: 'rejected',
      rejectReason: 'Add a photo of the kitchen.',
    });
  });
});
