import type { DevicePosition, LocationAdapter } from '../../../mobile/src/device/location/locationAdapter.ts';
import { simulateSystemApp } from './browserSystem.ts';
import { useSimulatedLocationStore } from './simulatedLocationStore.ts';

const UPDATE_INTERVAL_MS = 1000;
const PRECISE_ACCURACY_M = 5;
const APPROXIMATE_ACCURACY_M = 2000;

const { getState, setState } = useSimulatedLocationStore;

function getPosition(): DevicePosition {
  const { lat, lng, isPrecise } = getState();
  return { lat, lng, accuracyM: isPrecise ? PRECISE_ACCURACY_M : APPROXIMATE_ACCURACY_M, timestampMs: Date.now() };
}

export const browserLocation: LocationAdapter = {
  getAccess() {
    const { foreground, background, isPrecise, isServiceEnabled } = getState();
    return Promise.resolve({ foreground, background, isPrecise, isServiceEnabled });
  },
  requestForegroundPermission() {
    setState({ foreground: getState().foregroundAnswer });
    return Promise.resolve(getState().foreground);
  },
  requestBackgroundPermission() {
    setState({ background: getState().backgroundAnswer });
    return Promise.resolve(getState().background);
  },
  openServiceSettings: () => simulateSystemApp('System settings', 'A phone opens its location switch here.'),
  getCurrentPosition: () => Promise.resolve(getPosition()),
  watchPosition(listener) {
    listener(getPosition());
    const timer = setInterval(() => listener(getPosition()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  },

  // A browser tab has no locked state, so `watchPosition` supplies every position.
  defineBackgroundTask: () => undefined,
  startBackgroundUpdates: () => Promise.resolve(),
  stopBackgroundUpdates: () => Promise.resolve(),
};
