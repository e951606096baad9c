import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import pg from 'pg';
import { expect, inject, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/backend/databaseAdmin.ts';
import { systemClock } from '../../src/adapters/clock.ts';
import { startTemporaryServer } from '../support/temporaryServer.ts';
import { createWalkWithMember, getPushes, notifyMember } from './notificationSetup.ts';

/** Kills a backend process in the middle of a delivery job, and returns the job's recipient. */
async function killServerDuringDelivery(databaseUrl) {
  const entryPath = join(import.meta.dirname, 'stalledServerEntry.ts');
  const childProcess = fork(entryPath, [databaseUrl], { execArgv: ['--import', 'tsx'] });
  await once(childProcess, 'message');

  const backend = { baseUrl: '', databasePool: new pg.Pool({ connectionString: databaseUrl }), clock: systemClock };
  const group = await createWalkWithMember(backend);
  await Promise.all([once(childProcess, 'message'), notifyMember(backend, group, 'confirmed')]);
  await backend.databasePool.end();

  childProcess.kill('SIGKILL');
  await once(childProcess, 'exit');
  return group.member;
}

it('finishes a delivery that a SIGKILL interrupted', { timeout: 180_000 }, async () => {
  const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
  const recipient = await killServerDuringDelivery(databaseUrl);

  const server = await startTemporaryServer(databaseUrl, {});
  onTestFinished(server.stop);

  await expect.poll(() => getPushes(server, recipient)).toMatchObject([{ kind: 'confirmed' }]);
});
