import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createCityWithListings } from './support/listings';
import { stubList } from './support/network';
import { fillField, pressButton, renderApp, restartApp } from './support/renderApp';

async function waitUntilCached(text: string) {
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('account/query-cache')).toContain(text),
  );
}

afterEach(() => jest.restoreAllMocks());

describe('search', () => {
  it('shows an approved listing with its badge', async () => {
    const { seeker } = await createCityWithListings({ title: 'Attic studio' });

    await renderApp(seeker);

    expect(await screen.findByRole('button', { name: /Attic studio.*Verified/ })).toBeOnTheScreen();
  });

  it('counts the matches while a filter is being edited', async () => {
    const { seeker } = await createCityWithListings(
      { priceMonthly: 30_000 },
      { priceMonthly: 120_000 },
    );
    await renderApp(seeker);
    await pressButton('Filters');

    await fillField('Rent from', '1.200');

    expect(await screen.findByRole('button', { name: 'Show 1 place' })).toBeOnTheScreen();
  });

  it('applies the furnished filter', async () => {
    const { seeker } = await createCityWithListings({ furnished: false });
    await renderApp(seeker);
    await pressButton('Filters');

    await userEvent.press(await screen.findByRole('switch', { name: 'Furnished' }));
    await pressButton(/^Show/);

    expect(await screen.findByText('No places match these filters')).toBeOnTheScreen();
  });

  it('offers the other cities when the own city has no places', async () => {
    const { seeker } = await createCityWithListings();
    await renderApp(seeker);

    await pressButton('Search all cities');

    expect(await screen.findByRole('button', { name: /^All cities/ })).toBeOnTheScreen();
  });

  it('shows the cached results under a banner after an offline start', async () => {
    const { seeker } = await createCityWithListings({ title: 'Attic studio' });
    const services = await renderApp(seeker);
    await waitUntilCached('Attic studio');
    await act(() => services.setOnline(false));

    await restartApp(services);

    expect(await screen.findByText('Attic studio')).toBeOnTheScreen();
    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
  });

  it('shows the cached results before any response arrives', async () => {
    const { seeker } = await createCityWithListings({ title: 'Attic studio' });
    const services = await renderApp(seeker);
    await waitUntilCached('Attic studio');
    jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));

    await restartApp(services);

    expect(await screen.findByText('Attic studio')).toBeOnTheScreen();
  });

  it('mounts only a window of 1,000 results', async () => {
    const { seeker } = await createCityWithListings({ title: 'Attic studio' });
    const { data } = await seeker.api.GET('/listings');
    const items = Array.from({ length: 1000 }, () => ({
      ...data.items[0],
      id: crypto.randomUUID(),
    }));
    stubList('/listings', async () => items);

    await renderApp(seeker);

    expect((await screen.findAllByText('Attic studio')).length).toBeLessThan(30);
  });
});

describe('listing detail', () => {
  it('shows the street without the house number', async () => {
    const { seeker } = await createCityWithListings({ exactAddress: 'Lindenstraße 12' });
    await renderApp(seeker);

    await pressButton(/Bright room/);

    expect(await screen.findByText(/^Room on Lindenstraße,/)).toBeOnTheScreen();
    expect(screen.queryByText(/Lindenstraße 12/)).toBeNull();
  });

  it('says that no proof was checked when the listing has none', async () => {
    const { seeker } = await createCityWithListings({});
    await renderApp(seeker);

    await pressButton(/Bright room/);

    expect(await screen.findByText('Details checked, no proof of address')).toBeOnTheScreen();
  });

  it('says that a deleted listing is gone', async () => {
    const { seeker, lister, listings } = await createCityWithListings({});
    await renderApp(seeker);
    await screen.findByText(/Bright room/);
    await lister.api.DELETE('/listings/{id}', { params: { path: { id: listings[0].id } } });

    await pressButton(/Bright room/);

    expect(await screen.findByText('This place is gone')).toBeOnTheScreen();
  });

  it('opens a photo in the viewer', async () => {
    const { seeker } = await createCityWithListings({});
    await renderApp(seeker);
    await pressButton(/Bright room/);

    await pressButton('Photo 1 of 1');

    expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });
});

describe('saved places', () => {
  it('stores the heart on the server', async () => {
    const { seeker, listings } = await createCityWithListings({});
    await renderApp(seeker);

    await pressButton('Save place');

    await waitFor(async () => {
      const { data } = await seeker.api.GET('/saved-listings');
      expect(data.items).toMatchObject([{ id: listings[0].id }]);
    });
  });

  it('marks a saved listing that has been rented', async () => {
    const { seeker, lister, listings } = await createCityWithListings({});
    const params = { path: { id: listings[0].id } };
    await seeker.api.PUT('/saved-listings/{id}', { params });
    await lister.api.POST('/listings/{id}/mark-rented', { params });
    await renderApp(seeker);

    await pressButton('Saved places');

    expect(await screen.findByText('Rented')).toBeOnTheScreen();
  });
});
