import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { approveListing, createPendingListing } from '../../dev/client/listings';
import { listSavedSearches, saveSearch } from '../../dev/client/searches';
import { createCityWithListings } from './support/listings';
import { pressButton, pressRadio, renderApp, stack } from './support/renderApp';

async function createSavedSearch() {
  const city = await createCityWithListings({ title: 'Old room' });
  await saveSearch(city.seeker, { cityId: city.university.city.id, priceMax: 90_000 });
  return city;
}

async function showSavedSearches() {
  await pressButton('Saved places');
  await pressRadio('Searches');
}

async function openSearchWithNewMatch() {
  const { seeker, lister, moderator, university } = await createSavedSearch();
  const { id } = await createPendingListing(stack, lister, university, { title: 'Fresh room' });
  await approveListing(moderator, id);
  await waitFor(async () =>
    expect(await listSavedSearches(seeker)).toMatchObject([{ newListingIds: [id] }]),
  );
  await renderApp(seeker);
  await pressButton('Saved places, 1 new');
  await pressButton(/1 new.*Up to €900/);
}

describe('saved searches', () => {
  it('saves the filters in use', async () => {
    const { seeker } = await createCityWithListings({ type: 'studio', title: 'Attic studio' });
    await renderApp(seeker);
    await userEvent.press(await screen.findByRole('checkbox', { name: 'Studio' }));

    await pressButton('Save this search');

    await screen.findByRole('button', { name: 'Search saved' });
    expect(await listSavedSearches(seeker)).toMatchObject([{ filter: { type: ['studio'] } }]);
  });

  it('marks only the new match when the search is opened', async () => {
    await openSearchWithNewMatch();

    expect(await screen.findByRole('button', { name: /Fresh room.*New/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Old room/ })).not.toHaveTextContent(/New/);
  });

  it('clears the count of new matches when the search is opened', async () => {
    await openSearchWithNewMatch();

    expect(await screen.findByRole('button', { name: 'Saved places' })).toBeOnTheScreen();
  });

  it('disables an alert', async () => {
    const { seeker } = await createSavedSearch();
    await renderApp(seeker);
    await showSavedSearches();

    await userEvent.press(await screen.findByRole('switch', { name: 'Alert me' }));

    await waitFor(async () =>
      expect(await listSavedSearches(seeker)).toMatchObject([{ isAlertEnabled: false }]),
    );
  });

  it('deletes a search after confirmation', async () => {
    const { seeker } = await createSavedSearch();
    await renderApp(seeker);
    await showSavedSearches();

    await pressButton(/^Delete search/);
    await pressButton('Delete');

    expect(await screen.findByText('Hear about places first')).toBeOnTheScreen();
  });
});
