import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';

import { useCurrentUser, useUpdateCurrentUser } from '../../api/currentUser';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { translate } from '../../locales';

export function PrivacyRows(): ReactElement {
  const user = useCurrentUser();
  const userUpdate = useUpdateCurrentUser();
  const pendingValue = userUpdate.isPending ? userUpdate.variables.showLastSeen : undefined;
  return (
    <SwitchRow
      icon={Eye}
      label={translate('account.lastSeen.label')}
      description={translate('account.lastSeen.description')}
      value={pendingValue ?? user.showLastSeen}
      onChange={(showLastSeen) => userUpdate.mutate({ showLastSeen })}
    />
  );
}
