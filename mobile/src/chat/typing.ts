import { create } from 'zustand';

const TYPING_SIGNAL_INTERVAL_MS = 3_000;
const TYPING_TIMEOUT_MS = 5_000;

/** Whether the other member is typing, by conversation id. */
export const useTypingStore = create<Record<string, boolean>>(() => ({}));

const timersByConversation = new Map<string, ReturnType<typeof setTimeout>>();

export function showTyping(conversationId: string): void {
  clearTimeout(timersByConversation.get(conversationId));
  const timer = setTimeout(() => clearTyping(conversationId), TYPING_TIMEOUT_MS);
  timersByConversation.set(conversationId, timer);
  useTypingStore.setState({ [conversationId]: true });
}

export function clearTyping(conversationId: string): void {
  clearTimeout(timersByConversation.get(conversationId));
  timersByConversation.delete(conversationId);
  useTypingStore.setState({ [conversationId]: false });
}

export function clearAllTyping(): void {
  [...timersByConversation.keys()].forEach(clearTyping);
}

export function useIsTyping(conversationId: string): boolean {
  return useTypingStore((state) => state[conversationId] ?? false);
}

/** Returns a function to call on each keystroke, which calls `sendSignal` once per interval. */
export function createTypingThrottle(
  sendSignal: (conversationId: string) => void,
): (conversationId: string) => void {
  let lastSignalAt = -Infinity;
  return function reportTyping(conversationId) {
    if (Date.now() - lastSignalAt >= TYPING_SIGNAL_INTERVAL_MS) {
      lastSignalAt = Date.now();
      sendSignal(conversationId);
    }
  };
}
