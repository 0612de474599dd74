import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { Schema } from '../../api/types';
import { getText } from '../../locales';
import { setSearchFilters, useSearchFilters } from '../../stores/searchFilters';
import { NO_FILTERS } from '../../utils/searchFilters';
import { CitySearch } from '../catalogue/CitySearch';
import { UniversitySearch } from '../catalogue/UniversitySearch';
import { Sheet } from '../ui/Sheet';
import { TextButton } from '../ui/TextButton';
import { FilterFields } from './FilterFields';
import { filterSchema, toFilterValues } from './filterForm';
import { ShowResultsButton } from './ShowResultsButton';

interface FilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** The city and university lists replace the form inside this sheet, as sheets cannot stack. */
export function FilterSheet({ isOpen, onClose }: FilterSheetProps): ReactElement {
  const filters = useSearchFilters();
  const [openList, setOpenList] = useState<'city' | 'university' | null>(null);
  const form = useForm({ resolver: zodResolver(filterSchema), values: toFilterValues(filters) });
  const selectedCity = useWatch({ control: form.control, name: 'city' });

  function selectCity(city: Schema<'City'> | null): void {
    if (form.getValues('university')?.city.id !== city?.id) {
      form.setValue('university', null);
    }
    form.setValue('city', city);
    setOpenList(null);
  }

  function selectUniversity(university: Schema<'University'> | null): void {
    form.setValue('university', university);
    form.setValue('city', university?.city ?? form.getValues('city'));
    setOpenList(null);
  }

  function clearFields(): void {
    form.reset(toFilterValues({ ...NO_FILTERS, city: form.getValues('city') }));
  }

  const applyFilters = form.handleSubmit((newFilters) => {
    setSearchFilters(newFilters);
    onClose();
  });

  if (openList === 'city') {
    return (
      <Sheet
        isOpen={isOpen}
        title={getText('catalogue.city.label')}
        headerAction={
          <TextButton label={getText('search.allCities')} onPress={() => selectCity(null)} />
        }
        isFullHeight
        onClose={() => setOpenList(null)}
      >
        <CitySearch onSelect={selectCity} />
      </Sheet>
    );
  }
  if (openList === 'university') {
    return (
      <Sheet
        isOpen={isOpen}
        title={getText('catalogue.university.label')}
        headerAction={
          <TextButton label={getText('filters.any')} onPress={() => selectUniversity(null)} />
        }
        isFullHeight
        onClose={() => setOpenList(null)}
      >
        <UniversitySearch suggestedCityId={selectedCity?.id} onSelect={selectUniversity} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen={isOpen}
      title={getText('filters.title')}
      headerAction={<TextButton label={getText('filters.reset')} onPress={clearFields} />}
      footer={<ShowResultsButton control={form.control} onPress={applyFilters} />}
      onClose={onClose}
      onDismissed={() => form.reset(toFilterValues(filters))}
    >
      <FilterFields form={form} onOpenList={setOpenList} />
    </Sheet>
  );
}
