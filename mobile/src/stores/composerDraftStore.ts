import { createPersistedStore } from './persistedStore.ts';

interface ComposerDraftState {
  /** Unsent text, by the id of a chat's walk or of a commented photo. */
  draftsByTargetId: Record<string, string | undefined>;
}

export const useComposerDraftStore = createPersistedStore<ComposerDraftState>('composerDrafts', {
  draftsByTargetId: {},
});

export function useComposerDraft(targetId: string): string {
  return useComposerDraftStore((state) => state.draftsByTargetId[targetId] ?? '');
}

export function setComposerDraft(targetId: string, text: string): void {
  // An empty draft becomes undefined, which is not serialized.
  useComposerDraftStore.setState((state) => ({
    draftsByTargetId: { ...state.draftsByTargetId, [targetId]: text || undefined },
  }));
}

/** Keeps any text that was typed while `sentText` was being sent. */
export function removeSentText(targetId: string, sentText: string): void {
  const draft = useComposerDraftStore.getState().draftsByTargetId[targetId] ?? '';
  setComposerDraft(targetId, draft.replace(sentText, ''));
}
