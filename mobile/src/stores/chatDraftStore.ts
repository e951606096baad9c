import { createPersistedStore } from './persistedStore.ts';

interface ChatDraftState {
  /** The unsent text of each chat's composer. */
  draftsByWalkId: Record<string, string | undefined>;
}

export const useChatDraftStore = createPersistedStore<ChatDraftState>('chatDrafts', { draftsByWalkId: {} });

export function useChatDraft(walkId: string): string {
  return useChatDraftStore((state) => state.draftsByWalkId[walkId] ?? '');
}

export function setChatDraft(walkId: string, text: string): void {
  // An empty draft becomes undefined, which is not serialized.
  useChatDraftStore.setState((state) => ({ draftsByWalkId: { ...state.draftsByWalkId, [walkId]: text || undefined } }));
}
