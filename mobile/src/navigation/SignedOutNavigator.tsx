import type { ReactElement } from 'react';

import { SignInCodeScreen } from '../screens/SignIn/SignInCodeScreen';
import { SignInEmailScreen } from '../screens/SignIn/SignInEmailScreen';
import { WelcomeScreen } from '../screens/SignIn/WelcomeScreen';
import { SCREEN_OPTIONS, Stack } from './stack';

export function SignedOutNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignInEmail" component={SignInEmailScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}
