import { deleteLocalFiles } from '../../components/uploads/formFiles';
import type { FileService } from '../../services/files';
import { createAccountStore } from '../../stores/persistedStore';
import type { ListingValues } from './listingForm';

/** An editor's unsaved state, which is stored on each change so that it outlives the process. */
export interface KeptForm {
  /** Also the `clientId` of a new listing. */
  formId: string;
  /** Undefined until the server has the listing. */
  listingId?: string;
  stepIndex: number;
  values: ListingValues;
}

export const useKeptForms = createAccountStore<{ forms: KeptForm[] }>('listing-forms', {
  forms: [],
});

/** Without `listingId`, finds the form of the new listing. */
export function findKeptForm(listingId: string | undefined): KeptForm | undefined {
  const { forms } = useKeptForms.getState();
  return forms.find((form) => form.listingId === listingId);
}

function listOtherForms({ formId }: KeptForm): KeptForm[] {
  return useKeptForms.getState().forms.filter((form) => form.formId !== formId);
}

export function keepForm(form: KeptForm): void {
  useKeptForms.setState({ forms: [...listOtherForms(form), form] });
}

/** Also deletes the form's copies of its files. */
export function deleteKeptForm(files: FileService, formId: string): void {
  const form = useKeptForms.getState().forms.find((keptForm) => keptForm.formId === formId);
  if (form) {
    useKeptForms.setState({ forms: listOtherForms(form) });
    deleteLocalFiles(files, [...form.values.photos, ...form.values.proofs]);
  }
}
