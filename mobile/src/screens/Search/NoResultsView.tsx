import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { getText } from '../../locales';
import { setSearchFilters, useSearchFilters } from '../../stores/searchFilters';
import { countActiveFilters, NO_FILTERS, type SearchFilters } from '../../utils/searchFilters';
import { SaveSearchButton } from './SaveSearchButton';

/** The first reset keeps the city. When the city is the only filter left, it goes too. */
export function NoResultsView(): ReactElement {
  const filters = useSearchFilters();
  const hasFilters = countActiveFilters(filters) > 0;
  return (
    <EmptyView icon={SearchX} title={getText('search.empty.title')} message={getAdvice(filters)}>
      {(hasFilters || filters.city) && (
        <Button
          label={getText('search.empty.reset')}
          onPress={() =>
            setSearchFilters({ ...NO_FILTERS, city: hasFilters ? filters.city : null })
          }
        />
      )}
      <SaveSearchButton />
    </EmptyView>
  );
}

function getAdvice(filters: SearchFilters): string {
  if (countActiveFilters(filters) > 0) {
    return getText('search.empty.filtered');
  }
  return filters.city
    ? getText('search.empty.city', { city: filters.city.name })
    : getText('search.empty.everywhere');
}
