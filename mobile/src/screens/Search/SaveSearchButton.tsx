import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { useSaveSearch } from './useSaveSearch';

/** `isCompact` leaves the label to screen readers. */
export function SaveSearchButton({ isCompact }: { isCompact?: boolean }): ReactElement | null {
  const action = useSaveSearch();
  if (!action) {
    return null;
  }
  const { isSaved, isPending, label, onPress } = action;
  const icon = isSaved ? BellRing : BellPlus;
  return isCompact ? (
    <IconButton
      icon={icon}
      label={label}
      fill="background"
      color="brand"
      isIconFilled={isSaved}
      disabled={isPending}
      onPress={onPress}
    />
  ) : (
    <Button variant="secondary" icon={icon} label={label} isLoading={isPending} onPress={onPress} />
  );
}
