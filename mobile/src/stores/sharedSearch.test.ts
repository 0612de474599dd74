import { NO_FILTERS, type SearchFilters } from '../utils/searchFilters';
import { getStoredSearchFilters, setSearchFilters } from './searchFilters';
import { endSharedSearch, startSharedSearch } from './sharedSearch';

const OWN_FILTERS: SearchFilters = { ...NO_FILTERS, types: ['studio'] };
const SHARED_FILTERS: SearchFilters = { ...NO_FILTERS, types: ['flat'] };

describe('endSharedSearch', () => {
  it('restores the filters from before the shared search', () => {
    setSearchFilters(OWN_FILTERS);
    startSharedSearch('first-match', SHARED_FILTERS);

    endSharedSearch();

    expect(getStoredSearchFilters()).toEqual(OWN_FILTERS);
  });

  it('restores them after one shared search has replaced another', () => {
    setSearchFilters(OWN_FILTERS);
    startSharedSearch('first-match', SHARED_FILTERS);
    startSharedSearch('second-match', SHARED_FILTERS);

    endSharedSearch();

    expect(getStoredSearchFilters()).toEqual(OWN_FILTERS);
  });

  it('keeps the filters outside a shared search', () => {
    setSearchFilters(OWN_FILTERS);

    endSharedSearch();

    expect(getStoredSearchFilters()).toEqual(OWN_FILTERS);
  });
});
