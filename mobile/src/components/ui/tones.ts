import type { ColorName } from '../../theme';

/** The colours of tags and notices. `plain` is for use on a photo or a tinted surface. */
export const TONE_COLORS = {
  plain: { fill: 'background', accent: 'brand', label: 'foreground' },
  neutral: { fill: 'inputBackground', accent: 'foregroundMuted', label: 'foregroundMuted' },
  brand: { fill: 'brandContainer', accent: 'brand', label: 'brand' },
  warning: { fill: 'warningContainer', accent: 'warning', label: 'warning' },
  error: { fill: 'errorContainer', accent: 'error', label: 'error' },
} satisfies Record<string, { fill: ColorName; accent: ColorName; label: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
