import type { Database } from '../database/pool.ts';

/** SQL query of the walks on which user `$1` was confirmed and which had ended at time `$2`. */
export const ENDED_WALKS_SQL = `
  SELECT walks.id, walks.host_id, walks.title, walks.start_at, walks.end_at, walks.route_distance_m
  FROM participations JOIN walks ON walks.id = participations.walk_id
  WHERE participations.user_id = $1 AND participations.state = 'confirmed'
    AND walks.status = 'published' AND walks.end_at <= $2`;

/** SQL query with one row per walk of `ENDED_WALKS_SQL` and other member, whose id is in `user_id`. */
export const SHARED_WALKS_SQL = `
  SELECT members.user_id, ended_walks.*
  FROM (${ENDED_WALKS_SQL}) AS ended_walks
  JOIN participations AS members ON members.walk_id = ended_walks.id AND members.state = 'confirmed'
  WHERE members.user_id <> $1`;

/** SQL condition under which a row of `users` can be a connection of user `$1`. */
export const IS_CONNECTABLE_SQL = `
  users.deleted_at IS NULL AND users.id NOT IN (SELECT other_user_id FROM block_pairs WHERE user_id = $1)`;

/** The map has an entry for each of `otherUserIds` who is a connection of `userId`, and none for the others. */
export async function selectSharedWalkCounts(
  database: Database,
  userId: string,
  otherUserIds: string[],
  now: Date,
): Promise<Map<string, number>> {
  const { rows } = await database.query<{ id: string; sharedWalkCount: number }>(
    `SELECT users.id, count(*)::int AS "sharedWalkCount"
     FROM (${SHARED_WALKS_SQL}) AS shared_walks JOIN users ON users.id = shared_walks.user_id
     WHERE shared_walks.user_id = ANY($3) AND ${IS_CONNECTABLE_SQL}
     GROUP BY users.id`,
    [userId, now, otherUserIds],
  );
  return new Map(rows.map((row) => [row.id, row.sharedWalkCount]));
}
