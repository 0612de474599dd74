import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Schema } from '../api/types';
import { useIsCompactWindow } from '../hooks/useIsCompactWindow';
import { getText } from '../locales';
import { createStylesHook, radii, spacing } from '../theme';
import { formatMoney } from '../utils/money';
import { joinFacts } from '../utils/text';
import { MediaImage } from './MediaImage';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

export function getListingTitle(listing: Schema<'Listing'>): string {
  return listing.title ?? getText('myListings.untitled');
}

interface ListingSummaryProps {
  listing: Schema<'Listing'>;
  /** The line under the facts. */
  children?: ReactNode;
  onPress: () => void;
}

/** A listing in one row, for its owner or a moderator. */
export function ListingSummary({ listing, children, onPress }: ListingSummaryProps): ReactElement {
  const styles = useStyles();
  const photoStyle = [styles.photo, useIsCompactWindow() && styles.compactPhoto];
  const { photoKeys, priceMonthly, currency } = listing;
  const price = priceMonthly !== null && currency !== null && formatMoney(priceMonthly, currency);
  return (
    <Touchable onPress={() => onPress()} style={styles.summary}>
      {photoKeys[0] ? (
        <MediaImage mediaKey={photoKeys[0]} size="thumbnail" style={photoStyle} />
      ) : (
        <View style={[photoStyle, styles.missingPhoto]}>
          <Icon icon={ImageOff} color="foregroundMuted" />
        </View>
      )}
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {getListingTitle(listing)}
        </Text>
        <Text variant="caption" color="foregroundMuted" numberOfLines={2}>
          {joinFacts([price, listing.exactAddress ?? listing.street ?? listing.city?.name])}
        </Text>
        {children}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  photo: { width: 80, height: 80, borderRadius: radii.photo },
  compactPhoto: { width: 64, height: 64 },
  missingPhoto: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inputBackground,
  },
  labels: { flex: 1, gap: 2 },
}));
