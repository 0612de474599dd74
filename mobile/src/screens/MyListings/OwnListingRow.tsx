import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Schema } from '../../api/types';
import { getListingTitle, ListingSummary } from '../../components/ListingSummary';
import { RejectionNotice } from '../../components/RejectionNotice';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { IconButton } from '../../components/ui/IconButton';
import { Tag } from '../../components/ui/Tag';
import { TextButton } from '../../components/ui/TextButton';
import { getText } from '../../locales';
import { createStylesHook, sizes, spacing, useColors } from '../../theme';
import { ListingActivity } from './ListingActivity';
import { useOwnListingActions } from './useOwnListingActions';

export function OwnListingRow({ listing }: { listing: Schema<'Listing'> }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const title = getListingTitle(listing);
  const { menuActions, isPending, openEditor } = useOwnListingActions(listing, title);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <ListingSummary listing={listing} onPress={openEditor}>
          <ReviewTag listing={listing} />
        </ListingSummary>
        {isPending ? (
          <ActivityIndicator
            aria-label={getText('common.loading')}
            color={colors.brand}
            style={styles.menuButton}
          />
        ) : (
          <IconButton
            icon={Ellipsis}
            label={getText('myListings.menuLabel', { title })}
            fill="background"
            onPress={() => setIsMenuOpen(true)}
            style={styles.menuButton}
          />
        )}
      </View>
      {listing.status === 'rejected' && (
        <RejectionNotice reason={listing.rejectReason}>
          <TextButton
            label={getText('myListings.fix')}
            color="warning"
            onPress={openEditor}
            style={styles.noticeButton}
          />
        </RejectionNotice>
      )}
      {listing.activity && (
        <ListingActivity listingId={listing.id} title={title} activity={listing.activity} />
      )}
      <ActionSheet
        isOpen={isMenuOpen}
        title={title}
        actions={menuActions}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}

function ReviewTag({ listing }: { listing: Schema<'Listing'> }): ReactElement | null {
  const style = useStyles().tag;
  if (listing.isInReview) {
    const label = getText(
      listing.status === 'pending' ? 'myListings.pending' : 'myListings.inReview',
    );
    return <Tag icon={Clock} tone="warning" label={label} style={style} />;
  }
  if (listing.verified && listing.status === 'active') {
    return <Tag icon={BadgeCheck} tone="brand" label={getText('listing.verified')} style={style} />;
  }
  return null;
}

const useStyles = createStylesHook((colors) => ({
  row: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  line: { flexDirection: 'row', alignItems: 'center' },
  menuButton: { width: sizes.touchTarget, marginRight: -10 },
  tag: { marginTop: 2, paddingVertical: 3 },
  noticeButton: { marginTop: -6, marginBottom: -10 },
}));
