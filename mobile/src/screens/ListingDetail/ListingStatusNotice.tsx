import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pause from 'lucide-react-native/icons/pause';
import { useState, type ReactElement } from 'react';

import type { Schema } from '../../api/types';
import { Notice } from '../../components/ui/Notice';
import { Touchable } from '../../components/ui/Touchable';
import { getText } from '../../locales';
import { BadgeSheet } from './BadgeSheet';

/** Says whether the listing is available, and what has been checked. */
export function ListingStatusNotice({ listing }: { listing: Schema<'Listing'> }): ReactElement {
  const { status } = listing;
  if (status === 'active') {
    return <VerificationNotice listing={listing} />;
  }
  if (status === 'rented' || status === 'paused') {
    return (
      <Notice
        icon={status === 'rented' ? KeyRound : Pause}
        tone="warning"
        title={getText(`listing.unavailable.${status}.tag`)}
        message={getText(`listing.unavailable.${status}.message`)}
      />
    );
  }
  return (
    <Notice
      icon={EyeOff}
      tone={status === 'rejected' ? 'error' : 'warning'}
      title={getText(`listing.unlisted.${status}`)}
      message={listing.rejectReason ?? getText('listing.unlisted.message')}
    />
  );
}

function VerificationNotice({ listing }: { listing: Schema<'Listing'> }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const checked = listing.proofChecked ? 'withProof' : 'withoutProof';
  return (
    <>
      <Touchable
        accessibilityHint={getText('listing.badge.title')}
        onPress={() => setIsSheetOpen(true)}
      >
        <Notice
          icon={listing.verified ? BadgeCheck : Clock}
          tone={listing.verified ? 'brand' : 'neutral'}
          title={getText(listing.verified ? 'listing.badge.verified' : 'listing.badge.edited')}
          message={getText(`listing.badge.summary.${listing.verified ? checked : 'edited'}`)}
          hasChevron
        />
      </Touchable>
      <BadgeSheet listing={listing} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
