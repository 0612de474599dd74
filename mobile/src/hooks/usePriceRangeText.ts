import { usePriceRange } from '../api/priceRange';
import type { Schema } from '../api/types';
import { getText } from '../locales';
import { formatMoney } from '../utils/money';

/** Returns a sentence with the usual rent, or null while none is known. */
export function usePriceRangeText(
  city: Schema<'City'> | null,
  type: Schema<'ListingType'> | null,
): string | null {
  const range = usePriceRange(city?.id, type).data?.range;
  if (!city || !type || !range) {
    return null;
  }
  return getText(`priceRange.${type}`, {
    city: city.name,
    min: formatMoney(range.priceMin, range.currency),
    max: formatMoney(range.priceMax, range.currency),
  });
}
