import { useController } from 'react-hook-form';

import type { ListingField, ListingForm, ListingValues } from './listingForm';

interface ListingFieldState<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
}

/** A change of `name` also validates `dependentField`. */
export function useListingField<Name extends ListingField>(
  form: ListingForm,
  name: Name,
  dependentField?: ListingField,
): ListingFieldState<ListingValues[Name]> {
  const rules = { deps: dependentField };
  const { field, fieldState } = useController({ control: form.control, name, rules });
  return {
    value: field.value as ListingValues[Name],
    error: fieldState.error?.message,
    onChange: field.onChange,
  };
}
