import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCurrentUser } from '../../api/currentUser';
import type { Schema } from '../../api/types';
import { SaveButton } from '../../components/listings/SaveButton';
import { BackgroundFade } from '../../components/ui/BackgroundFade';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { getText } from '../../locales';
import { createStylesHook, spacing } from '../../theme';
import { ListingMenu } from './ListingMenu';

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
      <BackgroundFade
        edge="top"
        height={top + spacing.xs}
        gradientHeight={(top + spacing.xs) * 0.6}
        maxOpacity={0.55}
      />
      <IconButton
        icon={ChevronLeft}
        label={getText('common.back')}
        fill="background"
        onPress={navigation.goBack}
      />
      <Text aria-hidden variant="bodyStrong" numberOfLines={1} style={styles.title}>
        {isOpaque && listing.title}
      </Text>
      {!isOwnListing && <SaveButton listingId={listing.id} isSaved={listing.saved} />}
      <ListingMenu listing={listing} />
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
