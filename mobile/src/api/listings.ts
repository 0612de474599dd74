import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { SearchParameters } from '../utils/searchFilters';
import { callApi } from './client';
import { cursorPaging, flattenPages } from './paging';
import type { QueryParameters, Schema } from './types';

/** Invalidate `all` after any change to a listing. */
export const listingKeys = {
  all: ['listings'],
  /** Every paged list of `ListingCard`. */
  cardLists: ['listings', 'cards'],
  saved: ['listings', 'cards', 'saved'],
  detail: (listingId: string): string[] => ['listings', 'detail', listingId],
};

export function useListingSearch(
  parameters: QueryParameters<'search_listings'>,
): UseInfiniteQueryResult<Schema<'ListingCard'>[]> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: [...listingKeys.cardLists, 'search', parameters],
    queryFn: ({ pageParam: cursor }) =>
      callApi((client) =>
        client.GET('/listings', { params: { query: { ...parameters, cursor } } }),
      ),
    select: flattenPages,
  });
}

/** Pass null to pause counting, such as while the filter form is invalid. */
export function useListingCount(parameters: SearchParameters | null): UseQueryResult<number> {
  return useQuery({
    queryKey: [...listingKeys.all, 'count', parameters],
    queryFn: () =>
      callApi((client) => client.GET('/listings/count', { params: { query: parameters ?? {} } })),
    select: ({ count }) => count,
    enabled: parameters !== null,
  });
}

/** Keeps the previous pins on the map until those for the new bounds arrive. */
export function useListingMap(
  parameters: QueryParameters<'get_listing_map'>,
): UseQueryResult<Schema<'ListingMap'>> {
  return useQuery({
    queryKey: [...listingKeys.all, 'map', parameters],
    queryFn: () =>
      callApi((client) => client.GET('/listings/map', { params: { query: parameters } })),
    placeholderData: keepPreviousData,
    meta: { isTransient: true },
  });
}

/** The distance is measured from `universityId`, or else from the user's own university. */
export function useListing(
  listingId: string,
  universityId?: string,
): UseQueryResult<Schema<'Listing'>> {
  return useQuery({
    queryKey: [...listingKeys.detail(listingId), universityId],
    queryFn: () =>
      callApi((client) =>
        client.GET('/listings/{id}', {
          params: { path: { id: listingId }, query: { universityId } },
        }),
      ),
    // A cached copy shows at once, but the place may have been rented since.
    staleTime: 0,
  });
}
