import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { callApi } from './client';
import { listingKeys } from './listings';
import { cursorPaging, flattenPages, type Page } from './paging';
import type { Schema } from './types';

export function useSavedListings(): UseInfiniteQueryResult<Schema<'ListingCard'>[]> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: listingKeys.saved,
    queryFn: ({ pageParam: cursor }) =>
      callApi((client) => client.GET('/saved-listings', { params: { query: { cursor } } })),
    select: flattenPages,
  });
}

interface SavedChange {
  listingId: string;
  isSaved: boolean;
}

/** Shows the change everywhere at once, and takes it back if the request fails. */
export function useSetListingSaved(): UseMutationResult<unknown, Error, SavedChange> {
  const queryClient = useQueryClient();
  return useMutation({
    // One scope sends quick taps in order.
    scope: { id: 'savedListings' },
    mutationFn: ({ listingId, isSaved }) => {
      const options = { params: { path: { id: listingId } } };
      return callApi((client) =>
        isSaved
          ? client.PUT('/saved-listings/{id}', options)
          : client.DELETE('/saved-listings/{id}', options),
      );
    },
    onMutate: (change) => writeSavedFlag(queryClient, change),
    onError: (_error, change) =>
      writeSavedFlag(queryClient, { ...change, isSaved: !change.isSaved }),
    // An open list keeps the card until the user leaves, so that a mistaken tap can be undone.
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: listingKeys.saved, refetchType: 'none' }),
  });
}

function writeSavedFlag(queryClient: QueryClient, { listingId, isSaved }: SavedChange): void {
  queryClient.setQueriesData<Schema<'Listing'>>(
    { queryKey: listingKeys.detail(listingId) },
    (listing) => listing && { ...listing, saved: isSaved },
  );
  const lists = queryClient.getQueriesData<InfiniteData<Page<Schema<'ListingCard'>>>>({
    queryKey: listingKeys.cardLists,
  });
  for (const [queryKey, list] of lists) {
    const pages = list?.pages.map((page) => ({
      ...page,
      items: page.items.map((card) => (card.id === listingId ? { ...card, saved: isSaved } : card)),
    }));
    // Without the old timestamp, a list would count as freshly fetched.
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
    queryClient.setQueryData(queryKey, list && { ...list, pages }, { updatedAt });
  }
}
