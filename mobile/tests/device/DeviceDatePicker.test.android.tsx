import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen, userEvent } from '@testing-library/react-native';

import { DeviceDatePicker } from '../../src/services/device/DeviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

it('reports the date that is picked in the dialog', async () => {
  const onChange = jest.fn();
  const pickedDate = new Date(2027, 8, 1);
  jest
    .mocked(DateTimePickerAndroid.open)
    .mockImplementation(({ onValueChange }) => onValueChange({}, pickedDate));
  await render(
    <DeviceDatePicker
      accessibilityLabel="From"
      mode="date"
      value={new Date()}
      onChange={onChange}
    />,
  );

  await userEvent.press(screen.getByRole('button', { name: 'From' }));

  expect(onChange).toHaveBeenCalledWith(pickedDate);
});
