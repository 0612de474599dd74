import type { SearchFilters } from '../utils/searchFilters';
import { createAccountStore } from './persistedStore';
import { getStoredSearchFilters, setSearchFilters } from './searchFilters';

interface ShortlistTarget {
  matchId: string | null;
  /** The user's own filters, which return when the shared search ends. */
  previousFilters: SearchFilters | null;
}

const NO_TARGET: ShortlistTarget = { matchId: null, previousFilters: null };

/** The match to whose shortlist Search adds places, until the user taps Done. */
export const useShortlistTarget = createAccountStore('search-match', NO_TARGET);

export function startSharedSearch(matchId: string, filters: SearchFilters): void {
  // The filters of an earlier shared search must not become `previousFilters`.
  endSharedSearch();
  useShortlistTarget.setState({ matchId, previousFilters: getStoredSearchFilters() });
  setSearchFilters(filters);
}

/** Does nothing outside a shared search. */
export function endSharedSearch(): void {
  const { matchId, previousFilters } = useShortlistTarget.getState();
  if (matchId !== null) {
    useShortlistTarget.setState(NO_TARGET);
    setSearchFilters(previousFilters);
  }
}
