import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'winston';
import { createJobLogger } from '../jobs/jobLogger.ts';
import { MIGRATIONS_DIRECTORY } from '../paths.ts';

export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
  await runMigrations({ connectionString: databaseUrl, logger: createJobLogger(logger) });
}
