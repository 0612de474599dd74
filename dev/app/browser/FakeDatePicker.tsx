import type { DatePickerProps } from '@semestead/mobile/src/services/datePicker';
import { typography, useColors } from '@semestead/mobile/src/theme';
import { format, isValid, parse } from 'date-fns';
import type { CSSProperties, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Draws the compact picker of iOS over a transparent input, which opens the browser's picker. */
export function FakeDatePicker(props: DatePickerProps): ReactNode {
  const { accessibilityLabel, mode, value, minimumDate, onChange } = props;
  const colors = useColors();
  const inputFormat = INPUT_FORMATS[mode];

  function handleInput(text: string): void {
    const parsedValue = parse(text, inputFormat, value);
    if (!isValid(parsedValue)) {
      return;
    }
    if (mode === 'date') {
      parsedValue.setHours(value.getHours(), value.getMinutes());
    }
    onChange(parsedValue);
  }

  return (
    <View style={[styles.control, { backgroundColor: colors.inputBackground }]}>
      <Text aria-hidden style={[typography.body, { color: colors.foreground }]}>
        {value.toLocaleString(
          [],
          mode === 'date' ? { dateStyle: 'medium' } : { timeStyle: 'short' },
        )}
      </Text>
      <input
        aria-label={accessibilityLabel}
        type={mode}
        value={format(value, inputFormat)}
        min={mode === 'date' && minimumDate ? format(minimumDate, inputFormat) : undefined}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => handleInput(event.target.value)}
        style={inputStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { minHeight: 36, justifyContent: 'center', paddingHorizontal: 12, borderRadius: 10 },
});

const inputStyle: CSSProperties = {
  position: 'absolute',
  inset: '-4px 0',
  width: '100%',
  opacity: 0,
  cursor: 'pointer',
};
