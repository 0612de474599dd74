import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type Ref } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputInstance,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { createStylesHook, radii, sizes, spacing, typography, useColors } from '../../theme';
import { getCurrencySymbol, isCurrencySymbolTrailing } from '../../utils/money';
import { countCodePoints } from '../../utils/text';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { Icon } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  ref?: Ref<TextInputInstance>;
  label: string;
  isLabelHidden?: boolean;
  value: string;
  icon?: LucideIcon;
  /** Shows this currency's symbol on the side where the language puts it. */
  currency?: string;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing; the form refuses it. */
  lengthLimit?: number;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  currency,
  hint,
  error,
  lengthLimit,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <View style={styles.labelLine}>
          <FieldLabel text={label} />
          {lengthLimit !== undefined && (
            <LengthCounter text={inputProps.value} limit={lengthLimit} />
          )}
        </View>
      )}
      <View
        style={[
          styles.frame,
          !!currency && isCurrencySymbolTrailing(currency) && styles.reversed,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} size={20} color="foregroundMuted" />}
        {!!currency && <Text color="foregroundMuted">{getCurrencySymbol(currency)}</Text>}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.foregroundMuted}
          selectionColor={colors.brand}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <Text variant="caption" color="foregroundMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

function LengthCounter({ text, limit }: { text: string; limit: number }): ReactElement {
  const length = countCodePoints(text.trim());
  return (
    <Text variant="caption" color={length > limit ? 'error' : 'foregroundMuted'}>
      {`${length}/${limit}`}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: spacing.xs },
  labelLine: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.inputBackground,
    backgroundColor: colors.inputBackground,
  },
  reversed: { flexDirection: 'row-reverse' },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 4,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.foreground,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 132, textAlignVertical: 'top' },
}));
