import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { QueryList } from '../../components/ui/QueryList';
import { Text } from '../../components/ui/Text';
import { getText } from '../../locales';
import { spacing } from '../../theme';

interface QueueListProps<Item> {
  queue: UseInfiniteQueryResult<Item[]>;
  /** Null until the count has loaded. */
  countText: string | null;
  emptyMessage: string;
  skeleton: ReactElement;
  renderRow: (item: Item) => ReactElement;
}

/** The waiting items of one kind. */
export function QueueList<Item extends { id: string }>(props: QueueListProps<Item>): ReactElement {
  const { queue, countText, emptyMessage, skeleton, renderRow } = props;
  return (
    <QueryList
      query={queue}
      items={queue.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={
        <Text variant="secondary" color="foregroundMuted" style={{ paddingVertical: spacing.xxs }}>
          {countText}
        </Text>
      }
      skeleton={skeleton}
      emptyView={
        <EmptyView
          icon={CheckCheck}
          title={getText('moderation.emptyTitle')}
          message={emptyMessage}
        >
          <Button
            label={getText('moderation.refresh')}
            variant="secondary"
            isLoading={queue.isFetching}
            onPress={queue.refetch}
          />
        </EmptyView>
      }
    />
  );
}
