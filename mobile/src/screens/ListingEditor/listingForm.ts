import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Schema } from '../../api/types';
import { toFormFiles, type FormFile } from '../../components/uploads/formFiles';
import type { Uploads } from '../../components/uploads/useUploads';
import { getText } from '../../locales';
import type { Coordinate } from '../../services/map';
import { toCalendarDate } from '../../utils/dates';
import { createOptionalTextSchema } from '../../utils/fieldSchemas';
import { formatMoney, formatPriceInput, parsePriceInput } from '../../utils/money';

// The server enforces these limits. The form repeats them to show an error early.
export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 2000;
const MAX_ADDRESS_LENGTH = 200;
export const MAX_PHOTO_COUNT = 10;
export const MAX_UNIVERSITY_COUNT = 3;
const MIN_PRICE = 100;
const MAX_DEPOSIT_MONTHS = 6;

export interface Pin extends Coordinate {
  /** The geocoder's reference, or null if the lister placed the pin. */
  placeRef: string | null;
}

const amountSchema = z
  .string()
  .refine((input) => input.trim() === '' || parsePriceInput(input) !== null, {
    error: () => getText('errors.priceFormat'),
  });

const fieldsSchema = z.object({
  type: z.custom<Schema<'ListingType'>>(),
  furnished: z.boolean(),
  city: z.custom<Schema<'City'> | null>(),
  address: createOptionalTextSchema(MAX_ADDRESS_LENGTH),
  pin: z.custom<Pin | null>(),
  universityIds: z.array(z.string()),
  /** While false, `universityIds` follows the pin. */
  hasChosenUniversities: z.boolean(),
  exactAddressAfterReply: z.boolean(),
  price: amountSchema,
  deposit: amountSchema,
  billsIncluded: z.boolean(),
  availableFrom: z.string(),
  availableUntil: z.string().nullable(),
  photos: z.custom<FormFile[]>(),
  title: createOptionalTextSchema(MAX_TITLE_LENGTH),
  description: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH),
  proofs: z.custom<FormFile[]>(),
});

export type ListingValues = z.infer<typeof fieldsSchema>;
export type ListingField = keyof ListingValues;
export type ListingForm = UseFormReturn<ListingValues>;

export interface EditorStepProps {
  form: ListingForm;
  photoUploads: Uploads;
  proofUploads: Uploads;
}

function addIssue(context: z.RefinementCtx, field: ListingField, message: string): void {
  context.addIssue({ code: 'custom', path: [field], message });
}

function checkAmounts({ city, ...values }: ListingValues, context: z.RefinementCtx): void {
  const price = parsePriceInput(values.price);
  if (!city || price === null) {
    return;
  }
  const toLimit = (cents: number): { limit: string } => ({
    limit: formatMoney(cents, city.currency),
  });
  const maxDeposit = MAX_DEPOSIT_MONTHS * price;
  if (price < MIN_PRICE) {
    addIssue(context, 'price', getText('errors.field.too_small', toLimit(MIN_PRICE)));
  } else if (price > city.priceCap) {
    addIssue(context, 'price', getText('errors.field.too_large', toLimit(city.priceCap)));
  } else if ((parsePriceInput(values.deposit) ?? 0) > maxDeposit) {
    addIssue(context, 'deposit', getText('editor.price.depositLimit', toLimit(maxDeposit)));
  }
}

function checkDateOrder(values: ListingValues, context: z.RefinementCtx): void {
  if (values.availableUntil !== null && values.availableUntil < values.availableFrom) {
    addIssue(context, 'availableUntil', getText('errors.field.end_before_start'));
  }
}

function checkRequiredFields(values: ListingValues, context: z.RefinementCtx): void {
  for (const field of ['city', 'address', 'pin', 'price', 'photos', 'title'] as const) {
    const value = values[field];
    const isEmpty = Array.isArray(value) ? value.length === 0 : !value?.toString().trim();
    if (isEmpty) {
      addIssue(context, field, getText(`editor.required.${field}`));
    }
  }
}

/** A draft may be incomplete, but what it has must be valid. */
export const draftSchema = fieldsSchema.superRefine(checkAmounts).superRefine(checkDateOrder);

export const listingSchema = draftSchema.superRefine(checkRequiredFields);

export function createInitialValues(city: Schema<'City'> | null): ListingValues {
  return {
    type: 'room',
    furnished: false,
    city,
    address: '',
    pin: null,
    universityIds: [],
    hasChosenUniversities: false,
    exactAddressAfterReply: false,
    price: '',
    deposit: '',
    billsIncluded: false,
    availableFrom: toCalendarDate(startOfMonth(addMonths(new Date(), 1))),
    availableUntil: null,
    photos: [],
    title: '',
    description: '',
    proofs: [],
  };
}

export function toListingValues(listing: Schema<'Listing'>): ListingValues {
  const initialValues = createInitialValues(listing.city);
  const { lat, lng, placeRef = null } = listing;
  const pin = lat === null || lng === null ? null : { latitude: lat, longitude: lng, placeRef };
  return {
    ...initialValues,
    type: listing.type ?? initialValues.type,
    furnished: listing.furnished,
    address: listing.exactAddress ?? listing.street ?? '',
    pin,
    universityIds: listing.universityIds,
    hasChosenUniversities: pin !== null,
    exactAddressAfterReply: listing.exactAddressAfterReply,
    price: formatPriceInput(listing.priceMonthly),
    deposit: formatPriceInput(listing.deposit || null),
    billsIncluded: listing.billsIncluded,
    availableFrom: listing.availableFrom ?? initialValues.availableFrom,
    availableUntil: listing.availableUntil,
    photos: toFormFiles(listing.photoKeys),
    title: listing.title ?? '',
    description: listing.description ?? '',
    proofs: toFormFiles(listing.proofKey ? [listing.proofKey] : []),
  };
}

export function toListingPatch(
  values: ListingValues,
  photoKeys: string[],
  proofKeys: string[],
): Schema<'ListingPatch'> {
  return {
    type: values.type,
    furnished: values.furnished,
    cityId: values.city?.id ?? null,
    // The server derives the public street from the exact address.
    street: null,
    exactAddress: values.address.trim() || null,
    lat: values.pin?.latitude ?? null,
    lng: values.pin?.longitude ?? null,
    placeRef: values.pin?.placeRef ?? null,
    universityIds: values.universityIds,
    exactAddressAfterReply: values.exactAddressAfterReply,
    priceMonthly: parsePriceInput(values.price),
    deposit: parsePriceInput(values.deposit),
    billsIncluded: values.billsIncluded,
    availableFrom: values.availableFrom,
    availableUntil: values.availableUntil,
    photoKeys,
    title: values.title.trim() || null,
    description: values.description.trim() || null,
    proofKey: proofKeys[0] ?? null,
  };
}
