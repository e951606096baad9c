import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/backend/databaseAdmin.ts';
import { findLatestSignInCode } from '../../../dev/backend/signInCodeLookup.ts';
import { systemClock } from '../../src/adapters/clock.ts';
import { createApiClient } from '../support/apiClient.ts';
import {
  createLiveWalk,
  createParticipation,
  createPublishedWalk,
  createTestUser,
  TEST_WAYPOINTS,
} from '../support/factories.ts';
import { postPhoto } from '../support/photoFactories.ts';
import { buildBackend, createProductionEnvironment, startProductionProcess } from '../support/productionProcess.ts';
import { startSmtpServer } from '../support/smtpServer.ts';

let environment;
let smtpServer;
let server;

beforeAll(async () => {
  buildBackend();
  smtpServer = await startSmtpServer();
  const databaseUrl = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'sidelight-media-'));
  environment = createProductionEnvironment({ databaseUrl, smtpPort: smtpServer.port, mediaDirectory });
  server = {
    ...(await startProductionProcess(environment)),
    clock: systemClock,
    databasePool: new pg.Pool({ connectionString: databaseUrl }),
  };
});

afterAll(async () => {
  server.childProcess.kill();
  await Promise.all([server.exitCode, server.databasePool.end(), smtpServer.stop()]);
  await dropDatabase(environment.DATABASE_URL);
  await rm(environment.MEDIA_DIRECTORY, { recursive: true });
});

const findEmails = (address) => smtpServer.emails.filter(({ to }) => to === address);

async function requestCode() {
  const email = `${randomUUID()}@example.com`;
  await createApiClient(server).post('/auth/code', { email }).expect(200);
  return { email, code: findLatestSignInCode(smtpServer.emails, email).code };
}

it('refuses to start without a required variable', async () => {
  const startup = startProductionProcess({ ...environment, AUTH_SECRET: '' });

  await expect(startup).rejects.toThrow(/code 1: .*AUTH_SECRET is required/);
});

it.each(['text', 'html'])('sends the sign-in code in the %s part of a branded email', async (partName) => {
  const { email, code } = await requestCode();

  const content = findEmails(email)[0][partName];

  expect(content).toContain(code);
  expect(content).toContain('Sidelight');
});

it('emails a decision to a user who has no push device', async () => {
  const { host, walk } = await createPublishedWalk(server, { title: '<b>Harbour</b> light' });
  const participation = await createParticipation(server, walk, 'requested');

  await host.patch(`/participations/${participation.id}`, { state: 'confirmed' });

  await expect.poll(() => findEmails(participation.user.email)[0]?.html).toContain('&lt;b&gt;Harbour&lt;/b&gt; light');
});

it('snaps a route to the map data that it imported on first start', async () => {
  const user = await createTestUser(server);

  const response = await user.post('/geo/routes', { waypoints: TEST_WAYPOINTS });

  expect(response.body.legs).toMatchObject([{ isSnapped: true }, { isSnapped: true }]);
});

it('processes an upload in its bundled worker', async () => {
  const { host, walk } = await createLiveWalk(server);

  const response = await postPhoto(host, walk);

  expect(response.status).toBe(201);
});

it('has no development routes', async () => {
  const user = await createTestUser(server);

  const response = await user.get('/dev/emails');

  expect(response.status).toBe(404);
});

it('logs no secret or coordinate', async () => {
  const { email, code } = await requestCode();
  const { token } = (await createApiClient(server).post('/auth/verify', { email, code })).body;
  const { host, walk } = await createLiveWalk(server);

  await host.post(`/walks/${walk.id}/fixes`, { lat: 57.70123, lng: 11.96123, accuracyM: 5, at: new Date() });
  await host.get('/geo/address?lat=57.70123&lng=11.96123');

  const sensitiveValues = [email, code, token, environment.AUTH_SECRET, '57.70123'];
  expect(sensitiveValues.filter((value) => server.logLines.join('\n').includes(value))).toEqual([]);
});

it('finishes a request in progress before it exits on SIGTERM', async () => {
  const stoppingServer = await startProductionProcess(environment);
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const pendingRequest = request(`${stoppingServer.baseUrl}/auth/code`, { method: 'POST', headers, agent: false });
  await once(pendingRequest, 'continue');

  stoppingServer.childProcess.kill('SIGTERM');
  await expect.poll(() => stoppingServer.logLines.join()).toContain('Server stopping');
  const [response] = await once(pendingRequest.end(JSON.stringify({ email: 'late@example.com' })), 'response');

  expect(response.statusCode).toBe(200);
  expect(await stoppingServer.exitCode).toBe(0);
});
