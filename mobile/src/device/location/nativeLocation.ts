import { MINUTE_MS, SECOND_MS } from '@sidelight/contracts';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Linking, Platform } from 'react-native';
import { colors } from '../../config/theme.ts';
import { toPermissionState } from '../permissionState.ts';
import type { DevicePosition, LocationAdapter } from './locationAdapter.ts';

const TASK_NAME = 'location-sharing';
const CURRENT_POSITION_TIMEOUT_MS = 15 * SECOND_MS;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // Any other value suppresses updates while the phone is stationary, and its avatar would turn grey.
  distanceInterval: 0,
  timeInterval: 2 * SECOND_MS,
  mayShowUserSettingsDialog: false,
};

const BACKGROUND_OPTIONS: Location.LocationTaskOptions = {
  ...WATCH_OPTIONS,
  timeInterval: 10 * SECOND_MS,
  // A deferred batch is delivered only after both its interval and its distance are reached.
  deferredUpdatesInterval: 5 * SECOND_MS,
  deferredUpdatesDistance: 0,
  // The native default on iOS is true, although the library's types document false.
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.Fitness,
  showsBackgroundLocationIndicator: true,
};

function toDevicePosition({ coords, timestamp }: Location.LocationObject): DevicePosition {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy ?? 0, timestampMs: timestamp };
}

function waitUntilAppIsActive(): Promise<void> {
  if (AppState.currentState === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

// The library has no timeout option, and indoors its request can stay pending.
function measureLocation(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${CURRENT_POSITION_TIMEOUT_MS} ms`)),
      CURRENT_POSITION_TIMEOUT_MS,
    );
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const nativeLocation: LocationAdapter = {
  async getAccess() {
    const [foreground, background, isServiceEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    return {
      foreground: toPermissionState(foreground),
      background: toPermissionState(background),
      isPrecise: foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
      isServiceEnabled,
    };
  },

  requestForegroundPermission: async () => toPermissionState(await Location.requestForegroundPermissionsAsync()),
  requestBackgroundPermission: async () => toPermissionState(await Location.requestBackgroundPermissionsAsync()),

  openServiceSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  async getCurrentPosition() {
    const recentLocation = await Location.getLastKnownPositionAsync({ maxAge: MINUTE_MS });
    return toDevicePosition(recentLocation ?? (await measureLocation()));
  },

  watchPosition(listener) {
    // The call rejects when access was withdrawn since it was last read. `getAccess` then reports the cause.
    const subscriptionPromise = Location.watchPositionAsync(WATCH_OPTIONS, (location) =>
      listener(toDevicePosition(location)),
    ).catch(() => null);
    return () => void subscriptionPromise.then((subscription) => subscription?.remove());
  },

  defineBackgroundTask(task) {
    TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, ({ data }) =>
      task((data?.locations ?? []).map(toDevicePosition)),
    );
  },

  async startBackgroundUpdates({ title, body }) {
    // A permission prompt leaves the app inactive for a moment, and Android refuses to start the service then.
    await waitUntilAppIsActive();
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      ...BACKGROUND_OPTIONS,
      foregroundService: { notificationTitle: title, notificationBody: body, notificationColor: colors.primary },
    });
  },

  async stopBackgroundUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
};
