import { useState, type ReactElement } from 'react';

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

/** A single choice. `onChange` runs after the sheet has gone, so it may unmount the screen. */
export function ChoiceSheet<Value extends string>({
  choices,
  value,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactElement {
  const [chosenValue, setChosenValue] = useState<Value | null>(null);

  function applyChoice(): void {
    setChosenValue(null);
    if (chosenValue !== null) {
      onChange(chosenValue);
    }
  }

  return (
    <Sheet {...sheetProps} onDismissed={applyChoice}>
      {choices.map((choice, index) => (
        <OptionRow
          key={choice.value}
          label={choice.label}
          description={choice.description}
          isSelected={choice.value === (chosenValue ?? value)}
          hasSeparator={index < choices.length - 1}
          onPress={() => {
            setChosenValue(choice.value);
            sheetProps.onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
