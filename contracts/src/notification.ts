import { z } from 'zod';
import { idSchema, type Page } from './api.ts';
import { MINUTE_MS } from './duration.ts';
import { getFirstName } from './text.ts';
import type { UserSummary } from './user.ts';
import type { WalkSummary } from './walk.ts';

const notificationKindSchema = z.enum([
  'confirmed',
  'waitlisted',
  'declined',
  'walk_changed',
  'walk_cancelled',
  'walk_reminder',
  'spot_requested',
  'participant_withdrew',
  'invited',
  'host_message',
  'photo_commented',
  'photos_added',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

export type ChangedWalkField = 'route' | 'meetingPoint' | 'time';

/** The data of a push, from which the app chooses the screen to open. */
export const notificationReferenceSchema = z.object({
  id: idSchema,
  kind: notificationKindSchema,
  walkId: idSchema,
  photoId: idSchema.optional(),
});
export type NotificationReference = z.infer<typeof notificationReferenceSchema>;

interface NotifiedWalk extends Pick<
  WalkSummary,
  'id' | 'title' | 'coverUrl' | 'coverThumbnailUrl' | 'coverThumbhash' | 'routeOutline' | 'timeZone'
> {
  /** The start time that the walk had when the notification was created. */
  startAt: string;
  startUtcOffsetMinutes: number;
  meetingPointLabel: string;
  cancellationNote: string;
}

export interface UserNotification extends NotificationReference {
  walk: NotifiedWalk;
  /** The user whose action caused the notification. */
  actor: UserSummary | null;
  /** Empty unless `kind` is `walk_changed`. */
  changedFields: ChangedWalkField[];
  /** The start of the message; empty unless `kind` is `host_message`. */
  messageExcerpt: string;
  createdAt: string;
  isRead: boolean;
}

export interface NotificationPage extends Page<UserNotification> {
  unreadCount: number;
}

/** The notification channel that the app creates and that each Android push names. */
export const ANDROID_CHANNEL_ID = 'walks';

export const pushTokenSchema = z.object(
  {
    token: z.string('The push token must be text.').regex(/^[!-~]{1,1024}$/, 'This push token is not valid.'),
    platform: z.enum(['ios', 'android'], 'The platform must be ios or android.'),
  },
  'A push device needs a token and a platform.',
);
export type PushToken = z.infer<typeof pushTokenSchema>;

export interface NotificationServerEvents {
  'notification:new': (notification: UserNotification) => void;
}

export interface NotificationText {
  title: string;
  body: string;
}

/** Someone who is confirmed shortly before the start gets a reminder with less lead time than this. */
const MIN_FULL_HOUR_LEAD_TIME_MS = 55 * MINUTE_MS;

const CHANGED_FIELD_LABELS: Record<ChangedWalkField, string> = {
  time: 'time',
  meetingPoint: 'meeting point',
  route: 'route',
};

/**
 * The text of a push, an email and a row of the list. `startText` is the formatted `walk.startAt`, such as
 * "Fri 11 June at 19:30 Toronto time"; the caller formats it because only the phone knows its clock setting.
 */
export function formatNotificationText(notification: UserNotification, startText: string): NotificationText {
  const { kind, walk, actor } = notification;
  const firstName = actor && !actor.isDeleted ? getFirstName(actor.displayName) : null;
  const hostName = firstName ?? 'The host';
  const actorName = firstName ?? 'Someone';

  switch (kind) {
    case 'confirmed':
      return { title: 'You’re in!', body: `Your spot on ${walk.title} is confirmed. See you on ${startText}.` };
    case 'waitlisted':
      return { title: 'You’re on the waitlist', body: `We’ll tell you if you get a spot on ${walk.title}.` };
    case 'declined':
      return { title: 'No spot this time', body: `${hostName} couldn’t fit you in on ${walk.title}.` };
    case 'walk_changed':
      return formatChangeText(notification, startText);
    case 'walk_cancelled': {
      const note = walk.cancellationNote ? ` “${walk.cancellationNote}”` : '';
      return { title: 'Walk cancelled', body: `${hostName} called off ${walk.title} on ${startText}.${note}` };
    }
    case 'walk_reminder': {
      const leadTimeMs = Date.parse(walk.startAt) - Date.parse(notification.createdAt);
      return {
        title: leadTimeMs >= MIN_FULL_HOUR_LEAD_TIME_MS ? 'Starts in 1 hour' : 'Starting soon',
        // The title comes last, so that a long one cannot push the place and time out of a banner.
        body: `Meet at ${walk.meetingPointLabel} on ${startText} for ${walk.title}.`,
      };
    }
    case 'spot_requested':
      return { title: `${actorName} would like a spot`, body: `There’s a new request for ${walk.title}.` };
    case 'participant_withdrew':
      return { title: `${actorName} can’t make it`, body: `A spot has opened up on ${walk.title}.` };
    case 'invited':
      return { title: `${actorName} invited you`, body: `Come along to ${walk.title} on ${startText}.` };
    case 'host_message':
      return { title: `${hostName} wrote to the group`, body: `“${notification.messageExcerpt}” · ${walk.title}` };
    case 'photo_commented':
      return { title: `${actorName} left a comment`, body: `See what they said about your photo from ${walk.title}.` };
    case 'photos_added':
      return { title: `${actorName} added photos`, body: `There’s more to see in the album of ${walk.title}.` };
  }
}

function formatChangeText({ walk, changedFields }: UserNotification, startText: string): NotificationText {
  const subject = changedFields.length === 1 ? CHANGED_FIELD_LABELS[changedFields[0]] : 'plan';
  const changes = [
    changedFields.includes('time') && `starts on ${startText}`,
    changedFields.includes('meetingPoint') && `meets at ${walk.meetingPointLabel}`,
    changedFields.includes('route') && 'follows a new route',
  ];
  return { title: `The ${subject} changed`, body: `${walk.title} now ${changes.filter(Boolean).join(' and ')}.` };
}
