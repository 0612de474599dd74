import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenConversation } from '../../api/conversations';
import { useCurrentUser } from '../../api/currentUser';
import type { Schema } from '../../api/types';
import { ListingPrice } from '../../components/listings/ListingPrice';
import { ActionBar } from '../../components/ui/ActionBar';
import { Button } from '../../components/ui/Button';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { getText } from '../../locales';
import { spacing } from '../../theme';
import { getMemberName } from '../../utils/chatText';

/** The rent and the main action. */
export function ListingActionBar({ listing }: { listing: Schema<'Listing'> }): ReactElement {
  const navigation = useNavigation();
  const isOwnListing = useCurrentUser().id === listing.ownerId;
  const openConversation = useOpenConversation();
  const buttonSize = useIsCompactWindow() ? 'small' : 'regular';
  return (
    <ActionBar hasSeparator>
      <View style={styles.content}>
        <View style={styles.price}>
          <ListingPrice listing={listing} />
        </View>
        <View style={styles.action}>
          {isOwnListing && (
            <Button
              label={getText('listing.edit')}
              size={buttonSize}
              onPress={() => navigation.navigate('ListingEditor', { listingId: listing.id })}
            />
          )}
          {!isOwnListing && listing.status === 'active' && (
            <Button
              label={getText('conversation.messageLister', {
                name: getMemberName(listing.owner),
              })}
              size={buttonSize}
              isLoading={openConversation.isPending}
              onPress={() => openConversation.mutate({ listingId: listing.id })}
            />
          )}
        </View>
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  price: { flex: 1 },
  action: { maxWidth: '62%' },
});
