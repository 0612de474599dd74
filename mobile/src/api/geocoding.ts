import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from './client';
import type { Schema } from './types';

/** Does nothing while `body` is null. */
export function useGeocoding(
  body: Schema<'GeocodeRequest'> | null,
): UseQueryResult<Schema<'GeocodeResponse'>> {
  return useQuery({
    queryKey: ['geocoding', body],
    queryFn: body ? () => callApi((client) => client.POST('/geocode', { body })) : skipToken,
    // The lister can place the pin by hand, so a failure is reported at once, also when offline.
    networkMode: 'always',
    retry: false,
    refetchOnWindowFocus: false,
    gcTime: 0,
    meta: { isTransient: true },
  });
}
