import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { callApi } from './client';
import {
  confidentialQueryOptions,
  moderationCountsKey,
  sendDecision,
  type Decision,
} from './moderation';
import { cursorPaging, flattenPages, type Page } from './paging';
import type { Schema } from './types';

type StudentItem = Schema<'StudentVerificationItem'>;

const queueOptions = infiniteQueryOptions({
  ...cursorPaging,
  ...confidentialQueryOptions,
  queryKey: ['moderation', 'studentQueue'],
  queryFn: ({ pageParam: cursor, client: queryClient }): Promise<Page<StudentItem>> => {
    void queryClient.invalidateQueries({ queryKey: moderationCountsKey });
    return callApi((client) =>
      client.GET('/moderation/verifications/students', { params: { query: { cursor } } }),
    );
  },
});

export function useStudentQueue(): UseInfiniteQueryResult<StudentItem[]> {
  return useInfiniteQuery({ ...queueOptions, select: flattenPages });
}

export function useStudentItem(id: string): UseQueryResult<StudentItem> {
  return useQuery({
    ...confidentialQueryOptions,
    queryKey: ['moderation', 'studentItem', id],
    queryFn: () =>
      callApi((client) =>
        client.GET('/moderation/verifications/students/{id}', { params: { path: { id } } }),
      ),
  });
}

/** Reloads the queue's first page, and resolves to its oldest item, or null if it is empty. */
async function findNextItemId(queryClient: QueryClient): Promise<string | null> {
  const queue = await queryClient.fetchInfiniteQuery({ ...queueOptions, pages: 1, staleTime: 0 });
  return flattenPages(queue)[0]?.id ?? null;
}

export function useStudentDecision(id: string): UseMutationResult<string | null, Error, Decision> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (decision) => {
      await sendDecision(id, decision);
      return findNextItemId(queryClient);
    },
    meta: { handlesError: true },
  });
}

export function useNextStudentItem(): UseMutationResult<string | null, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: () => findNextItemId(queryClient) });
}
