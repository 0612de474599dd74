import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { useCurrentUser } from '../../api/currentUser';
import { ApiError } from '../../api/errors';
import { getFieldErrorText } from '../../api/errorText';
import { useSaveRoommateProfile } from '../../api/roommates';
import type { Schema } from '../../api/types';
import { deleteLocalFiles } from '../../components/uploads/formFiles';
import { useUploads, type Uploads } from '../../components/uploads/useUploads';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useGoBackAfterSave } from '../../hooks/useGoBackAfterSave';
import { getText } from '../../locales';
import { useServices } from '../../services';
import { showToast } from '../../stores/toast';
import { formatMoney } from '../../utils/money';
import {
  profileSchema,
  toProfileRequest,
  toProfileValues,
  type ProfileControl,
} from './profileForm';

interface ProfileEditor {
  control: ProfileControl;
  uploads: Uploads;
  isSaving: boolean;
  error: Error | null;
  saveProfile: () => void;
}

export function useProfileEditor(profile: Schema<'OwnRoommateProfile'> | null): ProfileEditor {
  const { files } = useServices();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: toProfileValues(profile, useCurrentUser()),
  });
  const photos = useWatch({ control, name: 'photos' });
  const uploads = useUploads('profile', 'photoKeys', photos);
  const save = useSaveRoommateProfile(uploads);
  const isSaved = save.isSuccess;
  useDiscardGuard(useFormState({ control }).isDirty && !isSaved, () =>
    deleteLocalFiles(files, photos),
  );
  useGoBackAfterSave(isSaved);

  function showFieldErrors(error: Error, currency: string | undefined): void {
    for (const name of ['bio', 'budgetMax', 'budgetMin'] as const) {
      const fieldError = error instanceof ApiError && error.fields[name];
      if (fieldError) {
        const message = getFieldErrorText(fieldError, (limit) =>
          name !== 'bio' && currency ? formatMoney(limit, currency) : String(limit),
        );
        setError(name, { message }, { shouldFocus: true });
        save.reset();
      }
    }
  }

  const saveProfile = handleSubmit((values) =>
    save.mutate(toProfileRequest(values), {
      onSuccess: () => {
        deleteLocalFiles(files, values.photos);
        showToast({ message: getText('profileEditor.saved') });
      },
      onError: (error) => showFieldErrors(error, values.currency),
    }),
  );
  return { control, uploads, isSaving: save.isPending, error: save.error, saveProfile };
}
