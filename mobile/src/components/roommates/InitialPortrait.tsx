import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStylesHook } from '../../theme';
import { Text } from '../ui/Text';

/** Fills the position of a missing photo with the initial, in the doorway of the logo. */
export function InitialPortrait({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  const width = Math.min(height * 0.56, 200);
  const arch = { width, borderTopLeftRadius: width / 2, borderTopRightRadius: width / 2 };
  return (
    <View
      aria-hidden
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[StyleSheet.absoluteFill, styles.ground]}
    >
      {height > 0 && (
        <View style={[styles.arch, arch]}>
          <Text
            variant="hero"
            color="onBrand"
            allowFontScaling={false}
            style={{ fontSize: width * 0.55, lineHeight: width * 0.7 }}
          >
            {[...name][0]?.toLocaleUpperCase()}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  ground: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.brandContainer,
  },
  arch: {
    height: '76%',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brand,
  },
}));
