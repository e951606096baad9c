import type { NotificationText } from '@sidelight/contracts';

export interface PushPayload extends NotificationText {
  notificationId: string;
  walkId: string;
  walkTitle: string;
  photoId?: string;
}
