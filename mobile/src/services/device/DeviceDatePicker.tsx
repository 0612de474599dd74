import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { getFormattingLocale } from '../../locales';
import { createStylesHook, radii, sizes, spacing, useTheme } from '../../theme';
import { formatDate, formatTime } from '../../utils/dates';
import type { DatePickerProps } from '../datePicker';

function IosDatePicker({ onChange, ...pickerProps }: DatePickerProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      locale={getFormattingLocale()}
      accentColor={colors.brand}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Android has no inline control, only a dialog. */
function AndroidDatePicker(props: DatePickerProps): ReactElement {
  const { accessibilityLabel, mode, value, minimumDate, onChange } = props;
  const styles = useStyles();
  const formattedValue = mode === 'date' ? formatDate(value) : formatTime(value);

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      onValueChange: (_event, date) => onChange(date),
    });
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-valuetext={formattedValue}
      onPress={openDialog}
      style={styles.button}
    >
      <Text>{formattedValue}</Text>
    </Touchable>
  );
}

export const DeviceDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.inputBackground,
  },
}));
