import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationRequest {
  confirmation: Confirmation;
  resolve: (isConfirmed: boolean) => void;
}

interface ConfirmationState {
  current: ConfirmationRequest | null;
  /** The answer to `current`, set while its dialog fades out. */
  answer: boolean | null;
  /** A request that arrived after `current` was answered. */
  next: ConfirmationRequest | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({
  current: null,
  answer: null,
  next: null,
}));

/**
 * Asks in the app's own dialog, and resolves with the answer once the dialog has gone. The dialog
 * waits for an open sheet to close, so close the sheet first. It replaces an unanswered request,
 * which resolves with false.
 */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  const state = useConfirmationStore.getState();
  const slot = state.answer === null ? 'current' : 'next';
  state[slot]?.resolve(false);
  return new Promise((resolve) =>
    useConfirmationStore.setState({ [slot]: { confirmation, resolve } }),
  );
}

/** The first answer counts: the buttons can still be pressed while the dialog fades out. */
export function answerConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.setState(({ answer }) => ({ answer: answer ?? isConfirmed }));
}

export function settleConfirmation(): void {
  const { current, answer, next } = useConfirmationStore.getState();
  current?.resolve(answer === true);
  useConfirmationStore.setState({ current: next, answer: null, next: null });
}

export function cancelConfirmations(): void {
  const { current, next } = useConfirmationStore.getState();
  current?.resolve(false);
  next?.resolve(false);
  useConfirmationStore.setState(useConfirmationStore.getInitialState());
}
