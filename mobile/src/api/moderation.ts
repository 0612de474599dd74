import {
  useMutation,
  useQuery,
  type QueryClient,
  type QueryFunction,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../services';
import { getSessionToken } from '../stores/session';
import { buildApiUrl, buildAuthorizationHeaders, callApi } from './client';
import { ConnectionError } from './errors';
import { cursorPaging, flattenPages, type Page } from './paging';
import type { Schema } from './types';

export const moderationCountsKey = ['moderation', 'counts'];

/** Items hold addresses, names and messages, which must not be stored on the moderator's phone. */
export const confidentialQueryOptions = { gcTime: 0, meta: { isTransient: true } };

type QueueOptions<Item> = typeof cursorPaging & {
  queryKey: string[];
  queryFn: QueryFunction<Page<Item>, string[], string | undefined>;
};

/** Each load of the queue's first page also refreshes the counts. */
export function createQueueOptions<Item>(
  queueName: string,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): QueueOptions<Item> {
  return {
    ...cursorPaging,
    ...confidentialQueryOptions,
    queryKey: ['moderation', queueName],
    queryFn: ({ pageParam: cursor, client: queryClient }) => {
      if (!cursor) {
        void queryClient.invalidateQueries({ queryKey: moderationCountsKey });
      }
      return fetchPage(cursor);
    },
  };
}

/** Reloads the queue's first page. Resolves to null if the queue is empty. */
export async function fetchOldestItem<Item>(
  queryClient: QueryClient,
  queueOptions: QueueOptions<Item>,
): Promise<Item | null> {
  const queue = await queryClient.fetchInfiniteQuery({ ...queueOptions, pages: 1, staleTime: 0 });
  return flattenPages(queue)[0] ?? null;
}

export function useModerationCounts(): UseQueryResult<Schema<'ModerationCounts'>> {
  return useQuery({
    queryKey: moderationCountsKey,
    queryFn: () => callApi((client) => client.GET('/moderation/counts')),
    staleTime: 0,
  });
}

export type Decision = { verdict: 'approve' } | { verdict: 'reject'; reason: string };

export function sendDecision(id: string, decision: Decision): Promise<unknown> {
  const params = { path: { id } };
  return callApi((client) =>
    decision.verdict === 'approve'
      ? client.POST('/moderation/verifications/{id}/approve', { params })
      : client.POST('/moderation/verifications/{id}/reject', {
          params,
          body: { reason: decision.reason },
        }),
  );
}

/** Downloads the PDF with the given media key and opens it in the system's viewer. */
export function usePdfPreview(): UseMutationResult<void, Error, string> {
  const { files } = useServices();
  return useMutation({
    mutationFn: (mediaKey) =>
      files
        .previewRemoteFile({
          url: buildApiUrl(`/media/${mediaKey}`),
          headers: buildAuthorizationHeaders(getSessionToken()),
          // One name for all, so that each proof overwrites the previous one on the phone.
          fileName: 'proof.pdf',
        })
        .catch((cause: unknown) => {
          throw new ConnectionError('unreachable', cause);
        }),
  });
}
