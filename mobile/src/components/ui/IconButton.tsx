import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { sizes, useColors, type ColorName } from '../../theme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'onPress' | 'children'> {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Use `background` on a photo and `brand` for the main action. */
  fill?: ColorName;
  color?: ColorName;
  diameter?: number;
  isIconFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  fill = 'inputBackground',
  color = fill === 'brand' ? 'onBrand' : 'foreground',
  diameter = sizes.touchTarget,
  isIconFilled,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const circle = {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: useColors()[fill],
  } as const;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[circle, style]}
      {...touchableProps}
    >
      <Icon icon={icon} size={Math.round(diameter * 0.47)} color={color} isFilled={isIconFilled} />
    </Touchable>
  );
}
