import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from './client';
import type { Schema } from './types';

const STALE_TIME_MS = 10 * 60_000;

export function usePriceRange(
  cityId: string | undefined,
  type: Schema<'ListingType'> | null,
): UseQueryResult<Schema<'PriceContext'>> {
  return useQuery({
    queryKey: ['priceRange', cityId, type],
    queryFn:
      cityId && type
        ? () =>
            callApi((client) =>
              client.GET('/listings/price-range', { params: { query: { cityId, type } } }),
            )
        : skipToken,
    staleTime: STALE_TIME_MS,
  });
}
