import { create } from 'zustand';

import { createAccountStore } from './persistedStore';

/** The match to whose shortlist Search adds places, until the user taps Done. */
export const useShortlistTarget = createAccountStore<{ matchId: string | null }>('search-match', {
  matchId: null,
});

export function setShortlistTarget(matchId: string | null): void {
  useShortlistTarget.setState({ matchId });
}

/** The new matches of the saved search that was opened last. */
export const useNewListings = create<{ listingIds: string[] }>(() => ({ listingIds: [] }));

export function setNewListings(listingIds: string[]): void {
  useNewListings.setState({ listingIds });
}
