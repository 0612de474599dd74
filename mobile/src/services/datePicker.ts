/**
 * A compact control that shows `value` and opens the platform's own date or time picker when
 * pressed. It presents no React Native `Modal`, so it also works inside a sheet.
 */
export interface DatePickerProps {
  accessibilityLabel: string;
  mode: 'date' | 'time';
  /** In the phone's time zone. */
  value: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
}
