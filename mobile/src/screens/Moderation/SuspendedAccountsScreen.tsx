import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLiftSuspension, useSuspensions } from '../../api/reportModeration';
import type { Schema } from '../../api/types';
import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { QueryList } from '../../components/ui/QueryList';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { UserAvatar } from '../../components/UserAvatar';
import { getText } from '../../locales';
import { requestConfirmation } from '../../stores/confirmation';
import { showToast } from '../../stores/toast';
import { createStylesHook, spacing } from '../../theme';
import { formatDate } from '../../utils/dates';

export function SuspendedAccountsScreen(): ReactElement {
  const styles = useStyles();
  const suspensions = useSuspensions();
  const lifting = useLiftSuspension();

  async function confirmLifting(userId: string, name: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: getText('suspendedAccounts.lift.title'),
      message: getText('suspendedAccounts.lift.message', { name }),
      confirmLabel: getText('suspendedAccounts.lift.confirm'),
    });
    if (isConfirmed) {
      lifting.mutate(userId, {
        onSuccess: () => showToast({ message: getText('suspendedAccounts.lift.done') }),
      });
    }
  }

  function renderRow({ item }: { item: Schema<'Suspension'> }): ReactElement {
    const name = item.displayName ?? getText('roommateProfile.unnamed');
    const date = formatDate(new Date(item.suspendedAt), 'short');
    return (
      <View style={styles.account}>
        <Row
          leading={<UserAvatar name={item.displayName} avatarKey={item.avatarKey} />}
          label={name}
          description={getText('suspendedAccounts.since', { date })}
          hasSeparator={false}
          trailing={
            <Button
              label={getText('suspendedAccounts.lift.action')}
              accessibilityLabel={getText('suspendedAccounts.lift.actionFor', { name })}
              variant="secondary"
              size="small"
              isLoading={lifting.isPending && lifting.variables === item.userId}
              onPress={() => confirmLifting(item.userId, name)}
            />
          }
        />
        <Text variant="secondary">{item.reason}</Text>
      </View>
    );
  }

  return (
    <Screen header={<NavigationBar title={getText('suspendedAccounts.title')} />}>
      <QueryList
        query={suspensions}
        items={suspensions.data}
        keyExtractor={(suspension) => suspension.userId}
        renderItem={renderRow}
        skeleton={<RowsSkeleton leading="avatar" />}
        emptyView={
          <EmptyView
            icon={UserRoundCheck}
            title={getText('suspendedAccounts.emptyTitle')}
            message={getText('suspendedAccounts.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  account: {
    paddingBottom: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
}));
