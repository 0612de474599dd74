import { useNavigation } from '@react-navigation/native';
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
import { cursorPaging, flattenPages, type Page } from './paging';
import type { Schema } from './types';

type Conversation = Schema<'Conversation'>;
type ConversationKind = Schema<'ConversationKind'>;

export const conversationKeys = {
  all: ['conversations'],
  /** The lists and the unread counts. */
  overview: ['conversations', 'overview'],
  lists: ['conversations', 'overview', 'list'],
  list: (kind?: ConversationKind): string[] => [...conversationKeys.lists, kind ?? 'all'],
  detail: (conversationId: string): string[] => ['conversations', 'detail', conversationId],
};

function fetchConversationPage(
  kind: ConversationKind | undefined,
  cursor: string | undefined,
): Promise<Page<Conversation>> {
  return callApi((client) => client.GET('/conversations', { params: { query: { kind, cursor } } }));
}

export function useConversations(
  kind: ConversationKind | undefined,
): UseInfiniteQueryResult<Conversation[]> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: conversationKeys.list(kind),
    queryFn: ({ pageParam }) => fetchConversationPage(kind, pageParam),
    select: flattenPages,
  });
}

/** Also fills the cache, so that Chats works offline before its first visit. */
export async function fetchConversationList(queryClient: QueryClient): Promise<Conversation[]> {
  const pages = await queryClient.fetchInfiniteQuery({
    ...cursorPaging,
    queryKey: conversationKeys.list(),
    queryFn: ({ pageParam }) => fetchConversationPage(undefined, pageParam),
  });
  return flattenPages(pages);
}

function findListedConversation(queryClient: QueryClient, id: string): Conversation | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Conversation>>>({ queryKey: conversationKeys.lists })
    .flatMap(([, pages]) => (pages ? flattenPages(pages) : []))
    .find((conversation) => conversation.id === id);
}

export function fetchConversation(id: string): Promise<Conversation> {
  return callApi((client) => client.GET('/conversations/{id}', { params: { path: { id } } }));
}

export function useConversation(id: string): UseQueryResult<Conversation> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: conversationKeys.detail(id),
    queryFn: () => fetchConversation(id),
    initialData: () => findListedConversation(queryClient, id),
    staleTime: 0,
  });
}

export function useUnreadMessageCount(): number {
  const { data } = useQuery({
    queryKey: [...conversationKeys.overview, 'unread'],
    queryFn: () => callApi((client) => client.GET('/conversations/unread')),
  });
  return data?.messageCount ?? 0;
}

/** A new message may be the one that reveals the exact address. */
export function refreshListingAddress(queryClient: QueryClient, conversationId: string): void {
  const queryKey = conversationKeys.detail(conversationId);
  const listing = queryClient.getQueryData<Conversation>(queryKey)?.listing;
  if (listing?.exactAddress === null) {
    void queryClient.invalidateQueries({ queryKey });
    void queryClient.invalidateQueries({ queryKey: listingKeys.detail(listing.id) });
  }
}

/** Shows the conversation about a listing or with a match. */
export function useOpenConversation(): UseMutationResult<
  Conversation,
  Error,
  { listingId: string } | { matchId: string }
> {
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  return useMutation({
    mutationFn: (body) => callApi((client) => client.POST('/conversations', { body })),
    onSuccess: (conversation) => {
      queryClient.setQueryData(conversationKeys.detail(conversation.id), conversation);
      navigation.navigate('Conversation', { conversationId: conversation.id }, { pop: true });
    },
  });
}
