import type { ReactElement } from 'react';

import { useCurrentUser } from '../api/currentUser';
import { getText } from '../locales';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { VerificationSteps } from '../screens/StudentVerification/VerificationSteps';
import { showToast } from '../stores/toast';
import { SCREEN_OPTIONS, Stack } from './stack';

/** Asks for the account's details, and then offers student verification. */
export function OnboardingNavigator({ onFinish }: { onFinish: () => void }): ReactElement {
  const { displayName, university } = useCurrentUser();
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {displayName !== null && university ? (
        <Stack.Screen name="OnboardingVerification">
          {() => (
            <VerificationSteps
              university={university}
              isSkippable
              onClose={onFinish}
              onVerified={() => showToast({ message: getText('student.verified.toast') })}
            />
          )}
        </Stack.Screen>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
