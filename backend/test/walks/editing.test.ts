import { HOUR_MS } from '@sidelight/contracts';
import { describe, expect, it } from 'vitest';
import {
  createEndedWalk,
  createLiveWalk,
  createParticipation,
  createPublishedWalk,
  createTestUser,
  getRelativeTime,
  TEST_MEETING_POINT,
  TEST_WAYPOINTS,
} from '../support/factories.ts';
import { createStraightRoute } from '../support/fakeGeoProvider.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { connectTestSocket } from '../support/testSocket.ts';

const server = setUpTestServer();

const ROUTE_UPDATE = { route: { waypoints: TEST_WAYPOINTS.slice(0, 2) } };
const MEETING_POINT_UPDATE = { meetingPoint: { ...TEST_MEETING_POINT, note: 'By the fountain' } };
const TIME_UPDATE = { startAt: '2090-05-01T10:00:00.000Z', endAt: '2090-05-01T12:00:00.000Z' };
const DETAIL_UPDATES = [
  { title: 'Renamed' },
  { description: 'Bring a tripod.' },
  { capacity: 20 },
  MEETING_POINT_UPDATE,
];

async function getNotifiedChanges(user) {
  const { rows } = await server.databasePool.query(
    `SELECT changed_fields FROM notifications WHERE user_id = $1 AND kind = 'walk_changed'`,
    [user.id],
  );
  return rows.map((row) => row.changed_fields);
}

