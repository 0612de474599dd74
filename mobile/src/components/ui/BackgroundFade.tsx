import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '../../theme';

interface BackgroundFadeProps {
  /** The edge of the parent at which the background colour is strongest. */
  edge: 'top' | 'bottom';
  height: number;
  /** The part of `height` over which the colour fades out. */
  gradientHeight: number;
  maxOpacity: number;
}

/** Fades the content that lies under the status bar or the tab pill. */
export function BackgroundFade({
  edge,
  height,
  gradientHeight,
  maxOpacity,
}: BackgroundFadeProps): ReactElement {
  const gradientId = useId();
  const { background } = useColors();
  const [start, end] = edge === 'top' ? [0, 1] : [1, 0];
  return (
    <View
      style={{ position: 'absolute', [edge]: 0, left: 0, right: 0, height, pointerEvents: 'none' }}
    >
      <Svg aria-hidden width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={start} x2={0} y2={end}>
            <Stop
              offset={1 - gradientHeight / height}
              stopColor={background}
              stopOpacity={maxOpacity}
            />
            <Stop offset={1} stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
