import { createLogger } from '../config/logger.ts';
import { createDatabasePool, runInTransaction } from '../database/pool.ts';
import { MODERATION_USAGE, parseModerationCommand } from '../moderation/moderationCommand.ts';

async function main(commandArguments: string[]): Promise<string> {
  if (commandArguments.includes('--help')) return MODERATION_USAGE;
  const runCommand = parseModerationCommand(commandArguments.map((argument) => argument.trim()));
  const databaseUrl = process.env.DATABASE_URL?.trim();
  if (!databaseUrl) throw new Error('DATABASE_URL is required.');

  const databasePool = createDatabasePool(databaseUrl, createLogger('warn'));
  return runInTransaction(databasePool, (client) => runCommand(client, new Date())).finally(() => databasePool.end());
}

// A refused connection to a host with several addresses has a code and an empty message.
main(process.argv.slice(2)).then(console.log, ({ message, code }: NodeJS.ErrnoException) => {
  console.error(message || `Cannot connect to the database of DATABASE_URL (${code}).`);
  process.exitCode = 1;
});
