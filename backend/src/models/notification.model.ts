import type { ChangedWalkField, NotificationKind } from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import { acquireAdvisoryLock } from '../database/advisoryLock.ts';
import type { Database } from '../database/pool.ts';
import { getIsBlockPairSql } from './block.model.ts';

export interface NewNotification {
  kind: NotificationKind;
  walkId: string;
  /** The user whose action caused the notification. */
  actorId?: string;
  photoId?: string;
  messageId?: string;
  changedFields?: ChangedWalkField[];
  createdAt: Date;
}

/** Skips the actor, users who have a block with the actor, and deleted or suspended accounts. Returns the new ids. */
export async function insertNotifications(
  database: Database,
  userIds: string[],
  { kind, walkId, actorId, photoId, messageId, changedFields = [], createdAt }: NewNotification,
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `INSERT INTO notifications
       (user_id, walk_id, walk_start_at, kind, actor_id, photo_id, message_id, changed_fields, created_at)
     SELECT users.id, walks.id, walks.start_at, $3, $4, $5, $6, $7, $8
     FROM users JOIN walks ON walks.id = $2
     WHERE users.id = ANY($1) AND users.id IS DISTINCT FROM $4::uuid
       AND users.deleted_at IS NULL AND users.suspended_at IS NULL
       AND NOT ${getIsBlockPairSql('$4', 'users.id')}
     RETURNING id`,
    [userIds, walkId, kind, actorId, photoId, messageId, changedFields, createdAt],
  );
  return rows.map((row) => row.id);
}

/** Inserts the missing reminders for members of walks that start after `now` and by `latestStartAt`. Returns their ids. */
export async function insertReminders(database: Database, now: Date, latestStartAt: Date): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `INSERT INTO notifications (user_id, walk_id, walk_start_at, kind, created_at)
     SELECT users.id, walks.id, walks.start_at, 'walk_reminder', $1
     FROM walks
     JOIN participations ON participations.walk_id = walks.id AND participations.state = 'confirmed'
     JOIN users ON users.id = participations.user_id AND users.suspended_at IS NULL
     WHERE walks.status = 'published' AND walks.start_at > $1 AND walks.start_at <= $2
     ON CONFLICT DO NOTHING RETURNING id`,
    [now, latestStartAt],
  );
  return rows.map((row) => row.id);
}

/**
 * Returns the users who received this kind of notification for the walk after `cutoff`. The advisory lock makes
 * concurrent transactions for the same walk and kind see each other's rows.
 */
export async function lockRecentRecipientIds(
  client: PoolClient,
  { walkId, kind }: NewNotification,
  cutoff: Date,
): Promise<string[]> {
  await acquireAdvisoryLock(client, kind, walkId);
  const { rows } = await client.query<{ userId: string }>(
    'SELECT user_id AS "userId" FROM notifications WHERE walk_id = $1 AND kind = $2 AND created_at > $3',
    [walkId, kind, cutoff],
  );
  return rows.map((row) => row.userId);
}

/** Without `notificationId`, updates every notification of the user. */
export async function updateNotificationsAsRead(
  database: Database,
  userId: string,
  notificationId: string | undefined,
  readAt: Date,
): Promise<void> {
  await database.query(
    'UPDATE notifications SET read_at = $3 WHERE user_id = $1 AND read_at IS NULL AND ($2::uuid IS NULL OR id = $2)',
    [userId, notificationId, readAt],
  );
}

export async function updateMessageNotificationsAsRead(
  database: Database,
  userId: string,
  readPosition: { walkId: string; sequenceNumber: number },
  readAt: Date,
): Promise<void> {
  await database.query(
    `UPDATE notifications SET read_at = $4 FROM messages
     WHERE notifications.user_id = $1 AND notifications.walk_id = $2 AND notifications.read_at IS NULL
       AND messages.id = notifications.message_id AND messages.sequence_number <= $3`,
    [userId, readPosition.walkId, readPosition.sequenceNumber, readAt],
  );
}
