import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createUniversity, createUser } from '../../dev/client/users';
import { pressButton, renderApp, stack } from './support/renderApp';

it('returns to the previous step on the back button', async () => {
  await renderApp(await createUser(stack, { university: await createUniversity(stack) }));
  await pressButton('List a place');
  await pressButton('Next');
  await screen.findByLabelText('Street and house number');

  await act(() => DeviceEventEmitter.emit('hardwareBackPress', { timeStamp: 0 }));

  expect(await screen.findByText('What are you letting?')).toBeOnTheScreen();
});
