import { useNavigation } from '@react-navigation/native';
import { onlineManager, useQueryClient } from '@tanstack/react-query';

import { listingKeys } from '../api/listings';
import { showErrorToast } from '../api/queryClient';
import { savedSearchesQuery, useMarkSearchSeen } from '../api/savedSearches';
import type { Schema } from '../api/types';
import { setNewListings } from '../stores/newListings';
import { setSearchFilters, setSearchSort } from '../stores/searchFilters';
import { endSharedSearch } from '../stores/sharedSearch';
import { toSearchFilters } from '../utils/savedSearches';

/** Returns a function that shows a saved search in Search, with its new matches first and marked. */
export function useOpenSavedSearch(): (search: Schema<'SavedSearch'>) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { mutate: markSeen } = useMarkSearchSeen();
  return function openSavedSearch(search) {
    endSharedSearch();
    setSearchFilters(toSearchFilters(search));
    setNewListings(search.newListingIds);
    if (search.newListingIds.length > 0) {
      setSearchSort('newest');
      void queryClient.invalidateQueries({ queryKey: listingKeys.cardLists });
      if (onlineManager.isOnline()) {
        markSeen(search);
      }
    }
    navigation.navigate('Tabs', { screen: 'Search' }, { pop: true });
  };
}

type AlertPush = Extract<Schema<'PushData'>, { type: 'saved_search' }>;

/** Returns a function that opens the pushed listing, with its search behind it. */
export function useOpenAlert(): (push: AlertPush) => Promise<void> {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const openSavedSearch = useOpenSavedSearch();
  return async function openAlert({ savedSearchId, listingId }) {
    const search = await queryClient
      .fetchQuery({ ...savedSearchesQuery, staleTime: 0, networkMode: 'always' })
      .then((searches) => searches.find(({ id }) => id === savedSearchId), showErrorToast);
    if (search) {
      openSavedSearch(search);
    }
    navigation.navigate('ListingDetail', { listingId });
  };
}
