import { DEFAULT_SEARCH_RADIUS_KM, type City, type Point, type SearchRadiusKm } from '@sidelight/contracts';
import { removeUnusedNearbyWalks } from '../api/walkLists.ts';
import { createPersistedStore } from './persistedStore.ts';

const MAX_RECENT_CITY_COUNT = 5;

export interface SearchArea extends Point {
  name: string | null;
}

interface DiscoverState {
  /** Null to search around the phone. */
  city: City | null;
  recentCities: City[];
  /** Where the phone last was while online. */
  deviceArea: SearchArea | null;
  radiusKm: SearchRadiusKm;
  hasPromptedForLocation: boolean;
}

export const useDiscoverStore = createPersistedStore<DiscoverState>('discover', {
  city: null,
  recentCities: [],
  deviceArea: null,
  radiusKm: DEFAULT_SEARCH_RADIUS_KM,
  hasPromptedForLocation: false,
});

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
