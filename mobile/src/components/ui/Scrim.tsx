import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { translate } from '../../locales';
import { useColors } from '../../theme';

/** Dims the screen behind a modal, and closes the modal when pressed. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={translate('common.close')}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: useColors().scrim }]}
    />
  );
}
