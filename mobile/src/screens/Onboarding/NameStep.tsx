import type { ReactElement } from 'react';

import { ControlledTextField } from '../../components/ui/ControlledTextField';
import { Introduction } from '../../components/ui/Introduction';
import { translate } from '../../locales';
import type { OnboardingStepProps } from './onboardingForm';

export function NameStep({ form, onSubmit }: OnboardingStepProps): ReactElement {
  return (
    <>
      <Introduction
        title={translate('onboarding.name.title')}
        message={translate('onboarding.name.message')}
      />
      <ControlledTextField
        control={form.control}
        name="displayName"
        label={translate('onboarding.name.label')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        enterKeyHint="next"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
