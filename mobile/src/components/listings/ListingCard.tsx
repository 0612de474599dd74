import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pause from 'lucide-react-native/icons/pause';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../api/currentUser';
import type { Schema } from '../../api/types';
import { getText } from '../../locales';
import { radii, sizes, spacing } from '../../theme';
import { formatAvailability, formatDistance, formatRentPeriod } from '../../utils/listingText';
import { formatMoney } from '../../utils/money';
import { joinFacts } from '../../utils/text';
import { MediaImage } from '../MediaImage';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { SaveButton } from './SaveButton';

const PHOTO_ASPECT_RATIO = 8 / 5;

interface ListingCardProps {
  listing: Schema<'ListingCard'>;
  /** Called before the detail screen opens. */
  onOpen?: () => void;
  /** Marks a new match of a saved search. */
  isNew?: boolean;
  /** Shown under the card. */
  children?: ReactNode;
}

export function ListingCard({ listing, onOpen, isNew, children }: ListingCardProps): ReactElement {
  const navigation = useNavigation();
  const isOwnListing = useCurrentUser().id === listing.ownerId;
  const isActive = listing.status === 'active';
  const [coverKey = ''] = listing.photoKeys;

  function openDetail(): void {
    onOpen?.();
    navigation.navigate('ListingDetail', {
      listingId: listing.id,
      universityId: listing.distance?.universityId,
    });
  }

  return (
    <View style={styles.card}>
      <Touchable onPress={openDetail} style={styles.content}>
        <MediaImage
          mediaKey={coverKey}
          size="card"
          style={[styles.photo, !isActive && styles.unavailable]}
        />
        <Text variant="secondary" color="foregroundMuted">
          <Text variant="price">{formatMoney(listing.priceMonthly, listing.currency)}</Text>
          {`  ${formatRentPeriod(listing.billsIncluded)}`}
        </Text>
        <Text numberOfLines={2}>{listing.title}</Text>
        <Text variant="caption" color="foregroundMuted">
          {joinFacts([
            getText(`listing.typeInCity.${listing.type}`, { city: listing.cityName }),
            formatDistance(listing.distance),
          ])}
        </Text>
        <View style={styles.tags}>
          <View style={styles.statusTags}>
            {isNew && <Tag label={getText('savedSearches.newTag')} icon={Sparkles} tone="brand" />}
            <StatusTag listing={listing} />
          </View>
          {isActive && (
            <Tag
              label={formatAvailability(listing.availableFrom, listing.availableUntil)}
              style={styles.availability}
            />
          )}
        </View>
      </Touchable>
      {children}
      {!isOwnListing && (
        <SaveButton listingId={listing.id} isSaved={listing.saved} style={styles.saveButton} />
      )}
    </View>
  );
}

function StatusTag({ listing }: { listing: Schema<'ListingCard'> }): ReactElement | null {
  if (listing.status === 'rented' || listing.status === 'paused') {
    return (
      <Tag
        label={getText(`listing.unavailable.${listing.status}.tag`)}
        icon={listing.status === 'rented' ? KeyRound : Pause}
        tone="warning"
      />
    );
  }
  if (listing.verified) {
    return <Tag label={getText('listing.verified')} icon={BadgeCheck} />;
  }
  return null;
}

export function ListingCardsSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      {[0, 1, 2].map((index) => (
        <View key={index} style={styles.skeletonCard}>
          <SkeletonBlock aspectRatio={PHOTO_ASPECT_RATIO} borderRadius={radii.photo} />
          <SkeletonBlock width="35%" height={20} />
          <SkeletonBlock width="75%" />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.xl },
  content: { gap: 2 },
  photo: {
    width: '100%',
    aspectRatio: PHOTO_ASPECT_RATIO,
    marginBottom: spacing.xs,
    borderRadius: radii.photo,
  },
  unavailable: { opacity: 0.5 },
  // Lies over the photo, but follows the text, so that a screen reader starts with the rent.
  tags: {
    position: 'absolute',
    width: '100%',
    aspectRatio: PHOTO_ASPECT_RATIO,
    padding: spacing.sm,
  },
  statusTags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xxs,
    paddingRight: sizes.touchTarget,
  },
  availability: { marginTop: 'auto' },
  saveButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  skeleton: { gap: spacing.xl, paddingHorizontal: sizes.sideInset },
  skeletonCard: { gap: spacing.xs },
});
