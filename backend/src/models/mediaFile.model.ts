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
