import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { spacing } from '../../theme';
import { BUBBLE_RADIUS } from './MessageBubble';

export function MessagesSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      {(['70%', '55%', '40%', '62%'] as const).map((width, index) => (
        <View key={width} style={index % 2 === 0 && styles.own}>
          <SkeletonBlock width={width} height={56} borderRadius={BUBBLE_RADIUS} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end', padding: spacing.md },
  own: { alignItems: 'flex-end' },
});
