import { useState, type ReactElement } from 'react';

import type { Schema } from '../../api/types';
import { translate } from '../../locales';
import { Row, type RowProps } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { UniversitySearch } from './UniversitySearch';

interface UniversityRowProps extends Pick<RowProps, 'error' | 'icon' | 'hasSeparator'> {
  university: Schema<'University'> | null;
  onChange: (university: Schema<'University'>) => void;
}

/** Shows a university and opens the sheet that changes it. */
export function UniversityRow({
  university,
  onChange,
  ...rowProps
}: UniversityRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = translate('catalogue.university.label');
  return (
    <>
      <Row
        {...rowProps}
        label={label}
        value={university?.shortName ?? translate('catalogue.choose')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={label} isFullHeight onClose={() => setIsOpen(false)}>
        <UniversitySearch
          onSelect={(selectedUniversity) => {
            setIsOpen(false);
            onChange(selectedUniversity);
          }}
        />
      </Sheet>
    </>
  );
}
