import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';

import { Row } from './Row';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  isOpen: boolean;
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** A menu. The chosen action runs after the sheet has gone, so it may present a picker or a modal. */
export function ActionSheet({ isOpen, title, actions, onClose }: ActionSheetProps): ReactElement {
  const [chosenAction, setChosenAction] = useState<SheetAction | null>(null);

  function chooseAction(action: SheetAction): void {
    setChosenAction(action);
    onClose();
  }

  function runChosenAction(): void {
    setChosenAction(null);
    chosenAction?.onPress();
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose} onDismissed={runChosenAction}>
      {actions.map((action, index) => (
        <Row
          key={index}
          label={action.label}
          icon={action.icon}
          color={action.isDestructive ? 'error' : 'foreground'}
          trailing={null}
          hasSeparator={index < actions.length - 1}
          onPress={() => chooseAction(action)}
        />
      ))}
    </Sheet>
  );
}
