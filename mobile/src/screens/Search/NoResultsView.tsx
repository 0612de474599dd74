import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { getText } from '../../locales';
import { setSearchFilters, useSearchFilters } from '../../stores/searchFilters';
import { countActiveFilters, NO_FILTERS } from '../../utils/searchFilters';
import { SaveSearchButton } from './SaveSearchButton';

export function NoResultsView(): ReactElement {
  const filters = useSearchFilters();
  const { city } = filters;
  if (countActiveFilters(filters) > 0) {
    return (
      <EmptyView
        icon={SearchX}
        title={getText('search.empty.title')}
        message={getText('search.empty.filtered')}
      >
        <Button
          label={getText('search.empty.reset')}
          onPress={() => setSearchFilters({ ...NO_FILTERS, city })}
        />
        <SaveSearchButton />
      </EmptyView>
    );
  }
  return (
    <EmptyView
      icon={SearchX}
      title={getText('search.empty.unfilteredTitle')}
      message={
        city
          ? getText('search.empty.city', { city: city.name })
          : getText('search.empty.everywhere')
      }
    >
      {city && (
        <Button
          label={getText('search.empty.searchAllCities')}
          onPress={() => setSearchFilters(NO_FILTERS)}
        />
      )}
      <SaveSearchButton />
    </EmptyView>
  );
}
