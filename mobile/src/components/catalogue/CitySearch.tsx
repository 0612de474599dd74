import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';

import { useCitySearch } from '../../api/catalogue';
import type { Schema } from '../../api/types';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { getText } from '../../locales';
import { EmptyView } from '../ui/EmptyView';
import { QueryList } from '../ui/QueryList';
import { Row } from '../ui/Row';
import { RowsSkeleton } from '../ui/Skeleton';
import { CatalogueSearchField } from './CatalogueSearchField';

interface CitySearchProps {
  onSelect: (city: Schema<'City'>) => void;
}

/** The content of a full-height sheet that picks a city. */
export function CitySearch({ onSelect }: CitySearchProps): ReactElement {
  const [text, setText] = useState('');
  const cities = useCitySearch(useDebouncedValue(text));
  return (
    <>
      <CatalogueSearchField
        label={getText('catalogue.city.search')}
        value={text}
        onChange={setText}
      />
      <QueryList
        query={cities}
        items={cities.data}
        keyExtractor={(city) => city.id}
        renderItem={({ item: city }) => (
          <Row
            label={city.name}
            value={city.country}
            trailing={null}
            onPress={() => onSelect(city)}
          />
        )}
        skeleton={<RowsSkeleton />}
        emptyView={
          <EmptyView
            icon={SearchX}
            title={getText('catalogue.city.emptyTitle')}
            message={getText('catalogue.city.emptyMessage')}
          />
        }
      />
    </>
  );
}
