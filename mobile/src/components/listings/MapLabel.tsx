import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStylesHook, radii, spacing, useColors } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const VARIANT_COLORS = {
  price: { fill: 'elevatedBackground', label: 'foreground' },
  accent: { fill: 'brand', label: 'onBrand' },
  landmark: { fill: 'foreground', label: 'background' },
} as const;

interface MapLabelProps {
  text?: string;
  icon?: LucideIcon;
  variant: keyof typeof VARIANT_COLORS;
}

/** The content of a map marker: a price, a count or a landmark. */
export function MapLabel({ text, icon, variant }: MapLabelProps): ReactElement {
  const styles = useStyles();
  const { fill, label: color } = VARIANT_COLORS[variant];
  const backgroundColor = useColors()[fill];
  return (
    <View style={styles.target}>
      <View style={[styles.label, { backgroundColor }]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        {text !== undefined && (
          <Text variant="captionStrong" color={color} numberOfLines={1} allowFontScaling={false}>
            {text}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Enlarges the touch target to 44, and keeps Android from clipping the shadow.
  target: { padding: 6 },
  label: {
    minWidth: 32,
    height: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: `${colors.foregroundMuted}66`,
    boxShadow: '0 1px 5px rgba(6, 14, 12, 0.3)',
  },
}));
