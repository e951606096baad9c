import type { UserSummary } from '@sidelight/contracts';
import type { PageRange } from '../database/pagination.ts';
import type { Database } from '../database/pool.ts';
import { toUserSummary, USER_SUMMARY_JSON, type UserSummaryRow } from './userSummary.model.ts';

// The arguments of both conditions are SQL expressions that are not NULL. When the first one is a query parameter,
// that user's blocks are read once per query.

/** SQL condition: the first user has blocked the second. It hides the second user's content. */
export function getHasBlockedSql(blockerIdSql: string, otherUserIdSql: string): string {
  return `(${otherUserIdSql} IN (SELECT blocked_id FROM blocks WHERE blocker_id = ${blockerIdSql}))`;
}

/** SQL condition: either user has blocked the other. It hides walks, positions, connections and notifications. */
export function getIsBlockPairSql(userIdSql: string, otherUserIdSql: string): string {
  return `(${otherUserIdSql} IN (SELECT other_user_id FROM block_pairs WHERE block_pairs.user_id = ${userIdSql}))`;
}

export async function selectBlockedUserIds(database: Database, blockerId: string): Promise<string[]> {
  const { rows } = await database.query<{ blockedId: string }>(
    'SELECT blocked_id AS "blockedId" FROM blocks WHERE blocker_id = $1',
    [blockerId],
  );
  return rows.map((row) => row.blockedId);
}

/** The users who have blocked `userId`, and who therefore must not receive that user's content. */
export async function selectBlockerIds(database: Database, userId: string): Promise<string[]> {
  const { rows } = await database.query<{ blockerId: string }>(
    'SELECT blocker_id AS "blockerId" FROM blocks WHERE blocked_id = $1',
    [userId],
  );
  return rows.map((row) => row.blockerId);
}

export async function hasBlocked(database: Database, blockerId: string, blockedId: string): Promise<boolean> {
  const { rowCount } = await database.query('SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [
    blockerId,
    blockedId,
  ]);
  return rowCount === 1;
}

export async function insertBlock(
  database: Database,
  blockerId: string,
  blockedId: string,
  createdAt: Date,
): Promise<void> {
  await database.query(
    'INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [blockerId, blockedId, createdAt],
  );
}

export async function deleteBlock(database: Database, blockerId: string, blockedId: string): Promise<void> {
  await database.query('DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [blockerId, blockedId]);
}

/** Newest first. */
export async function selectBlockedUsers(
  database: Database,
  blockerId: string,
  { after, limit }: PageRange,
): Promise<{ user: UserSummary; blockedAt: Date }[]> {
  const { rows } = await database.query<{ user: UserSummaryRow; blockedAt: Date }>(
    `SELECT ${USER_SUMMARY_JSON} AS "user", blocks.created_at AS "blockedAt"
     FROM blocks JOIN users ON users.id = blocks.blocked_id
     WHERE blocker_id = $1 AND users.deleted_at IS NULL
       AND ($3::uuid IS NULL OR (blocks.created_at, blocked_id) < ($2, $3))
     ORDER BY blocks.created_at DESC, blocked_id DESC LIMIT $4`,
    [blockerId, after?.time, after?.id, limit],
  );
  return rows.map((row) => ({ ...row, user: toUserSummary(row.user) }));
}

export async function countBlockedUsers(database: Database, blockerId: string): Promise<number> {
  const { rows } = await database.query<{ userCount: number }>(
    `SELECT count(*)::int AS "userCount" FROM blocks JOIN users ON users.id = blocks.blocked_id
     WHERE blocker_id = $1 AND users.deleted_at IS NULL`,
    [blockerId],
  );
  return rows[0].userCount;
}
