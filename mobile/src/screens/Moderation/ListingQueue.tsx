import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useListingQueue, useModerationCounts } from '../../api/moderation';
import type { Schema } from '../../api/types';
import { ListingSummary } from '../../components/ListingSummary';
import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { QueryList } from '../../components/ui/QueryList';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { translate } from '../../locales';
import { createStylesHook, spacing } from '../../theme';
import { joinFacts } from '../../utils/text';
import { formatWaitingTime } from './waitingTime';

export function ListingQueue(): ReactElement {
  const queue = useListingQueue();
  const count = useModerationCounts().data?.listings;
  return (
    <QueryList
      query={queue}
      items={queue.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <QueueRow item={item} />}
      ListHeaderComponent={
        <Text variant="secondary" color="foregroundMuted">
          {count ? translate('moderation.listingCount', { count }) : null}
        </Text>
      }
      skeleton={<RowsSkeleton leading="photo" />}
      emptyView={
        <EmptyView
          icon={CheckCheck}
          title={translate('moderation.emptyTitle')}
          message={translate('moderation.emptyMessage')}
        >
          <Button
            label={translate('moderation.refresh')}
            variant="secondary"
            isLoading={queue.isFetching}
            onPress={queue.refetch}
          />
        </EmptyView>
      }
    />
  );
}

function QueueRow({ item }: { item: Schema<'VerificationItem'> }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <ListingSummary
        listing={item.listing}
        onPress={() => navigation.navigate('ListingReview', { verificationId: item.id })}
      >
        <Text variant="captionStrong" color="brand">
          {joinFacts([
            translate(item.approvedContent ? 'moderation.edited' : 'moderation.new'),
            formatWaitingTime(item.submittedAt),
          ])}
        </Text>
      </ListingSummary>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
}));
