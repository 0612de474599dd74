import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { callApi } from './client';
import { conversationKeys } from './conversations';
import { cursorPaging, flattenPages, type Page } from './paging';
import { roommateKeys } from './roommates';
import type { Schema } from './types';

type Match = Schema<'Match'>;
type EndedMatch = Schema<'EndedMatch'>;

export function useMatches(): UseInfiniteQueryResult<Match[]> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: [...roommateKeys.matches, 'active'],
    queryFn: ({ pageParam: cursor }): Promise<Page<Match>> =>
      callApi((client) => client.GET('/matches', { params: { query: { cursor } } })),
    select: flattenPages,
  });
}

export function useEndedMatches(): UseInfiniteQueryResult<EndedMatch[]> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: [...roommateKeys.matches, 'ended'],
    queryFn: ({ pageParam: cursor }): Promise<Page<EndedMatch>> =>
      callApi((client) => client.GET('/matches/ended', { params: { query: { cursor } } })),
    select: flattenPages,
  });
}

export function useMatchCount(): UseQueryResult<number> {
  return useQuery({
    queryKey: [...roommateKeys.matches, 'count'],
    queryFn: async () => (await callApi((client) => client.GET('/matches/count'))).count,
  });
}

/** The matches whose sheet the user has not been shown on any phone. */
export function useUnseenMatches(): UseQueryResult<Match[]> {
  return useQuery({
    queryKey: [...roommateKeys.matches, 'unseen'],
    queryFn: async () => {
      const params = { query: { unseen: true } };
      return (await callApi((client) => client.GET('/matches', { params }))).items;
    },
    meta: { isTransient: true },
  });
}

export function useMarkMatchSeen(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) =>
      callApi((client) => client.POST('/matches/{id}/seen', { params: { path: { id } } })),
    // After a failure the sheet shows once more at the next start, which needs no message.
    meta: { handlesError: true },
  });
}

export function useUnmatch(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) =>
      callApi((client) => client.DELETE('/matches/{id}', { params: { path: { id } } })),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: conversationKeys.all });
      void queryClient.invalidateQueries({ queryKey: roommateKeys.matches });
    },
  });
}
