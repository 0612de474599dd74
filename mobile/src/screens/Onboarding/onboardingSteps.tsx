import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { DisplayNameField } from '../../components/account/DisplayNameField';
import { LocationRows } from '../../components/account/LocationRows';
import { RoleOptions } from '../../components/account/RoleOptions';
import { Introduction } from '../../components/ui/Introduction';
import { getText } from '../../locales';
import type { AccountForm } from '../../utils/accountForm';

interface StepProps {
  control: AccountForm['control'];
  onSubmit: () => void;
}

export function NameStep({ control, onSubmit }: StepProps): ReactElement {
  return (
    <>
      <Introduction
        title={getText('onboarding.name.title')}
        message={getText('onboarding.name.message')}
      />
      <DisplayNameField control={control} autoFocus onSubmitEditing={() => onSubmit()} />
    </>
  );
}

export function RoleStep({ control }: StepProps): ReactElement {
  return (
    <>
      <Introduction
        title={getText('onboarding.role.title')}
        message={getText('onboarding.role.message')}
      />
      <RoleOptions control={control} />
    </>
  );
}

export function LocationStep({ control }: StepProps): ReactElement {
  const audience = useWatch({ control, name: 'role' }) === 'lister' ? 'lister' : 'seeker';
  return (
    <>
      <Introduction
        title={getText(`onboarding.location.${audience}Title`)}
        message={getText(`onboarding.location.${audience}Message`)}
      />
      <LocationRows control={control} />
    </>
  );
}
