import { getFormattingLocale } from '../locales';

const CENTS_PER_UNIT = 100;
const MAX_UNIT_DIGITS = 12;

/** A currency symbol (also "US$", "£GB") or code around the digits, and the `,-` of "450,-". */
const CURRENCY_AFFIX =
  /^(?:[A-Za-z]{0,3}[€$£¥₺₹₩]|[A-Za-z]{2,3}\.?)\s*|\s*(?:[.,]-)?\s*(?:(?:[A-Za-z]{2})?[€$£¥₺₹₩](?:[A-Za-z]{2})?|euros?|zł|kč|[A-Za-z]{2,3}\.?)?$/gi;
/** Plain digits, or groups of three with one separator; then one or two decimals. */
const AMOUNT = /^(\d+|[1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;

/**
 * Reads an amount as people type it, such as `512,05`, `€ 512.05` or `1.200`, and returns cents.
 * Returns null for anything else. A separator followed by three digits groups thousands.
 */
export function parsePriceInput(input: string): number | null {
  const match = AMOUNT.exec(input.trim().replace(CURRENCY_AFFIX, ''));
  if (!match) {
    return null;
  }
  const [, units = '', groupSeparator, decimalSeparator, decimals = ''] = match;
  const unitDigits = units.replace(/\D/g, '');
  const isAmbiguous = decimalSeparator !== undefined && decimalSeparator === groupSeparator;
  if (isAmbiguous || unitDigits.length > MAX_UNIT_DIGITS) {
    return null;
  }
  return Number(unitDigits + decimals.padEnd(2, '0'));
}

/** The inverse of `parsePriceInput`, for filling a field. Gives an empty string for no amount. */
export function formatPriceInput(cents: number | null | undefined): string {
  if (cents === null || cents === undefined) {
    return '';
  }
  return formatCents(cents, { useGrouping: false });
}

/** Formats as "€420" or "€512.05". */
export function formatMoney(cents: number, currency: string): string {
  return formatCents(cents, { style: 'currency', currency });
}

export function getCurrencySymbol(currency: string): string {
  return formatMoney(0, currency).replace(/[\d\s]/g, '');
}

/** True where the language writes "420 €", and false where it writes "€420". */
export function isCurrencySymbolTrailing(currency: string): boolean {
  return /^\d/.test(formatMoney(0, currency));
}

function formatCents(cents: number, options: Intl.NumberFormatOptions): string {
  const fractionDigits = cents % CENTS_PER_UNIT === 0 ? 0 : 2;
  return (cents / CENTS_PER_UNIT).toLocaleString(getFormattingLocale(), {
    ...options,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}