describe('what may change after publishing', () => {
  it.each([...DETAIL_UPDATES, ROUTE_UPDATE])('applies %j to a live walk', async (update) => {
    const { host, walk } = await createLiveWalk(server);

    expect((await host.patch(`/walks/${walk.id}`, update)).body).toMatchObject(update);
  });

  it('changes the route of an ended walk', async () => {
    const { host, walk } = await createEndedWalk(server);

    expect((await host.patch(`/walks/${walk.id}`, ROUTE_UPDATE)).body).toMatchObject(ROUTE_UPDATE);
  });

  it.each([...DETAIL_UPDATES, TIME_UPDATE])('rejects %j for an ended walk', async (update) => {
    const { host, walk } = await createEndedWalk(server);

    expect((await host.patch(`/walks/${walk.id}`, update)).body.code).toBe('WALK_ENDED');
  });

  it.each([{ title: 'Renamed' }, ROUTE_UPDATE])('rejects %j for a cancelled walk', async (update) => {
    const { host, walk } = await createPublishedWalk(server, { status: 'cancelled' });

    expect((await host.patch(`/walks/${walk.id}`, update)).body.code).toBe('WALK_CANCELLED');
  });

  it('changes the time while only the host is confirmed', async () => {
    const { host, walk } = await createPublishedWalk(server);

    expect((await host.patch(`/walks/${walk.id}`, TIME_UPDATE)).body).toMatchObject(TIME_UPDATE);
  });

  it('locks the time once someone else is confirmed', async () => {
    const { host, walk } = await createPublishedWalk(server, { members: [await createTestUser(server)] });

    const response = await host.patch(`/walks/${walk.id}`, TIME_UPDATE);

    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({ code: 'TIME_LOCKED', fieldErrors: { startAt: expect.any(String) } });
  });

  it('locks the end time of a live walk', async () => {
    const { host, walk } = await createLiveWalk(server);

    const response = await host.patch(`/walks/${walk.id}`, { endAt: getRelativeTime(server, 3 * HOUR_MS) });

    expect(response.body.code).toBe('TIME_LOCKED');
  });

  it('accepts a locked time that is sent unchanged', async () => {
    const { host, walk } = await createLiveWalk(server);

    const response = await host.patch(`/walks/${walk.id}`, {
      title: 'Renamed',
      startAt: walk.startAt,
      endAt: walk.endAt,
    });

    expect(response.body.title).toBe('Renamed');
  });

  it('applies no part of a rejected update', async () => {
    const { host, walk } = await createLiveWalk(server);

    await host.patch(`/walks/${walk.id}`, { title: 'Renamed', ...TIME_UPDATE }).expect(409);

    expect((await host.get(`/walks/${walk.id}`)).body.title).toBe('Harbour light');
  });

  it('rejects a start that moves into the past', async () => {
    const { host, walk } = await createPublishedWalk(server);

    const response = await host.patch(`/walks/${walk.id}`, { startAt: '2020-05-01T10:00', endAt: '2020-05-01T12:00' });

    expect(response.body.fieldErrors).toEqual({ startAt: 'The start time must be in the future.' });
  });

  it.each(['startAt', 'endAt', 'meetingPoint', 'route'])('rejects the removal of %s', async (field) => {
    const { host, walk } = await createPublishedWalk(server);

    const response = await host.patch(`/walks/${walk.id}`, { [field]: null });

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it.each([
    [3, 200],
    [2, 409],
  ])('answers capacity %i for 3 members with status %i', async (capacity, expectedStatus) => {
    const members = [await createTestUser(server), await createTestUser(server)];
    const { host, walk } = await createPublishedWalk(server, { members });

    expect((await host.patch(`/walks/${walk.id}`, { capacity })).status).toBe(expectedStatus);
  });

  it('accepts only one of an approval and a parallel capacity reduction', async () => {
    const { host, walk } = await createPublishedWalk(server, { capacity: 3, members: [await createTestUser(server)] });
    const participation = await createParticipation(server, walk, 'requested');

    const responses = await Promise.all([
      host.patch(`/walks/${walk.id}`, { capacity: 2 }),
      host.patch(`/participations/${participation.id}`, { state: 'confirmed' }),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });
});

describe('notifications of a change', () => {
  it.each([
    ['confirmed', 'the route', [['route']], ROUTE_UPDATE],
    ['confirmed', 'the stops', [['route']], { route: { waypoints: TEST_WAYPOINTS, stops: [] } }],
    ['confirmed', 'the meeting point', [['meetingPoint']], MEETING_POINT_UPDATE],
    ['confirmed', 'both', [['meetingPoint', 'route']], { ...ROUTE_UPDATE, ...MEETING_POINT_UPDATE }],
    ['confirmed', 'the title', [], { title: 'Renamed' }],
    ['requested', 'the route', [], ROUTE_UPDATE],
    ['requested', 'the time', [['time']], TIME_UPDATE],
    ['waitlisted', 'the time with the route', [['time']], { ...TIME_UPDATE, ...ROUTE_UPDATE }],
    ['declined', 'the time', [], TIME_UPDATE],
  ])('a %s user, after a change of %s, gets %j', async (state, _name, expectedChanges, update) => {
    const { host, walk } = await createPublishedWalk(server);
    const { user } = await createParticipation(server, walk, state);

    await host.patch(`/walks/${walk.id}`, update).expect(200);

    expect(await getNotifiedChanges(user)).toEqual(expectedChanges);
  });

  it('notifies nobody when the fetched walk is sent back unchanged', async () => {
    const member = await createTestUser(server);
    // Computing this route again would give another `distanceM`, as it can after a map import.
    const route = { ...createStraightRoute(TEST_WAYPOINTS), distanceM: 1500, stops: [] };
    const { host, walk } = await createPublishedWalk(server, { route, members: [member] });
    const { body: fetchedWalk } = await host.get(`/walks/${walk.id}`);

    await host.patch(`/walks/${walk.id}`, fetchedWalk).expect(200);

    expect(await getNotifiedChanges(member)).toEqual([]);
  });

  it('notifies once for parallel copies of one update', async () => {
    const member = await createTestUser(server);
    const { host, walk } = await createPublishedWalk(server, { members: [member] });

    await Promise.all(Array.from({ length: 5 }, () => host.patch(`/walks/${walk.id}`, ROUTE_UPDATE)));

    expect(await getNotifiedChanges(member)).toEqual([['route']]);
  });

  it('notifies nobody after the walk has ended', async () => {
    const member = await createTestUser(server);
    const { host, walk } = await createEndedWalk(server, { members: [member] });

    await host.patch(`/walks/${walk.id}`, ROUTE_UPDATE).expect(200);

    expect(await getNotifiedChanges(member)).toEqual([]);
  });

  it('announces the change on open sockets', async () => {
    const member = await createTestUser(server);
    const { host, walk } = await createLiveWalk(server, { members: [member] });
    const socket = await connectTestSocket(server, member);

    await host.patch(`/walks/${walk.id}`, ROUTE_UPDATE);

    await expect.poll(() => socket.getEvents('walk:changed')).toEqual([{ walkId: walk.id }]);
  });
});
