import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { findGapStart, mergeMessages } from '../chat/history';
import { callApi } from './client';
import { fetchAllPages, type Page } from './paging';
import type { QueryParameters, Schema } from './types';

type Message = Schema<'Message'>;

const MESSAGE_PAGE_SIZE = 30;

export const messageKeys = {
  all: ['messages'],
  history: (conversationId: string): string[] => ['messages', conversationId],
};

function fetchMessages(
  id: string,
  query: QueryParameters<'list_messages'>,
): Promise<Page<Message>> {
  return callApi((client) =>
    client.GET('/conversations/{id}/messages', { params: { path: { id }, query } }),
  );
}

/** Adds the latest messages, and any that are missing before them, to the cached history. */
export async function synchronizeHistory(
  queryClient: QueryClient,
  conversationId: string,
): Promise<Message[]> {
  // Reads the cache anew after each request, because the socket adds to it meanwhile.
  const mergeWithCache = (messages: Message[]): Message[] =>
    mergeMessages(queryClient.getQueryData(messageKeys.history(conversationId)), messages);

  const { items } = await fetchMessages(conversationId, { limit: MESSAGE_PAGE_SIZE });
  const history = mergeWithCache(items);
  const after = findGapStart(history);
  if (after === undefined) {
    return history;
  }
  const missed = await fetchAllPages((page) => fetchMessages(conversationId, { ...page, after }));
  return mergeWithCache([...items, ...missed]);
}

/** Returns the loaded messages, oldest first. */
export function useMessageHistory(conversationId: string): UseQueryResult<Message[]> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: messageKeys.history(conversationId),
    queryFn: () => synchronizeHistory(queryClient, conversationId),
    staleTime: 0,
    meta: { persistedTailLength: MESSAGE_PAGE_SIZE },
  });
}

/** Ignores the message if its conversation has never been opened. */
export function cacheMessage(queryClient: QueryClient, message: Message): void {
  const queryKey = messageKeys.history(message.conversationId);
  const query = queryClient.getQueryState<Message[]>(queryKey);
  if (!query) {
    return;
  }
  const history = mergeMessages(query.data, [message]);
  queryClient.setQueryData(queryKey, history);
  if (!query.data || findGapStart(history) !== undefined) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Loads the page before a sequence number. The numbers have no gaps, so a page is a range. */
export function useLoadOlderMessages(
  conversationId: string,
): UseMutationResult<void, Error, number> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (firstSequence) => {
      const limit = Math.min(MESSAGE_PAGE_SIZE, firstSequence - 1);
      const after = firstSequence - 1 - limit;
      const { items } = await fetchMessages(conversationId, { after, limit });
      queryClient.setQueryData<Message[]>(messageKeys.history(conversationId), (history) =>
        mergeMessages(history, items),
      );
    },
    // This is a read, so it waits for the connection instead of failing.
    networkMode: 'online',
    meta: { handlesError: true },
  });
}
