import type { Schema } from '../api/types';
import type { Coordinate, MapRegion } from '../services/map';

const METERS_PER_LATITUDE_DEGREE = 111_320;

export function toCoordinate({ lat, lng }: { lat: number; lng: number }): Coordinate {
  return { latitude: lat, longitude: lng };
}

/** Returns the region that is `spanMeters` high and wide around `center`. */
export function createRegion(center: Coordinate, spanMeters: number): MapRegion {
  const latitudeDelta = spanMeters / METERS_PER_LATITUDE_DEGREE;
  const longitudeDelta = latitudeDelta / Math.cos((center.latitude * Math.PI) / 180);
  return { ...center, latitudeDelta, longitudeDelta };
}

export function toBounds(region: MapRegion): Schema<'MapBounds'> {
  return {
    south: region.latitude - region.latitudeDelta / 2,
    north: region.latitude + region.latitudeDelta / 2,
    west: region.longitude - region.longitudeDelta / 2,
    east: region.longitude + region.longitudeDelta / 2,
  };
}

/** Returns a region that shows `bounds` with a margin, and is at least `minSpanMeters` across. */
export function fitBounds(bounds: Schema<'MapBounds'>, minSpanMeters: number): MapRegion {
  const center = {
    latitude: (bounds.south + bounds.north) / 2,
    longitude: (bounds.west + bounds.east) / 2,
  };
  const smallest = createRegion(center, minSpanMeters);
  return {
    ...center,
    latitudeDelta: Math.max((bounds.north - bounds.south) * 2, smallest.latitudeDelta),
    longitudeDelta: Math.max((bounds.east - bounds.west) * 2, smallest.longitudeDelta),
  };
}
