import type { TextStyle } from 'react-native';

export const lightColors = {
  background: '#FFFFFF',
  inputBackground: '#EDF4F2',
  elevatedBackground: '#FFFFFF',
  separator: '#DFE7E4',
  foreground: '#101A18',
  foregroundMuted: '#4F5F5B',
  brand: '#0A6352',
  onBrand: '#FFFFFF',
  brandContainer: '#D3EBE4',
  activeTabBackground: '#D3EBE4',
  error: '#BE2E1B',
  errorContainer: '#FDEEEB',
  warning: '#845A00',
  warningContainer: '#FCF1D0',
  scrim: 'rgba(6, 14, 12, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0B1513',
  inputBackground: '#172623',
  elevatedBackground: '#20332F',
  separator: '#243632',
  foreground: '#F4FAF8',
  foregroundMuted: '#A3B8B2',
  brand: '#6FDDBE',
  onBrand: '#0B1513',
  brandContainer: '#14392F',
  activeTabBackground: '#1F5748',
  error: '#FF8F7D',
  errorContainer: '#3A1D18',
  warning: '#F3C65B',
  warningContainer: '#352D10',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** On a sheet or a dialog, the dark separator would not stand out from the lighter surface. */
export const darkElevatedColors: Colors = {
  ...darkColors,
  background: darkColors.elevatedBackground,
  separator: '#354B46',
};

export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const radii = { field: 14, photo: 16, sheet: 28, pill: 999 } as const;

export const sizes = {
  sideInset: spacing.xl,
  maxContentWidth: 600,
  touchTarget: 44,
  chip: 36,
  button: 52,
  row: 58,
  tabBar: 60,
} as const;

export const DISPLAY_FONT = 'Gabarito_700Bold';

export const typography = {
  hero: { fontFamily: DISPLAY_FONT, fontSize: 46, lineHeight: 54, letterSpacing: -0.8 },
  title: { fontFamily: DISPLAY_FONT, fontSize: 30, lineHeight: 36, letterSpacing: -0.4 },
  heading: { fontFamily: DISPLAY_FONT, fontSize: 24, lineHeight: 29, letterSpacing: -0.2 },
  price: { fontFamily: DISPLAY_FONT, fontSize: 21, lineHeight: 26 },
  body: { fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  secondary: { fontSize: 15, lineHeight: 20 },
  secondaryStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 18 },
  captionStrong: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The largest factor by which the phone's text size setting scales the display face. */
export const TITLE_SCALE_LIMIT = 1.3;

export const FLOATING_SHADOW = '0 4px 20px rgba(6, 14, 12, 0.16)';

/** A spring without bounce. Reanimated skips it when Reduce Motion is on. */
export const SPRING = { duration: 260, dampingRatio: 1, overshootClamping: true } as const;

/** Centres a screen's content and limits its width on tablets. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
} as const;
