import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';

import { useCurrentUser, useUpdateCurrentUser } from '../../api/currentUser';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { getText } from '../../locales';

export function PrivacyRows(): ReactElement {
  const user = useCurrentUser();
  const userUpdate = useUpdateCurrentUser();
  const pendingValue = userUpdate.isPending ? userUpdate.variables.showLastSeen : undefined;
  return (
    <SwitchRow
      icon={Eye}
      label={getText('account.lastSeen.label')}
      description={getText('account.lastSeen.description')}
      value={pendingValue ?? user.showLastSeen}
      onChange={(showLastSeen) => userUpdate.mutate({ showLastSeen })}
    />
  );
}
