import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/sidelight_dev';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.toString();
}

async function runAdminQuery(databaseUrl: string, sql: string, values?: unknown[]): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). ` +
        'Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/sidelight_dev',
    );
  }
  return client.query(sql, values).finally(() => client.end());
}

export async function createDatabaseIfMissing(databaseUrl: string, templateName: string = 'template0'): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminQuery(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (rowCount) return;
  // The C locale is the only one that every cluster accepts together with UTF8.
  await runAdminQuery(
    databaseUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8' LOCALE 'C'`,
  );
}

/** Creates a database on the server of `DATABASE_URL`, empty or as a copy of `templateUrl`, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseUrl = replaceDatabaseName(DATABASE_URL, `sidelight_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(databaseUrl, templateUrl && getDatabaseName(templateUrl));
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminQuery(databaseUrl, `DROP DATABASE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`);
}
