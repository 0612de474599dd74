import type { ReactElement } from 'react';

import { CurrentUserContext, useCurrentUserQuery } from '../api/currentUser';
import { ChatProvider } from '../chat/ChatProvider';
import { LaunchView } from '../components/LaunchView';
import { QueryFallback } from '../components/ui/QueryFallback';
import { Screen } from '../components/ui/Screen';
import { PushHandler } from '../push/PushHandler';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { MainNavigator } from './MainNavigator';
import { SCREEN_OPTIONS, Stack } from './stack';

/** Loads the account, then shows onboarding or the app. */
export function SignedInNavigator(): ReactElement {
  const userQuery = useCurrentUserQuery();
  const user = userQuery.data;
  if (!user) {
    return (
      <Screen>
        <QueryFallback query={userQuery} skeleton={<LaunchView />} />
      </Screen>
    );
  }
  return (
    <CurrentUserContext value={user}>
      {user.displayName === null ? (
        <OnboardingNavigator />
      ) : (
        <ChatProvider>
          <MainNavigator />
          <PushHandler />
        </ChatProvider>
      )}
    </CurrentUserContext>
  );
}

function OnboardingNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
    </Stack.Navigator>
  );
}
