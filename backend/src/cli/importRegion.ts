import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { createLogger } from '../config/logger.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { createDatabasePool, runInTransaction } from '../database/pool.ts';
import { importBundledData } from '../geo/import/importBundledData.ts';
import { readRegion } from '../geo/import/readRegion.ts';
import { storeRegion } from '../geo/import/storeRegion.ts';

function parseArguments(): { filePath: string; regionName: string } {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: { name: { type: 'string' } } });
  if (positionals.length !== 1) throw new Error('Usage: npm run geo:import -- FILE [--name REGION]');

  // npm runs scripts in the package's directory and passes the caller's directory as INIT_CWD.
  const filePath = resolve(process.env.INIT_CWD ?? '', positionals[0]);
  const regionName = values.name?.trim() || basename(filePath).replace(/(\.osm)?\.pbf$/i, '');
  return { filePath, regionName: regionName.toLowerCase() };
}

async function main(): Promise<void> {
  const { filePath, regionName } = parseArguments();
  const databaseUrl = process.env.DATABASE_URL?.trim();
  if (!databaseUrl) throw new Error('DATABASE_URL is required.');

  const logger = createLogger('warn');
  const databasePool = createDatabasePool(databaseUrl, logger);
  try {
    await databasePool.query('SELECT 1').catch(({ message, code }: NodeJS.ErrnoException) => {
      throw new Error(`Cannot connect to the database of DATABASE_URL (${message || code}).`);
    });
    const region = await readRegion(filePath, console.log);
    await migrateDatabase(databaseUrl, logger);
    await importBundledData(databasePool, console.log);
    await runInTransaction(databasePool, (client) => storeRegion(client, regionName, region, console.log));
    console.log(`Imported region "${regionName}"`);
  } finally {
    await databasePool.end();
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
