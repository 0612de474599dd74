import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QueryFallback } from '../../components/ui/QueryFallback';
import { CardStack } from './CardStack';
import { DeckSettings } from './DeckSettings';
import { DeckSkeleton } from './DeckSkeleton';
import { EmptyDeckView, SwipeLimitView } from './deckEndViews';
import { useDeck, type DeckState } from './useDeck';

export function Deck(): ReactElement {
  const deck = useDeck();
  const hasCard = deck.cards.length > 0 && deck.query.data?.allowance?.remainingCount !== 0;
  return (
    <View style={{ flex: 1 }}>
      {hasCard ? <CardStack deck={deck} /> : <DeckEnd deck={deck} />}
      <DeckSettings hasButton={deck.query.data !== undefined} isOnPhoto={hasCard} />
    </View>
  );
}

function DeckEnd({ deck }: { deck: DeckState }): ReactElement {
  const { query } = deck;
  const allowance = query.data?.allowance;
  if (allowance?.remainingCount === 0) {
    return <SwipeLimitView deck={deck} allowance={allowance} />;
  }
  if (!query.data || query.hasNextPage || query.isError) {
    return <QueryFallback query={query} skeleton={<DeckSkeleton />} />;
  }
  return <EmptyDeckView deck={deck} />;
}
