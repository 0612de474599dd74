import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { getText } from '../../locales';
import { useServices } from '../../services';
import { showToast } from '../../stores/toast';
import { deletePersistedForm, findPersistedForm, persistForm } from './persistedForms';
import { listingSchema, type ListingForm, type ListingValues } from './listingForm';

interface PersistedListingForm {
  formId: string;
  form: ListingForm;
  values: ListingValues;
  hasChanges: boolean;
  stepIndex: number;
  setStepIndex: (stepIndex: number) => void;
  setListingId: (listingId: string) => void;
  /** Deletes the stored form and its files, and stores nothing afterwards. */
  releaseForm: () => void;
}

/** A form that continues from its stored state if it has one, and otherwise from `savedValues`. */
export function usePersistedListingForm(
  existingId: string | undefined,
  savedValues: ListingValues,
): PersistedListingForm {
  const { files } = useServices();
  const [restoredForm] = useState(() => findPersistedForm(existingId));
  const [formId] = useState(() => restoredForm?.formId ?? randomUUID());
  const [listingId, setListingId] = useState(existingId);
  const [stepIndex, setStepIndex] = useState(restoredForm?.stepIndex ?? 0);
  const [isReleased, setIsReleased] = useState(false);
  const form = useForm({
    resolver: zodResolver(listingSchema),
    defaultValues: restoredForm?.values ?? savedValues,
    mode: 'onChange',
  });
  // Every field has a default value, so none is missing.
  const values = useWatch({ control: form.control }) as ListingValues;
  const hasChanges = !isReleased && JSON.stringify(values) !== JSON.stringify(savedValues);

  useEffect(() => {
    if (restoredForm) {
      showToast({ message: getText('editor.restored') });
    }
  }, [restoredForm]);

  useEffect(() => {
    if (hasChanges) {
      persistForm({ formId, listingId, stepIndex, values });
    } else {
      deletePersistedForm(files, formId);
    }
  }, [files, formId, hasChanges, listingId, stepIndex, values]);

  function releaseForm(): void {
    setIsReleased(true);
    deletePersistedForm(files, formId);
  }

  return { formId, form, values, hasChanges, stepIndex, setStepIndex, setListingId, releaseForm };
}
