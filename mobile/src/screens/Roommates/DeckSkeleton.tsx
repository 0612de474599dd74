import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { radii, sizes, spacing } from '../../theme';
import { useDeckLayout } from './useDeckLayout';

export function DeckSkeleton(): ReactElement {
  const { paddingBottom, gap, mainDiameter } = useDeckLayout();
  return (
    <Skeleton style={[styles.skeleton, { paddingBottom, gap }]}>
      <View style={styles.card}>
        <SkeletonBlock height="100%" borderRadius={radii.sheet} />
      </View>
      <View style={styles.buttons}>
        {[sizes.touchTarget, mainDiameter, mainDiameter, sizes.touchTarget].map((size, index) => (
          <SkeletonBlock key={index} width={size} height={size} borderRadius={radii.pill} />
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, paddingTop: spacing.xxs },
  card: { flex: 1, marginHorizontal: sizes.sideInset },
  buttons: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: spacing.lg },
});
