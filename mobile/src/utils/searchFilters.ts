import type { QueryParameters, Schema } from '../api/types';

/** The filters as the app shows them: with whole records, so that their names work offline. */
export interface SearchFilters {
  city: Schema<'City'> | null;
  university: Schema<'University'> | null;
  priceMin: number | null;
  priceMax: number | null;
  types: Schema<'ListingType'>[];
  isFurnished: boolean;
  areBillsIncluded: boolean;
  moveInDate: string | null;
  moveOutDate: string | null;
}

export type SearchParameters = QueryParameters<'count_listings'>;

export const NO_FILTERS: SearchFilters = {
  city: null,
  university: null,
  priceMin: null,
  priceMax: null,
  types: [],
  isFurnished: false,
  areBillsIncluded: false,
  moveInDate: null,
  moveOutDate: null,
};

export const LISTING_TYPES: Schema<'ListingType'>[] = ['room', 'studio', 'flat'];

export function toSearchParameters(
  filters: SearchFilters,
  sort?: Schema<'ListingSort'>,
): SearchParameters {
  return {
    cityId: filters.city?.id,
    universityId: filters.university?.id,
    priceMin: filters.priceMin ?? undefined,
    priceMax: filters.priceMax ?? undefined,
    type: filters.types,
    // A switch that is off means "either", whereas the server reads false as "without".
    furnished: filters.isFurnished || undefined,
    billsIncluded: filters.areBillsIncluded || undefined,
    moveInDate: filters.moveInDate ?? undefined,
    moveOutDate: filters.moveOutDate ?? undefined,
    sort,
  };
}

/** The city is the screen's title, and is not counted. */
export function countActiveFilters(filters: SearchFilters): number {
  return [
    filters.university !== null,
    filters.priceMin !== null || filters.priceMax !== null,
    filters.types.length > 0,
    filters.isFurnished,
    filters.areBillsIncluded,
    filters.moveInDate !== null || filters.moveOutDate !== null,
  ].filter(Boolean).length;
}

/** Drops what does not carry over to `city`: another city's university, and another currency's prices. */
export function changeCity(filters: SearchFilters, city: Schema<'City'> | null): SearchFilters {
  const keepsPrices = city?.currency === filters.city?.currency;
  return {
    ...filters,
    city,
    university: filters.university?.city.id === city?.id ? filters.university : null,
    priceMin: keepsPrices ? filters.priceMin : null,
    priceMax: keepsPrices ? filters.priceMax : null,
  };
}

export function changeUniversity(
  filters: SearchFilters,
  university: Schema<'University'> | null,
): SearchFilters {
  return { ...(university ? changeCity(filters, university.city) : filters), university };
}

/** Keeps the order of `LISTING_TYPES`, so that equal choices share a cache entry. */
export function toggleType(
  types: Schema<'ListingType'>[],
  toggledType: Schema<'ListingType'>,
): Schema<'ListingType'>[] {
  return LISTING_TYPES.filter((type) => types.includes(type) !== (type === toggledType));
}

/** The currency in which the server reads the price filter. */
export function getSearchCurrency(
  filters: Pick<SearchFilters, 'city' | 'university'>,
  user: Schema<'User'>,
): string | undefined {
  return (filters.city ?? filters.university?.city ?? user.city ?? user.university?.city)?.currency;
}
