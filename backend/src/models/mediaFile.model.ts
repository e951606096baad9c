import type { PoolClient } from 'pg';
import type { Database } from '../database/pool.ts';

export const FILE_DELETION_TASK = 'delete_unreferenced_files';

export async function selectUnreferencedFileIds(database: Database, fileIds: string[]): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT files.id FROM unnest($1::uuid[]) AS files (id)
     WHERE NOT EXISTS (SELECT FROM photos WHERE file_id = files.id)
       AND NOT EXISTS (SELECT FROM walks WHERE cover_file_id = files.id)
       AND NOT EXISTS (SELECT FROM users WHERE avatar_file_id = files.id)`,
    [fileIds],
  );
  return rows.map((row) => row.id);
}

/** The delay outlasts any request. It is relative to SQL `now()`, by which the job runner decides what is due. */
export async function insertDelayedDeletionJob(database: Database, fileId: string): Promise<void> {
  await database.query(
    `SELECT graphile_worker.add_job($1, $2::json, job_key => $3, run_at => now() + interval '1 hour')`,
    [FILE_DELETION_TASK, JSON.stringify({ fileIds: [fileId] }), fileId],
  );
}

export async function deleteDelayedDeletionJob(database: Database, fileId: string): Promise<void> {
  await database.query('SELECT graphile_worker.remove_job($1)', [fileId]);
}

export async function updateWalkCover(
  client: PoolClient,
  walkId: string,
  cover: { fileId: string; thumbhash: string } | null,
  updatedAt: Date,
): Promise<void> {
  await client.query('UPDATE walks SET cover_file_id = $2, cover_thumbhash = $3, updated_at = $4 WHERE id = $1', [
    walkId,
    cover?.fileId,
    cover?.thumbhash,
    updatedAt,
  ]);
}

/** Returns null for a deleted account. */
export async function lockAccountRow(
  client: PoolClient,
  userId: string,
): Promise<{ avatarFileId: string | null } | null> {
  const { rows } = await client.query<{ avatarFileId: string | null }>(
    'SELECT avatar_file_id AS "avatarFileId" FROM users WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE',
    [userId],
  );
  return rows.at(0) ?? null;
}

export async function updateAvatarFileId(client: PoolClient, userId: string, fileId: string | null): Promise<void> {
  await client.query('UPDATE users SET avatar_file_id = $2 WHERE id = $1', [userId, fileId]);
}
