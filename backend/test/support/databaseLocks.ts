import type { TestBackend } from './factories.ts';

/** The number of queries on the server's database that are waiting for a lock. */
export async function countBlockedQueries(server: TestBackend): Promise<number> {
  const { rows } = await server.databasePool.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rows.length;
}
