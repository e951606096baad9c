import type { Database } from '../database/pool.ts';

/** Each job runs after the surrounding transaction commits, and is retried with backoff when it fails. */
export async function insertJobs(database: Database, taskName: string, payloads: object[]): Promise<void> {
  const specifications = payloads.map((payload) => ({ identifier: taskName, payload }));
  await database.query(
    `SELECT FROM graphile_worker.add_jobs(ARRAY(
       SELECT json_populate_recordset(NULL::graphile_worker.job_spec, $1)
     ))`,
    [JSON.stringify(specifications)],
  );
}

export function insertJob(database: Database, taskName: string, payload: object): Promise<void> {
  return insertJobs(database, taskName, [payload]);
}
