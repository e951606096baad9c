import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The unsent text of each chat's composer. `chatService` loads it. */
export const useChatDraftStore = create<{ draftsByWalkId: Record<string, string | undefined> }>()(
  persist(() => ({ draftsByWalkId: {} }), {
    name: 'chatDrafts',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function useChatDraft(walkId: string): string {
  return useChatDraftStore((state) => state.draftsByWalkId[walkId] ?? '');
}

export function setChatDraft(walkId: string, text: string): void {
  // An empty draft becomes undefined, which is not serialized.
  useChatDraftStore.setState((state) => ({ draftsByWalkId: { ...state.draftsByWalkId, [walkId]: text || undefined } }));
}
