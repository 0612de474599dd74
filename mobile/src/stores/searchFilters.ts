import { useMemo } from 'react';

import { useCurrentUser } from '../api/currentUser';
import type { Schema } from '../api/types';
import { NO_FILTERS, type SearchFilters } from '../utils/searchFilters';
import { createAccountStore } from './persistedStore';

interface SearchState {
  /** Null until the user changes a filter. */
  filters: SearchFilters | null;
  sort: Schema<'ListingSort'>;
}

const useSearchStore = createAccountStore<SearchState>('search', {
  filters: null,
  sort: 'nearest',
});

/** Returns the filters in use, which start as the user's own city. */
export function useSearchFilters(): SearchFilters {
  const { city } = useCurrentUser();
  const filters = useSearchStore((state) => state.filters);
  return useMemo(() => filters ?? { ...NO_FILTERS, city }, [filters, city]);
}

/** Returns null while the filters follow the user's own city. */
export function getStoredSearchFilters(): SearchFilters | null {
  return useSearchStore.getState().filters;
}

/** Pass null to follow the user's own city again. */
export function setSearchFilters(filters: SearchFilters | null): void {
  useSearchStore.setState({ filters });
}

export function useSearchSort(): Schema<'ListingSort'> {
  return useSearchStore((state) => state.sort);
}

export function setSearchSort(sort: Schema<'ListingSort'>): void {
  useSearchStore.setState({ sort });
}
