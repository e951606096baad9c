import type { PoolClient } from 'pg';

/** Serializes the transactions that pass the same `scope` and `key`, for a rule that has no single row to lock. */
export async function acquireAdvisoryLock(client: PoolClient, scope: string, key: string): Promise<void> {
  await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [`${scope}:${key}`]);
}
