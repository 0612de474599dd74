import { createContext, useContext } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { lightColors, type Colors } from './tokens';

export * from './tokens';

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
}

export const ThemeContext = createContext<Theme>({ colorScheme: 'light', colors: lightColors });

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useColors(): Colors {
  return useTheme().colors;
}

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook that gives the styles for the current colours, built once per palette. */
export function createStylesHook<const Styles extends NamedStyles>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Colors, Styles>();

  function getStyles(colors: Colors): Styles {
    const styles = stylesByPalette.get(colors) ?? buildStyles(colors);
    stylesByPalette.set(colors, styles);
    return styles;
  }

  return function useStyles(): Styles {
    return getStyles(useColors());
  };
}
