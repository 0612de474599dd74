import type { Coordinate, MapRegion } from '@semestead/mobile/src/services/map';

const EARTH_RADIUS_METERS = 6_378_137;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MIN_UNITS_PER_PIXEL = 0.3;
const MAX_UNITS_PER_PIXEL = 20_000;

/** In pixels or in Web Mercator units (metres at the equator). `y` grows southwards. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Camera {
  center: Point;
  unitsPerPixel: number;
}

export function projectCoordinate({ latitude, longitude }: Coordinate): Point {
  return {
    x: EARTH_RADIUS_METERS * longitude * RADIANS_PER_DEGREE,
    y: -EARTH_RADIUS_METERS * Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE)),
  };
}

function unprojectPoint({ x, y }: Point): Coordinate {
  return {
    latitude: Math.atan(Math.sinh(-y / EARTH_RADIUS_METERS)) / RADIANS_PER_DEGREE,
    longitude: x / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE,
  };
}

function getUnitsPerMeter(latitude: number): number {
  return 1 / Math.cos(latitude * RADIANS_PER_DEGREE);
}

/** Returns the closest camera that shows all of `region`, as the phones' maps do. */
export function fitCamera(region: MapRegion, size: Size): Camera {
  const unitsPerDegree = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;
  const width = region.longitudeDelta * unitsPerDegree;
  const height = region.latitudeDelta * unitsPerDegree * getUnitsPerMeter(region.latitude);
  return {
    center: projectCoordinate(region),
    unitsPerPixel: Math.max(width / size.width, height / size.height, MIN_UNITS_PER_PIXEL),
  };
}

export function getVisibleRegion({ center, unitsPerPixel }: Camera, size: Size): MapRegion {
  const halfWidth = (size.width / 2) * unitsPerPixel;
  const halfHeight = (size.height / 2) * unitsPerPixel;
  const northWest = unprojectPoint({ x: center.x - halfWidth, y: center.y - halfHeight });
  const southEast = unprojectPoint({ x: center.x + halfWidth, y: center.y + halfHeight });
  return {
    ...unprojectPoint(center),
    latitudeDelta: northWest.latitude - southEast.latitude,
    longitudeDelta: southEast.longitude - northWest.longitude,
  };
}

export function convertToPixels(point: Point, camera: Camera, size: Size): Point {
  return {
    x: size.width / 2 + (point.x - camera.center.x) / camera.unitsPerPixel,
    y: size.height / 2 + (point.y - camera.center.y) / camera.unitsPerPixel,
  };
}

export function convertMetersToPixels(meters: number, latitude: number, camera: Camera): number {
  return (meters * getUnitsPerMeter(latitude)) / camera.unitsPerPixel;
}

/** Moves the map's content by `offset` pixels. */
export function panCamera({ center, unitsPerPixel }: Camera, offset: Point): Camera {
  return {
    center: { x: center.x - offset.x * unitsPerPixel, y: center.y - offset.y * unitsPerPixel },
    unitsPerPixel,
  };
}

/** Magnifies by `factor` around the point that lies `anchor` pixels from the centre. */
export function zoomCamera(camera: Camera, factor: number, anchor: Point): Camera {
  const unitsPerPixel = Math.min(
    Math.max(camera.unitsPerPixel / factor, MIN_UNITS_PER_PIXEL),
    MAX_UNITS_PER_PIXEL,
  );
  const { center } = panCamera(camera, { x: -anchor.x, y: -anchor.y });
  return panCamera({ center, unitsPerPixel }, anchor);
}
