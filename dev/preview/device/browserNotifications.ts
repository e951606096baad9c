import type { NotificationAdapter } from '../../../mobile/src/device/notifications/notificationAdapter.ts';
import type { PermissionState } from '../../../mobile/src/device/permissionState.ts';

/** A localStorage key. Set it to `promptable` or `denied` to preview those states. */
const PERMISSION_STORAGE_KEY = 'simulatedNotificationPermission';

function readPermission(): PermissionState {
  return (localStorage.getItem(PERMISSION_STORAGE_KEY) as PermissionState | null) ?? 'granted';
}

/** A browser has no APNs or FCM token, so notifications reach the preview through the socket only. */
export const browserNotifications: NotificationAdapter = {
  getPermission: () => Promise.resolve(readPermission()),
  requestPermission() {
    if (readPermission() === 'promptable') localStorage.setItem(PERMISSION_STORAGE_KEY, 'granted');
    return Promise.resolve(readPermission());
  },
  getPushToken: () => Promise.resolve(null),
  subscribeToEvents: () => () => undefined,
  clearUserData: () => Promise.resolve(),
};
