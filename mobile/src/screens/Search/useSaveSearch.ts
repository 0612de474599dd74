import { useNavigation } from '@react-navigation/native';

import { useCreateSavedSearch, useSavedSearches } from '../../api/savedSearches';
import { getText } from '../../locales';
import { useOfferNotifications } from '../../push/permission';
import { useServices } from '../../services';
import { useSearchFilters } from '../../stores/searchFilters';
import { showToast } from '../../stores/toast';
import { findSavedSearch, hasLocation } from '../../utils/savedSearches';

interface SaveSearchAction {
  isSaved: boolean;
  isPending: boolean;
  label: string;
  /** Saves the filters, or shows the list if they are saved. */
  onPress: () => void;
}

/** Returns null while the filters in use cannot be saved. */
export function useSaveSearch(): SaveSearchAction | null {
  const navigation = useNavigation();
  const { system } = useServices();
  const filters = useSearchFilters();
  const { data: searches = [] } = useSavedSearches();
  const creation = useCreateSavedSearch();
  const offerNotifications = useOfferNotifications();
  const isSaved = findSavedSearch(searches, filters) !== undefined;

  function confirmSave(): void {
    system.playHaptic('selection');
    showToast({ message: getText('savedSearches.savedToast'), tone: 'success' });
    void offerNotifications();
  }

  if (!hasLocation(filters)) {
    return null;
  }
  return {
    isSaved,
    isPending: creation.isPending,
    label: getText(isSaved ? 'savedSearches.saved' : 'savedSearches.save'),
    onPress: isSaved
      ? () => navigation.navigate('SavedListings', { section: 'searches' })
      : () => creation.mutate(filters, { onSuccess: confirmSave }),
  };
}
