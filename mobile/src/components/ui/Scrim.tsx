import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { getText } from '../../locales';
import { useColors } from '../../theme';

/** Dims the screen behind a modal, and closes the modal when pressed. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={getText('common.close')}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: useColors().scrim }]}
    />
  );
}
