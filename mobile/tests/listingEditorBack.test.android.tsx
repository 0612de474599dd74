import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { pressButton, renderApp } from './support/renderApp';
import { createSeeker } from './support/users';

it('returns to the previous step on the back button', async () => {
  await renderApp(await createSeeker());
  await pressButton('List a place');
  await pressButton('Next');
  await screen.findByLabelText('Street and house number');

  await act(() => DeviceEventEmitter.emit('hardwareBackPress', { timeStamp: 0 }));

  expect(await screen.findByText('What are you letting?')).toBeOnTheScreen();
});
