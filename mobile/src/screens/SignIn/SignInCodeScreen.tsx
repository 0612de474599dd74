import type { ReactElement } from 'react';

import { useRequestSignInCode, useSignIn } from '../../api/auth';
import { CodeEntry } from '../../components/CodeEntry';
import { Introduction } from '../../components/ui/Introduction';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { getText } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactElement {
  const { email } = route.params;
  const signIn = useSignIn();
  const codeRequest = useRequestSignInCode();
  return (
    <ScrollScreen header={<NavigationBar />}>
      <Introduction
        title={getText('signIn.code.title')}
        message={getText('signIn.code.message', { email })}
      />
      <CodeEntry
        submitCode={(code) => signIn.mutateAsync({ email, code })}
        resendCode={() => codeRequest.mutateAsync(email)}
      />
    </ScrollScreen>
  );
}
