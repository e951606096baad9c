import { createPersistedStore } from './persistedStore.ts';

interface ComposerDraftState {
  /** The unsent text of each chat's composer. */
  draftsByTargetId: Record<string, string | undefined>;
}

export const useComposerDraftStore = createPersistedStore<ComposerDraftState>('composerDrafts', { draftsByTargetId: {} });

export function useComposerDraft(targetId: string): string {
  return useComposerDraftStore((state) => state.draftsByTargetId[targetId] ?? '');
}

export function setComposerDraft(targetId: string, text: string): void {
  // An empty draft becomes undefined, which is not serialized.
  useComposerDraftStore.setState((state) => ({ draftsByTargetId: { ...state.draftsByTargetId, [targetId]: text || undefined } }));
}
