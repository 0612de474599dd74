import { create } from 'zustand';

import type { Schema } from '../api/types';

type Presence = Pick<Schema<'OtherMember'>, 'isOnline' | 'lastSeenAt'>;

interface PresenceState {
  isConnected: boolean;
  /** The changes since the socket connected. They override the fetched values. */
  presenceByUser: Record<string, Presence>;
}

const usePresenceStore = create<PresenceState>(() => ({ isConnected: false, presenceByUser: {} }));

export function resetPresence(isConnected: boolean): void {
  usePresenceStore.setState({ isConnected, presenceByUser: {} });
}

export function setPresence(userId: string, presence: Presence): void {
  usePresenceStore.setState(({ presenceByUser }) => ({
    presenceByUser: { ...presenceByUser, [userId]: presence },
  }));
}

export function useIsConnected(): boolean {
  return usePresenceStore((state) => state.isConnected);
}

/** Returns null while the socket is closed, because a cached value may be days old. */
export function usePresence(member: Schema<'OtherMember'>): Presence | null {
  return usePresenceStore(({ isConnected, presenceByUser }) =>
    isConnected ? (presenceByUser[member.id] ?? member) : null,
  );
}
