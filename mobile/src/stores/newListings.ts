import { create } from 'zustand';

/** The new matches of the saved search that was opened last. */
export const useNewListings = create<{ listingIds: string[] }>(() => ({ listingIds: [] }));

export function setNewListings(listingIds: string[]): void {
  useNewListings.setState({ listingIds });
}
