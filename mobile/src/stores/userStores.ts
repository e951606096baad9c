import { useComposerDraftStore } from './composerDraftStore.ts';
import { useDiscoverStore } from './discoverStore.ts';
import { usePendingMessageStore } from './pendingMessageStore.ts';
import { useSharingStore } from './sharingStore.ts';
import { useUploadStore } from './uploadStore.ts';

interface UserStore {
  getInitialState(): object;
  setState(state: object): unknown;
  persist: { rehydrate: () => Promise<void> | void; clearStorage: () => void };
}

const USER_STORES: UserStore[] = [
  useComposerDraftStore,
  useDiscoverStore,
  usePendingMessageStore,
  useSharingStore,
  useUploadStore,
];

/** Must finish before any screen or service starts, because a change before then would overwrite the stored state. */
export async function loadUserStores(): Promise<void> {
  await Promise.all(USER_STORES.map(async (store) => store.persist.rehydrate()));
}

export function clearUserStores(): void {
  for (const store of USER_STORES) {
    store.setState(store.getInitialState());
    store.persist.clearStorage();
  }
}
