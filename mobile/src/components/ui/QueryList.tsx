import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type Ref } from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet } from 'react-native';

import { useBottomClearance } from '../../hooks/useBottomClearance';
import { getText } from '../../locales';
import { sizes, spacing, useColors } from '../../theme';
import { QueryFallback } from './QueryFallback';
import { RetryNotice } from './RetryNotice';
import { TextButton } from './TextButton';

type ListQuery = UseQueryResult | UseInfiniteQueryResult;

interface QueryListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  ref?: Ref<FlashListRef<Item>>;
  query: ListQuery;
  /** Undefined until `query` has data. */
  items: Item[] | undefined;
  skeleton: ReactElement;
  emptyView: ReactElement;
}

/** A windowed list with every state of its query, pull to refresh and paging. */
export function QueryList<Item>({
  query,
  items,
  skeleton,
  emptyView,
  ...listProps
}: QueryListProps<Item>): ReactElement {
  const colors = useColors();
  const paddingBottom = useBottomClearance();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshItems(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage(): void {
    if ('fetchNextPage' in query && query.hasNextPage && !query.isError) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  if (!items || (items.length === 0 && query.isError)) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  if (items.length === 0) {
    return emptyView;
  }
  return (
    <>
      {query.isRefetchError && <RetryNotice error={query.error} onRetry={refreshItems} />}
      <FlashList
        data={items}
        keyboardShouldPersistTaps="handled"
        // Lets a hardware keyboard scroll rows that have no control.
        tabIndex={0}
        // New first rows must come into view; by default the list would keep them above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: sizes.sideInset, paddingBottom }}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing && !query.isPaused}
            onRefresh={refreshItems}
            tintColor={colors.brand}
            colors={[colors.brand]}
            progressBackgroundColor={colors.elevatedBackground}
          />
        }
        ListFooterComponent={<NextPageStatus query={query} />}
        {...listProps}
      />
    </>
  );
}

function NextPageStatus({ query }: { query: ListQuery }): ReactElement | null {
  const colors = useColors();
  if (!('fetchNextPage' in query)) {
    return null;
  }
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={getText('common.loading')}
        color={colors.brand}
        style={styles.spinner}
      />
    );
  }
  if (query.isFetchNextPageError) {
    return <TextButton label={getText('common.retryNextPage')} onPress={query.fetchNextPage} />;
  }
  return null;
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.md },
});
