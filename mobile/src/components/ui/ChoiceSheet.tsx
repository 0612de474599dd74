import type { ReactElement } from 'react';

import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface ChoiceSheetProps<Value> {
  isOpen: boolean;
  title: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single choice that closes on selection. */
export function ChoiceSheet<Value extends string>({
  choices,
  value,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {choices.map((choice, index) => (
        <OptionRow
          key={choice.value}
          label={choice.label}
          description={choice.description}
          isSelected={choice.value === value}
          hasSeparator={index < choices.length - 1}
          onPress={() => {
            sheetProps.onClose();
            onChange(choice.value);
          }}
        />
      ))}
    </Sheet>
  );
}
