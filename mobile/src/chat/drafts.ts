import { createAccountStore } from '../stores/persistedStore';

/** The unsent text of each composer, by conversation id. An empty one is not stored. */
const useDraftStore = createAccountStore<Record<string, string | undefined>>('message-drafts', {});

export function useDraft(conversationId: string): string {
  return useDraftStore((drafts) => drafts[conversationId] ?? '');
}

export function setDraft(conversationId: string, text: string): void {
  useDraftStore.setState({ [conversationId]: text || undefined });
}
