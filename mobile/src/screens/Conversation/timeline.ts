import type { Schema } from '../../api/types';
import type { OutgoingMessage } from '../../chat/outbox';
import { toCalendarDate } from '../../utils/dates';

/** A message keeps its key when the server confirms it, so that its row stays in position. */
export type TimelineRow = { key: string } & (
  | { kind: 'day'; calendarDate: string }
  | { kind: 'stored'; message: Schema<'Message'> }
  | { kind: 'outgoing'; message: OutgoingMessage }
);

/** Returns the history, then the outbox, with a heading for each day. The newest row is first. */
export function buildTimeline(
  history: Schema<'Message'>[],
  outgoingMessages: OutgoingMessage[],
  userId: string,
): TimelineRow[] {
  const rowsByKey = new Map<string, TimelineRow>();
  let latestDate = '';

  function appendRow(row: TimelineRow, timestamp: string): void {
    if (rowsByKey.has(row.key)) {
      return;
    }
    const calendarDate = toCalendarDate(new Date(timestamp));
    if (calendarDate > latestDate) {
      latestDate = calendarDate;
      rowsByKey.set(calendarDate, { kind: 'day', key: calendarDate, calendarDate });
    }
    rowsByKey.set(row.key, row);
  }

  for (const message of history) {
    const key = `${message.senderId}/${message.clientMessageId}`;
    appendRow({ kind: 'stored', key, message }, message.sentAt);
  }
  for (const message of outgoingMessages) {
    const key = `${userId}/${message.clientMessageId}`;
    appendRow({ kind: 'outgoing', key, message }, message.queuedAt);
  }
  return [...rowsByKey.values()].reverse();
}
