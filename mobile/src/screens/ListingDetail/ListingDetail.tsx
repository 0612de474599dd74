import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { Schema } from '../../api/types';
import { ListingFacts } from '../../components/listings/ListingFacts';
import { ListingGallery } from '../../components/listings/ListingGallery';
import { ConnectivityBanner } from '../../components/ui/ConnectivityBanner';
import { contentColumn, createStylesHook, sizes, spacing } from '../../theme';
import { ListingActionBar } from './ListingActionBar';
import { ListingStatusNotice } from './ListingStatusNotice';
import { ListingToolbar } from './ListingToolbar';
import { PriceRangeNote } from './PriceRangeNote';

export const GALLERY_ASPECT_RATIO = 6 / 5;
/** The scroll offset past which the photo no longer lies behind the toolbar. */
const PHOTO_SCROLL_DISTANCE = 170;

export function ListingDetail({ listing }: { listing: Schema<'Listing'> }): ReactElement {
  const styles = useStyles();
  const [isPastPhoto, setIsPastPhoto] = useState(false);
  return (
    <View style={styles.screen}>
      <View style={styles.column}>
        <ListingToolbar listing={listing} isOpaque={isPastPhoto} />
        <ScrollView
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) =>
            setIsPastPhoto(nativeEvent.contentOffset.y > PHOTO_SCROLL_DISTANCE)
          }
        >
          <ListingGallery photoKeys={listing.photoKeys} style={styles.photo} />
          <View style={styles.banner}>
            <ConnectivityBanner />
          </View>
          <View style={styles.facts}>
            <ListingFacts listing={listing}>
              <ListingStatusNotice listing={listing} />
              <PriceRangeNote listing={listing} />
            </ListingFacts>
          </View>
        </ScrollView>
        <ListingActionBar listing={listing} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { ...contentColumn, flex: 1 },
  photo: { aspectRatio: GALLERY_ASPECT_RATIO },
  banner: { paddingVertical: spacing.xs },
  facts: { paddingHorizontal: sizes.sideInset, paddingBottom: spacing.xxl },
}));
