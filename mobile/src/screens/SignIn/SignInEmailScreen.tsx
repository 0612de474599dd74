import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useRequestSignInCode } from '../../api/auth';
import { hasErrorCode } from '../../api/errors';
import { Button } from '../../components/ui/Button';
import { ControlledTextField } from '../../components/ui/ControlledTextField';
import { Introduction } from '../../components/ui/Introduction';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SubmitError } from '../../components/ui/SubmitError';
import { getText } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { emailSchema } from '../../utils/fieldSchemas';

const formSchema = z.object({ email: emailSchema });

export function SignInEmailScreen({ navigation }: ScreenProps<'SignInEmail'>): ReactElement {
  const codeRequest = useRequestSignInCode();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  });

  const submitForm = handleSubmit(({ email }) => {
    if (codeRequest.isPending) {
      return;
    }
    codeRequest.mutate(email, {
      onSuccess: () => navigation.navigate('SignInCode', { email }),
      onError: (error) => {
        if (hasErrorCode(error, 'validation_failed')) {
          setError('email', { message: getText('errors.emailFormat') });
        }
      },
    });
  });

  return (
    <ScrollScreen
      header={<NavigationBar />}
      footer={
        <Button
          label={getText('signIn.email.submit')}
          isLoading={codeRequest.isPending}
          onPress={submitForm}
        />
      }
    >
      <Introduction
        title={getText('signIn.email.title')}
        message={getText('signIn.email.message')}
      />
      <ControlledTextField
        control={control}
        name="email"
        label={getText('signIn.email.label')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      {!hasErrorCode(codeRequest.error, 'validation_failed') && (
        <SubmitError error={codeRequest.error} onRetry={submitForm} />
      )}
    </ScrollScreen>
  );
}
