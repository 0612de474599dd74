import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { getText } from '../../locales';
import { createStylesHook, radii, spacing } from '../../theme';
import { FieldError } from './FieldError';
import { Text } from './Text';

const CODE_LENGTH = 6;

interface CodeFieldProps {
  value: string;
  error?: string;
  onChange: (digits: string) => void;
  /** Called when the last digit is typed, pasted or autofilled. */
  onComplete: (code: string) => void;
}

/** Six cells drawn under one invisible input, which keeps paste and autofill working. */
export function CodeField({ value, error, onChange, onComplete }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleTextChange(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChange(digits);
    if (digits.length === CODE_LENGTH && digits !== value) {
      onComplete(digits);
    }
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                isFocused && index === value.length && styles.focused,
                !!error && styles.invalid,
              ]}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={getText('common.codeLabel')}
          value={value}
          onChangeText={handleTextChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.xs },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.inputBackground,
    backgroundColor: colors.inputBackground,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.error },
  // iOS delivers no touch, and so no paste menu, to a view with an opacity under 0.01.
  input: { opacity: 0.02, color: 'transparent', outlineWidth: 0, outlineStyle: 'solid' },
}));
