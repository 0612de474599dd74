import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { getText } from '../locales';
import { requestConfirmation } from '../stores/confirmation';

/** Asks before the user leaves a screen while `hasUnsavedChanges` is true. */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: getText('common.discard.title'),
      message: getText('common.discard.message'),
      confirmLabel: getText('common.discard.confirm'),
      cancelLabel: getText('common.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });
}
