import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useDeckQuery, useSwipe, useUndoPass, type DeckData } from '../../api/deck';
import { showErrorToast } from '../../api/queryClient';
import type { Schema } from '../../api/types';
import { useDeckFilter } from '../../stores/deckFilter';

/** The next page loads while this many cards are left. */
const REFILL_CARD_COUNT = 8;

export interface ReturnedCard {
  userId: string;
  /** Whether it comes back from the side of a like. */
  wasLiked: boolean;
  /** Differs between two returns of one card. */
  sequence: number;
}

export interface DeckState {
  query: UseInfiniteQueryResult<DeckData>;
  cards: Schema<'RoommateProfile'>[];
  returnedCard: ReturnedCard | null;
  isUndoing: boolean;
  submitSwipe: (userId: string, liked: boolean) => void;
  undoPass: () => void;
}

/** A swiped card leaves at once, and returns if its request fails or its pass is undone. */
export function useDeck(): DeckState {
  const query = useDeckQuery(useDeckFilter((filter) => filter.isNearbyOnly));
  const [swipedIds, setSwipedIds] = useState<string[]>([]);
  const [returnedCard, setReturnedCard] = useState<ReturnedCard | null>(null);

  function returnCard(userId: string, wasLiked: boolean): void {
    setSwipedIds((ids) => ids.filter((id) => id !== userId));
    setReturnedCard((previous) => ({ userId, wasLiked, sequence: (previous?.sequence ?? 0) + 1 }));
  }

  const { mutateAsync: sendSwipe } = useSwipe();
  const undo = useUndoPass((userId) => returnCard(userId, false));

  function submitSwipe(toId: string, liked: boolean): void {
    setSwipedIds((ids) => [...ids, toId]);
    sendSwipe({ toId, liked }).catch((error: unknown) => {
      returnCard(toId, liked);
      showErrorToast(error, () => submitSwipe(toId, liked));
    });
  }

  const cards = (query.data?.profiles ?? []).filter(({ user }) => !swipedIds.includes(user.id));
  const { hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  const needsRefill =
    cards.length <= REFILL_CARD_COUNT && hasNextPage && fetchStatus === 'idle' && !isError;
  useEffect(() => {
    if (needsRefill) {
      void fetchNextPage();
    }
  }, [needsRefill, fetchNextPage]);

  return {
    query,
    cards,
    returnedCard,
    isUndoing: undo.isPending,
    submitSwipe,
    undoPass: () => undo.mutate(),
  };
}
