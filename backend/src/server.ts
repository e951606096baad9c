import { createPushSender } from './adapters/pushSender.ts';
import { systemClock } from './adapters/clock.ts';
import { createSmtpMailer } from './adapters/mailer.ts';
import { parseEnvironment } from './config/environment.ts';
import { createLogger, describeError } from './config/logger.ts';
import { createDatabasePool } from './database/pool.ts';
import { migrateDatabase } from './database/migrate.ts';
import { createGeoProvider } from './geo/createGeoProvider.ts';
import { startServer } from './startServer.ts';

const logger = createLogger('info');

async function main(): Promise<void> {
  const config = parseEnvironment(process.env);
  const databasePool = createDatabasePool(config.databaseUrl, logger);
  await migrateDatabase(config.databaseUrl, logger);

  const mailer = createSmtpMailer(config.smtpUrl, config.mailFrom);
  const server = await startServer({
    settings: config.settings,
    databasePool,
    logger,
    clock: systemClock,
    mailer,
    pushSender: createPushSender({ config, databasePool, mailer, logger }),
    geoProvider: await createGeoProvider(databasePool, logger),
  });
  logger.info('Server started', { port: server.port });

  const signal = await new Promise<NodeJS.Signals>((resolve) =>
    process.once('SIGTERM', resolve).once('SIGINT', resolve),
  );
  logger.info('Server stopping', { signal });
  await server.stop();
  await databasePool.end();
}

main().catch((error: unknown) => {
  logger.error('Server failed', describeError(error));
  process.exit(1);
});
