import NetInfo from '@react-native-community/netinfo';
import * as Location from 'expo-location';
import { AppState } from 'react-native';

import { deviceLocationService } from '../../src/services/device/location';
import { createDeviceSystemService } from '../../src/services/device/system';

jest.mock('expo-location');

const API_URL = 'https://api.example';

describe('connectivity', () => {
  it("probes the server's health route", () => {
    createDeviceSystemService(API_URL);

    expect(NetInfo.configure).toHaveBeenLastCalledWith(
      expect.objectContaining({ reachabilityUrl: 'https://api.example/health' }),
    );
  });

  it.each([
    { isConnected: true, isInternetReachable: true, expected: true },
    { isConnected: true, isInternetReachable: null, expected: true },
    { isConnected: true, isInternetReachable: false, expected: false },
    { isConnected: false, isInternetReachable: null, expected: false },
  ])('connected $isConnected and reachable $isInternetReachable gives $expected', (state) => {
    const listener = jest.fn();
    createDeviceSystemService(API_URL).subscribeToConnectivity(listener);

    jest.mocked(NetInfo.addEventListener).mock.lastCall[0](state);

    expect(listener).toHaveBeenLastCalledWith(state.expected);
  });

  it('is read again when the app returns to the foreground', () => {
    createDeviceSystemService(API_URL).subscribeToConnectivity(jest.fn());

    jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');

    expect(NetInfo.refresh).toHaveBeenCalled();
  });
});

describe('foreground', () => {
  it.each([
    { state: 'background', expected: false },
    { state: 'inactive', expected: true },
    { state: 'active', expected: true },
  ])('the state $state gives $expected', ({ state, expected }) => {
    const listener = jest.fn();
    createDeviceSystemService(API_URL).subscribeToForeground(listener);

    jest.mocked(AppState.addEventListener).mock.lastCall[1](state);

    expect(listener).toHaveBeenLastCalledWith(expected);
  });
});

describe('location', () => {
  function mockPermission(granted: boolean) {
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted });
  }

  it('returns the coordinate when the permission is granted', async () => {
    const coordinate = { latitude: 50.78, longitude: 6.08 };
    mockPermission(true);
    jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords: coordinate });

    expect(await deviceLocationService.getCurrentCoordinate()).toEqual(coordinate);
  });

  it('returns null when the permission is denied', async () => {
    mockPermission(false);

    expect(await deviceLocationService.getCurrentCoordinate()).toBeNull();
  });

  it('returns null when location services are off', async () => {
    mockPermission(true);
    jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error('unavailable'));

    expect(await deviceLocationService.getCurrentCoordinate()).toBeNull();
  });
});
