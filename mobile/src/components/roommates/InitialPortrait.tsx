import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStylesHook, radii, spacing, typography } from '../../theme';
import { getInitial } from '../../utils/text';
import { Text } from '../ui/Text';

const MAX_ARCH_HEIGHT = 150;
const MAX_BIO_LINE_COUNT = 5;
/** The padding and the gap around the arch and the bio. */
const BLANK_HEIGHT = 3 * spacing.lg;

interface InitialPortraitProps {
  name: string;
  bio: string | undefined;
}

/** Replaces a missing photo: the initial in the logo's doorway, and as much of the bio as fits. */
export function InitialPortrait({ name, bio }: InitialPortraitProps): ReactElement {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  const archHeight = Math.min(height * (bio ? 0.38 : 0.6), MAX_ARCH_HEIGHT);
  const width = archHeight * 0.84;
  const arch = {
    width,
    height: archHeight,
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
  };
  const bioLineCount = Math.min(
    Math.floor((height - archHeight - BLANK_HEIGHT) / typography.price.lineHeight),
    MAX_BIO_LINE_COUNT,
  );
  return (
    <View
      aria-hidden
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[StyleSheet.absoluteFill, styles.background]}
    >
      {height > 0 && (
        <View style={[styles.arch, arch]}>
          <Text
            variant="hero"
            color="onBrand"
            allowFontScaling={false}
            style={{ fontSize: width * 0.55, lineHeight: width * 0.7 }}
          >
            {getInitial(name)}
          </Text>
        </View>
      )}
      {bio && bioLineCount > 0 ? (
        <Text variant="price" color="brand" align="center" numberOfLines={bioLineCount}>
          {bio}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.brandContainer,
  },
  arch: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xxs,
    borderRadius: radii.field,
    backgroundColor: colors.brand,
  },
}));
