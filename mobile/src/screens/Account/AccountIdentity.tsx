import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useChangeAvatar, useCurrentUser } from '../../api/currentUser';
import { PhotoSourceSheet } from '../../components/PhotoSourceSheet';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { UserAvatar } from '../../components/UserAvatar';
import { getText } from '../../locales';
import { createStylesHook, radii, spacing, useColors } from '../../theme';

/** The user's name and address, and their photo, which a press changes. */
export function AccountIdentity(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const user = useCurrentUser();
  const avatarChange = useChangeAvatar();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const removeAction = {
    label: getText('account.avatar.remove'),
    icon: Trash,
    isDestructive: true,
    onPress: () => avatarChange.mutate(null),
  };
  return (
    <View style={styles.identity}>
      <Touchable
        aria-label={getText('account.avatar.change')}
        disabled={avatarChange.isPending}
        onPress={() => setIsSheetOpen(true)}
      >
        <UserAvatar name={user.displayName} avatarKey={user.avatarKey} diameter={76} />
        <View aria-hidden style={styles.badge}>
          {avatarChange.isPending ? (
            <ActivityIndicator color={colors.onBrand} />
          ) : (
            <Icon icon={Camera} size={15} color="onBrand" />
          )}
        </View>
      </Touchable>
      <View style={styles.names}>
        <Text variant="heading">{user.displayName}</Text>
        <Text variant="secondary" color="foregroundMuted" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
      </View>
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        maxCount={1}
        extraActions={user.avatarKey ? [removeAction] : []}
        onPick={([file]) => file && avatarChange.mutate(file)}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.brand,
  },
  names: { flex: 1 },
}));
