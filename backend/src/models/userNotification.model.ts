import type { ChangedWalkField, Coordinate, NotificationKind, UserNotification } from '@sidelight/contracts';
import type { PageRange } from '../database/pagination.ts';
import type { Database } from '../database/pool.ts';
import { getUtcOffsetMinutes } from '../walks/timeZone.ts';
import { getIsBlockPairSql } from './block.model.ts';
import { getUserSummarySql, toUserSummary, type UserSummaryRow } from './userSummary.model.ts';
import { toWalkCover } from './walk.model.ts';

const MAX_EXCERPT_LENGTH = 200;

interface AddressedNotification {
  userId: string;
  notification: UserNotification;
}

interface NotificationRow {
  id: string;
  userId: string;
  kind: NotificationKind;
  walkId: string;
  photoId: string | null;
  actor: UserSummaryRow | null;
  changedFields: ChangedWalkField[];
  messageBody: string | null;
  createdAt: Date;
  isRead: boolean;
  title: string;
  coverFileId: string | null;
  coverThumbhash: string | null;
  routeOutline: Coordinate[];
  startAt: Date;
  timeZone: string;
  meetingPointLabel: string;
  cancellationNote: string;
}

const NOTIFICATIONS_SQL = `
  SELECT notifications.id, notifications.user_id AS "userId", notifications.kind, notifications.walk_id AS "walkId",
    notifications.photo_id AS "photoId", notifications.changed_fields AS "changedFields",
    notifications.created_at AS "createdAt", notifications.read_at IS NOT NULL AS "isRead",
    ${getUserSummarySql('notifications.actor_id')} AS actor, messages.body AS "messageBody",
    walks.title, walks.cover_file_id AS "coverFileId", walks.cover_thumbhash AS "coverThumbhash",
    walks.route_outline AS "routeOutline", notifications.walk_start_at AS "startAt", walks.time_zone AS "timeZone",
    coalesce(nullif(walks.meeting_name, ''), walks.meeting_address) AS "meetingPointLabel",
    CASE notifications.kind WHEN 'walk_cancelled' THEN walks.cancellation_note ELSE '' END AS "cancellationNote"
  FROM notifications
  JOIN walks ON walks.id = notifications.walk_id
  LEFT JOIN messages ON messages.id = notifications.message_id`;

/** A later block hides a notification. One that quotes a message also needs that message and access to its chat. */
function getIsVisibleSql(recipientIdSql: string): string {
  return `
    (notifications.actor_id IS NULL OR NOT ${getIsBlockPairSql(recipientIdSql, 'notifications.actor_id')})
    AND (notifications.message_id IS NULL OR EXISTS (
      SELECT FROM messages AS quoted JOIN participations USING (walk_id)
      WHERE quoted.id = notifications.message_id AND quoted.body IS NOT NULL
        AND participations.user_id = notifications.user_id AND participations.state = 'confirmed'
    ))`;
}

function toExcerpt(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  return characters.slice(0, MAX_EXCERPT_LENGTH).join('') + (characters.length > MAX_EXCERPT_LENGTH ? '…' : '');
}

function toUserNotification(row: NotificationRow): UserNotification {
  return {
    id: row.id,
    kind: row.kind,
    walkId: row.walkId,
    photoId: row.photoId ?? undefined,
    walk: {
      id: row.walkId,
      title: row.title,
      ...toWalkCover(row.coverFileId, row.coverThumbhash),
      routeOutline: row.routeOutline,
      timeZone: row.timeZone,
      startAt: row.startAt.toISOString(),
      startUtcOffsetMinutes: getUtcOffsetMinutes(row.startAt, row.timeZone),
      meetingPointLabel: row.meetingPointLabel,
      cancellationNote: row.cancellationNote,
    },
    actor: row.actor && toUserSummary(row.actor),
    changedFields: row.changedFields,
    messageExcerpt: toExcerpt(row.messageBody ?? ''),
    createdAt: row.createdAt.toISOString(),
    isRead: row.isRead,
  };
}

/** Newest first. */
export async function selectUserNotifications(
  database: Database,
  userId: string,
  { after, limit }: PageRange,
): Promise<UserNotification[]> {
  const { rows } = await database.query<NotificationRow>(
    `${NOTIFICATIONS_SQL}
     WHERE notifications.user_id = $1 AND ${getIsVisibleSql('$1')}
       AND ($2::timestamptz IS NULL OR (notifications.created_at, notifications.id) < ($2, $3::uuid))
     ORDER BY notifications.created_at DESC, notifications.id DESC LIMIT $4`,
    [userId, after?.time, after?.id, limit],
  );
  return rows.map(toUserNotification);
}

export async function selectNotificationsById(database: Database, ids: string[]): Promise<AddressedNotification[]> {
  const { rows } = await database.query<NotificationRow>(
    `${NOTIFICATIONS_SQL} WHERE notifications.id = ANY($1) AND ${getIsVisibleSql('notifications.user_id')}`,
    [ids],
  );
  return rows.map((row) => ({ userId: row.userId, notification: toUserNotification(row) }));
}

export async function countUnreadNotifications(database: Database, userId: string): Promise<number> {
  const { rows } = await database.query<{ count: number }>(
    `SELECT count(*)::integer FROM notifications WHERE user_id = $1 AND read_at IS NULL AND ${getIsVisibleSql('$1')}`,
    [userId],
  );
  return rows[0].count;
}
