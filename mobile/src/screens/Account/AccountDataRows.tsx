import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';

import { useDataExport } from '../../api/accountData';
import { ActionRow } from '../../components/ui/ActionRow';
import { Row } from '../../components/ui/Row';
import { getText } from '../../locales';

export function DataExportRow(): ReactElement {
  const dataExport = useDataExport();
  return (
    <ActionRow
      icon={Download}
      label={getText('accountData.download.label')}
      description={getText('accountData.download.description')}
      isLoading={dataExport.isPending}
      onPress={() => dataExport.mutate()}
    />
  );
}

export function AccountDeletionRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <Row
      icon={UserRoundX}
      color="error"
      label={getText('accountData.deletion.label')}
      onPress={() => navigation.navigate('AccountDeletion')}
    />
  );
}
