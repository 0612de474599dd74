import type { Services } from '@semestead/mobile/src/services';
import { startSession } from '@semestead/mobile/src/stores/sessionLifecycle';
import { reloadAppAsync } from 'expo';
import { useState, type ReactNode } from 'react';
import { Pressable, Text } from 'react-native';

import type { StackAddress } from '../../client/devService.ts';
import { signInTestLogin, TEST_LOGINS, type TestLogin } from '../../client/testLogins.ts';
import { panelStyles } from './panelStyles';

interface TestLoginSectionProps {
  stack: StackAddress;
  services: Services;
}

async function restartAs(login: TestLogin, stack: StackAddress, services: Services): Promise<void> {
  const { token, id } = await signInTestLogin(stack, login);
  await startSession(services, { token, userId: id });
  await reloadAppAsync();
}

export function TestLoginSection({ stack, services }: TestLoginSectionProps): ReactNode {
  const [pendingLogin, setPendingLogin] = useState<TestLogin | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handlePress(login: TestLogin): void {
    setPendingLogin(login);
    restartAs(login, stack, services).catch((error: unknown) => {
      setPendingLogin(null);
      setErrorMessage(String(error));
    });
  }

  return (
    <>
      <Text style={panelStyles.heading}>Test logins</Text>
      {Object.values(TEST_LOGINS).map((login) => (
        <Pressable
          key={login.email}
          role="button"
          disabled={pendingLogin !== null}
          onPress={() => handlePress(login)}
          style={({ pressed }) => [panelStyles.row, pressed && panelStyles.pressedRow]}
        >
          <Text style={panelStyles.title}>
            {login.displayName}, {login.description}
          </Text>
          <Text style={panelStyles.detail}>
            {login === pendingLogin ? 'Signing in…' : login.email}
          </Text>
        </Pressable>
      ))}
      {errorMessage && <Text style={panelStyles.error}>{errorMessage}</Text>}
    </>
  );
}
