import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { useBlockedUsers } from '../../api/safety';
import type { Schema } from '../../api/types';
import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { QueryList } from '../../components/ui/QueryList';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { UserAvatar } from '../../components/UserAvatar';
import { useUnblockAction } from '../../hooks/useSafetyActions';
import { getText } from '../../locales';
import { getMemberName } from '../../utils/chatText';
import { formatDate } from '../../utils/dates';

export function BlockedUsersScreen(): ReactElement {
  const users = useBlockedUsers();
  return (
    <Screen header={<NavigationBar title={getText('block.list.title')} />}>
      <QueryList
        query={users}
        items={users.data}
        keyExtractor={(user) => user.id}
        renderItem={({ item: user }) => <BlockedUserRow key={user.id} user={user} />}
        skeleton={<RowsSkeleton leading="avatar" />}
        emptyView={
          <EmptyView
            icon={ShieldCheck}
            title={getText('block.list.emptyTitle')}
            message={getText('block.list.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function BlockedUserRow({ user }: { user: Schema<'BlockedUser'> }): ReactElement {
  const unblockAction = useUnblockAction(user);
  return (
    <Row
      leading={<UserAvatar name={user.firstName} avatarKey={user.avatarKey} />}
      label={getMemberName(user)}
      description={getText('block.list.since', {
        date: formatDate(new Date(user.blockedAt), 'short'),
      })}
      trailing={
        <Button
          label={getText('block.unblock.action')}
          accessibilityLabel={unblockAction.label}
          variant="secondary"
          size="small"
          isLoading={unblockAction.isPending}
          onPress={unblockAction.onPress}
        />
      }
    />
  );
}
