import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Schema } from '../api/types';
import { getFormattingLocale, translate } from '../locales';
import { formatDate, formatTime } from './dates';

const DAYS_PER_WEEK = 7;

function countDaysSince(date: Date): number {
  return differenceInCalendarDays(new Date(), date);
}

function formatWeekdayOrDate(date: Date, style: 'short' | 'long'): string {
  return countDaysSince(date) < DAYS_PER_WEEK
    ? date.toLocaleDateString(getFormattingLocale(), { weekday: style })
    : formatDate(date, style);
}

export function getMemberName(member: Schema<'PublicUser'>): string {
  return member.firstName ?? translate('conversation.deletedUser');
}

/** Returns the text that stands for an erased message, or null if it is intact. */
export function getErasedText(
  message: Schema<'Message'>,
  otherMember: Pick<Schema<'OtherMember'>, 'id' | 'isDeleted'>,
): string | null {
  if (otherMember.isDeleted && message.senderId === otherMember.id) {
    return translate('conversation.deletedUserMessage');
  }
  return message.isDeleted ? translate('conversation.removedMessage') : null;
}

/** Formats as "14:02", "Mon" or "4 Jan". */
export function formatMessageAge(date: Date): string {
  return countDaysSince(date) <= 0 ? formatTime(date) : formatWeekdayOrDate(date, 'short');
}

/** Formats as "Today", "Yesterday", "Monday" or "4 January". */
export function formatDayHeading(date: Date): string {
  const dayCount = countDaysSince(date);
  if (dayCount <= 0) {
    return translate('conversation.today');
  }
  return dayCount === 1 ? translate('conversation.yesterday') : formatWeekdayOrDate(date, 'long');
}

export function formatLastSeen(date: Date): string {
  const dayCount = countDaysSince(date);
  if (dayCount <= 0) {
    return translate('conversation.lastSeenToday', { time: formatTime(date) });
  }
  return dayCount === 1
    ? translate('conversation.lastSeenYesterday')
    : translate('conversation.lastSeenOn', { date: formatDate(date, 'short') });
}
