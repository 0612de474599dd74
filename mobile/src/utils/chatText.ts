import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Schema } from '../api/types';
import { getFormattingLocale, getText } from '../locales';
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
  return member.firstName ?? getText('conversation.deletedUser');
}

/** Returns the text that stands for an erased message, or null if it is intact. */
export function getErasedText(
  message: Schema<'Message'>,
  otherMember: Pick<Schema<'OtherMember'>, 'id' | 'isDeleted'>,
): string | null {
  if (otherMember.isDeleted && message.senderId === otherMember.id) {
    return getText('conversation.deletedUserMessage');
  }
  return message.isDeleted ? getText('conversation.removedMessage') : null;
}

/** Formats as "14:02", "Mon" or "4 Jan". */
export function formatMessageAge(date: Date): string {
  return countDaysSince(date) <= 0 ? formatTime(date) : formatWeekdayOrDate(date, 'short');
}

/** Formats as "Today", "Yesterday", "Monday" or "4 January". */
export function formatDayHeading(date: Date): string {
  const dayCount = countDaysSince(date);
  if (dayCount <= 0) {
    return getText('conversation.today');
  }
  return dayCount === 1 ? getText('conversation.yesterday') : formatWeekdayOrDate(date, 'long');
}

export function formatLastSeen(date: Date): string {
  const dayCount = countDaysSince(date);
  if (dayCount <= 0) {
    return getText('conversation.lastSeenToday', { time: formatTime(date) });
  }
  return dayCount === 1
    ? getText('conversation.lastSeenYesterday')
    : getText('conversation.lastSeenOn', { date: formatDate(date, 'short') });
}
