import BellPlus from 'lucide-react-native/icons/bell-plus';
import type { ReactElement } from 'react';

import { useSavedSearches } from '../../api/savedSearches';
import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { QueryList } from '../../components/ui/QueryList';
import { Text } from '../../components/ui/Text';
import { useOpenSavedSearch } from '../../hooks/useOpenSavedSearch';
import { getText } from '../../locales';
import { SavedSearchCard, SavedSearchCardsSkeleton } from './SavedSearchCard';

export function SavedSearchList({ onBrowse }: { onBrowse: () => void }): ReactElement {
  const searches = useSavedSearches();
  const openSavedSearch = useOpenSavedSearch();
  return (
    <QueryList
      query={searches}
      items={searches.data}
      keyExtractor={(search) => search.id}
      renderItem={({ item }) => (
        <SavedSearchCard key={item.id} search={item} onOpen={() => openSavedSearch(item)} />
      )}
      ListFooterComponent={
        <Text variant="caption" color="foregroundMuted">
          {getText('savedSearches.channels')}
        </Text>
      }
      skeleton={<SavedSearchCardsSkeleton />}
      emptyView={
        <EmptyView
          icon={BellPlus}
          title={getText('savedSearches.emptyTitle')}
          message={getText('savedSearches.emptyMessage')}
        >
          <Button label={getText('saved.emptyAction')} onPress={onBrowse} />
        </EmptyView>
      }
    />
  );
}
