import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getText } from '../../locales';
import { createStylesHook, radii, spacing } from '../../theme';

interface OnboardingProgressProps {
  stepIndex: number;
  stepCount: number;
}

export function OnboardingProgress({
  stepIndex,
  stepCount,
}: OnboardingProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={getText('onboarding.progress', { step: stepIndex + 1, total: stepCount })}
      style={styles.track}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', gap: 6, paddingRight: spacing.xs },
  segment: { width: 28, height: 5, borderRadius: radii.pill, backgroundColor: colors.separator },
  reached: { backgroundColor: colors.brand },
}));
