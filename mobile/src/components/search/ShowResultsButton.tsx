import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useListingCount } from '../../api/listings';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { getText } from '../../locales';
import { useSearchSort } from '../../stores/searchFilters';
import { toSearchParameters } from '../../utils/searchFilters';
import { Button } from '../ui/Button';
import { filterSchema, type FilterForm } from './filterForm';

interface ShowResultsButtonProps {
  control: FilterForm['control'];
  onPress: () => void;
}

/** Applies the filter form, and says how many places match it as it is being edited. */
export function ShowResultsButton({ control, onPress }: ShowResultsButtonProps): ReactElement {
  const sort = useSearchSort();
  const { data: filters } = filterSchema.safeParse(useDebouncedValue(useWatch({ control })));
  const { data: count } = useListingCount(filters ? toSearchParameters(filters, sort) : null);
  return (
    <Button
      label={
        count === undefined ? getText('filters.show') : getText('filters.showCount', { count })
      }
      onPress={onPress}
    />
  );
}
