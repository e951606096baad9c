import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { nativeNotifications } from '../../src/device/notifications/nativeNotifications.ts';

jest.mock('expo-device', () => ({ isDevice: true }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

const REFERENCE = {
  id: '0d9c5c1e-5d0b-4c55-9a55-0a4f1f6f0c01',
  kind: 'confirmed',
  walkId: '0d9c5c1e-5d0b-4c55-9a55-0a4f1f6f0c02',
};

function createNotification(data = REFERENCE) {
  return { request: { identifier: 'request-1', content: { data } } };
}

function subscribeWithMocks() {
  const listeners = { onTap: jest.fn(), onTokenChange: jest.fn(), onForegroundPush: jest.fn() };
  nativeNotifications.subscribeToEvents(listeners);
  return listeners;
}

beforeEach(() => jest.clearAllMocks());

it('prompts when the status is "denied" but the system can ask again', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await nativeNotifications.requestPermission()).toBe('granted');
});

it('does not prompt after a final denial', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  await nativeNotifications.requestPermission();

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('has a channel at the time of the prompt on Android only', async () => {
  let channelIds;
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
    return { granted: true };
  });

  await nativeNotifications.requestPermission();

  expect(channelIds).toEqual(Platform.select({ android: ['walks'], ios: [] }));
});

it('returns the device token with its platform', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'device-token' });

  expect(await nativeNotifications.getPushToken()).toEqual({ token: 'device-token', platform: Platform.OS });
});

it('returns no token in a build without push credentials', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Default FirebaseApp is not initialized'));

  expect(await nativeNotifications.getPushToken()).toBeNull();
});

it('reports a rotated token from the listener’s argument', () => {
  const { onTokenChange } = subscribeWithMocks();

  Notifications.addPushTokenListener.mock.lastCall[0]({ type: Platform.OS, data: 'rotated-token' });

  expect(onTokenChange).toHaveBeenCalledWith({ token: 'rotated-token', platform: Platform.OS });
});

it('reports the launching tap once when it also arrives as an event', () => {
  const response = { notification: createNotification() };
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  const { onTap } = subscribeWithMocks();

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  expect(onTap.mock.calls).toEqual([[REFERENCE]]);
});

it('ignores a tap on a push with unknown data', () => {
  const { onTap } = subscribeWithMocks();

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification: createNotification({}) });

  expect(onTap).not.toHaveBeenCalled();
});

it.each([true, false])('presents a foreground push as the listener decides: %s', async (isShown) => {
  subscribeWithMocks().onForegroundPush.mockReturnValue(isShown);

  expect(await handleNotification(createNotification())).toEqual({
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  });
});

it.each(['dismissAllNotificationsAsync', 'unregisterForNotificationsAsync'])('calls %s on sign-out', async (name) => {
  await nativeNotifications.clearUserData();

  expect(Notifications[name]).toHaveBeenCalledTimes(1);
});
