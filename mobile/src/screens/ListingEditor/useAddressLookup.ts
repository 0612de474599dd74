import { useEffect, useEffectEvent, useState } from 'react';

import { hasErrorCode } from '../../api/errors';
import { useGeocoding } from '../../api/geocoding';
import type { Schema } from '../../api/types';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { Pin } from './listingForm';

/** Geocoding has a rate limit, so it waits for a longer pause than a search does. */
const DEBOUNCE_DELAY_MS = 700;
const MIN_QUERY_LENGTH = 3;

export interface AddressLookup {
  status: 'idle' | 'searching' | 'found' | 'notFound' | 'unavailable' | 'rateLimited';
  results: Schema<'GeocodedAddress'>[];
  /** Call it when the address or the city changes. */
  start: () => void;
  /** Call it when the lister places the pin, so that a late result cannot move it. */
  stop: () => void;
}

interface LookupOptions {
  cityId: string | undefined;
  address: string;
  hasPin: boolean;
  onFind: (pin: Pin) => void;
}

export function toPin({ lat, lng, placeRef }: Schema<'GeocodedAddress'>): Pin {
  return { latitude: lat, longitude: lng, placeRef };
}

/** Geocodes the address while it is typed, and passes the best result to `onFind`. */
export function useAddressLookup({
  cityId,
  address,
  hasPin,
  onFind,
}: LookupOptions): AddressLookup {
  const [isActive, setIsActive] = useState(!hasPin);
  const query = address.trim();
  const isTyping = useDebouncedValue(query, DEBOUNCE_DELAY_MS) !== query;
  const canSearch = isActive && cityId !== undefined && query.length >= MIN_QUERY_LENGTH;
  const { data, error } = useGeocoding(canSearch && !isTyping ? { cityId, query } : null);
  const results = data?.items ?? [];
  const [bestResult] = results;

  const reportResult = useEffectEvent((result: Schema<'GeocodedAddress'>) => onFind(toPin(result)));
  useEffect(() => {
    if (bestResult) {
      reportResult(bestResult);
    }
  }, [bestResult]);

  function getStatus(): AddressLookup['status'] {
    if (!canSearch) {
      return 'idle';
    }
    if (hasErrorCode(error, 'rate_limited')) {
      return 'rateLimited';
    }
    if (error || data?.isAvailable === false) {
      return 'unavailable';
    }
    if (!data) {
      return 'searching';
    }
    return bestResult ? 'found' : 'notFound';
  }

  return {
    status: getStatus(),
    results,
    start: () => setIsActive(true),
    stop: () => setIsActive(false),
  };
}
