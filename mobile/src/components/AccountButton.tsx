import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useCurrentUser } from '../api/currentUser';
import { getText } from '../locales';
import { Touchable } from './ui/Touchable';
import { UserAvatar } from './UserAvatar';

/** The avatar in a tab's title bar, which opens Profile & privacy. */
export function AccountButton(): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <Touchable aria-label={getText('account.title')} onPress={() => navigation.navigate('Account')}>
      <UserAvatar name={user.displayName} avatarKey={user.avatarKey} />
    </Touchable>
  );
}
