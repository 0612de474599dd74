import {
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

import { callApi } from './client';
import { listingKeys } from './listings';
import {
  confidentialQueryOptions,
  createQueueOptions,
  moderationCountsKey,
  sendDecision,
  type Decision,
} from './moderation';
import { flattenPages, type Page } from './paging';
import type { Schema } from './types';

type VerificationItem = Schema<'VerificationItem'>;
type Queue = InfiniteData<Page<VerificationItem>>;

const queueOptions = createQueueOptions<VerificationItem>('listingQueue', (cursor) =>
  callApi((client) => client.GET('/moderation/verifications', { params: { query: { cursor } } })),
);
const { queryKey } = queueOptions;

export function useListingQueue(): UseInfiniteQueryResult<VerificationItem[]> {
  return useInfiniteQuery({ ...queueOptions, select: flattenPages });
}

function getCachedItems(queryClient: QueryClient): VerificationItem[] {
  const queue = queryClient.getQueryData<Queue>(queryKey);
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
  await queryClient.invalidateQueries({ queryKey });
  return getCachedItems(queryClient);
}

/** Takes the item out of the loaded pages, so that a decision need not reload a long queue. */
async function advanceQueue(queryClient: QueryClient, id: string): Promise<string | null> {
  const items = getCachedItems(queryClient);
  const followingItem = items[items.findIndex((item) => item.id === id) + 1];
  queryClient.setQueryData<Queue>(
    queryKey,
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

/** Resolves to the id of the next item, or null when the queue is empty. */
export function useListingDecision(id: string): UseMutationResult<string | null, Error, Decision> {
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
