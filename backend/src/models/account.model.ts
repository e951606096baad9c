import type { PoolClient } from 'pg';
import { WALK_COLUMNS, type WalkRecord } from './walk.model.ts';

/** The ids of the walks in which the user `$1` has a participation, which include the walks that they host. */
const USER_WALK_IDS_SQL = 'ARRAY(SELECT walk_id FROM participations WHERE user_id = $1)';

/** Locks in the order of the ids, so that two callers cannot deadlock. */
export async function lockUserWalks(client: PoolClient, userId: string): Promise<WalkRecord[]> {
  const { rows } = await client.query<WalkRecord>(
    `SELECT ${WALK_COLUMNS} FROM walks WHERE id = ANY(${USER_WALK_IDS_SQL}) ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
  return rows;
}

/** The members of every walk in which the user has a participation. */
export async function selectUserWalkMemberIds(client: PoolClient, userId: string): Promise<string[]> {
  const { rows } = await client.query<{ userId: string }>(
    `SELECT DISTINCT user_id AS "userId" FROM participations
     WHERE walk_id = ANY(${USER_WALK_IDS_SQL}) AND state = 'confirmed'`,
    [userId],
  );
  return rows.map((row) => row.userId);
}

/** `email` is a key column, so this waits for every open transaction that wrote a row referring to the user. */
export async function markUserDeleted(client: PoolClient, userId: string, deletedAt: Date): Promise<void> {
  await client.query('UPDATE users SET email = NULL, medium = NULL, deleted_at = $2 WHERE id = $1', [
    userId,
    deletedAt,
  ]);
}

/** Returns the ids of their files. Other users' comments on the photos are deleted by a foreign key. */
export async function deleteUserPhotos(client: PoolClient, userId: string): Promise<string[]> {
  const { rows } = await client.query<{ fileId: string }>(
    'DELETE FROM photos WHERE user_id = $1 RETURNING file_id AS "fileId"',
    [userId],
  );
  return rows.map((row) => row.fileId);
}

/** Also deletes other users' notifications about the user's requests, invitations, photos and comments. */
export async function deleteUserRows(client: PoolClient, userId: string, email: string): Promise<void> {
  await client.query('DELETE FROM sign_in_codes WHERE email = $1', [email]);
  await client.query('DELETE FROM comments WHERE user_id = $1', [userId]);
  await client.query('DELETE FROM blocks WHERE blocker_id = $1 OR blocked_id = $1', [userId]);
  await client.query('DELETE FROM invitations WHERE inviter_id = $1 OR invitee_id = $1', [userId]);
  await client.query('DELETE FROM awarded_milestones WHERE user_id = $1', [userId]);
  await client.query('DELETE FROM chat_read_positions WHERE user_id = $1', [userId]);
  await client.query('DELETE FROM notifications WHERE user_id = $1', [userId]);
  await client.query(
    `DELETE FROM notifications WHERE walk_id = ANY(${USER_WALK_IDS_SQL}) AND actor_id = $1
       AND kind IN ('spot_requested', 'invited', 'photos_added', 'photo_commented')`,
    [userId],
  );
}
