import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactElement } from 'react';

import { useStudentVerification } from '../../api/students';
import type { Schema } from '../../api/types';
import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { RowsSkeleton } from '../../components/ui/Skeleton';
import { TextButton } from '../../components/ui/TextButton';
import { TitleBar } from '../../components/ui/TitleBar';
import { getText } from '../../locales';
import { EmailStep } from './EmailStep';
import { LetterStep } from './LetterStep';

interface VerificationStepsProps {
  university: Schema<'University'>;
  /** Offers "Not now" in place of the back button, at the end of onboarding. */
  isSkippable?: boolean;
  /** Called when the user skips, or has sent a letter. */
  onClose: () => void;
  onVerified?: () => void;
}

/** Verification by code or by letter. It ends when the account becomes verified. */
export function VerificationSteps(props: VerificationStepsProps): ReactElement {
  const { university, isSkippable = false, onClose, onVerified } = props;
  const query = useStudentVerification();
  const [chosenMethod, setChosenMethod] = useState<'email' | 'letter' | null>(null);
  const chooseLetter = (): void => setChosenMethod('letter');
  const chooseEmail = university.emailDomains[0] ? () => setChosenMethod('email') : undefined;
  const header = isSkippable ? (
    <TitleBar title={<></>}>
      <TextButton label={getText('common.notNow')} onPress={onClose} />
    </TitleBar>
  ) : (
    <NavigationBar />
  );

  // An account in onboarding has sent no letter, so its first step need not wait for the status.
  if (!query.data && !isSkippable) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} skeleton={<RowsSkeleton />} />
      </Screen>
    );
  }
  const { status, rejectReason = null } = query.data ?? {};
  if (status === 'pending' && !chosenMethod) {
    return (
      <Screen header={header}>
        <EmptyView
          icon={Hourglass}
          title={getText('student.pending.title')}
          message={getText('student.pending.message')}
        >
          {chooseEmail && (
            <Button label={getText('student.letter.useEmail')} onPress={chooseEmail} />
          )}
          <TextButton label={getText('student.pending.replace')} onPress={chooseLetter} />
        </EmptyView>
      </Screen>
    );
  }
  const method = chosenMethod ?? (status === 'rejected' || !chooseEmail ? 'letter' : 'email');
  return method === 'email' ? (
    <EmailStep
      header={header}
      university={university}
      onChooseLetter={chooseLetter}
      onVerified={onVerified}
    />
  ) : (
    <LetterStep
      header={header}
      university={university}
      rejectReason={rejectReason}
      onChooseEmail={chooseEmail}
      onSent={onClose}
    />
  );
}
