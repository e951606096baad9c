import { create } from 'zustand';

interface OpenModal {
  id: string;
  close: () => void;
}

export const useModalStore = create<{ modals: OpenModal[] }>(() => ({ modals: [] }));

/** Returns a function that removes the registration. */
export function registerModal(modal: OpenModal): () => void {
  useModalStore.setState(({ modals }) => ({ modals: [...modals, modal] }));
  return () => useModalStore.setState(({ modals }) => ({ modals: modals.filter(({ id }) => id !== modal.id) }));
}

export function closeModals(): void {
  for (const modal of useModalStore.getState().modals) modal.close();
}
