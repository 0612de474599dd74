import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { getText } from '../locales';
import { showToast } from '../stores/toast';
import { getMemberName } from '../utils/chatText';
import { callApi } from './client';
import { cursorPaging, flattenPages } from './paging';
import type { Schema } from './types';

type PublicUser = Schema<'PublicUser'>;

export function useSendReport(): UseMutationResult<unknown, Error, Schema<'ReportRequest'>> {
  return useMutation({
    mutationFn: (body) => callApi((client) => client.POST('/reports', { body })),
    meta: { handlesError: true },
  });
}

export function useBlockedUsers(): UseInfiniteQueryResult<Schema<'BlockedUser'>[]> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: ['blocks'],
    queryFn: ({ pageParam: cursor }) =>
      callApi((client) => client.GET('/blocks', { params: { query: { cursor } } })),
    select: flattenPages,
  });
}

// A block changes listings, the deck, matches and chats, so both hooks invalidate every query.
// They show the toast themselves, because the row that called them may be gone by then.

export function useBlockUser(): UseMutationResult<unknown, Error, PublicUser> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id: userId }) =>
      callApi((client) => client.PUT('/blocks/{userId}', { params: { path: { userId } } })),
    onSuccess: (_, user) => {
      showToast({ message: getText('block.done', { name: getMemberName(user) }) });
      void queryClient.invalidateQueries();
    },
  });
}

export function useUnblockUser(): UseMutationResult<unknown, Error, PublicUser> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id: userId }) =>
      callApi((client) => client.DELETE('/blocks/{userId}', { params: { path: { userId } } })),
    onSuccess: (_, user) => {
      showToast({ message: getText('block.unblock.done', { name: getMemberName(user) }) });
      return queryClient.invalidateQueries();
    },
  });
}
