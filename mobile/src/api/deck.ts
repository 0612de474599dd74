import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { callApi } from './client';
import { hasErrorCode } from './errors';
import { cursorPaging, flattenPages } from './paging';
import { roommateKeys } from './roommates';
import type { Schema } from './types';

type Profile = Schema<'RoommateProfile'>;
type DeckPages = InfiniteData<Schema<'Deck'>>;

export interface DeckData {
  profiles: Profile[];
  allowance: Schema<'SwipeAllowance'> | undefined;
}

/** Swipes and undos reach the server one at a time, in the user's order. */
const scope = { id: 'deck' };

function selectDeck(data: DeckPages): DeckData {
  // A card that an undo has put on top can arrive again in a later page.
  const profilesById = new Map(flattenPages(data).map((profile) => [profile.user.id, profile]));
  return { profiles: [...profilesById.values()], allowance: data.pages.at(-1)?.allowance };
}

export function useDeckQuery(nearby: boolean): UseInfiniteQueryResult<DeckData> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: [...roommateKeys.decks, nearby],
    queryFn: ({ pageParam: cursor }): Promise<Schema<'Deck'>> =>
      callApi((client) => client.GET('/deck', { params: { query: { nearby, cursor } } })),
    select: selectDeck,
  });
}

function updateDecks(
  queryClient: QueryClient,
  updatePage: (page: Schema<'Deck'>, index: number) => Schema<'Deck'>,
): void {
  queryClient.setQueriesData<DeckPages>(
    { queryKey: roommateKeys.decks },
    (data) => data && { ...data, pages: data.pages.map(updatePage) },
  );
}

function removeCard(
  queryClient: QueryClient,
  userId: string,
  allowance?: Schema<'SwipeAllowance'>,
): void {
  updateDecks(queryClient, (page) => ({
    ...page,
    items: page.items.filter((profile) => profile.user.id !== userId),
    allowance: allowance ?? page.allowance,
  }));
}

/** The caller shows a failure, because it also has to bring the card back. */
export function useSwipe(): UseMutationResult<
  Schema<'SwipeResult'>,
  Error,
  Schema<'SwipeRequest'>
> {
  const queryClient = useQueryClient();
  return useMutation({
    scope,
    mutationFn: (body) => callApi((client) => client.POST('/swipes', { body })),
    onSuccess: ({ match, allowance }, { toId }) => {
      removeCard(queryClient, toId, allowance);
      if (match) {
        void queryClient.invalidateQueries({ queryKey: roommateKeys.matches });
      }
    },
    onError: (error, { toId }) => {
      if (hasErrorCode(error, 'not_found')) {
        removeCard(queryClient, toId);
      } else if (hasErrorCode(error, 'swipe_limit_reached')) {
        void queryClient.invalidateQueries({ queryKey: roommateKeys.decks });
      }
    },
    meta: { handlesError: true },
  });
}

export function useUndoPass(
  onRestore: (userId: string) => void,
): UseMutationResult<Schema<'UndoResult'>, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    scope,
    mutationFn: () => callApi((client) => client.POST('/swipes/undo')),
    onSuccess: ({ profile, allowance }) => {
      updateDecks(queryClient, (page, index) => ({
        ...page,
        items: index === 0 ? [profile, ...page.items] : page.items,
        allowance,
      }));
      onRestore(profile.user.id);
    },
  });
}
