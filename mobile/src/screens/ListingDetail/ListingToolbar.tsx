import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useCurrentUser } from '../../api/currentUser';
import type { Schema } from '../../api/types';
import { SaveButton } from '../../components/listings/SaveButton';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { translate } from '../../locales';
import { createStylesHook, spacing, useColors } from '../../theme';

interface ListingToolbarProps {
  listing: Schema<'Listing'>;
  /** Gives the toolbar a background and the title, once the photo has scrolled away. */
  isOpaque: boolean;
}

/** The buttons that float over the photo. */
export function ListingToolbar({ listing, isOpaque }: ListingToolbarProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const isOwnListing = useCurrentUser().id === listing.ownerId;
  return (
    <View style={[styles.toolbar, isOpaque && styles.opaque, { paddingTop: top + spacing.xs }]}>
      <StatusBarFade height={top + spacing.xs} />
      <IconButton
        icon={ChevronLeft}
        label={translate('common.back')}
        fill="background"
        onPress={navigation.goBack}
      />
      <Text aria-hidden variant="bodyStrong" numberOfLines={1} style={styles.title}>
        {isOpaque && listing.title}
      </Text>
      {!isOwnListing && <SaveButton listingId={listing.id} isSaved={listing.saved} />}
    </View>
  );
}

/** Keeps the clock and the battery readable on any photo. */
function StatusBarFade({ height }: { height: number }): ReactElement {
  const { background } = useColors();
  return (
    <View style={[StyleSheet.absoluteFill, { height }]}>
      <Svg aria-hidden width="100%" height="100%">
        <Defs>
          <LinearGradient id="statusBarFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={0.7} />
            <Stop offset="1" stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#statusBarFade)" />
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toolbar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
  opaque: {
    backgroundColor: colors.background,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
    pointerEvents: 'auto',
  },
  title: { flex: 1 },
}));
