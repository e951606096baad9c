import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import type { Pool } from 'pg';
import { dropDatabase } from '../../../dev/backend/databaseAdmin.ts';
import { createDevelopmentAdapters, type DevelopmentAdapters } from '../../../dev/backend/developmentAdapters.ts';
import { createDevelopmentRoutes } from '../../../dev/backend/developmentRoutes.ts';
import { createDevelopmentSettings } from '../../../dev/backend/developmentSettings.ts';
import type { ServerSettings } from '../../src/config/environment.ts';
import { createLogger } from '../../src/config/logger.ts';
import type { ServiceContext } from '../../src/context.ts';
import { createDatabasePool } from '../../src/database/pool.ts';
import { createGeoProvider } from '../../src/geo/createGeoProvider.ts';
import { startServer } from '../../src/startServer.ts';
import { FakeGeoProvider } from './fakeGeoProvider.ts';

export interface TemporaryServerOptions {
  settings?: Partial<ServerSettings>;
  /** Imports the bundled map data instead of using `FakeGeoProvider`. */
  hasMapData?: boolean;
  /** An export of the preview, served at `/`. */
  previewDirectory?: string;
}

export interface TemporaryServer extends DevelopmentAdapters {
  baseUrl: string;
  databaseUrl: string;
  databasePool: Pool;
  mediaDirectory: string;
  context: ServiceContext;
  /** Also deletes the database and the media directory. */
  stop: () => Promise<void>;
}

export async function startTemporaryServer(
  databaseUrl: string,
  options: TemporaryServerOptions,
): Promise<TemporaryServer> {
  const logger = createLogger('error');
  const adapters = createDevelopmentAdapters((line) => logger.debug(line));
  const databasePool = createDatabasePool(databaseUrl, logger);
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'sidelight-media-'));
  const settings = { ...createDevelopmentSettings(mediaDirectory), ...options.settings };
  const geoProvider = options.hasMapData ? await createGeoProvider(databasePool, logger) : new FakeGeoProvider();

  const router = createDevelopmentRoutes(adapters);
  if (options.previewDirectory) router.use(express.static(options.previewDirectory));
  const server = await startServer({ ...adapters, settings, databasePool, logger, geoProvider }, router);

  async function stopServer(): Promise<void> {
    await server.stop();
    await databasePool.end();
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true });
  }

  const baseUrl = `http://127.0.0.1:${server.port}`;
  return { ...adapters, baseUrl, databaseUrl, databasePool, mediaDirectory, context: server.context, stop: stopServer };
}
