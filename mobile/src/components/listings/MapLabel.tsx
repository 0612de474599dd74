import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook, radii, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface MapLabelProps {
  text?: string;
  icon?: LucideIcon;
  isEmphasized?: boolean;
}

/** The content of a map marker: a price, a count or a landmark. */
export function MapLabel({ text, icon, isEmphasized = false }: MapLabelProps): ReactElement {
  const styles = useStyles();
  const color = isEmphasized ? 'onBrand' : 'foreground';
  return (
    <View style={styles.target}>
      <View style={[styles.label, isEmphasized && styles.emphasized]}>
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
    backgroundColor: colors.elevatedBackground,
    boxShadow: '0 1px 5px rgba(6, 14, 12, 0.3)',
  },
  emphasized: { backgroundColor: colors.brand },
}));
