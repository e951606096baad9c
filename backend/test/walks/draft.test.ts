import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { deleteWalkRow } from '../../src/models/walk.model.ts';
import { countBlockedQueries } from '../support/databaseLocks.ts';
import { createPublishedWalk, createTestUser, TEST_MEETING_POINT, TEST_WAYPOINTS } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { connectTestSocket } from '../support/testSocket.ts';
import { createDraft } from '../support/walkInput.ts';

const server = setUpTestServer();

describe('POST /walks', () => {
  it('creates a draft from a title alone', async () => {
    const host = await createTestUser(server);

    const response = await host.post('/walks', { title: '  First   blossoms ' });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      status: 'draft',
      title: 'First blossoms',
      hostId: host.id,
      capacity: 12,
      startAt: null,
      meetingPoint: null,
      route: null,
      light: null,
    });
  });

  it('gives the host one confirmed spot', async () => {
    const { walk } = await createDraft(server);

    expect(walk).toMatchObject({ confirmedCount: 1, participation: { state: 'confirmed', checkedIn: false } });
  });

  it('computes the route instead of trusting the client’s geometry', async () => {
    const route = { waypoints: TEST_WAYPOINTS, geometry: [[0, 0]], distanceM: 1 };

    const { walk } = await createDraft(server, { route });

    expect(walk.route).toMatchObject({ geometry: TEST_WAYPOINTS, distanceM: 1123, stops: [] });
  });

  it('ignores a status in the body', async () => {
    const { walk } = await createDraft(server, { status: 'published' });

    expect(walk.status).toBe('draft');
  });

  it('accepts a draft that ends before it starts', async () => {
    const { walk } = await createDraft(server, { startAt: '2040-05-01T12:00Z', endAt: '2040-05-01T10:00Z' });

    expect(walk).toMatchObject({ endAt: '2040-05-01T10:00:00.000Z', light: null, lightKind: null });
  });

  it('counts the title in code points', async () => {
    const { walk } = await createDraft(server, { title: '📷'.repeat(80) });

    expect(walk.title).toBe('📷'.repeat(80));
  });

  it('updates the first draft when a clientId is repeated', async () => {
    const clientId = randomUUID();
    const { host, walk } = await createDraft(server, { clientId });

    const response = await host.post('/walks', { clientId, title: 'Second attempt' });

    expect(response.body).toMatchObject({ id: walk.id, title: 'Second attempt' });
  });

  it('creates one draft for parallel requests with one clientId', async () => {
    const host = await createTestUser(server);
    const body = { clientId: randomUUID(), title: 'Harbour light' };

    await Promise.all(Array.from({ length: 5 }, () => host.post('/walks', body).expect(201)));

    expect((await host.get('/me/hosted-walks')).body.items).toHaveLength(1);
  });

  it('scopes a clientId to its host', async () => {
    const clientId = randomUUID();
    const first = await createDraft(server, { clientId });

    const second = await createDraft(server, { clientId });

    expect(second.walk.id).not.toBe(first.walk.id);
  });

  it('joins the host’s open socket to the walk', async () => {
    const host = await createTestUser(server);
    const socket = await connectTestSocket(server, host);
    const { walk } = await createDraft(server, { host });

    server.context.realtimePublisher.toWalk(walk.id).emit('album:changed', { walkId: walk.id });

    await expect.poll(() => socket.getEvents('album:changed')).toEqual([{ walkId: walk.id }]);
  });

  it.each([
    ['title', { title: undefined }],
    ['title', { title: '   ' }],
    ['title', { title: 'a'.repeat(81) }],
    ['title', { title: 'a\0b' }],
    ['title', { title: '\uD800' }],
    ['description', { description: 'a'.repeat(2001) }],
    ['capacity', { capacity: 1 }],
    ['capacity', { capacity: 101 }],
    ['capacity', { capacity: 2.5 }],
    ['capacity', { capacity: '12' }],
    ['startAt', { startAt: 'tomorrow' }],
    ['startAt', { startAt: '2040-05-01' }],
    ['startAt', { startAt: '2041-02-29T10:00' }],
    ['startAt', { startAt: '0000-01-01T00:00:00Z' }],
    ['startAt', { startAt: 1_900_000_000_000 }],
    ['endAt', { endAt: '+275760-09-13T00:00:00Z' }],
    ['endAt', { endAt: '2040-05-01T10:00+25:00' }],
    ['timeZone', { timeZone: 'Mars/Olympus' }],
    ['clientId', { clientId: 'one' }],
    ['meetingPoint', { meetingPoint: 'Domkyrkan' }],
    ['meetingPoint.lat', { meetingPoint: { ...TEST_MEETING_POINT, lat: 91 } }],
    ['meetingPoint.address', { meetingPoint: { lat: 57, lng: 11 } }],
    ['route.waypoints', { route: { waypoints: Array(51).fill([57, 11]) } }],
    ['route.stops', { route: { waypoints: TEST_WAYPOINTS, stops: [{ waypointIndex: 3, name: 'Pier' }] } }],
  ])('rejects an invalid %s (case %#)', async (field, overrides) => {
    const host = await createTestUser(server);

    const response = await host.post('/walks', { title: 'Harbour light', ...overrides });

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it('leaves no draft after a rejected creation', async () => {
    const host = await createTestUser(server);

    await host.post('/walks', { title: 'Harbour light', timeZone: 'Mars/Olympus' }).expect(400);

    expect((await host.get('/me/hosted-walks')).body.items).toEqual([]);
  });

  it('rejects a request without a body', async () => {
    const host = await createTestUser(server);

    const response = await host.post('/walks');

    expect(response.body.fieldErrors).toEqual({ body: 'Send the walk as a JSON object.' });
  });
});

describe('PATCH /walks/:walkId on a draft', () => {
  it('keeps the fields that the body omits', async () => {
    const { host, walk } = await createDraft(server);

    const response = await host.patch(`/walks/${walk.id}`, { title: 'Renamed' });

    expect(response.body).toEqual({ ...walk, title: 'Renamed', updatedAt: expect.any(String) });
  });

  it.each(['startAt', 'endAt', 'meetingPoint', 'route'])('clears %s when it is null', async (field) => {
    const { host, walk } = await createDraft(server);

    const response = await host.patch(`/walks/${walk.id}`, { [field]: null });

    expect(response.body[field]).toBeNull();
  });
});

describe('DELETE /walks/:walkId', () => {
  it('deletes a draft', async () => {
    const { host, walk } = await createDraft(server);

    await host.delete(`/walks/${walk.id}`).expect(204);

    expect((await host.get(`/walks/${walk.id}`)).status).toBe(404);
  });

  it('makes a read that is in progress return 404', async ({ onTestFinished }) => {
    const { host, walk } = await createDraft(server);
    const client = await server.databasePool.connect();
    onTestFinished(() => client.release());
    // The access check does not read this table, so the request waits between that check and the summary query.
    await client.query('BEGIN; LOCK invitations');
    const responsePromise = Promise.resolve(host.get(`/walks/${walk.id}`));
    await expect.poll(() => countBlockedQueries(server)).toBe(1);

    await deleteWalkRow(client, walk.id);
    await client.query('COMMIT');

    expect((await responsePromise).status).toBe(404);
  });

  it.each(['published', 'cancelled'])('rejects a %s walk', async (status) => {
    const { host, walk } = await createPublishedWalk(server, { status });

    const response = await host.delete(`/walks/${walk.id}`);

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('WALK_NOT_A_DRAFT');
  });
});
