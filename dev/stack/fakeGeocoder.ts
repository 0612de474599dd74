// Answers Nominatim's search API (nominatim.org/release-docs/latest/api/Search) without map data.
// It knows some streets of Aachen, and puts any other street at a repeatable point near its city.

import { hash } from 'node:crypto';

import { Hono } from 'hono';

import { AACHEN_STREETS } from './aachenStreets.ts';
import { queryDatabase } from './database.ts';

/** An address that contains one of these words has no result, or makes the request fail. */
const NO_RESULT_PATTERN = /nowhere/i;
const OUTAGE_PATTERN = /outage/i;

const MAX_OFFSET_DEGREES = 0.012;

interface Point {
  lat: number;
  lng: number;
}

interface City extends Point {
  name: string;
  country: string;
}

/** Finds the city that is named last in `address`. */
async function findCity(databaseUrl: string, address: string): Promise<City | undefined> {
  const [city] = await queryDatabase<City>(
    databaseUrl,
    `SELECT name, country, lat, lng FROM cities WHERE strpos(lower($1), lower(name)) > 0
     ORDER BY strpos(reverse(lower($1)), reverse(lower(name))), length(name) DESC LIMIT 1`,
    [address],
  );
  return city;
}

function locateStreet(road: string, city: City): Point {
  const knownStreets: Record<string, Point> = city.name === 'Aachen' ? AACHEN_STREETS : {};
  const digest = hash('sha256', road.toLowerCase(), 'buffer');
  return (
    knownStreets[road] ?? {
      lat: city.lat + (digest.readInt8(0) / 128) * MAX_OFFSET_DEGREES,
      lng: city.lng + (digest.readInt8(1) / 128) * MAX_OFFSET_DEGREES,
    }
  );
}

function buildResult(street: string, city: City): object {
  const houseNumber = /\b\d+[a-z]?\b/i.exec(street)?.[0];
  const road = street.replace(houseNumber ?? '', '').trim();
  const { lat, lng } = locateStreet(road, city);
  const id = hash('sha256', `${street}, ${city.name}`, 'buffer').readUInt32BE();
  return {
    place_id: id,
    osm_type: houseNumber ? 'node' : 'way',
    osm_id: id,
    lat: lat.toFixed(7),
    lon: lng.toFixed(7),
    category: houseNumber ? 'place' : 'highway',
    type: houseNumber ? 'house' : 'residential',
    place_rank: houseNumber ? 30 : 26,
    display_name: [houseNumber, road, city.name].filter(Boolean).join(', '),
    address: {
      house_number: houseNumber,
      road,
      city: city.name,
      country_code: city.country.toLowerCase(),
    },
  };
}

export function createFakeGeocoder(databaseUrl: string): Hono {
  return new Hono().get('/search', async (context) => {
    const query = context.req.query();
    const address = query.q ?? `${query.street}, ${query.city}`;
    if (OUTAGE_PATTERN.test(address)) {
      return context.text('Service Unavailable', 503);
    }
    const [street] = address.split(',');
    const city = await findCity(databaseUrl, address);
    const hasResult = street && city && !NO_RESULT_PATTERN.test(address);
    return context.json(hasResult ? [buildResult(street, city)] : []);
  });
}
