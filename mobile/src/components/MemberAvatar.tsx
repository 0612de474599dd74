import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schema } from '../api/types';
import { usePresence } from '../chat/presence';
import { createStylesHook, radii } from '../theme';
import { UserAvatar } from './UserAvatar';

interface MemberAvatarProps {
  member: Schema<'OtherMember'>;
  diameter?: number;
}

/** The other member of a conversation, with a dot while they are online. */
export function MemberAvatar({ member, diameter }: MemberAvatarProps): ReactElement {
  const styles = useStyles();
  const isOnline = usePresence(member)?.isOnline;
  return (
    <View>
      <UserAvatar name={member.firstName} avatarKey={member.avatarKey} diameter={diameter} />
      {isOnline && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  dot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 15,
    height: 15,
    borderRadius: radii.pill,
    borderWidth: 2.5,
    borderColor: colors.background,
    backgroundColor: colors.brand,
  },
}));
