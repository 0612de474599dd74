import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { useCurrentUser, useUpdateCurrentUser } from '../../api/currentUser';
import { findFieldErrorText } from '../../api/errorText';
import { DisplayNameField } from '../../components/account/DisplayNameField';
import { LocationRows } from '../../components/account/LocationRows';
import { RoleOptions } from '../../components/account/RoleOptions';
import { Button } from '../../components/ui/Button';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { ScrollScreen } from '../../components/ui/ScrollScreen';
import { Section } from '../../components/ui/Section';
import { SubmitError } from '../../components/ui/SubmitError';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useGoBackAfterSave } from '../../hooks/useGoBackAfterSave';
import { getText } from '../../locales';
import { requestConfirmation } from '../../stores/confirmation';
import { accountSchema, toAccountValues, toUserPatch } from '../../utils/accountForm';

export function AccountDetailsScreen(): ReactElement {
  const user = useCurrentUser();
  const userUpdate = useUpdateCurrentUser({ handlesError: true });
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(accountSchema),
    defaultValues: toAccountValues(user),
  });
  const isSaved = userUpdate.isSuccess;
  useDiscardGuard(useFormState({ control }).isDirty && !isSaved);
  useGoBackAfterSave(isSaved);

  const saveDetails = handleSubmit(async (values) => {
    const patch = toUserPatch(values);
    const changesUniversity = patch.universityId && patch.universityId !== user.universityId;
    if (user.studentVerified && changesUniversity && !(await confirmUniversityChange())) {
      return;
    }
    userUpdate.mutate(patch, {
      onError: (error) => {
        const message = findFieldErrorText(error, 'displayName');
        if (message) {
          setError('displayName', { message });
        }
      },
    });
  });

  return (
    <ScrollScreen
      header={<NavigationBar title={getText('account.details.title')} />}
      footer={
        <>
          <SubmitError error={userUpdate.error} onRetry={saveDetails} />
          <Button
            label={getText('common.save')}
            isLoading={userUpdate.isPending}
            onPress={saveDetails}
          />
        </>
      }
    >
      <DisplayNameField control={control} hint={getText('onboarding.name.message')} />
      <Section title={getText('onboarding.role.title')}>
        <RoleOptions control={control} />
      </Section>
      <Section title={getText('account.details.location')}>
        <LocationRows control={control} />
      </Section>
    </ScrollScreen>
  );
}

function confirmUniversityChange(): Promise<boolean> {
  return requestConfirmation({
    title: getText('account.details.universityChange.title'),
    message: getText('account.details.universityChange.message'),
    confirmLabel: getText('account.details.universityChange.confirm'),
    isDestructive: true,
  });
}
