import type { Database } from '../database/pool.ts';

/** The job runs after the surrounding transaction commits, and is retried with backoff until it succeeds. */
export async function insertJob(database: Database, taskName: string, payload: object): Promise<void> {
  await database.query('SELECT graphile_worker.add_job($1, $2::json)', [taskName, JSON.stringify(payload)]);
}
