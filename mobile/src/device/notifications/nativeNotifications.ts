import {
  ANDROID_CHANNEL_ID,
  notificationReferenceSchema,
  type NotificationReference,
  type PushToken,
} from '@sidelight/contracts';
import { isDevice } from 'expo-device';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { toPermissionState, type PermissionState } from '../permissionState.ts';
import type { NotificationAdapter, NotificationListeners } from './notificationAdapter.ts';

let activeListeners: NotificationListeners | undefined;

// Set at module scope, because the library discards a foreground push that no handler answers within 3 seconds.
Notifications.setNotificationHandler({
  handleNotification(notification) {
    const reference = parseReference(notification);
    const isShown = reference !== undefined && activeListeners?.onForegroundPush(reference) === true;
    // Android shows no banner without `shouldPlaySound`.
    return Promise.resolve({
      shouldShowBanner: isShown,
      shouldShowList: isShown,
      shouldPlaySound: isShown,
      shouldSetBadge: false,
    });
  },
});

/** Undefined for a push that this version of the app does not understand. */
function parseReference({ request }: Notifications.Notification): NotificationReference | undefined {
  return notificationReferenceSchema.safeParse(request.content.data).data;
}

function toPushToken({ data }: Notifications.DevicePushToken): PushToken {
  return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Walk updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<PermissionState> {
  return toPermissionState(await Notifications.getPermissionsAsync());
}

async function requestPermission(): Promise<PermissionState> {
  // Android 13 and later show the prompt only to an app that has a channel.
  await createAndroidChannel();
  const permission = await getPermission();
  return permission === 'promptable' ? toPermissionState(await Notifications.requestPermissionsAsync()) : permission;
}

async function getPushToken(): Promise<PushToken | null> {
  if (!isDevice) return null;
  await createAndroidChannel();
  // Android rejects in a build without google-services.json.
  return Notifications.getDevicePushTokenAsync().then(toPushToken, () => null);
}

function subscribeToEvents(listeners: NotificationListeners): () => void {
  let lastTappedIdentifier: string | undefined;

  // The tap that launched the app can arrive both as the last response and as an event.
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    if (notification.request.identifier === lastTappedIdentifier) return;
    lastTappedIdentifier = notification.request.identifier;
    const reference = parseReference(notification);
    if (reference) listeners.onTap(reference);
  }

  activeListeners = listeners;
  const subscriptions = [
    Notifications.addNotificationResponseReceivedListener(handleResponse),
    Notifications.addPushTokenListener((token) => listeners.onTokenChange(toPushToken(token))),
  ];
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  return () => {
    activeListeners = undefined;
    subscriptions.forEach((subscription) => subscription.remove());
  };
}

async function clearUserData(): Promise<void> {
  Notifications.clearLastNotificationResponse();
  // After an offline sign-out the server still has the token, so the phone also unregisters from APNs or FCM.
  await Promise.all([Notifications.dismissAllNotificationsAsync(), Notifications.unregisterForNotificationsAsync()]);
}

export const nativeNotifications: NotificationAdapter = {
  getPermission,
  requestPermission,
  getPushToken,
  subscribeToEvents,
  clearUserData,
};
