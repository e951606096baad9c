import type { UserSummary } from '@sidelight/contracts';
import type { Database } from '../database/pool.ts';
import { getIsBlockPairSql } from './block.model.ts';
import { toUserSummary, USER_SUMMARY_JSON, type UserSummaryRow } from './userSummary.model.ts';

/** SQL query of the walks on which the user `userIdSql` was confirmed and which had ended at time `$2`. */
export function getEndedWalksSql(userIdSql: string): string {
  return `
    SELECT walks.id, walks.host_id, walks.title, walks.start_at, walks.route_distance_m, walks.cover_file_id
    FROM participations JOIN walks ON walks.id = participations.walk_id
    WHERE participations.user_id = ${userIdSql} AND participations.state = 'confirmed'
      AND walks.status = 'published' AND walks.end_at <= $2`;
}

/**
 * SQL query with one row per ended walk of user `$1` and other member, whose id is in `user_id`. `ended_walks` is
 * materialized because among many small walks the planner would otherwise look a walk up once per member.
 */
const SHARED_WALKS_SQL = `
  WITH ended_walks AS MATERIALIZED (${getEndedWalksSql('$1')})
  SELECT members.user_id, ended_walks.* FROM ended_walks
  JOIN participations AS members ON members.walk_id = ended_walks.id AND members.state = 'confirmed'
  WHERE members.user_id <> $1`;

/** SQL condition under which a row of `users` can be a connection of user `$1`. */
export const IS_CONNECTABLE_SQL = `users.deleted_at IS NULL AND NOT ${getIsBlockPairSql('$1', 'users.id')}`;

/** The map has an entry for each of `otherUserIds` who is a connection of `userId`, and none for the others. */
export async function selectSharedWalkCounts(
  database: Database,
  userId: string,
  otherUserIds: string[],
  now: Date,
): Promise<Map<string, number>> {
  const { rows } = await database.query<{ id: string; sharedWalkCount: number }>(
    `SELECT users.id, counts.walk_count AS "sharedWalkCount"
     FROM (
       SELECT user_id, count(*)::int AS walk_count FROM (${SHARED_WALKS_SQL}) AS shared_walks
       WHERE user_id = ANY($3) GROUP BY user_id
     ) AS counts
     JOIN users ON users.id = counts.user_id WHERE ${IS_CONNECTABLE_SQL}`,
    [userId, now, otherUserIds],
  );
  return new Map(rows.map((row) => [row.id, row.sharedWalkCount]));
}

export interface SharedWalk {
  id: string;
  startAt: Date;
  distanceM: number;
  hasCover: boolean;
}

/** Newest first. The caller checks that `otherUserId` is a connection. */
export async function selectSharedWalks(
  database: Database,
  userId: string,
  otherUserId: string,
  now: Date,
): Promise<SharedWalk[]> {
  const { rows } = await database.query<SharedWalk>(
    `SELECT id, start_at AS "startAt", route_distance_m AS "distanceM", cover_file_id IS NOT NULL AS "hasCover"
     FROM (${SHARED_WALKS_SQL}) AS shared_walks WHERE user_id = $3
     ORDER BY start_at DESC, id DESC`,
    [userId, now, otherUserId],
  );
  return rows;
}

/** The connections whose earliest shared walk is `walkId`, by name. */
export async function selectNewConnections(
  database: Database,
  userId: string,
  walkId: string,
  now: Date,
): Promise<UserSummary[]> {
  const { rows } = await database.query<{ user: UserSummaryRow }>(
    `WITH first_walks AS (
       SELECT DISTINCT ON (user_id) user_id, id FROM (${SHARED_WALKS_SQL}) AS shared_walks
       WHERE user_id IN (SELECT user_id FROM participations WHERE walk_id = $3 AND state = 'confirmed')
       ORDER BY user_id, start_at, id
     )
     SELECT ${USER_SUMMARY_JSON} AS "user" FROM first_walks JOIN users ON users.id = first_walks.user_id
     WHERE first_walks.id = $3 AND ${IS_CONNECTABLE_SQL}
     ORDER BY users.search_name, users.id`,
    [userId, now, walkId],
  );
  return rows.map((row) => toUserSummary(row.user));
}
