import { phoneState } from '../support/nativeLocationModules.ts';
import * as Location from 'expo-location';
import { AppState } from 'react-native';
import { nativeLocation } from '../../src/device/location/nativeLocation.ts';

const NOTIFICATION = { title: 'Sharing your location', body: 'Until the walk ends.' };

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

it('overrides the defaults that would pause updates on a stationary phone', async () => {
  await nativeLocation.startBackgroundUpdates(NOTIFICATION);

  expect(phoneState.taskOptions).toMatchObject({
    pausesUpdatesAutomatically: false,
    distanceInterval: 0,
    deferredUpdatesDistance: 0,
    timeInterval: 10_000,
  });
});

it('makes background updates visible to the user', async () => {
  await nativeLocation.startBackgroundUpdates(NOTIFICATION);

  expect(phoneState.taskOptions).toMatchObject({
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: 'Sharing your location', notificationBody: 'Until the walk ends.' },
  });
});

it('starts background updates only once the app is active', async () => {
  AppState.currentState = 'inactive';
  const startPromise = nativeLocation.startBackgroundUpdates(NOTIFICATION);
  await flushPromises();
  expect(phoneState.taskOptions).toBeNull();

  const [, stateListener] = AppState.addEventListener.mock.lastCall;
  stateListener('active');
  await startPromise;

  expect(phoneState.taskOptions).not.toBeNull();
});

it('does not stop a task that was never started', async () => {
  await expect(nativeLocation.stopBackgroundUpdates()).resolves.toBeUndefined();
});

it.each([
  [{ ios: { accuracy: 'full' } }, true],
  [{ ios: { accuracy: 'reduced' } }, false],
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
])('reads the permission details %j as isPrecise %s', async (details, isPrecise) => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true, canAskAgain: true, ...details });

  expect(await nativeLocation.getAccess()).toMatchObject({ foreground: 'granted', isPrecise });
});

it('removes a watcher that is stopped before the system has started it', async () => {
  const subscription = { remove: jest.fn() };
  Location.watchPositionAsync.mockResolvedValueOnce(subscription);

  const stopWatching = nativeLocation.watchPosition(jest.fn());
  stopWatching();
  await flushPromises();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
