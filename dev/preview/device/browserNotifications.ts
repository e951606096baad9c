import type { NotificationAdapter } from '../../../mobile/src/device/notifications/notificationAdapter.ts';

export const browserNotifications = {} as NotificationAdapter;
