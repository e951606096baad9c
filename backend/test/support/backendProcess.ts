import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import pg from 'pg';
import { AdjustableClock } from '../../../dev/backend/adjustableClock.ts';
import type { RecordedPush } from '../../../dev/backend/recordingPushSender.ts';
import { findLatestSignInCode } from '../../../dev/backend/signInCodeLookup.ts';
import type { Email } from '../../src/adapters/mailer.ts';
import { createApiClient } from './apiClient.ts';
import type { TestBackend } from './factories.ts';
import type { TemporaryServerOptions } from './temporaryServer.ts';

// Resolved as a package path, because Jest has no `import.meta` and the other runners have no `__dirname`.
const ENTRY_PATH = createRequire(resolve('package.json')).resolve(
  '@sidelight/backend/test/support/backendProcessEntry.ts',
);

interface BackendProcessOptions extends TemporaryServerOptions {
  /** Seeds the demo accounts and walks; implies `hasMapData`. */
  hasDemoData?: boolean;
  nodeArguments?: string[];
  /** The database of a killed backend, to use instead of a new one. */
  databaseUrl?: string;
}

interface BackendLocations {
  baseUrl: string;
  databaseUrl: string;
  mediaDirectory: string;
}

export interface BackendProcess extends TestBackend, BackendLocations {
  childProcess: ReturnType<typeof fork>;
  /** Sets the server's clock and `clock` to the real time plus `offsetMs`. */
  setClockOffset: (offsetMs: number) => Promise<void>;
  fetchLatestCode: (address: string) => Promise<string | undefined>;
  fetchPushes: (userId: string) => Promise<RecordedPush[]>;
  stop: () => Promise<void>;
}

/** Runs the backend on a temporary database in a child process, for Jest, Playwright and the benchmarks. */
export async function startBackendProcess(options: BackendProcessOptions = {}): Promise<BackendProcess> {
  const childProcess = fork(ENTRY_PATH, [JSON.stringify(options)], {
    execArgv: ['--import', 'tsx', ...(options.nodeArguments ?? [])],
  });
  const exit = once(childProcess, 'exit');
  const locations = await new Promise<BackendLocations>((resolveLocations, reject) => {
    childProcess.once('message', resolveLocations);
    childProcess.once('exit', (exitCode) => reject(new Error(`The backend process exited with code ${exitCode}`)));
  });

  const databasePool = new pg.Pool({ connectionString: locations.databaseUrl, max: 4 });
  const client = createApiClient(locations);
  const clock = new AdjustableClock();

  return {
    ...locations,
    childProcess,
    databasePool,
    clock,
    async setClockOffset(offsetMs) {
      clock.resetTime();
      clock.advanceTime(offsetMs);
      await client.put('/dev/clock', { offsetMs }).expect(204);
    },
    async fetchLatestCode(address) {
      const emails = (await client.get('/dev/emails')).body as Email[];
      return findLatestSignInCode(emails, address)?.code;
    },
    async fetchPushes(userId) {
      const pushes = (await client.get('/dev/pushes')).body as RecordedPush[];
      return pushes.filter((push) => push.userId === userId);
    },
    async stop() {
      await databasePool.end();
      childProcess.disconnect();
      await exit;
    },
  };
}
