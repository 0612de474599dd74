import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import type { Schema } from '../../api/types';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { IconButton } from '../../components/ui/IconButton';
import { translate } from '../../locales';
import { buildListingLink } from '../../navigation/listingLinks';
import { useServices } from '../../services';

export function ListingMenu({ listing }: { listing: Schema<'Listing'> }): ReactElement {
  const { system } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const shareAction = {
    label: translate('listing.share'),
    icon: Share,
    onPress: () => system.shareText(`${listing.title}\n${buildListingLink(listing.id)}`),
  };
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={translate('common.moreActions')}
        fill="background"
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={translate('listing.menuTitle')}
        actions={[shareAction]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
