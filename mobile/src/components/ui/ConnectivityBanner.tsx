import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { getText } from '../../locales';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface ConnectivityBannerProps {
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while the phone is online. */
export function ConnectivityBanner({
  message,
  style,
}: ConnectivityBannerProps): ReactElement | null {
  const styles = useStyles();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View role="status" style={[styles.banner, style]}>
      <Icon icon={WifiOff} size={16} color="warning" />
      <Text variant="captionStrong" color="warning" style={styles.text}>
        {message ?? getText('common.offlineBanner')}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: sizes.sideInset,
    marginVertical: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.warningContainer,
  },
  text: { flex: 1 },
}));
