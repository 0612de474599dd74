import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useSetListingSaved } from '../../api/savedListings';
import { getText } from '../../locales';
import { useServices } from '../../services';
import { IconButton } from '../ui/IconButton';

interface SaveButtonProps {
  listingId: string;
  isSaved: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The heart on a listing's photo. */
export function SaveButton({ listingId, isSaved, style }: SaveButtonProps): ReactElement {
  const { system } = useServices();
  const savedChange = useSetListingSaved();

  function toggleSaved(): void {
    system.playHaptic('selection');
    savedChange.mutate({ listingId, isSaved: !isSaved });
  }

  return (
    <IconButton
      icon={Heart}
      label={getText(isSaved ? 'listing.unsave' : 'listing.save')}
      fill="background"
      color={isSaved ? 'brand' : 'foreground'}
      isIconFilled={isSaved}
      onPress={toggleSaved}
      style={style}
    />
  );
}
