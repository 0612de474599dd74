import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook, radii, sizes, spacing, typography, useColors } from '../../theme';
import { FieldLabel } from './FieldLabel';

interface PickerOption<Value> {
  value: Value;
  label: string;
}

interface PickerFieldProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  options: PickerOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The platform's picker: a wheel on iOS and a drop-down on Android. */
export function PickerField<Value extends string | number>({
  label,
  isLabelHidden = false,
  options,
  value,
  onChange,
}: PickerFieldProps<Value>): ReactElement {
  const styles = useStyles();
  const colors = useColors();

  // The picker may report a numeric value as a string, so the option is looked up by its index.
  function selectOption(index: number): void {
    const option = options[index];
    if (option) {
      onChange(option.value);
    }
  }

  return (
    <View style={styles.field}>
      {!isLabelHidden && <FieldLabel text={label} />}
      <View style={styles.frame}>
        <Picker
          // The native pickers drop `aria-label`.
          accessibilityLabel={label}
          prompt={label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(_value, index) => selectOption(index)}
          dropdownIconColor={colors.foregroundMuted}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: spacing.xs },
  frame: {
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
    overflow: 'hidden',
    backgroundColor: colors.inputBackground,
  },
  picker: {
    minHeight: sizes.button,
    borderWidth: 0,
    fontSize: typography.body.fontSize,
    color: colors.foreground,
    backgroundColor: colors.inputBackground,
  },
  wheel: { height: 120, fontSize: typography.body.fontSize, color: colors.foreground },
}));
