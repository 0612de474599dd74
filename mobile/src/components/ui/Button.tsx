import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, useColors, type ColorName } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'brand', label: 'onBrand' },
  secondary: { fill: 'inputBackground', label: 'brand' },
  destructive: { fill: 'errorContainer', label: 'error' },
} satisfies Record<string, { fill: ColorName; label: ColorName }>;

interface ButtonProps {
  label: string;
  /** Names the button's row for screen readers, where a list repeats `label`. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses, so that a write cannot be submitted twice. */
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, label: labelColor } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, styles[size], { backgroundColor: colors[fill] }, style]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon icon={icon} size={20} color={labelColor} />}
        <Text
          variant={size === 'small' ? 'secondaryStrong' : 'bodyStrong'}
          color={labelColor}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[labelColor]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', borderRadius: radii.pill, paddingVertical: spacing.xxs },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
