import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { getText } from '../../locales';
import { radii, sizes, spacing, useColors } from '../../theme';

interface SkeletonProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses its `SkeletonBlock` children and announces that content is loading. */
export function Skeleton({ children, style }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={getText('common.loading')}
      style={[styles.skeleton, style, pulse]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: DimensionValue;
  aspectRatio?: number;
  borderRadius?: number;
}

/** A grey shape; by default, one line of text. */
export function SkeletonBlock({
  width = '100%',
  aspectRatio,
  height = aspectRatio ? undefined : 16,
  borderRadius = 8,
}: SkeletonBlockProps): ReactElement {
  const backgroundColor = useColors().inputBackground;
  return <View style={{ width, height, aspectRatio, borderRadius, backgroundColor }} />;
}

interface RowsSkeletonProps {
  leading?: 'avatar' | 'photo';
}

/** The skeleton of a list of rows. */
export function RowsSkeleton({ leading }: RowsSkeletonProps): ReactElement {
  return (
    <Skeleton style={styles.rows}>
      {(['55%', '40%', '62%', '48%', '35%'] as const).map((titleWidth) => (
        <View key={titleWidth} style={styles.row}>
          {leading === 'avatar' && <SkeletonBlock width={52} height={52} borderRadius={26} />}
          {leading === 'photo' && (
            <SkeletonBlock width={80} height={80} borderRadius={radii.photo} />
          )}
          <View style={styles.lines}>
            <SkeletonBlock width={titleWidth} />
            <SkeletonBlock width="85%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexShrink: 1, overflow: 'hidden', gap: spacing.sm },
  rows: { gap: spacing.xl, paddingTop: spacing.md, paddingHorizontal: sizes.sideInset },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lines: { flex: 1, gap: spacing.xs },
});
