import type { Schema } from '../api/types';
import { getFormattingLocale, getText } from '../locales';
import { formatCalendarDate, toCalendarDate } from './dates';
import { formatMoney, formatPriceInput } from './money';

export function formatRentPeriod(areBillsIncluded: boolean): string {
  return getText(areBillsIncluded ? 'listing.perMonthWithBills' : 'listing.perMonth');
}

export function formatDistance(distance: Schema<'UniversityDistance'> | null): string | null {
  return (
    distance &&
    getText('listing.distance', {
      km: distance.km.toLocaleString(getFormattingLocale()),
      university: distance.universityName,
    })
  );
}

export function isAvailableNow(availableFrom: string): boolean {
  return availableFrom <= toCalendarDate(new Date());
}

/** Formats as "From 1 Apr", "1 Apr to 30 Sep" or "Free now". */
export function formatAvailability(availableFrom: string, availableUntil: string | null): string {
  const from = formatCalendarDate(availableFrom, 'short');
  const until = availableUntil && formatCalendarDate(availableUntil, 'short');
  if (isAvailableNow(availableFrom)) {
    return until
      ? getText('listing.availability.nowUntil', { until })
      : getText('listing.availability.now');
  }
  return until
    ? getText('listing.availability.between', { from, until })
    : getText('listing.availability.from', { from });
}

/** Formats as "Up to €600", "From €300" or "€300 to €600". Returns null without a bound. */
export function formatPriceRange(
  { priceMin, priceMax }: { priceMin: number | null; priceMax: number | null },
  currency: string | undefined,
): string | null {
  const [min, max] = [priceMin, priceMax].map((cents) =>
    cents !== null && currency ? formatMoney(cents, currency) : formatPriceInput(cents),
  );
  if (min && max) {
    return getText('filters.priceRange.between', { min, max });
  }
  if (max) {
    return getText('filters.priceRange.upTo', { max });
  }
  return min ? getText('filters.priceRange.from', { min }) : null;
}
