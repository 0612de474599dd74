import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { toSearchParameters, type SearchFilters } from '../utils/searchFilters';
import { callApi } from './client';
import { listingKeys } from './listings';
import type { Schema } from './types';

type SavedSearch = Schema<'SavedSearch'>;

/** Under `listingKeys.all`, because whatever changes the results also changes the new matches. */
const savedSearchesKey = [...listingKeys.all, 'savedSearches'];

export const savedSearchesQuery = {
  queryKey: savedSearchesKey,
  queryFn: async (): Promise<SavedSearch[]> =>
    (await callApi((client) => client.GET('/saved-searches'))).items,
};

export function useSavedSearches(): UseQueryResult<SavedSearch[]> {
  return useQuery({ ...savedSearchesQuery, refetchOnMount: 'always' });
}

function writeSearch(queryClient: QueryClient, id: string, fields: Partial<SavedSearch>): void {
  queryClient.setQueryData<SavedSearch[]>(savedSearchesKey, (searches) =>
    searches?.map((search) => (search.id === id ? { ...search, ...fields } : search)),
  );
}

export function useCreateSavedSearch(): UseMutationResult<unknown, Error, SearchFilters> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (filters) =>
      callApi((client) => client.POST('/saved-searches', { body: toSearchParameters(filters) })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: savedSearchesKey }),
  });
}

type AlertChange = Pick<SavedSearch, 'id' | 'isAlertEnabled'>;

/** Moves the switch at once, and takes it back if the request fails. */
export function useSetAlertEnabled(): UseMutationResult<unknown, Error, AlertChange> {
  const queryClient = useQueryClient();
  return useMutation({
    // One scope sends quick taps in order.
    scope: { id: 'savedSearches' },
    mutationFn: ({ id, ...body }) =>
      callApi((client) => client.PATCH('/saved-searches/{id}', { params: { path: { id } }, body })),
    onMutate: async ({ id, isAlertEnabled }) => {
      await queryClient.cancelQueries({ queryKey: savedSearchesKey });
      writeSearch(queryClient, id, { isAlertEnabled });
    },
    onError: (_error, { id, isAlertEnabled }) =>
      writeSearch(queryClient, id, { isAlertEnabled: !isAlertEnabled }),
  });
}

export function useDeleteSavedSearch(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) =>
      callApi((client) => client.DELETE('/saved-searches/{id}', { params: { path: { id } } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: savedSearchesKey }),
  });
}

export function useMarkSearchSeen(): UseMutationResult<unknown, Error, SavedSearch> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, newListingIds: listingIds }) =>
      callApi((client) =>
        client.POST('/saved-searches/{id}/seen', {
          params: { path: { id } },
          body: { listingIds },
        }),
      ),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: savedSearchesKey }),
    // After a failure the matches stay new, which needs no message.
    meta: { handlesError: true },
  });
}
