import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Schema } from '../../api/types';
import { getText } from '../../locales';
import { optionalPriceSchema } from '../../utils/fieldSchemas';
import { formatPriceInput } from '../../utils/money';
import type { SearchFilters } from '../../utils/searchFilters';

export const filterSchema = z
  .object({
    city: z.custom<Schema<'City'> | null>(),
    university: z.custom<Schema<'University'> | null>(),
    priceMin: optionalPriceSchema,
    priceMax: optionalPriceSchema,
    types: z.custom<Schema<'ListingType'>[]>(),
    isFurnished: z.boolean(),
    areBillsIncluded: z.boolean(),
    moveInDate: z.string().nullable(),
    moveOutDate: z.string().nullable(),
  })
  .refine(({ priceMin, priceMax }) => isAscending(priceMin, priceMax), {
    path: ['priceMax'],
    error: () => getText('filters.priceOrder'),
  })
  .refine(({ moveInDate, moveOutDate }) => isAscending(moveInDate, moveOutDate), {
    path: ['moveOutDate'],
    error: () => getText('filters.dateOrder'),
  });

export type FilterValues = z.input<typeof filterSchema>;
export type FilterForm = UseFormReturn<FilterValues, unknown, SearchFilters>;

export function toFilterValues(filters: SearchFilters): FilterValues {
  return {
    ...filters,
    priceMin: formatPriceInput(filters.priceMin),
    priceMax: formatPriceInput(filters.priceMax),
  };
}

function isAscending<Value extends number | string>(
  start: Value | null,
  end: Value | null,
): boolean {
  return start === null || end === null || start <= end;
}
