import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { translate } from '../locales';
import { requestConfirmation } from '../stores/confirmation';

/** Asks before the user leaves a screen while `hasUnsavedChanges` is true. */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: translate('common.discard.title'),
      message: translate('common.discard.message'),
      confirmLabel: translate('common.discard.confirm'),
      cancelLabel: translate('common.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });
}
