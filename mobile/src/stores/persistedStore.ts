import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

/**
 * A store that writes each change to `storageKey`. List it in userStores.ts, which loads and clears it with the
 * session. `selectStoredState` leaves out the fields that start from `initialState` at each launch.
 */
export function createPersistedStore<State extends object>(
  storageKey: string,
  initialState: State,
  selectStoredState: (state: State) => Partial<State> = (state) => state,
): PersistedStore<State> {
  return create<State>()(
    persist(() => initialState, {
      name: storageKey,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      partialize: selectStoredState,
      merge: (storedState) => ({ ...initialState, ...(storedState as Partial<State> | undefined) }),
    }),
  );
}
