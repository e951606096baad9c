import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@sidelight/contracts';
import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  createLiveWalk,
  createParticipation,
  createPublishedWalk,
  createTestUser,
  getRelativeTime,
} from '../support/factories.ts';
import { createStraightRoute } from '../support/fakeGeoProvider.ts';
import { createFixInput, fetchFixes, postFix } from '../support/fixes.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { connectTestSocket } from '../support/testSocket.ts';

const server = setUpTestServer();
const getTimestamp = (offsetMs) => getRelativeTime(server, offsetMs).toISOString();

afterEach(() => vi.restoreAllMocks());

describe('recording a fix', () => {
  it('shows a member’s first fix to the others', async () => {
    const member = await createTestUser(server);
    const { host, walk } = await createLiveWalk(server, { members: [member] });
    const at = getTimestamp(-SECOND_MS);

    await postFix(server, walk, member, { at });

    expect(await fetchFixes(walk, host)).toEqual([
      { userId: member.id, lat: 57.7045, lng: 11.9652, accuracyM: 5, at, progressM: 0 },
    ]);
  });

  it('accepts a fix over the socket', async () => {
    const { host, walk } = await createLiveWalk(server);
    const socket = await connectTestSocket(server, host);

    const receipt = await socket.emitWithAck('loc:fix', { walkId: walk.id, ...createFixInput(server) });

    expect(receipt).toEqual({ isAccepted: true });
  });

  it('attributes a fix to the session, whatever userId it names', async () => {
    const { host, walk } = await createLiveWalk(server);

    await postFix(server, walk, host, { userId: randomUUID() });

    expect(await fetchFixes(walk, host)).toMatchObject([{ userId: host.id }]);
  });

  it('replaces the previous fix', async () => {
    const { host, walk } = await createLiveWalk(server);
    await postFix(server, walk, host, { at: getTimestamp(-10 * SECOND_MS) });

    await postFix(server, walk, host, { lng: 11.96 });

    expect(await fetchFixes(walk, host)).toMatchObject([{ lng: 11.96 }]);
  });

  it.each([-5, 20])(
    'ignores a fix dated 10 s before the previous one, which was dated %i s from now',
    async (offsetS) => {
      const { host, walk } = await createLiveWalk(server);
      await postFix(server, walk, host, { lng: 11.96, at: getTimestamp(offsetS * SECOND_MS) });

      const response = await postFix(server, walk, host, { lng: 11.95, at: getTimestamp((offsetS - 10) * SECOND_MS) });

      expect(response.body).toEqual({ isAccepted: false });
      expect(await fetchFixes(walk, host)).toMatchObject([{ lng: 11.96 }]);
    },
  );

  it('never reports a time in the future', async () => {
    const { host, walk } = await createLiveWalk(server);

    await postFix(server, walk, host, { at: getTimestamp(25 * SECOND_MS) });

    const [fix] = await fetchFixes(walk, host);
    expect(Date.parse(fix.at)).toBeLessThanOrEqual(server.clock.getCurrentTime().getTime());
  });

  it('accepts a member who was confirmed after the walk was cached', async () => {
    const { host, walk } = await createLiveWalk(server);
    await postFix(server, walk, host);
    const { user } = await createParticipation(server, walk, 'confirmed');

    expect((await postFix(server, walk, user)).body).toEqual({ isAccepted: true });
  });

  it('passes no coordinate to the database or the log', async () => {
    const { host, walk } = await createLiveWalk(server);
    const client = await server.databasePool.connect();
    const spies = [vi.spyOn(Object.getPrototypeOf(client), 'query'), vi.spyOn(server.context.logger, 'write')];
    client.release();

    await postFix(server, walk, host, { lat: 57.712345 }).expect(200);
    await postFix(server, walk, host, { lat: 57.712345, at: 'invalid' }).expect(400);
    await fetchFixes(walk, host);

    const recordedArguments = JSON.stringify(spies.map((spy) => spy.mock.calls));
    expect(recordedArguments).toContain(walk.id);
    expect(recordedArguments).not.toContain('57.712345');
  });
});

