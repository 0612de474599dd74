import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useListingQueue } from '../../api/listingModeration';
import { useModerationCounts } from '../../api/moderation';
import type { Schema } from '../../api/types';
import { ListingSummary } from '../../components/ListingSummary';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { Tag } from '../../components/ui/Tag';
import { Text } from '../../components/ui/Text';
import { getText } from '../../locales';
import { createStylesHook, spacing } from '../../theme';
import { joinFacts } from '../../utils/text';
import { QueueList } from './QueueList';
import { formatWaitingTime } from './waitingTime';

export function ListingQueue(): ReactElement {
  const queue = useListingQueue();
  const count = useModerationCounts().data?.listings;
  return (
    <QueueList
      queue={queue}
      countText={count ? getText('moderation.listingCount', { count }) : null}
      emptyMessage={getText('moderation.emptyMessage')}
      skeleton={<RowsSkeleton leading="photo" />}
      renderRow={(item) => <QueueRow item={item} />}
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
            getText(item.approvedContent ? 'moderation.edited' : 'moderation.new'),
            formatWaitingTime(item.submittedAt),
          ])}
        </Text>
        {item.riskSignals.length > 0 && (
          <Tag
            tone="warning"
            icon={ShieldAlert}
            label={getText('riskSignals.count', { count: item.riskSignals.length })}
          />
        )}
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
