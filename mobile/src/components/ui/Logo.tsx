import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { darkColors, lightColors, useTheme } from '../../theme';

const HOUSE_PATH =
  'M29.7 2.6a4 4 0 0 1 4.6 0l26 18.2a4 4 0 0 1 1.7 3.3V55a6 6 0 0 1-6 6H8a6 6 0 0 1-6-6V24.1a4 4 0 0 1 1.7-3.3z';
const LEFT_DOOR_PATH = 'M15 61.5V39a7 7 0 0 1 14 0v22.5z';
const RIGHT_DOOR_PATH = 'M35 61V39a7 7 0 0 1 14 0v22z';

/** A house with two doors. */
export function Logo({ size }: { size: number }): ReactElement {
  const { colors, colorScheme } = useTheme();
  const rightDoorColor = colorScheme === 'light' ? darkColors.brand : lightColors.brand;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path d={HOUSE_PATH} fill={colors.brand} />
      <Path d={LEFT_DOOR_PATH} fill={colors.background} />
      <Path d={RIGHT_DOOR_PATH} fill={rightDoorColor} />
    </Svg>
  );
}
