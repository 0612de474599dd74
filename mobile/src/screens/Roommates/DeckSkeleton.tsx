import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { radii, sizes, spacing } from '../../theme';

export function DeckSkeleton(): ReactElement {
  return (
    <Skeleton style={[styles.skeleton, { paddingBottom: useBottomClearance() }]}>
      <View style={styles.card}>
        <SkeletonBlock height="100%" borderRadius={radii.sheet} />
      </View>
      <View style={styles.buttons}>
        {[44, 64, 64, 44].map((size, index) => (
          <SkeletonBlock key={index} width={size} height={size} borderRadius={radii.pill} />
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.lg, paddingTop: spacing.xxs },
  card: { flex: 1, marginHorizontal: sizes.sideInset },
  buttons: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: spacing.lg },
});
