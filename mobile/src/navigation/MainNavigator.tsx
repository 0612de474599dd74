import type { ReactElement } from 'react';

import { AccountScreen } from '../screens/Account/AccountScreen';
import { SCREEN_OPTIONS, Stack } from './stack';
import { TabNavigator } from './TabNavigator';

export function MainNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />

      <Stack.Screen name="Account" component={AccountScreen} />
    </Stack.Navigator>
  );
}
