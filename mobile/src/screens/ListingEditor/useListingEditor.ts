import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useCurrentUser } from '../../api/currentUser';
import type { Schema } from '../../api/types';
import { useUploads } from '../../components/uploads/useUploads';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { getText } from '../../locales';
import { useOfferNotifications } from '../../push/permission';
import { showToast } from '../../stores/toast';
import type { StepSummary } from './EditorStepper';
import { EDITOR_STEPS, hasFieldIn, PREVIEW_INDEX, type EditorStep } from './editorSteps';
import { listFormErrors, listServerErrors, type ListingFieldError } from './fieldErrors';
import type { EditorStepProps, ListingValues } from './listingForm';
import { usePersistedListingForm } from './usePersistedListingForm';
import { useListingSubmission } from './useListingSubmission';

export interface ListingEditorState {
  stepProps: EditorStepProps;
  values: ListingValues;
  steps: StepSummary[];
  stepIndex: number;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  submitError: Error | null;
  showStep: (stepIndex: number) => void;
  showNextStep: () => void;
  submitListing: (shouldPublish: boolean) => void;
  retrySubmit: () => void;
}

function getSavedMessage({ status }: Schema<'Listing'>, shouldPublish: boolean): string {
  if (status === 'draft' || status === 'pending') {
    return getText(`editor.saved.${status}`);
  }
  return getText(shouldPublish ? 'myListings.done.active' : 'editor.saved.changes');
}

export function useListingEditor(
  listing: Schema<'Listing'> | undefined,
  savedValues: ListingValues,
): ListingEditorState {
  const navigation = useNavigation();
  const offerNotifications = useOfferNotifications();
  const { formId, form, values, hasChanges, stepIndex, setStepIndex, setListingId, releaseForm } =
    usePersistedListingForm(listing?.id, savedValues);
  const { errors: shownErrors } = useFormState({ control: form.control });
  const photoUploads = useUploads('listing', 'photoKeys', values.photos);
  const proofUploads = useUploads('proof', 'proofKey', values.proofs);
  const submission = useListingSubmission({
    formId,
    listing,
    photoUploads,
    proofUploads,
    onSaved: setListingId,
  });
  const formErrors = listFormErrors(values, 'complete');
  const isDraft = !listing || listing.status === 'draft';

  useDiscardGuard(hasChanges, releaseForm);
  useHardwareBack(stepIndex > 0 ? () => showStep(stepIndex - 1) : undefined);

  // Leaves only after the renders that turn the discard guard off and add the lister's tab.
  const isLister = useCurrentUser().roles.includes('lister');
  const isSaved = Boolean(submission.data) && !hasChanges && isLister;
  useEffect(() => {
    if (isSaved) {
      navigation.navigate('Tabs', { screen: 'MyListings' }, { pop: true });
    }
  }, [isSaved, navigation]);

  function showStep(index: number): void {
    if (!submission.isPending) {
      submission.reset();
      setStepIndex(index);
    }
  }

  /** Shows each error at its field, and opens the first step that has one. */
  function showErrors(errors: ListingFieldError[]): void {
    errors.forEach(({ field, message }) => form.setError(field, { message }));
    submission.reset();
    setStepIndex(EDITOR_STEPS.findIndex((step) => hasFieldIn(step, errors)));
  }

  function showNextStep(): void {
    // The preview needs every step, and the stepper lets the lister skip some.
    const fields = EDITOR_STEPS[stepIndex]?.fields ?? [];
    const errors = formErrors.filter(
      ({ field }) => stepIndex + 1 === PREVIEW_INDEX || fields.includes(field),
    );
    if (errors.length > 0) {
      showErrors(errors);
    } else {
      showStep(stepIndex + 1);
    }
  }

  function submitListing(shouldPublish: boolean): void {
    const errors = isDraft && !shouldPublish ? listFormErrors(values, 'draft') : formErrors;
    if (errors.length > 0) {
      showErrors(errors);
      return;
    }
    Keyboard.dismiss();
    submission.mutate(
      { values, shouldPublish },
      {
        onSuccess: (savedListing) => {
          if (savedListing) {
            releaseForm();
            showToast({ message: getSavedMessage(savedListing, shouldPublish) });
            if (shouldPublish) {
              void offerNotifications();
            }
          }
        },
        onError: (error) => {
          const serverErrors = listServerErrors(error, values.city?.currency);
          if (serverErrors.length > 0) {
            showErrors(serverErrors);
          }
        },
      },
    );
  }

  function getStepStatus(step: EditorStep): StepSummary['status'] {
    if (step.fields.some((field) => field in shownErrors)) {
      return 'invalid';
    }
    return hasFieldIn(step, formErrors) ? 'incomplete' : 'complete';
  }

  return {
    stepProps: { form, photoUploads, proofUploads },
    values,
    steps: EDITOR_STEPS.map((step) => ({
      title: getText(`editor.${step.name}.step`),
      status: getStepStatus(step),
    })),
    stepIndex,
    isSubmitting: submission.isPending || isSaved,
    submitError: submission.error,
    showStep,
    showNextStep,
    submitListing,
    retrySubmit: () => submitListing(submission.variables?.shouldPublish ?? false),
  };
}
