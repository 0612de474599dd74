import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { callApi } from './client';
import { restartQueries } from './queryClient';
import { roommateKeys } from './roommates';
import type { Schema } from './types';

/** Under `roommateKeys.matches`, because a shortlist ends with its match. */
export const shortlistsKey = [...roommateKeys.matches, 'shortlist'];

export function useShortlist(
  matchId: string,
  refetchOnMount: 'always' | false = false,
): UseQueryResult<Schema<'Shortlist'>> {
  return useQuery({
    queryKey: [...shortlistsKey, matchId],
    queryFn: () =>
      callApi((client) =>
        client.GET('/matches/{id}/shortlist', { params: { path: { id: matchId } } }),
      ),
    refetchOnMount,
  });
}

/** Stays pending until the shortlist has been fetched again. */
function useShortlistMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<unknown>,
): UseMutationResult<unknown, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    // One scope sends quick taps in order.
    scope: { id: 'shortlists' },
    mutationFn,
    onSuccess: () => restartQueries(queryClient, shortlistsKey),
  });
}

interface NewEntry {
  matchId: string;
  listingId: string;
}

export function useAddShortlistEntry(): UseMutationResult<unknown, Error, NewEntry> {
  return useShortlistMutation(({ matchId: id, ...body }: NewEntry) =>
    callApi((client) => client.POST('/matches/{id}/shortlist', { params: { path: { id } }, body })),
  );
}

export function useDeleteShortlistEntry(): UseMutationResult<unknown, Error, string> {
  return useShortlistMutation((id: string) =>
    callApi((client) => client.DELETE('/shortlist-entries/{id}', { params: { path: { id } } })),
  );
}

interface VoteChange {
  entryId: string;
  vote: Schema<'ShortlistVote'> | null;
}

export function useSetShortlistVote(): UseMutationResult<unknown, Error, VoteChange> {
  return useShortlistMutation(({ entryId: id, ...body }: VoteChange) =>
    callApi((client) =>
      client.PUT('/shortlist-entries/{id}/vote', { params: { path: { id } }, body }),
    ),
  );
}
