import type { UserSummary } from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import type { Database } from '../database/pool.ts';
import { toUserSummary, USER_SUMMARY_JSON, type UserSummaryRow } from './userSummary.model.ts';
import { WALK_COLUMNS, type WalkRecord } from './walk.model.ts';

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
  after: { blockedAt: Date; userId: string } | null,
  limit: number,
): Promise<{ user: UserSummary; blockedAt: Date }[]> {
  const { rows } = await database.query<{ user: UserSummaryRow; blockedAt: Date }>(
    `SELECT ${USER_SUMMARY_JSON} AS "user", blocks.created_at AS "blockedAt"
     FROM blocks JOIN users ON users.id = blocks.blocked_id
     WHERE blocker_id = $1 AND users.deleted_at IS NULL
       AND ($3::uuid IS NULL OR (blocks.created_at, blocked_id) < ($2, $3))
     ORDER BY blocks.created_at DESC, blocked_id DESC LIMIT $4`,
    [blockerId, after?.blockedAt, after?.userId, limit],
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

/** Locks the drafts and active walks of `hostIds`, in the order of their ids so that two callers cannot deadlock. */
export async function lockUnfinishedWalks(client: PoolClient, hostIds: string[], now: Date): Promise<WalkRecord[]> {
  const { rows } = await client.query<WalkRecord>(
    `SELECT ${WALK_COLUMNS} FROM walks
     WHERE host_id = ANY($1) AND (status = 'draft' OR (status = 'published' AND end_at > $2))
     ORDER BY id FOR NO KEY UPDATE`,
    [hostIds, now],
  );
  return rows;
}
