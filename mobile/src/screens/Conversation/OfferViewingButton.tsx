import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';

import type { Schema } from '../../api/types';
import { IconButton } from '../../components/ui/IconButton';
import { getText } from '../../locales';

/** Shows only to the lister, while the listing can still be viewed. */
export function OfferViewingButton({
  conversation: { id, otherMember, listing },
}: {
  conversation: Schema<'Conversation'>;
}): ReactElement | null {
  const navigation = useNavigation();
  const isViewable = listing && listing.status !== 'rented' && listing.status !== 'rejected';
  if (otherMember.role !== 'seeker' || !isViewable) {
    return null;
  }
  return (
    <IconButton
      icon={CalendarPlus}
      label={getText('viewingOffer.title')}
      onPress={() => navigation.navigate('ViewingOffer', { conversationId: id })}
    />
  );
}
