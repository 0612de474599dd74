import { useSignOut } from '../api/auth';
import { translate } from '../locales';
import { requestConfirmation } from '../stores/confirmation';

export function useConfirmedSignOut(): { confirmSignOut: () => Promise<void>; isPending: boolean } {
  const signOut = useSignOut();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translate('account.signOut.title'),
      message: translate('account.signOut.message'),
      confirmLabel: translate('account.signOut.label'),
      isDestructive: true,
    });
    if (isConfirmed) {
      signOut.mutate({});
    }
  }

  return { confirmSignOut, isPending: signOut.isPending };
}
