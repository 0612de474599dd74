import * as Location from 'expo-location';

import type { LocationService } from '../map';

const MAX_POSITION_AGE_MS = 5 * 60 * 1000;

async function readPosition(): Promise<Location.LocationObject> {
  // A new fix can take several seconds.
  const recentPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  return (
    recentPosition ?? Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
  );
}

export const deviceLocationService: LocationService = {
  async getCurrentCoordinate() {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) {
      return null;
    }
    // The read rejects when location services are switched off.
    const position = await readPosition().catch(() => null);
    return position && { latitude: position.coords.latitude, longitude: position.coords.longitude };
  },
};
