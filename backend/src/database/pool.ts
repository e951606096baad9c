import { SECOND_MS } from '@sidelight/contracts';
import pg, { type Pool, type PoolClient } from 'pg';
import type { Logger } from 'winston';
import { describeError } from '../config/logger.ts';

/** The SQLSTATE classes with which PostgreSQL ends a connection: connection exception and operator intervention. */
const CONNECTION_ERROR_CODE_PATTERN = /^(08|57P)/;

/** The pool, or the client of a transaction. */
export type Database = Pool | PoolClient;

/** The connection was lost during `COMMIT`, so the transaction may or may not have committed. */
export class UnknownCommitError extends Error {}

export function createDatabasePool(databaseUrl: string, logger: Logger): Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 12,
    connectionTimeoutMillis: 10 * SECOND_MS,
    // Without TCP keep-alive, a query waits indefinitely for a database host that has disappeared.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND_MS,
  });
  const logConnectionError = (error: Error): void => {
    logger.warn('Database connection lost', describeError(error));
  };
  // An `error` event without a listener ends the process. The pool emits it for idle clients only.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** Calls `listener` whenever a connection of `pool` is lost during a query or a transaction. */
export function subscribeToInterruptedQueries(pool: Pool, listener: () => void): void {
  pool.on('release', (error: unknown) => {
    if (isConnectionError(error)) listener();
  });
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
    await commitTransaction(client);
    client.release();
    return result;
  } catch (error) {
    // Releasing a client with an error removes it from the pool.
    await client.query('ROLLBACK').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}

async function commitTransaction(client: PoolClient): Promise<void> {
  try {
    await client.query('COMMIT');
  } catch (error) {
    if (!isConnectionError(error)) throw error;
    throw new UnknownCommitError(`The connection was lost during COMMIT: ${error.message}`, { cause: error });
  }
}

/** `error` must come from the driver, whose own errors are socket failures and have no SQLSTATE. */
function isConnectionError(error: unknown): error is Error {
  if (error instanceof pg.DatabaseError) return CONNECTION_ERROR_CODE_PATTERN.test(error.code ?? '');
  return error instanceof Error;
}
