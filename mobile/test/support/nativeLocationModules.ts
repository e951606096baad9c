// Mocks expo-location, expo-task-manager and expo-secure-store with the state that a phone keeps across launches.
// Import this file before any module that imports them.
import { AppState } from 'react-native';

function createPhoneState() {
  return { taskHandler: null, taskOptions: null, keychainItem: null, lockState: 'unlocked' };
}

const mockPhone = createPhoneState();

/** `taskOptions` is null unless background updates run. `lockState` is `unlocked`, `locked` or `beforeFirstUnlock`. */
export const phoneState = mockPhone;

jest.mock('expo-task-manager', () => ({
  defineTask: (_taskName, handler) => void (mockPhone.taskHandler = handler),
}));

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  ActivityType: { Fitness: 3 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  getBackgroundPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  hasServicesEnabledAsync: jest.fn(async () => true),
  watchPositionAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: async () => mockPhone.taskOptions !== null,
  startLocationUpdatesAsync: async (_taskName, options) => void (mockPhone.taskOptions = options),
  async stopLocationUpdatesAsync(taskName) {
    if (mockPhone.taskOptions === null) throw new Error(`Task ${taskName} is not registered`);
    mockPhone.taskOptions = null;
  },
}));

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  setItemAsync: async (_key, value, options) => void (mockPhone.keychainItem = { value, ...options }),
  async getItemAsync() {
    const { keychainItem, lockState } = mockPhone;
    const isReadableWhenLocked = keychainItem?.keychainAccessible === 'afterFirstUnlock';
    if (lockState === 'beforeFirstUnlock' || (lockState === 'locked' && !isReadableWhenLocked)) {
      throw new Error(`The keychain item is unreadable in lockState ${lockState}`);
    }
    return keychainItem?.value ?? null;
  },
}));

beforeEach(() => {
  Object.assign(mockPhone, createPhoneState());
  AppState.currentState = 'active';
});

/** Loads the app's modules again and defines the task, as the entry file does. No UI is mounted. */
function launchHeadless(backend) {
  let modules;
  jest.isolateModules(() => {
    const { nativeLocation: location } = require('../../src/device/location/nativeLocation.ts');
    const { nativeTokenStorage: tokenStorage } = require('../../src/device/tokenStorage/nativeTokenStorage.ts');
    const { defineLocationTask } = require('../../src/tasks/locationSharing.task.ts');
    defineLocationTask({ apiUrl: backend.baseUrl, location, tokenStorage });
    modules = {
      tokenStorage,
      axios: require('axios'),
      ...require('../../src/services/locationSharing.service.ts'),
      ...require('../../src/api/client.ts'),
    };
  });
  return modules;
}

/** Turns sharing on as `user`, locks the phone and relaunches the app headless, with nothing left in memory. */
export async function startSharingAndLock(backend, user, walk) {
  const { tokenStorage, sendRequest, startSharing } = launchHeadless(backend);
  await tokenStorage.writeToken(user.token);
  await startSharing(await sendRequest({ url: `/walks/${walk.id}` }, user.token), true);
  mockPhone.lockState = 'locked';
  return launchHeadless(backend);
}

export function createLocation({ lat = 57.7045, lng = 11.9652, ageMs = 0 } = {}) {
  return { coords: { latitude: lat, longitude: lng, accuracy: 5 }, timestamp: Date.now() - ageMs };
}

export function deliverLocations(...locations) {
  return mockPhone.taskHandler({ data: { locations }, error: null });
}
