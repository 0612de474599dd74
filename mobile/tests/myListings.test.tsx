import { act, screen } from '@testing-library/react-native';

import { approveListing, createPendingListing, rejectListing } from '../../dev/client/listings';
import { createUniversity, createUser, type SignedInUser } from '../../dev/client/users';
import { pressButton, pressTab, renderApp, stack } from './support/renderApp';
import { createSeeker } from './support/users';

async function createListing() {
  const university = await createUniversity(stack);
  const lister = await createUser(stack, { university, roles: ['lister'] });
  const moderator = await createUser(stack, { university, roles: ['seeker', 'moderator'] });
  const { id } = await createPendingListing(stack, lister, university);
  return { lister, moderator, id };
}

async function openMyListings(lister: SignedInUser) {
  const services = await renderApp(lister);
  await pressTab('My listings');
  return services;
}

async function chooseAction(label: string) {
  await pressButton(/^Actions for/);
  await pressButton(label);
}

describe('My listings', () => {
  it('is no tab for a seeker', async () => {
    await renderApp(await createSeeker());

    await screen.findByRole('tab', { name: 'Search' });

    expect(screen.queryByRole('tab', { name: 'My listings' })).not.toBeOnTheScreen();
  });

  it('shows the reason for a rejection', async () => {
    const { lister, moderator, id } = await createListing();
    await rejectListing(moderator, id, 'The photo is too dark.');

    await openMyListings(lister);

    expect(await screen.findByText('The photo is too dark.')).toBeOnTheScreen();
  });

  it('moves a resumed listing to the active group', async () => {
    const { lister, moderator, id } = await createListing();
    await approveListing(moderator, id);
    await lister.api.POST('/listings/{id}/pause', { params: { path: { id } } });
    await openMyListings(lister);

    await chooseAction('Resume');

    expect(await screen.findByRole('heading', { name: 'Active' })).toBeOnTheScreen();
  });

  it('deletes a listing after the confirmation', async () => {
    await openMyListings((await createListing()).lister);
    await chooseAction('Delete');
    await screen.findByText('Delete this listing?');

    await pressButton('Delete');

    expect(await screen.findByText('No listings yet')).toBeOnTheScreen();
  });

  it('blocks a status change while the phone is offline', async () => {
    const { lister, moderator, id } = await createListing();
    await approveListing(moderator, id);
    const services = await openMyListings(lister);
    await screen.findByRole('heading', { name: 'Active' });
    await act(() => services.setOnline(false));

    await chooseAction('Pause');

    expect(await screen.findByText('You’re offline. Connect and try again.')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Active' })).toBeOnTheScreen();
  });
});
