import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useColors, type ColorName } from '../../theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 22,
  color = 'foreground',
  isFilled = false,
}: IconProps): ReactElement {
  const stroke = useColors()[color];
  return (
    <Glyph
      aria-hidden
      size={size}
      color={stroke}
      fill={isFilled ? stroke : 'none'}
      strokeWidth={1.8}
      style={{ flexShrink: 0 }}
    />
  );
}
