import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  confirmation: Confirmation | null;
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({
  confirmation: null,
  resolve: () => undefined,
}));

/**
 * Asks in the app's own dialog, and resolves with the answer once the dialog has gone. The dialog
 * waits for an open sheet to close, so close the sheet first.
 */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  useConfirmationStore.getState().resolve(false);
  return new Promise((resolve) => useConfirmationStore.setState({ confirmation, resolve }));
}

export function settleConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().resolve(isConfirmed);
  useConfirmationStore.setState(useConfirmationStore.getInitialState());
}
