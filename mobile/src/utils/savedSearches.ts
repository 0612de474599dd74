import type { Schema } from '../api/types';
import { getText } from '../locales';
import { formatCalendarDate } from './dates';
import { formatPriceRange } from './listingText';
import { toSearchParameters, type SearchFilters } from './searchFilters';
import { joinFacts } from './text';

type SavedSearch = Schema<'SavedSearch'>;

export function toSearchFilters({ filter, city, university }: SavedSearch): SearchFilters {
  return {
    city,
    university,
    priceMin: filter.priceMin ?? null,
    priceMax: filter.priceMax ?? null,
    types: filter.type ?? [],
    isFurnished: filter.furnished ?? false,
    areBillsIncluded: filter.billsIncluded ?? false,
    moveInDate: filter.moveInDate ?? null,
    moveOutDate: filter.moveOutDate ?? null,
  };
}

export function findSavedSearch(
  searches: SavedSearch[],
  filters: SearchFilters,
): SavedSearch | undefined {
  const serialize = (value: SearchFilters): string => JSON.stringify(toSearchParameters(value));
  return searches.find((search) => serialize(toSearchFilters(search)) === serialize(filters));
}

/** A search of every city cannot be saved. */
export function hasLocation(filters: SearchFilters): boolean {
  return filters.city !== null || filters.university !== null;
}

export function formatSearchTitle({ city, university }: SavedSearch): string {
  return university
    ? getText('savedSearches.near', { university: university.shortName })
    : (city?.name ?? '');
}

/** Formats as "Room, Up to €600, Furnished". */
export function formatSearchFilters(search: SavedSearch): string {
  const filters = toSearchFilters(search);
  const { moveInDate, moveOutDate } = filters;
  const facts = joinFacts([
    ...filters.types.map((type) => getText(`listing.type.${type}`)),
    formatPriceRange(filters, (search.city ?? search.university?.city)?.currency),
    filters.isFurnished && getText('listing.furnished'),
    filters.areBillsIncluded && getText('listing.billsIncluded'),
    moveInDate &&
      getText('listing.availability.from', { from: formatCalendarDate(moveInDate, 'short') }),
    moveOutDate &&
      getText('savedSearches.until', { until: formatCalendarDate(moveOutDate, 'short') }),
  ]);
  return facts || getText('savedSearches.anyPlace');
}
