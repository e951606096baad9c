import type { NotificationAdapter } from './notificationAdapter.ts';

export const nativeNotifications = {} as NotificationAdapter;
