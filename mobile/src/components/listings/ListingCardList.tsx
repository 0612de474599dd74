import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';

import type { Schema } from '../../api/types';
import { QueryList } from '../ui/QueryList';
import { ListingCard, ListingCardsSkeleton } from './ListingCard';

interface ListingCardListProps {
  query: UseInfiniteQueryResult<Schema<'ListingCard'>[]>;
  emptyView: ReactElement;
  /** Called before a card opens the detail screen. */
  onOpen?: () => void;
  /** Replaces the plain card. */
  renderCard?: (listing: Schema<'ListingCard'>) => ReactElement;
}

export function ListingCardList({
  query,
  emptyView,
  onOpen,
  renderCard,
}: ListingCardListProps): ReactElement {
  const listRef = useRef<FlashListRef<Schema<'ListingCard'>>>(null);
  useScrollToTop(listRef);
  return (
    <QueryList
      ref={listRef}
      query={query}
      items={query.data}
      keyExtractor={(listing) => listing.id}
      renderItem={({ item }) =>
        renderCard?.(item) ?? <ListingCard listing={item} onOpen={onOpen} />
      }
      skeleton={<ListingCardsSkeleton />}
      emptyView={emptyView}
    />
  );
}