describe('invalid input', () => {
  it.each([
    ['lat', 90.1],
    ['lat', '57.7'],
    ['lng', -181],
    ['lng', null],
    ['accuracyM', -1],
    ['accuracyM', undefined],
    ['at', 'yesterday'],
    ['at', 1_800_000_000_000],
    ['at', '0000-01-01T00:00:00Z'],
    ['at', '9999-12-31T23:59:59Z'],
    ['at', '+275760-09-13T00:00:00Z'],
  ])('names the field when %s is %j', async (field, value) => {
    const { host, walk } = await createLiveWalk(server);

    const response = await postFix(server, walk, host, { [field]: value });

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it.each([-3 * MINUTE_MS, 2 * MINUTE_MS])('stores no fix dated %i ms from now', async (offsetMs) => {
    const { host, walk } = await createLiveWalk(server);

    await postFix(server, walk, host, { at: getTimestamp(offsetMs) }).expect(400);

    expect(await fetchFixes(walk, host)).toEqual([]);
  });

  it('rejects a request without a body', async () => {
    const { host, walk } = await createLiveWalk(server);

    expect((await host.post(`/walks/${walk.id}/fixes`)).status).toBe(400);
  });

  it.each([null, 'text', { walkId: 'invalid' }])('rejects the socket payload %j', async (payload) => {
    const socket = await connectTestSocket(server, await createTestUser(server));

    expect((await socket.emitWithAck('loc:fix', payload)).error.code).toBe('VALIDATION_FAILED');
  });
});

describe('access', () => {
  it.each(['requested', 'waitlisted', 'declined', 'withdrawn'])('refuses every call of a %s user', async (state) => {
    const { walk } = await createLiveWalk(server);
    const { user } = await createParticipation(server, walk, state);
    const path = `/walks/${walk.id}/fixes`;

    const responses = [await postFix(server, walk, user), await user.get(path), await user.delete(path)];

    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
  });

  it('reports an unknown walk as missing', async () => {
    const response = await postFix(server, { id: randomUUID() }, await createTestUser(server));

    expect(response.body.code).toBe('WALK_NOT_FOUND');
  });

  it.each([
    ['published', 31 * MINUTE_MS, 'SHARING_NOT_OPEN'],
    ['published', -2 * HOUR_MS, 'WALK_ENDED'],
    ['cancelled', 0, 'WALK_CANCELLED'],
    ['draft', 0, 'WALK_NOT_PUBLISHED'],
  ])('refuses a fix for a %s walk that starts in %i ms with %s', async (status, offsetMs, expectedCode) => {
    const { host, walk } = await createPublishedWalk(server, { status, startAt: getRelativeTime(server, offsetMs) });

    const response = await postFix(server, walk, host);

    expect([response.status, response.body.code]).toEqual([409, expectedCode]);
  });
});

describe('progress', () => {
  it('is null in the 30 minutes before the start', async () => {
    const { host, walk } = await createPublishedWalk(server, { startAt: getRelativeTime(server, 29 * MINUTE_MS) });

    await postFix(server, walk, host);

    expect(await fetchFixes(walk, host)).toMatchObject([{ progressM: null }]);
  });

  it('puts a late arrival beside the host on the return pass of an out-and-back route', async () => {
    const [start, turningPoint] = [
      [57.7045, 11.9652],
      [57.7045, 11.9552],
    ];
    const route = { ...createStraightRoute([start, turningPoint, start]), stops: [] };
    const lateArrival = await createTestUser(server);
    const { host, walk } = await createLiveWalk(server, { route, members: [lateArrival] });
    await postFix(server, walk, host, { lng: 11.9552, at: getTimestamp(-MINUTE_MS) });
    await postFix(server, walk, host, { lng: 11.9602 });

    await postFix(server, walk, lateArrival, { lng: 11.9602 });

    expect(await fetchFixes(walk, lateArrival)).toMatchObject([{ progressM: 891 }, { progressM: 891 }]);
  });
});
