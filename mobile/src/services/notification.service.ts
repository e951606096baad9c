import type { NotificationReference, PushToken, UserNotification } from '@sidelight/contracts';
import { focusManager } from '@tanstack/react-query';
import {
  invalidateNotifications,
  markNotificationRead,
  registerPushToken,
  unregisterPushToken,
} from '../api/notifications.ts';
import { ignoreError } from '../api/requestError.ts';
import { getDevice } from '../device/device.ts';
import { openScreen } from '../navigation/externalNavigation.ts';
import { isChatOpen } from '../navigation/isChatOpen.ts';
import { showToast } from '../stores/toastStore.ts';
import { getNotificationText, NOTIFICATION_APPEARANCES } from '../utils/notificationFormat.ts';
import type { FeatureService } from './featureService.ts';

/** A notification arrives twice in the foreground, as a socket event and as a push. Only the first is presented. */
const presentedNotificationIds = new Set<string>();

export const notificationService: FeatureService = {
  start(socket) {
    socket.on('notification:new', handleSocketNotification);
    // The socket reconnects on each return to the foreground, so this also follows changes in the system settings.
    socket.on('connect', () => void synchronizePushToken().catch(ignoreError));

    return getDevice().notifications.subscribeToEvents({
      onTap: openNotification,
      onTokenChange: (pushToken) => void synchronizePushToken(pushToken).catch(ignoreError),
      onForegroundPush: claimPresentation,
    });
  },

  clearUserData() {
    presentedNotificationIds.clear();
    return getDevice().notifications.clearUserData();
  },
};

/** Shows the system prompt unless the user has already decided, then registers the push token. Never rejects. */
export async function requestNotificationPermission(): Promise<void> {
  await getDevice().notifications.requestPermission().catch(ignoreError);
  // Not awaited: without a connection to APNs, iOS never answers the token request.
  synchronizePushToken().catch(ignoreError);
}

/** Marks the notification as read and opens the screen that it is about. */
export function openNotification({ id, kind, walkId, photoId }: NotificationReference): void {
  markNotificationRead(id).catch(ignoreError);

  switch (kind) {
    case 'spot_requested':
      return openScreen('Attendees', { walkId, tab: 'requested' });
    case 'participant_withdrew':
      return openScreen('Attendees', { walkId });
    case 'host_message':
      return openScreen('Chat', { walkId });
    case 'photos_added':
      return openScreen('Album', { walkId });
    case 'photo_commented':
      return photoId ? openScreen('PhotoView', { walkId, photoId }) : openScreen('Album', { walkId });
    default:
      return openScreen('WalkDetail', { walkId });
  }
}

/** Without permission the token is withdrawn, so that the server falls back to email. */
async function synchronizePushToken(knownToken?: PushToken): Promise<void> {
  const { notifications } = getDevice();
  if ((await notifications.getPermission()) !== 'granted') return unregisterPushToken();
  // Requesting the token inside its change listener would trigger that listener again.
  const pushToken = knownToken ?? (await notifications.getPushToken());
  if (pushToken) await registerPushToken(pushToken);
}

function handleSocketNotification(notification: UserNotification): void {
  if (isShownInOpenChat(notification)) {
    markNotificationRead(notification.id).catch(ignoreError);
    return;
  }

  void invalidateNotifications();
  if (!focusManager.isFocused() || !claimPresentation(notification)) return;
  const { title, body } = getNotificationText(notification);
  const { icon, color } = NOTIFICATION_APPEARANCES[notification.kind];
  showToast({ icon, iconColor: color, title, message: body, onPress: () => openNotification(notification) });
}

/** Returns true at most once per notification. */
function claimPresentation(notification: NotificationReference): boolean {
  if (presentedNotificationIds.has(notification.id) || isShownInOpenChat(notification)) return false;
  presentedNotificationIds.add(notification.id);
  return true;
}

function isShownInOpenChat({ kind, walkId }: NotificationReference): boolean {
  return kind === 'host_message' && isChatOpen(walkId);
}
