import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors, type ColorName } from '../theme';

const PIN_PATH = 'M18 44C9 34 3 26 3 18a15 15 0 0 1 30 0c0 8-6 16-15 26z';

/** The lower half is empty, so that centring the pin on a point puts its tip there. */
export function AddressPin({ color = 'brand' }: { color?: ColorName }): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={36} height={88}>
      <Path d={PIN_PATH} fill={colors[color]} stroke={colors.background} strokeWidth={2} />
      <Circle cx={18} cy={18} r={5.5} fill={colors.background} />
    </Svg>
  );
}
