import type { Pool } from 'pg';
import type { Logger } from 'winston';
import type { Clock } from './adapters/clock.ts';
import type { Mailer } from './adapters/mailer.ts';
import type { PushSender } from './adapters/pushSender.ts';
import type { ServerSettings } from './config/environment.ts';
import type { GeoProvider } from './geo/geoProvider.ts';
import type { LocationFixStore } from './live/locationFixStore.ts';
import type { MediaStorage } from './media/mediaStorage.ts';
import type { RealtimePublisher } from './sockets/realtimePublisher.ts';

/** What an entry point passes to `startServer`. */
export interface ServerDependencies {
  settings: ServerSettings;
  databasePool: Pool;
  logger: Logger;
  clock: Clock;
  mailer: Mailer;
  pushSender: PushSender;
  geoProvider: GeoProvider;
}

export interface ServiceContext extends ServerDependencies {
  mediaStorage: MediaStorage;
  locationFixStore: LocationFixStore;
  realtimePublisher: RealtimePublisher;
}
