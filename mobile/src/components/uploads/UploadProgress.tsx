import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { getText } from '../../locales';
import { createStylesHook, radii } from '../../theme';

/** Keeps the bar visible while an upload waits for its turn. */
const MIN_SHOWN_PERCENT = 6;

interface UploadProgressProps {
  /** From 0 to 1. */
  progress: number;
  style?: StyleProp<ViewStyle>;
}

export function UploadProgress({ progress, style }: UploadProgressProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={getText('uploads.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${Math.max(percent, MIN_SHOWN_PERCENT)}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 8, padding: 2, borderRadius: radii.pill, backgroundColor: colors.background },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.brand },
}));
