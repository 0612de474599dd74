import type { ReactElement } from 'react';

import { AccountDeletionScreen } from '../screens/Account/AccountDeletionScreen';
import { SuspendedScreen } from '../screens/Suspended/SuspendedScreen';
import { SCREEN_OPTIONS, Stack } from './stack';

export function SuspendedNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Suspended" component={SuspendedScreen} />
      <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
    </Stack.Navigator>
  );
}
