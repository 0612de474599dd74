import { fireEvent, screen } from '@testing-library/react-native';

import { createCityWithListings } from './support/listings';
import { pressButton, renderApp } from './support/renderApp';

const DISTANT_REGION = { latitude: 0, longitude: 0, latitudeDelta: 0.05, longitudeDelta: 0.05 };

describe('map', () => {
  it("marks the user's university", async () => {
    const { seeker, university } = await createCityWithListings();
    await renderApp(seeker);

    await pressButton('Map');

    expect(await screen.findByLabelText(university.name)).toBeOnTheScreen();
  });

  it('lists the places of a cluster that shares one point', async () => {
    const { seeker } = await createCityWithListings({}, {});
    await renderApp(seeker);
    await pressButton('Map');

    await pressButton('2 places close together');

    expect(await screen.findByText('Places here')).toBeOnTheScreen();
  });

  it('returns to the university when the location is denied', async () => {
    const { seeker } = await createCityWithListings({});
    await renderApp(seeker);
    await pressButton('Map');
    await fireEvent(await screen.findByLabelText('Map of places'), 'regionChange', DISTANT_REGION);
    await screen.findByText('No places in this area');

    await pressButton('Show my location');

    expect(await screen.findByText('1 place in view')).toBeOnTheScreen();
  });

  it("moves to the user's location when it is granted", async () => {
    const { seeker } = await createCityWithListings({});
    const services = await renderApp(seeker);
    services.location.getCurrentCoordinate.mockResolvedValue({ latitude: 0, longitude: 0 });
    await pressButton('Map');
    await screen.findByText('1 place in view');

    await pressButton('Show my location');

    expect(await screen.findByText('No places in this area')).toBeOnTheScreen();
  });
});
