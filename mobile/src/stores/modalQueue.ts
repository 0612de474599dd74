import { create } from 'zustand';

/** The ids of the open modals, in order of request. Only the first is presented. */
export const useModalQueue = create<{ ids: string[] }>(() => ({ ids: [] }));

export function enqueueModal(id: string): void {
  useModalQueue.setState(({ ids }) => ({ ids: [...ids, id] }));
}

export function dequeueModal(id: string): void {
  useModalQueue.setState(({ ids }) => ({ ids: ids.filter((queuedId) => queuedId !== id) }));
}
