import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook, radii, spacing, useColors } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ICON_SIZE = 28;

interface AddFileButtonProps {
  icon: LucideIcon;
  label: string;
  hint?: string;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The empty slot for a photo or a document. */
export function AddFileButton(props: AddFileButtonProps): ReactElement {
  const { icon, label, hint, isLoading = false, onPress, style } = props;
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-busy={isLoading}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.slot, style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.brand} style={styles.spinner} />
      ) : (
        <Icon icon={icon} size={ICON_SIZE} color="brand" />
      )}
      <Text variant="secondaryStrong" color="brand" align="center">
        {label}
      </Text>
      {hint !== undefined && (
        <Text variant="caption" color="foregroundMuted" align="center">
          {hint}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  spinner: { height: ICON_SIZE },
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    padding: spacing.xs,
    borderRadius: radii.photo,
    backgroundColor: colors.inputBackground,
  },
}));
