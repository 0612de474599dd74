import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { findFieldErrorText } from '../../api/errorText';
import { useRequestStudentCode } from '../../api/students';
import type { Schema } from '../../api/types';
import { Button } from '../../components/ui/Button';
import { ControlledTextField } from '../../components/ui/ControlledTextField';
import { Introduction } from '../../components/ui/Introduction';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SubmitError } from '../../components/ui/SubmitError';
import { TextButton } from '../../components/ui/TextButton';
import { getText } from '../../locales';
import { emailSchema } from '../../utils/fieldSchemas';
import { joinFacts } from '../../utils/text';
import { CodeStep } from './CodeStep';

const MAX_SHOWN_DOMAINS = 3;

const formSchema = z.object({ email: emailSchema });

interface EmailStepProps {
  header: ReactElement;
  university: Schema<'University'>;
  onChooseLetter: () => void;
  onVerified?: () => void;
}

export function EmailStep(props: EmailStepProps): ReactElement {
  const { header, university, onChooseLetter, onVerified } = props;
  const codeRequest = useRequestStudentCode();
  const [sentEmail, setSentEmail] = useState<string | null>(null);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  });
  const domains = joinFacts(university.emailDomains.slice(0, MAX_SHOWN_DOMAINS));

  function showEmailError(error: Error): void {
    const message = findFieldErrorText(error, 'email');
    if (message) {
      codeRequest.reset();
      setError('email', { message });
    }
  }

  const submitForm = handleSubmit(({ email }) => {
    if (!codeRequest.isPending) {
      codeRequest.mutate(email, { onSuccess: () => setSentEmail(email), onError: showEmailError });
    }
  });

  if (sentEmail) {
    return <CodeStep email={sentEmail} onBack={() => setSentEmail(null)} onVerified={onVerified} />;
  }
  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          label={getText('student.email.submit')}
          isLoading={codeRequest.isPending}
          onPress={submitForm}
        />
      }
    >
      <Introduction
        title={getText('student.email.title')}
        message={getText('student.email.message', { university: university.shortName })}
      />
      <ControlledTextField
        control={control}
        name="email"
        label={getText('student.email.label')}
        hint={getText('student.email.hint', { domains })}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <SubmitError error={codeRequest.error} onRetry={submitForm} />
      <TextButton label={getText('student.email.useLetter')} onPress={onChooseLetter} />
    </ScrollScreen>
  );
}
