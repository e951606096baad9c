import type { NotificationReference, PushToken } from '@sidelight/contracts';
import type { PermissionState } from '../permissionState.ts';

export interface NotificationListeners {
  /** Also called, during `subscribeToEvents`, for the tap that launched the app. */
  onTap: (notification: NotificationReference) => void;
  onTokenChange: (pushToken: PushToken) => void;
  /** Called for a push that arrives in the foreground. Returns whether the system should show its banner. */
  onForegroundPush: (notification: NotificationReference) => boolean;
}

export interface NotificationAdapter {
  getPermission: () => Promise<PermissionState>;
  /** Shows the system prompt if it can still be shown. */
  requestPermission: () => Promise<PermissionState>;
  /** The APNs or FCM token; null on a simulator or in a build without push credentials. */
  getPushToken: () => Promise<PushToken | null>;
  /** Returns a function that unsubscribes. */
  subscribeToEvents: (listeners: NotificationListeners) => () => void;
  /** Removes the delivered notifications and invalidates the push token. */
  clearUserData: () => Promise<void>;
}
