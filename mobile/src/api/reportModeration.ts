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
import { listingKeys } from './listings';
import { confidentialQueryOptions, createQueueOptions, fetchOldestItem } from './moderation';
import { cursorPaging, flattenPages } from './paging';
import type { Schema } from './types';

type ReportCase = Schema<'ReportCase'>;

const suspensionsKey = ['moderation', 'suspensions'];

const queueOptions = createQueueOptions<ReportCase>('reportQueue', (cursor) =>
  callApi((client) => client.GET('/moderation/reports', { params: { query: { cursor } } })),
);

export function useReportQueue(): UseInfiniteQueryResult<ReportCase[]> {
  return useInfiniteQuery({ ...queueOptions, select: flattenPages });
}

export function useReportCase(id: string): UseQueryResult<Schema<'ReportCaseDetail'>> {
  return useQuery({
    ...confidentialQueryOptions,
    queryKey: ['moderation', 'reportCase', id],
    queryFn: () =>
      callApi((client) => client.GET('/moderation/reports/{id}', { params: { path: { id } } })),
    // A report that arrived unnoticed would count as seen.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
}

async function findNextCaseId(queryClient: QueryClient): Promise<string | null> {
  return (await fetchOldestItem(queryClient, queueOptions))?.id ?? null;
}

export type ResolveMutation = UseMutationResult<
  string | null,
  Error,
  Schema<'ResolveReportRequest'>
>;

/** Resolves to the id of the next case, or null when the queue is empty. */
export function useResolveCase(id: string): ResolveMutation {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => {
      await callApi((client) =>
        client.POST('/moderation/reports/{id}/resolve', { params: { path: { id } }, body }),
      );
      void queryClient.invalidateQueries({ queryKey: listingKeys.all });
      return findNextCaseId(queryClient);
    },
    meta: { handlesError: true },
  });
}

export function useNextCase(): UseMutationResult<string | null, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: () => findNextCaseId(queryClient) });
}

export function useSuspensions(): UseInfiniteQueryResult<Schema<'Suspension'>[]> {
  return useInfiniteQuery({
    ...cursorPaging,
    ...confidentialQueryOptions,
    queryKey: suspensionsKey,
    queryFn: ({ pageParam: cursor }) =>
      callApi((client) => client.GET('/moderation/suspensions', { params: { query: { cursor } } })),
    select: flattenPages,
  });
}

export function useLiftSuspension(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId) =>
      callApi((client) =>
        client.DELETE('/moderation/suspensions/{userId}', { params: { path: { userId } } }),
      ),
    onSettled: () => queryClient.invalidateQueries({ queryKey: suspensionsKey }),
  });
}

export function useDecisionLog(): UseInfiniteQueryResult<Schema<'LoggedDecision'>[]> {
  return useInfiniteQuery({
    ...cursorPaging,
    ...confidentialQueryOptions,
    queryKey: ['moderation', 'decisions'],
    queryFn: ({ pageParam: cursor }) =>
      callApi((client) => client.GET('/moderation/decisions', { params: { query: { cursor } } })),
    select: flattenPages,
  });
}
