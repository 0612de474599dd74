import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '../services';
import { getSessionToken } from '../stores/session';
import { buildApiUrl, buildAuthorizationHeaders, callApi } from './client';
import { ConnectionError } from './errors';
import { listingKeys } from './listings';
import { cursorPaging, flattenPages, type Page } from './paging';
import type { Schema } from './types';

type VerificationItem = Schema<'VerificationItem'>;
type Queue = InfiniteData<Page<VerificationItem>>;

export const moderationCountsKey = ['moderation', 'counts'];
const queueKey = ['moderation', 'listingQueue'];

/** Items hold addresses, names and messages, which must not be stored on the moderator's phone. */
export const confidentialQueryOptions = { gcTime: 0, meta: { isTransient: true } };

const queueOptions = infiniteQueryOptions({
  ...cursorPaging,
  queryKey: queueKey,
  queryFn: ({ pageParam: cursor, client: queryClient }): Promise<Page<VerificationItem>> => {
    if (!cursor) {
      void queryClient.invalidateQueries({ queryKey: moderationCountsKey });
    }
    return callApi((client) =>
      client.GET('/moderation/verifications', { params: { query: { cursor } } }),
    );
  },
  ...confidentialQueryOptions,
});

export function useModerationCounts(): UseQueryResult<Schema<'ModerationCounts'>> {
  return useQuery({
    queryKey: moderationCountsKey,
    queryFn: () => callApi((client) => client.GET('/moderation/counts')),
    staleTime: 0,
  });
}

export function useListingQueue(): UseInfiniteQueryResult<VerificationItem[]> {
  return useInfiniteQuery({ ...queueOptions, select: flattenPages });
}

function getCachedItems(queryClient: QueryClient): VerificationItem[] {
  const queue = queryClient.getQueryData<Queue>(queueKey);
  return queue ? flattenPages(queue) : [];
}

/** Shows the queue's copy at once, and fails with `verification_outdated` if that is out of date. */
export function useVerification(id: string): UseQueryResult<VerificationItem> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['moderation', 'verification', id],
    queryFn: () =>
      callApi((client) =>
        client.GET('/moderation/verifications/{id}', { params: { path: { id } } }),
      ),
    placeholderData: () => getCachedItems(queryClient).find((item) => item.id === id),
    ...confidentialQueryOptions,
  });
}

async function reloadItems(queryClient: QueryClient): Promise<VerificationItem[]> {
  await queryClient.invalidateQueries({ queryKey: queueKey });
  return getCachedItems(queryClient);
}

/** Takes the item out of the loaded pages, so that a decision need not reload a long queue. */
async function advanceQueue(queryClient: QueryClient, id: string): Promise<string | null> {
  const items = getCachedItems(queryClient);
  const followingItem = items[items.findIndex((item) => item.id === id) + 1];
  queryClient.setQueryData<Queue>(
    queueKey,
    (queue) =>
      queue && {
        ...queue,
        pages: queue.pages.map((page) => ({
          ...page,
          items: page.items.filter((item) => item.id !== id),
        })),
      },
  );
  void queryClient.invalidateQueries({ queryKey: moderationCountsKey });
  return (followingItem ?? (await reloadItems(queryClient))[0])?.id ?? null;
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

/** Resolves to the id of the next item, or null when the queue is empty. */
export function useDecision(id: string): UseMutationResult<string | null, Error, Decision> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (decision) => {
      await sendDecision(id, decision);
      void queryClient.invalidateQueries({ queryKey: listingKeys.all });
      return advanceQueue(queryClient, id);
    },
    meta: { handlesError: true },
  });
}

/** Resolves to the id of the item that superseded the outdated item `id`, or else of the next. */
export function useSkipOutdatedItem(id: string): UseMutationResult<string | null, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      const subjectId = getCachedItems(queryClient).find((item) => item.id === id)?.subjectId;
      const items = flattenPages(
        await queryClient.fetchInfiniteQuery({ ...queueOptions, staleTime: 0 }),
      );
      return (items.find((item) => item.subjectId === subjectId) ?? items[0])?.id ?? null;
    },
  });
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
