import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../api/currentUser';
import { Button } from '../../components/ui/Button';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { Text } from '../../components/ui/Text';
import { UserAvatar } from '../../components/UserAvatar';
import { useConfirmedSignOut } from '../../hooks/useConfirmedSignOut';
import { translate } from '../../locales';
import { spacing } from '../../theme';
import { ModerationRow } from '../Moderation/ModerationRow';

export function AccountScreen(): ReactElement {
  const user = useCurrentUser();
  const { confirmSignOut, isPending } = useConfirmedSignOut();
  return (
    <ScrollScreen header={<NavigationBar title={translate('account.title')} />}>
      <View style={styles.identity}>
        <UserAvatar name={user.displayName} avatarKey={user.avatarKey} diameter={72} />
        <View style={styles.names}>
          <Text variant="heading">{user.displayName}</Text>
          <Text variant="secondary" color="foregroundMuted">
            {user.email}
          </Text>
        </View>
      </View>
      {user.roles.includes('moderator') && <ModerationRow />}
      <Button
        label={translate('account.signOut.label')}
        variant="secondary"
        isLoading={isPending}
        onPress={confirmSignOut}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
});
