import { useState, type ReactElement } from 'react';

import { ChoiceSheet, type Choice } from './ChoiceSheet';
import { Row, type RowProps } from './Row';

interface ChoiceRowProps<Value> extends Pick<RowProps, 'label' | 'icon' | 'hasSeparator'> {
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows the current choice and opens the sheet that changes it. */
export function ChoiceRow<Value extends string>({
  choices,
  value,
  onChange,
  ...rowProps
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        {...rowProps}
        value={choices.find((choice) => choice.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        isOpen={isOpen}
        title={rowProps.label}
        choices={choices}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
