import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../api/currentUser';
import { buildPolicyUrl } from '../../api/policies';
import { ActionRow } from '../../components/ui/ActionRow';
import { Icon } from '../../components/ui/Icon';
import { Introduction } from '../../components/ui/Introduction';
import { Logo } from '../../components/ui/Logo';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { Text } from '../../components/ui/Text';
import { useConfirmedSignOut } from '../../hooks/useConfirmedSignOut';
import { getText } from '../../locales';
import { useServices } from '../../services';
import { spacing } from '../../theme';
import { AccountDeletionRow, DataExportRow } from '../Account/AccountDataRows';

export function SuspendedScreen(): ReactElement {
  const { suspensionReason } = useCurrentUser();
  const { system } = useServices();
  const signOut = useConfirmedSignOut();
  return (
    <ScrollScreen>
      <View style={styles.logo}>
        <Logo size={48} />
      </View>
      <Introduction title={getText('suspension.title')} message={getText('suspension.message')} />
      <Notice icon={ShieldAlert} tone="warning" title={getText('suspension.reason')}>
        <Text variant="secondary">{suspensionReason}</Text>
      </Notice>
      <View>
        <Row
          icon={LifeBuoy}
          label={getText('suspension.appeal')}
          trailing={<Icon icon={ArrowUpRight} size={18} color="foregroundMuted" />}
          onPress={() => system.openWebPage(buildPolicyUrl('support'))}
        />
        <DataExportRow />
        <ActionRow
          icon={LogOut}
          label={getText('account.signOut.here.label')}
          isLoading={signOut.isPending}
          onPress={signOut.confirmSignOut}
        />
        <AccountDeletionRow />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ logo: { paddingTop: spacing.xl } });
