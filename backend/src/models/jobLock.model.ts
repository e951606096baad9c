import type { Database } from '../database/pool.ts';

/** Makes the locked jobs of these tasks available again. No worker may be running any of them. */
export async function releaseJobLocks(database: Database, taskNames: string[]): Promise<void> {
  await database.query(
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs WHERE locked_by IS NOT NULL AND task_identifier = ANY($1)`,
    [taskNames],
  );
}
