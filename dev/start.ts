import { homedir, networkInterfaces } from 'node:os';
import { join } from 'node:path';
import concurrently from 'concurrently';
import { createLogger } from '../backend/src/config/logger.ts';
import { migrateDatabase } from '../backend/src/database/migrate.ts';
import { createDatabasePool } from '../backend/src/database/pool.ts';
import { createGeoProvider } from '../backend/src/geo/createGeoProvider.ts';
import { insertSession } from '../backend/src/models/session.model.ts';
import { startServer } from '../backend/src/startServer.ts';
import { createDatabaseIfMissing, DATABASE_URL } from './backend/databaseAdmin.ts';
import { createDevelopmentAdapters } from './backend/developmentAdapters.ts';
import { createDevelopmentRoutes } from './backend/developmentRoutes.ts';
import { createDevelopmentSettings } from './backend/developmentSettings.ts';
import { getDemoWalkId } from './seed/demoIds.ts';
import { seedDemoData } from './seed/seedDemoData.ts';
import { startSimulatedWalkers } from './seed/simulatedWalkers.ts';

const ROOT_DIRECTORY = join(import.meta.dirname, '..');
// Outside the checkout, like the database whose rows refer to these files.
const MEDIA_DIRECTORY = process.env.MEDIA_DIRECTORY || join(homedir(), '.cache/sidelight/media');
const API_PORT = Number(process.env.PORT || 4000);
const PHONE_BUNDLER_PORT = Number(process.env.PHONE_BUNDLER_PORT || 8081);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT || 8082);
const LOOPBACK_API_URL = `http://127.0.0.1:${API_PORT}`;

/** Members of the live demo walk, its host first. */
const SIMULATED_WALKERS = ['jon', 'kenji', 'aiko', 'theo', 'lena'] as const;

/** The address at which a phone on the same network reaches this computer. */
function getLocalNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((interfaceAddresses) => interfaceAddresses ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1';
}

/** Resolves when the bundlers have stopped, which Ctrl+C causes. */
async function runBundlers(publicUrl: string): Promise<void> {
  const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };
  const commands = [
    {
      name: 'phone',
      command: `expo start --dev-client --port ${PHONE_BUNDLER_PORT}`,
      cwd: join(ROOT_DIRECTORY, 'mobile'),
      env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: publicUrl },
    },
    {
      name: 'preview',
      command: `expo start --web --localhost --port ${PREVIEW_PORT}`,
      cwd: join(ROOT_DIRECTORY, 'dev/preview'),
      env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: LOOPBACK_API_URL },
    },
  ];
  await concurrently(commands, { killOthersOn: 'failure', prefixColors: 'auto' }).result.catch(() => {
    throw new Error('A bundler stopped with an error; its output is above.');
  });
}

async function main(): Promise<void> {
  const logger = createLogger('warn');
  await createDatabaseIfMissing(DATABASE_URL);
  console.log('Preparing the database, the map data and the demo walks…');
  await migrateDatabase(DATABASE_URL, logger);
  const databasePool = createDatabasePool(DATABASE_URL, logger);
  const geoProvider = await createGeoProvider(databasePool, logger);

  const adapters = createDevelopmentAdapters(console.log);
  const publicUrl = process.env.PUBLIC_URL || `http://${getLocalNetworkAddress()}:${API_PORT}`;
  const settings = {
    ...createDevelopmentSettings(MEDIA_DIRECTORY),
    port: API_PORT,
    host: '0.0.0.0',
    publicUrl,
  };
  const server = await startServer(
    { ...adapters, settings, databasePool, logger, geoProvider },
    createDevelopmentRoutes(adapters),
  );
  const userIds = await seedDemoData(server.context);
  const stopSimulatedWalkers = startSimulatedWalkers({
    baseUrl: LOOPBACK_API_URL,
    walkId: getDemoWalkId('live'),
    tokens: await Promise.all(
      SIMULATED_WALKERS.map((accountKey) => insertSession(databasePool, userIds[accountKey], new Date())),
    ),
  });

  console.log(`\n  Preview  http://localhost:${PREVIEW_PORT}\n  API      ${publicUrl}\n`);
  console.log('  Sign in as maya@example.com, or with any address. The code appears here and in the preview.\n');
  await runBundlers(publicUrl);

  stopSimulatedWalkers();
  await server.stop();
  await databasePool.end();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
