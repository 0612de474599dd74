import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getText } from '../../locales';
import { useColors } from '../../theme';
import { Text } from '../ui/Text';

interface ScoreRingProps {
  score: number;
  diameter?: number;
}

export function ScoreRing({ score, diameter = 68 }: ScoreRingProps): ReactElement {
  const colors = useColors();
  const center = diameter / 2;
  const strokeWidth = diameter / 11;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View
      accessible
      role="img"
      aria-label={getText('roommateProfile.score.label', { score })}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <Svg width={diameter} height={diameter} style={styles.track}>
        <Circle {...circle} stroke={colors.brandContainer} />
        <Circle
          {...circle}
          stroke={colors.brand}
          strokeDasharray={[(circumference * score) / 100, circumference]}
        />
      </Svg>
      <Text variant="heading" allowFontScaling={false} style={{ fontSize: diameter * 0.36 }}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  track: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
