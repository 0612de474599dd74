import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useColors } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `checkbox` and `radio` announce `isSelected` to screen readers. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: LucideIcon;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
}: ChipProps): ReactElement {
  const colors = useColors();
  const labelColor = isSelected ? 'onBrand' : 'foreground';
  const backgroundColor = isSelected ? colors.brand : colors.inputBackground;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor }]}>
        {icon && <Icon icon={icon} size={16} color={labelColor} />}
        <Text variant="secondaryStrong" color={labelColor} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Lays chips out in wrapping lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  target: { paddingVertical: (sizes.touchTarget - sizes.chip) / 2, maxWidth: '100%' },
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
