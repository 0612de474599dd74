import { useState, type ReactElement } from 'react';

import type { Schema } from '../../api/types';
import { getText } from '../../locales';
import { Row, type RowProps } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { CitySearch } from './CitySearch';

interface CityRowProps extends Pick<RowProps, 'error' | 'icon' | 'hasSeparator'> {
  city: Schema<'City'> | null;
  onChange: (city: Schema<'City'>) => void;
}

/** Shows a city and opens the sheet that changes it. */
export function CityRow({ city, onChange, ...rowProps }: CityRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = getText('catalogue.city.label');
  return (
    <>
      <Row
        {...rowProps}
        label={label}
        value={city?.name ?? getText('catalogue.choose')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={label} isFullHeight onClose={() => setIsOpen(false)}>
        <CitySearch
          onSelect={(selectedCity) => {
            setIsOpen(false);
            onChange(selectedCity);
          }}
        />
      </Sheet>
    </>
  );
}
