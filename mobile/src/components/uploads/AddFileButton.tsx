import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStylesHook, radii, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface AddFileButtonProps {
  icon: LucideIcon;
  label: string;
  hint?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The empty slot for a photo or a document. */
export function AddFileButton(props: AddFileButtonProps): ReactElement {
  const { icon, label, hint, onPress, style } = props;
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={[styles.slot, style]}>
      <Icon icon={icon} size={28} color="brand" />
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
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    padding: spacing.xs,
    borderRadius: radii.photo,
    backgroundColor: colors.inputBackground,
  },
}));
