import type { ReactElement } from 'react';

import { useConfirmStudentCode, useRequestStudentCode } from '../../api/students';
import { CodeEntry } from '../../components/CodeEntry';
import { Introduction } from '../../components/ui/Introduction';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { getText } from '../../locales';

interface CodeStepProps {
  email: string;
  onBack: () => void;
  onVerified?: () => void;
}

export function CodeStep({ email, onBack, onVerified }: CodeStepProps): ReactElement {
  const confirmation = useConfirmStudentCode();
  const codeRequest = useRequestStudentCode();
  useHardwareBack(onBack);

  async function confirmCode(code: string): Promise<void> {
    await confirmation.mutateAsync(code);
    onVerified?.();
  }

  return (
    <ScrollScreen header={<NavigationBar onBack={onBack} />}>
      <Introduction
        title={getText('student.code.title')}
        message={getText('signIn.code.message', { email })}
      />
      <CodeEntry submitCode={confirmCode} resendCode={() => codeRequest.mutateAsync(email)} />
    </ScrollScreen>
  );
}
