import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '../theme';
import { getInitial } from '../utils/text';
import { MediaImage } from './MediaImage';
import { Icon } from './ui/Icon';
import { Text } from './ui/Text';

interface UserAvatarProps {
  name: string | null;
  avatarKey: string | null;
  diameter?: number;
}

/** The user's photo, or else their initial. Decorative: the name is always written beside it. */
export function UserAvatar({ name, avatarKey, diameter = 44 }: UserAvatarProps): ReactElement {
  const colors = useColors();
  const circle = { width: diameter, height: diameter, borderRadius: diameter / 2 };
  if (avatarKey) {
    return <MediaImage mediaKey={avatarKey} size="thumbnail" style={circle} />;
  }
  const initial = getInitial(name ?? '');
  const centered = { alignItems: 'center', justifyContent: 'center' } as const;
  const initialSize = { fontSize: diameter * 0.44, lineHeight: diameter * 0.56 };
  return (
    <View aria-hidden style={[circle, centered, { backgroundColor: colors.brandContainer }]}>
      {initial ? (
        <Text variant="price" color="brand" allowFontScaling={false} style={initialSize}>
          {initial}
        </Text>
      ) : (
        <Icon icon={UserRound} size={diameter / 2} color="brand" />
      )}
    </View>
  );
}
