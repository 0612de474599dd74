import type { Schema } from '../../api/types';
import { calculateLabelSpan, layOutMarkers } from './markerLayout';

const LABEL_SPAN = { lat: 1, lng: 1 };

function createPin(lat: number, lng: number): Schema<'ListingPin'> {
  return { id: `${lat},${lng}`, lat, lng, priceMonthly: 42_000, currency: 'EUR', verified: true };
}

describe('layOutMarkers', () => {
  it('keeps pins that do not overlap', () => {
    const pins = [createPin(0, 0), createPin(1, 0), createPin(0, 2)];

    const groups = layOutMarkers({ pins, clusters: [] }, LABEL_SPAN, null);

    expect(groups.map((group) => group.pin)).toEqual(pins);
  });

  it('merges overlapping pins into a cluster whose bounds contain both', () => {
    const pins = [createPin(0, 0), createPin(0.5, -1)];

    const groups = layOutMarkers({ pins, clusters: [] }, LABEL_SPAN, null);

    expect(groups).toEqual([
      { lat: 0, lng: 0, count: 2, bounds: { south: 0, north: 0.5, west: -1, east: 0 } },
    ]);
  });

  it('adds an overlapping pin to the count of a cluster', () => {
    const cluster = { lat: 0, lng: 0, count: 3, bounds: { south: 0, north: 0, west: 0, east: 0 } };
    const map = { pins: [createPin(0.5, 0)], clusters: [cluster] };

    expect(layOutMarkers(map, LABEL_SPAN, null)).toMatchObject([{ count: 4 }]);
  });

  it('needs less space between two clusters than between two prices', () => {
    const bounds = { south: 0, north: 0, west: 0, east: 0 };
    const clusters = [0, 1].map((lng) => ({ lat: 0, lng, count: 2, bounds }));

    expect(layOutMarkers({ pins: [], clusters }, LABEL_SPAN, null)).toEqual(clusters);
  });

  it('moves a pin off the landmark, to the side that it lies on', () => {
    const map = { pins: [createPin(-0.2, 0)], clusters: [] };

    expect(layOutMarkers(map, LABEL_SPAN, { lat: 0, lng: 0 })).toMatchObject([{ lat: -1, lng: 0 }]);
  });
});

describe('calculateLabelSpan', () => {
  it('halves the latitude span at 60 degrees north', () => {
    const region = { latitude: 0, longitude: 0, latitudeDelta: 1, longitudeDelta: 1 };

    const equatorSpan = calculateLabelSpan(region, 400);
    const northernSpan = calculateLabelSpan({ ...region, latitude: 60 }, 400);

    expect(northernSpan.lat).toBeCloseTo(equatorSpan.lat / 2);
  });
});
