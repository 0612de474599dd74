import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { callApi } from './client';
import { hasErrorCode } from './errors';
import { createQueueOptions, fetchOldestItem } from './moderation';
import { flattenPages } from './paging';
import type { Schema } from './types';

type UniversityRequest = Schema<'UniversityRequest'>;

export function useRequestUniversity(): UseMutationResult<
  unknown,
  Error,
  Schema<'NewUniversityRequest'>
> {
  return useMutation({
    mutationFn: (body) => callApi((client) => client.POST('/university-requests', { body })),
    meta: { handlesError: true },
  });
}

const queueOptions = createQueueOptions<UniversityRequest>('universityQueue', (cursor) =>
  callApi((client) =>
    client.GET('/moderation/university-requests', { params: { query: { cursor } } }),
  ),
);

export function useUniversityQueue(): UseInfiniteQueryResult<UniversityRequest[]> {
  return useInfiniteQuery({ ...queueOptions, select: flattenPages });
}

export type UniversityDecision =
  { verdict: 'add'; university: Schema<'NewUniversity'> } | { verdict: 'decline'; reason: string };

function sendUniversityDecision(id: string, decision: UniversityDecision): Promise<unknown> {
  const params = { path: { id } };
  if (decision.verdict === 'add') {
    const body = decision.university;
    return callApi((client) =>
      client.POST('/moderation/university-requests/{id}/add', { params, body }),
    );
  }
  const body = { reason: decision.reason };
  return callApi((client) =>
    client.POST('/moderation/university-requests/{id}/decline', { params, body }),
  );
}

/** Resolves to the next request, or null when the queue is empty. */
export function useUniversityDecision(
  id: string,
): UseMutationResult<UniversityRequest | null, Error, UniversityDecision> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (decision) => {
      await sendUniversityDecision(id, decision);
      return fetchOldestItem(queryClient, queueOptions);
    },
    onError: (error) => {
      if (hasErrorCode(error, 'not_found')) {
        void queryClient.invalidateQueries({ queryKey: queueOptions.queryKey });
      }
    },
    meta: { handlesError: true },
  });
}
