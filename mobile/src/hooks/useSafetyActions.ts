import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { useBlockUser, useUnblockUser } from '../api/safety';
import type { Schema } from '../api/types';
import type { SheetAction } from '../components/ui/ActionSheet';
import { getText } from '../locales';
import type { StackRoutes } from '../navigation/routes';
import { requestConfirmation } from '../stores/confirmation';
import { getMemberName } from '../utils/chatText';

/** A menu entry that sends a request. */
type RequestAction = SheetAction & { isPending: boolean };

/** The menu entry that opens the report flow. */
export function useReportAction(target: StackRoutes['Report']): SheetAction {
  const navigation = useNavigation();
  return {
    label: getText(`report.action.${target.targetType}`, { name: getMemberName(target.author) }),
    icon: Flag,
    onPress: () => navigation.navigate('Report', target),
  };
}

/** The menu entry that asks, and then blocks `user`. */
export function useBlockAction(user: Schema<'PublicUser'>, onBlocked?: () => void): RequestAction {
  const block = useBlockUser();
  const name = getMemberName(user);

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: getText('block.confirm.title', { name }),
      message: getText('block.confirm.message'),
      confirmLabel: getText('block.confirm.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      block.mutate(user, { onSuccess: () => onBlocked?.() });
    }
  }

  return {
    label: getText('block.action', { name }),
    icon: Ban,
    isDestructive: true,
    isPending: block.isPending,
    onPress: confirmBlock,
  };
}

/** The menu entry that asks, and then unblocks `user`. */
export function useUnblockAction(user: Schema<'PublicUser'>): RequestAction {
  const unblock = useUnblockUser();
  const name = getMemberName(user);

  async function confirmUnblock(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: getText('block.unblock.title', { name }),
      message: getText('block.unblock.message'),
      confirmLabel: getText('block.unblock.action'),
    });
    if (isConfirmed) {
      unblock.mutate(user);
    }
  }

  return {
    label: getText('block.unblock.actionFor', { name }),
    icon: Undo2,
    isPending: unblock.isPending,
    onPress: confirmUnblock,
  };
}
