import AsyncStorage from '@react-native-async-storage/async-storage';
import { DEFAULT_SEARCH_RADIUS_KM, type City, type Point, type SearchRadiusKm } from '@sidelight/contracts';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { removeUnusedNearbyWalks } from '../api/walkLists.ts';

const MAX_RECENT_CITY_COUNT = 5;

export interface SearchArea extends Point {
  name: string | null;
}

interface DiscoverState {
  isRestored: boolean;
  /** Null to search around the phone. */
  city: City | null;
  recentCities: City[];
  /** Where the phone last was while online. */
  deviceArea: SearchArea | null;
  radiusKm: SearchRadiusKm;
  hasPromptedForLocation: boolean;
}

const INITIAL_STATE: DiscoverState = {
  isRestored: false,
  city: null,
  recentCities: [],
  deviceArea: null,
  radiusKm: DEFAULT_SEARCH_RADIUS_KM,
  hasPromptedForLocation: false,
};

export const useDiscoverStore = create<DiscoverState>()(
  persist(() => INITIAL_STATE, {
    name: 'discover',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    merge: (storedState) => ({ ...INITIAL_STATE, ...(storedState as DiscoverState | undefined), isRestored: true }),
  }),
);

export async function restoreDiscoverState(): Promise<void> {
  await useDiscoverStore.persist.rehydrate();
}

export function clearDiscoverState(): void {
  useDiscoverStore.setState(INITIAL_STATE);
  useDiscoverStore.persist.clearStorage();
}

export function selectCity(city: City): void {
  removeUnusedNearbyWalks();
  useDiscoverStore.setState(({ recentCities }) => {
    const otherCities = recentCities.filter(({ lat, lng }) => lat !== city.lat || lng !== city.lng);
    return { city, recentCities: [city, ...otherCities].slice(0, MAX_RECENT_CITY_COUNT) };
  });
}

export function deselectCity(): void {
  useDiscoverStore.setState({ city: null });
}

export function setDeviceArea(deviceArea: SearchArea): void {
  removeUnusedNearbyWalks();
  useDiscoverStore.setState({ deviceArea });
}

export function selectRadius(radiusKm: SearchRadiusKm): void {
  useDiscoverStore.setState({ radiusKm });
}

export function recordLocationPrompt(): void {
  useDiscoverStore.setState({ hasPromptedForLocation: true });
}
