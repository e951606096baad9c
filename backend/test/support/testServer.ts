import { afterAll, afterEach, beforeAll, inject } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/backend/databaseAdmin.ts';
import { startTemporaryServer, type TemporaryServer, type TemporaryServerOptions } from './temporaryServer.ts';
import { closeTestSockets } from './testSocket.ts';

/** Runs a server with its own database for the calling test file. The result is filled before the first test. */
export function setUpTestServer(options: TemporaryServerOptions = {}) {
  const server = {} as TemporaryServer;

  beforeAll(async () => {
    const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
    Object.assign(server, await startTemporaryServer(databaseUrl, options));
  });

  afterEach(() => {
    closeTestSockets();
    server.clock.resetTime();
  });

  afterAll(() => server.stop());

  return server;
}
