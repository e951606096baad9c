import type { Database } from '../database/pool.ts';

/**
 * Releases every lock of each worker that locked a job of these tasks at least `minAgeMs` ago. The age is relative to
 * SQL `now()`, which dates the locks.
 */
export async function releaseJobLocks(database: Database, taskNames: string[], minAgeMs: number): Promise<void> {
  await database.query(
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs WHERE locked_at <= now() - $2 * interval '1 millisecond' AND task_identifier = ANY($1)`,
    [taskNames, minAgeMs],
  );
}
