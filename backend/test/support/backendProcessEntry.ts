// The child process of `startBackendProcess`. It stops when its IPC channel closes, including when the parent dies.
import { once } from 'node:events';
import { createTemporaryDatabase } from '../../../dev/backend/databaseAdmin.ts';
import { seedDemoData } from '../../../dev/seed/seedDemoData.ts';
import { createLogger } from '../../src/config/logger.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';
import { startTemporaryServer } from './temporaryServer.ts';

const options = JSON.parse(process.argv[2]);
const disconnection = once(process, 'disconnect');

const databaseUrl = options.databaseUrl ?? (await createTemporaryDatabase());
await migrateDatabase(databaseUrl, createLogger('error'));
const server = await startTemporaryServer(databaseUrl, {
  ...options,
  hasMapData: options.hasMapData || options.hasDemoData,
});
try {
  if (options.hasDemoData) await seedDemoData(server.context);
  process.send({ baseUrl: server.baseUrl, databaseUrl, mediaDirectory: server.mediaDirectory });
  await disconnection;
} finally {
  await server.stop();
}
