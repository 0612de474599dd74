import { create } from 'zustand';

import type { Schema } from '../api/types';

interface Receipts {
  delivered: number;
  read: number;
}

const NO_RECEIPTS: Receipts = { delivered: 0, read: 0 };

/** The other member's highest sequence numbers, by conversation id. */
const useReceiptStore = create<Record<string, Receipts>>(() => ({}));

/** A mark only advances, so events and responses may arrive in any order. */
export function advanceReceipt(
  conversationId: string,
  kind: keyof Receipts,
  sequence: number,
): void {
  const receipts = useReceiptStore.getState()[conversationId] ?? NO_RECEIPTS;
  if (sequence > receipts[kind]) {
    useReceiptStore.setState({ [conversationId]: { ...receipts, [kind]: sequence } });
  }
}

export function clearReceipts(): void {
  useReceiptStore.setState({}, true);
}

/** Returns how far one of the user's own messages has got. */
export function useMessageState(message: Schema<'Message'>): Schema<'MessageState'> {
  return useReceiptStore((state) => {
    const { delivered, read } = state[message.conversationId] ?? NO_RECEIPTS;
    if (message.state === 'read' || message.sequence <= read) {
      return 'read';
    }
    return message.sequence <= delivered ? 'delivered' : message.state;
  });
}
