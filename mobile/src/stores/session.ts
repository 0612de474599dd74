import { create } from 'zustand';

export interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  session: Session | null;
  /** True when the server ended the last session, rather than the user. */
  wasRevoked: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, wasRevoked: false }));

export function getSessionToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}
