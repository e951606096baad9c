import { getClockOffsetMs, restoreClockOffset } from '../utils/serverClock.ts';
import { createPersistedStore } from './persistedStore.ts';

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
  /** The outcome of the latest fix of `share` since the launch. */
  delivery: 'pending' | 'accepted' | 'failed';
  /** Walks on which sharing was turned off without the server having confirmed it yet. */
  pendingRemovalWalkIds: string[];
  /** True when this user last answered the explanation with Continue. The permission may predate their sign-in. */
  hasAcceptedBackgroundSharing: boolean;
  /** Stored because a headless launch dates its first fix before it has had any response. */
  clockOffsetMs: number;
}

export const useSharingStore = createPersistedStore<SharingState>(
  'locationSharing',
  {
    share: null,
    delivery: 'pending',
    pendingRemovalWalkIds: [],
    hasAcceptedBackgroundSharing: false,
    clockOffsetMs: 0,
  },
  (state) => ({ ...state, delivery: undefined }),
);

useSharingStore.persist.onFinishHydration(({ clockOffsetMs }) => restoreClockOffset(clockOffsetMs));

/** For a launch without a session. Returns false while storage is unreadable, as before the first unlock. */
export async function loadSharingState(): Promise<boolean> {
  if (!useSharingStore.persist.hasHydrated()) await useSharingStore.persist.rehydrate();
  return useSharingStore.persist.hasHydrated();
}

/** Resolves when the state is in storage. */
export async function saveSharingState(changes: Partial<SharingState>): Promise<void> {
  await useSharingStore.setState({ ...changes, clockOffsetMs: getClockOffsetMs() });
}
