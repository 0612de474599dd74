import { useSignOut } from '../api/auth';
import { translate } from '../locales';
import { requestConfirmation } from '../stores/confirmation';

interface ConfirmedSignOut {
  confirmSignOut: () => Promise<void>;
  isPending: boolean;
}

export function useConfirmedSignOut(scope: 'here' | 'everywhere' = 'here'): ConfirmedSignOut {
  const signOut = useSignOut();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translate(`account.signOut.${scope}.title`),
      message: translate(`account.signOut.${scope}.message`),
      confirmLabel: translate(`account.signOut.${scope}.label`),
      isDestructive: true,
    });
    if (isConfirmed) {
      signOut.mutate({ everywhere: scope === 'everywhere' });
    }
  }

  return { confirmSignOut, isPending: signOut.isPending };
}
