import type { Point } from '@sidelight/contracts';
import { create } from 'zustand';
import type { LocationAccess } from '../../../mobile/src/device/location/locationAdapter.ts';
import type { PermissionState } from '../../../mobile/src/device/permissionState.ts';
import { refreshLocationAccess } from '../../../mobile/src/stores/locationAccessStore.ts';

/** The localStorage key of the initial state, and the name of the window event that changes it, for Playwright. */
const SIMULATION_KEY = 'simulatedLocation';

export interface SimulatedLocation extends LocationAccess, Point {
  /** What the simulated user answers when the app prompts. */
  foregroundAnswer: PermissionState;
  backgroundAnswer: PermissionState;
}

export const useSimulatedLocationStore = create<SimulatedLocation>(() => ({
  lat: 57.7045,
  lng: 11.9652,
  foreground: 'granted',
  background: 'granted',
  foregroundAnswer: 'granted',
  backgroundAnswer: 'granted',
  isPrecise: true,
  isServiceEnabled: true,
  ...(JSON.parse(localStorage.getItem(SIMULATION_KEY) ?? '{}') as Partial<SimulatedLocation>),
}));

/** Also makes the app read its permissions again, as a phone does on return from the system settings. */
export function updateSimulatedLocation(changes: Partial<SimulatedLocation>): void {
  useSimulatedLocationStore.setState(changes);
  void refreshLocationAccess();
}

window.addEventListener(SIMULATION_KEY, (event) =>
  updateSimulatedLocation((event as CustomEvent<Partial<SimulatedLocation>>).detail),
);
