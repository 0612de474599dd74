import { fireEvent, render, screen } from '@testing-library/react-native';

import { DeviceDatePicker } from '../../src/services/device/DeviceDatePicker';

it('reports the date that is picked in the inline control', async () => {
  const onChange = jest.fn();
  const pickedDate = new Date(2027, 8, 1);
  await render(
    <DeviceDatePicker
      accessibilityLabel="From"
      mode="date"
      value={new Date()}
      onChange={onChange}
    />,
  );

  await fireEvent(screen.getByLabelText('From'), 'change', {
    nativeEvent: { timestamp: pickedDate.getTime() },
  });

  expect(onChange).toHaveBeenCalledWith(pickedDate);
});
