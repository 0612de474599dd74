import type { Schema } from '../../api/types';
import type { MapRegion } from '../../services/map';

/** The space that a round `MapLabel` needs, in points. Its padding may be covered, its text not. */
const LABEL_SIZE = 29;
/** How many times wider than a round label a price is. */
const PRICE_WIDTH_FACTOR = 1.8;

interface Position {
  lat: number;
  lng: number;
}

interface Marker extends Position {
  /** Set if the marker shows the price of a single listing. */
  pin?: Schema<'ListingPin'>;
}

/** A marker with the number and the bounds of the listings that it stands for. */
export type MarkerGroup = Marker & Schema<'ListingCluster'>;

/** Returns the degrees that a round label covers when `region` is shown `mapWidth` points wide. */
export function calculateLabelSpan(region: MapRegion, mapWidth: number): Position {
  const longitudePerPoint = region.longitudeDelta / mapWidth;
  const latitudePerPoint = longitudePerPoint * Math.cos((region.latitude * Math.PI) / 180);
  return { lat: LABEL_SIZE * latitudePerPoint, lng: LABEL_SIZE * longitudePerPoint };
}

/**
 * Returns markers that cover neither each other nor `landmark`. The server groups by grid cell,
 * so the markers of adjacent cells can overlap.
 */
export function layOutMarkers(
  { pins, clusters }: Schema<'ListingMap'>,
  labelSpan: Position,
  landmark: Position | null,
): MarkerGroup[] {
  const groups: MarkerGroup[] = [];
  for (const item of [...clusters, ...pins.map(toGroup)]) {
    const group = landmark ? moveOffLandmark(item, landmark, labelSpan) : item;
    const index = groups.findIndex((other) => isOverlapping(group, other, labelSpan));
    const overlappedGroup = groups[index];
    if (overlappedGroup) {
      groups[index] = mergeGroups(overlappedGroup, group);
    } else {
      groups.push(group);
    }
  }
  return groups;
}

function toGroup(pin: Schema<'ListingPin'>): MarkerGroup {
  const { lat, lng } = pin;
  return { lat, lng, count: 1, bounds: { south: lat, north: lat, west: lng, east: lng }, pin };
}

function getWidthFactor(marker: Marker): number {
  return marker.pin ? PRICE_WIDTH_FACTOR : 1;
}

function isOverlapping(first: Marker, second: Marker, labelSpan: Position): boolean {
  const meanWidthFactor = (getWidthFactor(first) + getWidthFactor(second)) / 2;
  return (
    Math.abs(first.lat - second.lat) < labelSpan.lat &&
    Math.abs(first.lng - second.lng) < labelSpan.lng * meanWidthFactor
  );
}

function moveOffLandmark(group: MarkerGroup, landmark: Position, labelSpan: Position): MarkerGroup {
  if (!isOverlapping(group, landmark, labelSpan)) {
    return group;
  }
  const direction = group.lat < landmark.lat ? -1 : 1;
  return { ...group, lat: landmark.lat + direction * labelSpan.lat };
}

/** Keeps the position of `first`, which is known to overlap no other marker. */
function mergeGroups(first: MarkerGroup, second: MarkerGroup): MarkerGroup {
  return {
    lat: first.lat,
    lng: first.lng,
    count: first.count + second.count,
    bounds: {
      south: Math.min(first.bounds.south, second.bounds.south),
      north: Math.max(first.bounds.north, second.bounds.north),
      west: Math.min(first.bounds.west, second.bounds.west),
      east: Math.max(first.bounds.east, second.bounds.east),
    },
  };
}
