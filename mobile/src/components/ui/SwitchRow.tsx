import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { createStylesHook, radii, sizes, SPRING } from '../../theme';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<RowProps, 'label' | 'description' | 'icon' | 'hasSeparator'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes it one large target and one screen-reader stop. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, SPRING) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.label}
      accessibilityHint={rowProps.description}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <Row
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.trackOn]}>
            <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbPosition]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { minHeight: sizes.row },
  track: {
    width: 51,
    height: 31,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.foregroundMuted,
    backgroundColor: colors.inputBackground,
  },
  trackOn: { borderColor: colors.brand, backgroundColor: colors.brand },
  thumb: {
    width: 18,
    height: 18,
    margin: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.foregroundMuted,
  },
  thumbOn: { width: 24, height: 24, margin: 0, backgroundColor: colors.onBrand },
}));
