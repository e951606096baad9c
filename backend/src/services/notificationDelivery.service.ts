import { TZDate } from '@date-fns/tz';
import {
  formatNotificationText,
  formatTimeZoneName,
  getWalkPhase,
  type PushToken,
  type UserNotification,
} from '@sidelight/contracts';
import { format } from 'date-fns/format';
import type { PushPayload } from '../adapters/pushPayload.ts';
import type { ServiceContext } from '../context.ts';
import { deleteSessionPushToken } from '../models/pushDevice.model.ts';
import type { Session } from '../models/session.model.ts';
import { selectNotificationsById } from '../models/userNotification.model.ts';
import { findWalk } from '../models/walk.model.ts';

export async function registerPushDevice(context: ServiceContext, session: Session, token: PushToken): Promise<void> {
  await context.pushSender.register({ ...token, userId: session.userId, sessionId: session.id });
}

export async function unregisterPushDevice(context: ServiceContext, session: Session): Promise<void> {
  await deleteSessionPushToken(context.databasePool, session.id);
}

/** Emits each notification to the open sockets of its recipient. */
export async function publishNotifications(context: ServiceContext, notificationIds: string[]): Promise<void> {
  for (const { userId, notification } of await selectNotificationsById(context.databasePool, notificationIds)) {
    context.realtimePublisher.toUsers([userId]).emit('notification:new', notification);
  }
}

/** Hands the notification to `PushSender`, unless it was deleted, hidden or outdated while its job waited. */
export async function deliverNotification(context: ServiceContext, notificationId: string): Promise<void> {
  const addressedNotification = (await selectNotificationsById(context.databasePool, [notificationId])).at(0);
  if (!addressedNotification) return;
  const { userId, notification } = addressedNotification;
  if (notification.kind === 'walk_reminder' && !(await isReminderCurrent(context, notification))) return;

  await context.pushSender.send(userId, notification.kind, createPushPayload(notification));
}

async function isReminderCurrent(context: ServiceContext, reminder: UserNotification): Promise<boolean> {
  const walk = await findWalk(context.databasePool, reminder.walkId);
  if (walk?.startAt?.toISOString() !== reminder.walk.startAt) return false;
  return getWalkPhase(walk, context.clock.getCurrentTime()) === 'upcoming';
}

// The server does not know the recipient's time zone, so it always names the walk's.
function createPushPayload(notification: UserNotification): PushPayload {
  const { id, walkId, photoId, walk } = notification;
  const localStart = format(new TZDate(walk.startAt, walk.timeZone), "EEE d MMMM 'at' HH:mm");
  const text = formatNotificationText(notification, `${localStart} ${formatTimeZoneName(walk.timeZone)}`);
  return { ...text, notificationId: id, walkId, walkTitle: walk.title, photoId };
}
