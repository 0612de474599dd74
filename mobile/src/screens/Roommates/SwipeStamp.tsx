import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { getText } from '../../locales';
import { createStylesHook, radii, spacing } from '../../theme';

interface SwipeStampProps {
  kind: 'like' | 'pass';
  offset: SharedValue<number>;
  /** The card's offset at which the stamp is opaque. */
  fullOffset: number;
}

export function SwipeStamp({ kind, offset, fullOffset }: SwipeStampProps): ReactElement {
  const styles = useStyles();
  const fade = useAnimatedStyle(() => ({ opacity: clamp(offset.get() / fullOffset, 0, 1) }));
  const color = kind === 'like' ? 'onBrand' : 'background';
  return (
    <Animated.View aria-hidden style={[styles.stamp, styles[kind], fade]}>
      <Icon icon={kind === 'like' ? Check : X} size={28} color={color} />
      <Text variant="title" color={color}>
        {getText(`deck.${kind}`)}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stamp: {
    position: 'absolute',
    top: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
  like: { left: spacing.lg, backgroundColor: colors.brand, transform: [{ rotate: '-12deg' }] },
  pass: { right: spacing.lg, backgroundColor: colors.foreground, transform: [{ rotate: '12deg' }] },
}));
