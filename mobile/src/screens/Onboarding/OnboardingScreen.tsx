import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useCurrentUser, useUpdateCurrentUser } from '../../api/currentUser';
import { findFieldErrorText } from '../../api/errorText';
import { Button } from '../../components/ui/Button';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { SubmitError } from '../../components/ui/SubmitError';
import { useConfirmedSignOut } from '../../hooks/useConfirmedSignOut';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { getText } from '../../locales';
import { accountSchema, toAccountValues, toUserPatch } from '../../utils/accountForm';
import { OnboardingProgress } from './OnboardingProgress';
import { LocationStep, NameStep, RoleStep } from './onboardingSteps';

const STEPS = [NameStep, RoleStep, LocationStep] as const;

export function OnboardingScreen(): ReactElement {
  const [stepIndex, setStepIndex] = useState(0);
  const userUpdate = useUpdateCurrentUser({ handlesError: true });
  const { confirmSignOut } = useConfirmedSignOut();
  const form = useForm({
    resolver: zodResolver(accountSchema),
    defaultValues: toAccountValues(useCurrentUser()),
    mode: 'onChange',
  });
  const Step = STEPS[stepIndex] ?? NameStep;
  const isLastStep = stepIndex === STEPS.length - 1;
  const showPreviousStep = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  useHardwareBack(showPreviousStep);

  async function showNextStep(): Promise<void> {
    if (await form.trigger('displayName')) {
      setStepIndex(stepIndex + 1);
    }
  }

  function showNameError(error: Error): void {
    const message = findFieldErrorText(error, 'displayName');
    if (message) {
      userUpdate.reset();
      form.setError('displayName', { message });
      setStepIndex(0);
    }
  }

  const saveAnswers = form.handleSubmit((values) =>
    userUpdate.mutate(toUserPatch(values), { onError: showNameError }),
  );
  const submitStep = isLastStep ? saveAnswers : showNextStep;

  return (
    <ScrollScreen
      header={
        <NavigationBar onBack={showPreviousStep ?? confirmSignOut}>
          <OnboardingProgress stepIndex={stepIndex} stepCount={STEPS.length} />
        </NavigationBar>
      }
      footer={
        <Button
          label={getText(isLastStep ? 'onboarding.location.finish' : 'common.continue')}
          isLoading={userUpdate.isPending}
          onPress={submitStep}
        />
      }
    >
      <Step control={form.control} onSubmit={submitStep} />
      {isLastStep && <SubmitError error={userUpdate.error} onRetry={saveAnswers} />}
    </ScrollScreen>
  );
}
