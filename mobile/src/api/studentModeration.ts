import {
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
  createQueueOptions,
  fetchOldestItem,
  sendDecision,
  type Decision,
} from './moderation';
import { flattenPages } from './paging';
import type { Schema } from './types';

type StudentItem = Schema<'StudentVerificationItem'>;

const queueOptions = createQueueOptions<StudentItem>('studentQueue', (cursor) =>
  callApi((client) =>
    client.GET('/moderation/verifications/students', { params: { query: { cursor } } }),
  ),
);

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

async function findNextItemId(queryClient: QueryClient): Promise<string | null> {
  return (await fetchOldestItem(queryClient, queueOptions))?.id ?? null;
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
