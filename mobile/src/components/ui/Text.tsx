import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  TITLE_SCALE_LIMIT,
  typography,
  useColors,
  type ColorName,
  type TextVariant,
} from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'foreground',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  const isDisplayFace = 'fontFamily' in typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={isDisplayFace ? TITLE_SCALE_LIMIT : undefined}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
