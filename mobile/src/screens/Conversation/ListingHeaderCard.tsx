import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schema } from '../../api/types';
import { MediaImage } from '../../components/MediaImage';
import { Icon } from '../../components/ui/Icon';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { getText } from '../../locales';
import { createStylesHook, radii, spacing } from '../../theme';
import { formatMoney } from '../../utils/money';
import { joinFacts } from '../../utils/text';

interface ListingHeaderCardProps {
  conversation: Schema<'Conversation'>;
}

function describeOffer({ status, priceMonthly, currency }: Schema<'ListingHeader'>): string {
  return status === 'paused' || status === 'rented'
    ? getText(`conversation.listing.${status}`)
    : getText('conversation.listing.rent', { price: formatMoney(priceMonthly, currency) });
}

export function ListingHeaderCard({ conversation }: ListingHeaderCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { listing, listingId } = conversation;
  if (!listing) {
    const message = getText(`conversation.listing.${listingId ? 'unavailable' : 'removed'}`);
    return <Notice icon={DoorClosed} message={message} style={styles.frame} />;
  }
  const [photoKey] = listing.photoKeys;
  return (
    <Touchable
      onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
      style={[styles.frame, styles.card]}
    >
      {photoKey && <MediaImage mediaKey={photoKey} size="thumbnail" style={styles.photo} />}
      <View style={styles.labels}>
        <Text variant="secondaryStrong" numberOfLines={1}>
          {listing.title}
        </Text>
        <Text variant="caption" color="foregroundMuted" numberOfLines={2}>
          {joinFacts([describeOffer(listing), listing.exactAddress ?? listing.street])}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="foregroundMuted" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { marginHorizontal: spacing.md, marginVertical: spacing.xxs },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.photo,
    backgroundColor: colors.inputBackground,
  },
  photo: { width: 52, height: 52, borderRadius: 10 },
  labels: { flex: 1, gap: 1 },
}));
