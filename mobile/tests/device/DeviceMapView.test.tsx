import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';

import { DeviceMapView } from '../../src/services/device/DeviceMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return createElement(View, props);
  }
  return { __esModule: true, default: MapView, Marker: View, Circle: View };
});

const AACHEN = { latitude: 50.78, longitude: 6.08, latitudeDelta: 0.04, longitudeDelta: 0.04 };
const COLOGNE = { ...AACHEN, latitude: 50.94, longitude: 6.96 };

async function renderMap(props) {
  await render(
    <DeviceMapView accessibilityLabel="Map" initialRegion={AACHEN} isInteractive {...props} />,
  );
  return screen.getByLabelText('Map');
}

it('reports the region once the map is ready', async () => {
  const onRegionChange = jest.fn();
  const map = await renderMap({ onRegionChange });

  await fireEvent(map, 'mapReady');

  expect(onRegionChange).toHaveBeenCalledWith(AACHEN);
});

it('reports the region after a movement', async () => {
  const onRegionChange = jest.fn();
  const map = await renderMap({ onRegionChange });
  await fireEvent(map, 'mapReady');

  await fireEvent(map, 'regionChangeComplete', COLOGNE, { isGesture: true });

  expect(onRegionChange).toHaveBeenLastCalledWith(COLOGNE);
});

it('keeps a region that the map reported before it was ready', async () => {
  const onRegionChange = jest.fn();
  const visibleRegion = { ...AACHEN, latitudeDelta: 0.07 };
  const map = await renderMap({ onRegionChange });
  await fireEvent(map, 'regionChangeComplete', visibleRegion);

  await fireEvent(map, 'mapReady');

  expect(onRegionChange).toHaveBeenLastCalledWith(visibleRegion);
});

it('defers a movement that is requested before the map is ready', async () => {
  const ref = createRef();
  const map = await renderMap({ ref });
  ref.current.moveToRegion(COLOGNE);

  await fireEvent(map, 'mapReady');

  expect(mockAnimateToRegion.mock.calls).toEqual([[COLOGNE, 0]]);
});

it("calls a marker's onPress", async () => {
  const onPress = jest.fn();
  const content = <Text>€420</Text>;
  await renderMap({
    markers: [{ id: '1', coordinate: AACHEN, accessibilityLabel: 'Room', content, onPress }],
  });

  await fireEvent.press(screen.getByRole('button', { name: 'Room' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
