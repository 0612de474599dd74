import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { callApi } from './client';
import { conversationKeys } from './conversations';
import { cursorPaging, flattenPages } from './paging';
import type { Schema } from './types';

/** The key is part of the chat overview, so every new message refreshes the list. */
export function useEnquiries(listingId: string): UseInfiniteQueryResult<Schema<'Enquiry'>[]> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: [...conversationKeys.overview, 'enquiries', listingId],
    queryFn: ({ pageParam }) =>
      callApi((client) =>
        client.GET('/listings/{id}/enquiries', {
          params: { path: { id: listingId }, query: { cursor: pageParam } },
        }),
      ),
    select: flattenPages,
  });
}
