import pg, { type Pool, type PoolClient } from 'pg';
import type { Logger } from 'winston';
import { describeError } from '../config/logger.ts';

/** The pool, or the client of a transaction. */
export type Database = Pool | PoolClient;

export function createDatabasePool(databaseUrl: string, logger: Logger): Pool {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 12, connectionTimeoutMillis: 10_000 });
  const logConnectionError = (error: Error): void => {
    logger.warn('Database connection lost', describeError(error));
  };
  // An `error` event without a listener ends the process. The pool emits it for idle clients only.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** Inside `operation`, query through `client` only: waiting for a second pool connection can deadlock the pool. */
export async function runInTransaction<Result>(
  pool: Pool,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}
