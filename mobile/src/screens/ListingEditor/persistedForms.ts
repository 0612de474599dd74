import { deleteLocalFiles } from '../../components/uploads/formFiles';
import type { FileService } from '../../services/files';
import { createAccountStore } from '../../stores/persistedStore';
import type { ListingValues } from './listingForm';

/** An editor's unsaved state, which is stored on each change so that it outlives the process. */
interface PersistedForm {
  /** Also the `clientId` of a new listing. */
  formId: string;
  /** Undefined until the server has the listing. */
  listingId?: string;
  stepIndex: number;
  values: ListingValues;
}

export const usePersistedForms = createAccountStore<{ forms: PersistedForm[] }>('listing-forms', {
  forms: [],
});

/** Without `listingId`, finds the form of the new listing. */
export function findPersistedForm(listingId: string | undefined): PersistedForm | undefined {
  const { forms } = usePersistedForms.getState();
  return forms.find((form) => form.listingId === listingId);
}

function listOtherForms({ formId }: PersistedForm): PersistedForm[] {
  return usePersistedForms.getState().forms.filter((form) => form.formId !== formId);
}

export function persistForm(form: PersistedForm): void {
  usePersistedForms.setState({ forms: [...listOtherForms(form), form] });
}

/** Also deletes the form's copies of its files. */
export function deletePersistedForm(files: FileService, formId: string): void {
  const form = usePersistedForms
    .getState()
    .forms.find((persistedForm) => persistedForm.formId === formId);
  if (form) {
    usePersistedForms.setState({ forms: listOtherForms(form) });
    deleteLocalFiles(files, [...form.values.photos, ...form.values.proofs]);
  }
}
