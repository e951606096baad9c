import type { ChangedWalkField, NotificationKind } from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import { insertJob } from '../models/job.model.ts';

export interface NewNotification {
  kind: NotificationKind;
  walkId: string;
  /** The user whose action caused the notification. They never receive it. */
  actorId?: string;
  photoId?: string;
  changedFields?: ChangedWalkField[];
  createdAt: Date;
}

/** Writes one notification and its delivery job per recipient, in the transaction that causes them. */
export async function enqueueNotifications(
  client: PoolClient,
  userIds: string[],
  notification: NewNotification,
): Promise<void> {
  const { kind, walkId, actorId, photoId, changedFields = [], createdAt } = notification;
  const { rows } = await client.query<{ id: string }>(
    `INSERT INTO notifications (user_id, kind, walk_id, actor_id, photo_id, changed_fields, created_at)
     SELECT unnest($1::uuid[]), $2, $3, $4, $5, $6, $7 RETURNING id`,
    [userIds.filter((userId) => userId !== actorId), kind, walkId, actorId, photoId, changedFields, createdAt],
  );
  for (const { id } of rows) await insertJob(client, 'deliver_notification', { notificationId: id });
}
