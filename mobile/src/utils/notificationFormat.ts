import {
  formatNotificationText,
  type NotificationKind,
  type NotificationText,
  type UserNotification,
} from '@sidelight/contracts';
import type { IconName } from '../components/Icon.tsx';
import type { ColorName } from '../config/theme.ts';
import { formatDate, formatStartTime } from './timeFormat.ts';

interface NotificationAppearance {
  icon: IconName;
  color: ColorName;
  /** Whether the list shows the actor's avatar or the walk's cover. */
  picture: 'actor' | 'walk';
}

export const NOTIFICATION_APPEARANCES: Record<NotificationKind, NotificationAppearance> = {
  confirmed: { icon: 'checkmark-sharp', color: 'success', picture: 'walk' },
  waitlisted: { icon: 'hourglass', color: 'warning', picture: 'walk' },
  declined: { icon: 'remove', color: 'secondaryText', picture: 'walk' },
  walk_changed: { icon: 'map', color: 'bodyText', picture: 'walk' },
  walk_cancelled: { icon: 'close-sharp', color: 'danger', picture: 'walk' },
  walk_reminder: { icon: 'alarm', color: 'bodyText', picture: 'walk' },
  spot_requested: { icon: 'person-add', color: 'primaryTint', picture: 'actor' },
  participant_withdrew: { icon: 'person-remove', color: 'warning', picture: 'actor' },
  invited: { icon: 'mail', color: 'primaryTint', picture: 'actor' },
  host_message: { icon: 'chatbubble', color: 'blueHour', picture: 'actor' },
  photo_commented: { icon: 'chatbubble-ellipses', color: 'blueHour', picture: 'actor' },
  photos_added: { icon: 'images', color: 'primaryTint', picture: 'actor' },
};

/** The notification's text, with the start time in the phone's 12- or 24-hour format. */
export function getNotificationText(notification: UserNotification): NotificationText {
  const { walk } = notification;
  // Non-breaking spaces keep the date on one line.
  const day = formatDate(walk.startAt, 'EEE\u00A0d\u00A0MMM', walk.startUtcOffsetMinutes);
  return formatNotificationText(notification, `${day} at ${formatStartTime(walk)}`);
}
