// A history holds the loaded messages of one conversation in the order of their sequence numbers.

import type { Schema } from '../api/types';

type Message = Schema<'Message'>;

/** A message in `newMessages` replaces the one that has its sequence number. */
export function mergeMessages(history: Message[] | undefined, newMessages: Message[]): Message[] {
  const messagesBySequence = new Map(
    [...(history ?? []), ...newMessages].map((message) => [message.sequence, message]),
  );
  return [...messagesBySequence.values()].sort((first, second) => first.sequence - second.sequence);
}

/** Returns the sequence number after which a message is missing, if one is. */
export function findGapStart(history: Message[]): number | undefined {
  return history.find((message, index) => {
    const nextMessage = history[index + 1];
    return nextMessage && nextMessage.sequence !== message.sequence + 1;
  })?.sequence;
}

/** Returns the highest sequence number that no gap precedes, or 0 without messages. */
export function getLastContiguousSequence(history: Message[]): number {
  return findGapStart(history) ?? history.at(-1)?.sequence ?? 0;
}
