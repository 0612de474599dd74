import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactElement } from 'react';

import { ActionRow } from '../../components/ui/ActionRow';
import { useConfirmedSignOut } from '../../hooks/useConfirmedSignOut';
import { getText } from '../../locales';

export function SignOutRows(): ReactElement {
  const here = useConfirmedSignOut('here');
  const everywhere = useConfirmedSignOut('everywhere');
  return (
    <>
      <ActionRow
        icon={LogOut}
        label={getText('account.signOut.here.label')}
        isLoading={here.isPending}
        onPress={here.confirmSignOut}
      />
      <ActionRow
        icon={MonitorSmartphone}
        label={getText('account.signOut.everywhere.label')}
        isLoading={everywhere.isPending}
        onPress={everywhere.confirmSignOut}
      />
    </>
  );
}
