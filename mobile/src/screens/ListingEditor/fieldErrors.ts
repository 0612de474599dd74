import { ApiError } from '../../api/errors';
import { getFieldErrorText } from '../../api/errorText';
import type { Schema } from '../../api/types';
import { getText } from '../../locales';
import { formatMoney } from '../../utils/money';
import { draftSchema, listingSchema, type ListingField, type ListingValues } from './listingForm';

export interface ListingFieldError {
  field: ListingField;
  message: string;
}

const FORM_FIELDS_BY_API_FIELD: Record<string, ListingField> = {
  cityId: 'city',
  street: 'address',
  exactAddress: 'address',
  lat: 'pin',
  universityIds: 'universityIds',
  priceMonthly: 'price',
  deposit: 'deposit',
  availableFrom: 'availableFrom',
  availableUntil: 'availableUntil',
  photoKeys: 'photos',
  title: 'title',
  description: 'description',
  proofKey: 'proofs',
};

export function listFormErrors(
  values: ListingValues,
  requirement: 'draft' | 'complete',
): ListingFieldError[] {
  const schema = requirement === 'draft' ? draftSchema : listingSchema;
  const issues = schema.safeParse(values).error?.issues ?? [];
  return issues.map(({ path, message }) => ({ field: path[0] as ListingField, message }));
}

function getMessage(field: ListingField, error: Schema<'FieldError'>, currency?: string): string {
  if (field === 'address' && error.code === 'invalid') {
    return getText('editor.required.address');
  }
  const isAmount = field === 'price' || field === 'deposit';
  return getFieldErrorText(error, (limit) =>
    isAmount && currency ? formatMoney(limit, currency) : String(isAmount ? limit / 100 : limit),
  );
}

export function listServerErrors(error: unknown, currency?: string): ListingFieldError[] {
  const apiFields = error instanceof ApiError ? error.fields : {};
  return Object.entries(apiFields).flatMap(([apiField, fieldError]) => {
    const field = FORM_FIELDS_BY_API_FIELD[apiField];
    return field ? [{ field, message: getMessage(field, fieldError, currency) }] : [];
  });
}
