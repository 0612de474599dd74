import { useState, type ReactElement } from 'react';

import { CurrentUserContext, useCurrentUser, useCurrentUserQuery } from '../api/currentUser';
import { ChatProvider } from '../chat/ChatProvider';
import { LaunchView } from '../components/LaunchView';
import { QueryFallback } from '../components/ui/QueryFallback';
import { Screen } from '../components/ui/Screen';
import { PushHandler } from '../push/PushHandler';
import { MatchSheetHost } from '../screens/Matches/MatchSheetHost';
import { ListingLinkHandler } from './listingLinks';
import { MainNavigator } from './MainNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';
import { SuspendedNavigator } from './SuspendedNavigator';

/** Loads the account, then shows its suspension, onboarding or the app. */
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
      {user.suspensionReason === null ? <AccountNavigator /> : <SuspendedNavigator />}
    </CurrentUserContext>
  );
}

function AccountNavigator(): ReactElement {
  const { displayName, roles, university, studentVerified } = useCurrentUser();
  const [isOnboarding, setIsOnboarding] = useState(displayName === null);
  const canVerify = roles.includes('seeker') && university !== null && !studentVerified;
  if (isOnboarding && displayName !== null && !canVerify) {
    setIsOnboarding(false);
  }
  if (isOnboarding) {
    return <OnboardingNavigator onFinish={() => setIsOnboarding(false)} />;
  }
  return (
    <ChatProvider>
      <MainNavigator />
      <PushHandler />
      <ListingLinkHandler />
      <MatchSheetHost />
    </ChatProvider>
  );
}
