import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { useCurrentUser } from '../../api/currentUser';
import type { Schema } from '../../api/types';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { IconButton } from '../../components/ui/IconButton';
import { useBlockAction, useReportAction } from '../../hooks/useSafetyActions';
import { getText } from '../../locales';
import { buildListingLink } from '../../navigation/listingLinks';
import { useServices } from '../../services';
import { useShortlistActions } from './useShortlistActions';

export function ListingMenu({ listing }: { listing: Schema<'Listing'> }): ReactElement | null {
  const navigation = useNavigation();
  const isOwnListing = useCurrentUser().id === listing.ownerId;
  const { system } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const shareAction = {
    label: getText('listing.share'),
    icon: Share,
    onPress: () => system.shareText(`${listing.title}\n${buildListingLink(listing.id)}`),
  };
  const reportAction = useReportAction({
    targetType: 'listing',
    targetId: listing.id,
    author: listing.owner,
  });
  const blockAction = useBlockAction(listing.owner, navigation.goBack);
  const shortlistActions = useShortlistActions(listing.id);
  const actions = [
    ...(listing.status === 'active' ? [shareAction, ...shortlistActions] : []),
    ...(isOwnListing ? [] : [reportAction, blockAction]),
  ];
  if (actions.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={getText('common.moreActions')}
        fill="background"
        disabled={blockAction.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={getText('listing.menuTitle')}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
