import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';

import { useUniversitySearch } from '../../api/catalogue';
import type { Schema } from '../../api/types';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { getText } from '../../locales';
import { joinFacts } from '../../utils/text';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { EmptyView } from '../ui/EmptyView';
import { QueryList } from '../ui/QueryList';
import { Row } from '../ui/Row';
import { RowsSkeleton } from '../ui/Skeleton';
import { CatalogueSearchField } from './CatalogueSearchField';

interface UniversitySearchProps {
  /** This city's universities are listed until the user types. */
  suggestedCityId?: string;
  onSelect: (university: Schema<'University'>) => void;
  /** Offers to ask for a missing university, and receives the search text. */
  onMissing?: (text: string) => void;
}

/** The content of a full-height sheet that picks a university. */
export function UniversitySearch({
  suggestedCityId,
  onSelect,
  onMissing,
}: UniversitySearchProps): ReactElement {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const universities = useUniversitySearch(query, query ? undefined : suggestedCityId);
  return (
    <>
      <CatalogueSearchField
        label={getText('catalogue.university.search')}
        value={text}
        onChange={setText}
      />
      <QueryList
        query={universities}
        items={universities.data}
        keyExtractor={(university) => university.id}
        renderItem={({ item: university }) => (
          <Row
            label={university.name}
            description={joinFacts([university.city.name, university.city.country])}
            trailing={null}
            onPress={() => onSelect(university)}
          />
        )}
        skeleton={<RowsSkeleton />}
        emptyView={
          <EmptyView
            icon={SearchX}
            title={getText('catalogue.university.emptyTitle')}
            message={getText('catalogue.university.emptyMessage')}
          />
        }
      />
      {onMissing && (
        <ActionBar hasSeparator>
          <Button
            label={getText('universityRequest.action')}
            variant="secondary"
            size="small"
            onPress={() => onMissing(text.trim())}
          />
        </ActionBar>
      )}
    </>
  );
}
