import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Router } from 'express';
import { createApp } from './app.ts';
import type { ServerDependencies, ServiceContext } from './context.ts';
import { subscribeToInterruptedQueries } from './database/pool.ts';
import { createHttpServer } from './httpServer.ts';
import { startJobRunner } from './jobs/jobRunner.ts';
import { LocationFixStore } from './live/locationFixStore.ts';
import { startLocationBroadcast } from './live/locationBroadcast.ts';
import { createMediaStorage } from './media/mediaStorage.ts';
import { resetRealtimeAccess } from './services/realtimeAccess.service.ts';
import { createRealtimePublisher } from './sockets/realtimePublisher.ts';
import { createSocketServer, registerSocketHandlers } from './sockets/socketServer.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface RunningServer {
  context: ServiceContext;
  port: number;
  /** Finishes requests and jobs in progress. The caller still owns `databasePool`. */
  stop: () => Promise<void>;
}

/** Starts HTTP, sockets and jobs on a migrated database. `leadingRouter` is mounted before the API. */
export async function startServer(dependencies: ServerDependencies, leadingRouter?: Router): Promise<RunningServer> {
  const { settings } = dependencies;
  const socketServer = createSocketServer();
  const context: ServiceContext = {
    ...dependencies,
    mediaStorage: await createMediaStorage(settings.mediaDirectory),
    locationFixStore: new LocationFixStore(),
    realtimePublisher: createRealtimePublisher(socketServer),
  };

  // The interrupted statement may have committed, in which case its service never announced the change.
  subscribeToInterruptedQueries(context.databasePool, () => resetRealtimeAccess(context));

  const { httpServer, closeHttpServer } = createHttpServer(createApp(context, leadingRouter));
  registerSocketHandlers(context, socketServer);
  socketServer.attach(httpServer);
  await once(httpServer.listen(settings.port, settings.host), 'listening');
  const stopJobRunner = await startJobRunner(context);
  const stopLocationBroadcast = startLocationBroadcast(context);

  async function stopServer(): Promise<void> {
    stopLocationBroadcast();
    await Promise.all([socketServer.close(), closeHttpServer(SHUTDOWN_TIMEOUT_MS)]);
    await stopJobRunner();
    await context.mediaStorage.close();
  }

  return { context, port: (httpServer.address() as AddressInfo).port, stop: stopServer };
}
