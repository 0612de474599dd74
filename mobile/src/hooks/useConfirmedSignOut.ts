import { useSignOut } from '../api/auth';
import { getText } from '../locales';
import { requestConfirmation } from '../stores/confirmation';

interface ConfirmedSignOut {
  confirmSignOut: () => Promise<void>;
  isPending: boolean;
}

export function useConfirmedSignOut(scope: 'here' | 'everywhere' = 'here'): ConfirmedSignOut {
  const signOut = useSignOut();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: getText(`account.signOut.${scope}.title`),
      message: getText(`account.signOut.${scope}.message`),
      confirmLabel: getText(`account.signOut.${scope}.label`),
      isDestructive: true,
    });
    if (isConfirmed) {
      signOut.mutate({ everywhere: scope === 'everywhere' });
    }
  }

  return { confirmSignOut, isPending: signOut.isPending };
}
