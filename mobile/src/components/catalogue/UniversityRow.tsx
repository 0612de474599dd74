import { useState, type ReactElement } from 'react';

import type { Schema } from '../../api/types';
import { getText } from '../../locales';
import { showToast } from '../../stores/toast';
import { Row, type RowProps } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { TextButton } from '../ui/TextButton';
import { UniversityRequestForm, type RequestedUniversity } from './UniversityRequestForm';
import { UniversitySearch } from './UniversitySearch';

interface UniversityRowProps extends Pick<RowProps, 'error' | 'icon' | 'hasSeparator'> {
  university: Schema<'University'> | null;
  onChange: (university: Schema<'University'>) => void;
  /** Called with the city of a missing university that the user has asked for. */
  onRequest: (city: Schema<'City'>) => void;
}

/** Shows a university and opens the sheet that changes it, or asks for a missing one. */
export function UniversityRow({
  university,
  onChange,
  onRequest,
  ...rowProps
}: UniversityRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  /** The search text while the sheet shows the request form. */
  const [missingName, setMissingName] = useState<string | null>(null);
  const [requestedName, setRequestedName] = useState<string>();
  const label = getText('catalogue.university.label');

  function finishRequest({ name, city }: RequestedUniversity): void {
    setIsOpen(false);
    setRequestedName(name);
    showToast({ message: getText('universityRequest.sent') });
    onRequest(city);
  }

  return (
    <>
      <Row
        {...rowProps}
        label={label}
        description={requestedName && getText('universityRequest.pending', { name: requestedName })}
        value={university?.shortName ?? getText('catalogue.choose')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={label}
        headerAction={
          missingName !== null && (
            <TextButton label={getText('common.back')} onPress={() => setMissingName(null)} />
          )
        }
        isFullHeight
        onClose={() => setIsOpen(false)}
        onDismissed={() => setMissingName(null)}
      >
        {missingName === null ? (
          <UniversitySearch
            onSelect={(selectedUniversity) => {
              setIsOpen(false);
              onChange(selectedUniversity);
            }}
            onMissing={setMissingName}
          />
        ) : (
          <UniversityRequestForm initialName={missingName} onSent={finishRequest} />
        )}
      </Sheet>
    </>
  );
}
