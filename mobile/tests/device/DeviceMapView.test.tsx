import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';

import { DeviceMapView } from '../../src/services/device/DeviceMapView';
import { darkColors, lightColors, ThemeContext } from '../../src/theme';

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
const LIGHT_THEME = { colorScheme: 'light', colors: lightColors };
const DARK_THEME = { colorScheme: 'dark', colors: darkColors };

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

it('reports a deferred region instead of the initial one', async () => {
  const ref = createRef();
  const onRegionChange = jest.fn();
  const map = await renderMap({ ref, onRegionChange });
  ref.current.moveToRegion(COLOGNE);

  await fireEvent(map, 'mapReady');

  expect(onRegionChange.mock.calls).toEqual([[COLOGNE]]);
});

it('stays at the latest region when the colour scheme changes', async () => {
  const map = <DeviceMapView accessibilityLabel="Map" initialRegion={AACHEN} isInteractive />;
  await render(<ThemeContext value={LIGHT_THEME}>{map}</ThemeContext>);
  await fireEvent(screen.getByLabelText('Map'), 'regionChangeComplete', COLOGNE);

  await screen.rerender(<ThemeContext value={DARK_THEME}>{map}</ThemeContext>);

  expect(screen.getByLabelText('Map')).toHaveProp('initialRegion', COLOGNE);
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
