import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';

import { getDateLocale, getFormattingLocale } from '../locales';

/** Reads `2027-09-01` as local midnight, so that it is 1 September in every time zone. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Formats as "1 Sep" or "1 September", with the year unless it is the current one. */
export function formatDate(date: Date, month: 'short' | 'long' = 'long'): string {
  return date.toLocaleDateString(getFormattingLocale(), {
    day: 'numeric',
    month,
    year: isThisYear(date) ? undefined : 'numeric',
  });
}

export function formatCalendarDate(calendarDate: string, month?: 'short' | 'long'): string {
  return formatDate(parseCalendarDate(calendarDate), month);
}

export function formatTime(date: Date): string {
  return date.toLocaleTimeString(getFormattingLocale(), { timeStyle: 'short' });
}

/** Formats as "Thu 14 Jan, 17:30", in the phone's time zone. */
export function formatDateTime(date: Date): string {
  const day = date.toLocaleDateString(getFormattingLocale(), {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });
  return `${day}, ${formatTime(date)}`;
}

/** Formats as "5 minutes" or "2 hours", rounded up. */
export function formatDuration(seconds: number): string {
  return formatDistanceStrict(seconds * 1000, 0, {
    locale: getDateLocale(),
    roundingMethod: 'ceil',
  });
}
