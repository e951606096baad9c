import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { getClockOffsetMs, restoreClockOffset } from '../utils/serverClock.ts';

const STORAGE_KEY = 'locationSharing';

/** The one walk on which the user shares their location. */
export interface Share {
  walkId: string;
  walkTitle: string;
  endAt: string;
  /** False when the user chose to share only while the app is open. */
  isBackgroundRequested: boolean;
}

export interface SharingState {
  share: Share | null;
  /** The outcome of the latest fix of `share`. */
  delivery: 'pending' | 'accepted' | 'failed';
  /** Walks on which sharing was turned off without the server having confirmed it yet. */
  pendingRemovalWalkIds: string[];
  /** True when this user last answered the explanation with Continue. The permission may predate their sign-in. */
  hasAcceptedBackgroundSharing: boolean;
}

type StoredState = Omit<SharingState, 'delivery'> & { clockOffsetMs: number };

export const useSharingStore = create<SharingState>(() => ({
  share: null,
  delivery: 'pending',
  pendingRemovalWalkIds: [],
  hasAcceptedBackgroundSharing: false,
}));

let isLoaded = false;

/** Reads the stored state unless it is in memory. Rejects while storage is unreadable, as before the first unlock. */
export async function loadSharingState(): Promise<void> {
  const json = isLoaded ? null : await AsyncStorage.getItem(STORAGE_KEY);
  // A state that was saved during the read is newer than `json`.
  if (json === null || isLoaded) return;

  const { clockOffsetMs, ...state } = JSON.parse(json) as StoredState;
  isLoaded = true;
  restoreClockOffset(clockOffsetMs);
  useSharingStore.setState(state);
}

/** The clock offset is stored too, because a headless launch dates its first fix before it has had any response. */
export async function saveSharingState(changes: Partial<SharingState>): Promise<void> {
  isLoaded = true;
  useSharingStore.setState(changes);
  const { share, pendingRemovalWalkIds, hasAcceptedBackgroundSharing } = useSharingStore.getState();
  const state: StoredState = {
    share,
    pendingRemovalWalkIds,
    hasAcceptedBackgroundSharing,
    clockOffsetMs: getClockOffsetMs(),
  };
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(state));
}

/** Empties the in-memory copy; the next `loadSharingState` reads storage again. */
export function unloadSharingState(): void {
  isLoaded = false;
  useSharingStore.setState(useSharingStore.getInitialState());
}

export async function deleteSharingState(): Promise<void> {
  await AsyncStorage.removeItem(STORAGE_KEY);
  unloadSharingState();
}
