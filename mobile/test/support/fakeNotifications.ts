import { Platform } from 'react-native';

export function createFakeNotifications() {
  let listeners = null;

  const notifications = {
    permission: 'promptable',
    /** The user's answer to the system prompt. */
    promptResult: 'granted',
    /** Set before the launch to simulate a tap on a push that starts the app. */
    launchNotification: null,

    getPermission: async () => notifications.permission,
    requestPermission: jest.fn(async () => {
      if (notifications.permission === 'promptable') notifications.permission = notifications.promptResult;
      return notifications.permission;
    }),
    getPushToken: async () => ({ token: 'fake-push-token', platform: Platform.OS }),
    subscribeToEvents(newListeners) {
      listeners = newListeners;
      if (notifications.launchNotification) listeners.onTap(notifications.launchNotification);
      notifications.launchNotification = null;
      return () => void (listeners = null);
    },
    clearUserData: jest.fn().mockResolvedValue(),

    emitTap: (notification) => listeners.onTap(notification),
    emitTokenChange: (pushToken) => listeners.onTokenChange(pushToken),
    /** Returns whether the system would show its banner. */
    emitForegroundPush: (notification) => listeners.onForegroundPush(notification),
  };
  return notifications;
}
