import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@sidelight/contracts';
import { describe, expect, it } from 'vitest';
import {
  createConnectedUsers,
  createNamedUser,
  createSharedWalk,
  fetchAllConnections,
  fetchConnectionNames,
  insertMembers,
  markAccountDeleted,
} from '../support/connectionFactories.ts';
import { encodeCursor } from '../support/cursors.ts';
import {
  createEndedWalk,
  createLiveWalk,
  createParticipation,
  createPublishedWalk,
  createTestUser,
} from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

describe('derivation', () => {
  it('lists a person with their count and last shared walk', async () => {
    const { maya, noor, walk } = await createConnectedUsers(server);
    await createSharedWalk(server, [noor, maya], { title: 'Older walk', ageDays: 9 });

    expect(await fetchAllConnections(maya)).toEqual([
      {
        user: { id: noor.id, displayName: 'Noor Haddad', avatarUrl: null, isDeleted: false },
        sharedWalkCount: 2,
        lastWalk: { id: walk.id, title: 'Harbour light', startAt: walk.startAt.toISOString() },
        match: null,
      },
    ]);
  });

  it.each([
    ['an upcoming', createPublishedWalk, 'published'],
    ['a live', createLiveWalk, 'published'],
    ['a cancelled', createEndedWalk, 'cancelled'],
  ])('derives nothing from %s walk', async (_phase, createWalk, status) => {
    const { host } = await createWalk(server, { status, members: [await createTestUser(server)] });

    const response = await host.get('/me/connections');

    expect(response.body).toEqual({ items: [], nextCursor: null, totalCount: 0, topConnections: [] });
  });

  it.each(['requested', 'waitlisted', 'declined', 'withdrawn'])('connects no %s person', async (state) => {
    const { host, walk } = await createEndedWalk(server);
    const { user } = await createParticipation(server, walk, state);

    expect([await fetchConnectionNames(host), await fetchConnectionNames(user)]).toEqual([[], []]);
  });

  it('lists a person from the moment the walk ends', async () => {
    const { host, walk } = await createLiveWalk(server, { members: [await createNamedUser(server, 'Noor')] });

    server.clock.setTime(walk.endAt);

    expect(await fetchConnectionNames(host)).toEqual(['Noor']);
  });

  it('leaves out a deleted account', async () => {
    const { maya, noor } = await createConnectedUsers(server);

    await markAccountDeleted(server, noor);

    expect(await fetchConnectionNames(maya)).toEqual([]);
  });
});

describe('order', () => {
  async function createHistory() {
    const [viewer, zoe, asa, ben, eli] = await Promise.all(
      ['Viewer', 'Zoe', 'Åsa', 'ben', 'Éli'].map((name) => createNamedUser(server, name)),
    );
    await createSharedWalk(server, [viewer, zoe, asa], { title: 'Fourth newest', ageDays: 4 });
    await createSharedWalk(server, [viewer, zoe, ben], { title: 'Third newest', ageDays: 3 });
    await createSharedWalk(server, [viewer, zoe, ben], { title: 'Second newest', ageDays: 2 });
    await createSharedWalk(server, [viewer, eli], { title: 'Newest', ageDays: 1 });
    return viewer;
  }

  it.each([
    ['walks', ['Zoe', 'ben', 'Åsa', 'Éli']],
    ['recent', ['Éli', 'ben', 'Zoe', 'Åsa']],
    ['name', ['Åsa', 'ben', 'Éli', 'Zoe']],
  ])('sorts by %s', async (sort, expectedNames) => {
    expect(await fetchConnectionNames(await createHistory(), { sort })).toEqual(expectedNames);
  });

  it('illustrates the top three with different shared walks', async () => {
    const viewer = await createHistory();

    const { topConnections } = (await viewer.get('/me/connections')).body;

    expect(topConnections.map(({ user, walk }) => [user.displayName, walk.title])).toEqual([
      ['Zoe', 'Second newest'],
      ['ben', 'Third newest'],
      ['Åsa', 'Fourth newest'],
    ]);
  });
});

describe('pagination', () => {
  async function createViewer(memberNames) {
    const { host, walk } = await createEndedWalk(server, { capacity: 100 });
    return { viewer: host, memberIds: await insertMembers(server, walk, memberNames) };
  }

  const FIRST_SORT_KEY = { isIndirectMatch: false, sortValue: -1000, sortName: '', userId: randomUUID() };

  it.each([{ sort: 'walks' }, { sort: 'recent' }, { sort: 'name' }, { query: 'harbour' }])(
    'returns each of 70 people with the same name once for %o',
    async (query) => {
      const { viewer, memberIds } = await createViewer(Array(70).fill('Sam Lee'));

      const connections = await fetchAllConnections(viewer, query);

      expect(connections.map(({ user }) => user.id)).toEqual(memberIds.toSorted());
    },
  );

  it('reports the total of all pages', async () => {
    const { viewer } = await createViewer(Array(70).fill('Sam Lee'));

    expect((await viewer.get('/me/connections')).body.totalCount).toBe(70);
  });

  it('skips nobody when a walk ends between two pages', async () => {
    const { viewer } = await createViewer(Array(30).fill('Ana'));
    const zoe = await createNamedUser(server, 'Zoe');
    await createSharedWalk(server, [viewer, zoe]);
    await createLiveWalk(server, { host: viewer, members: [zoe] });
    const { nextCursor } = (await viewer.get('/me/connections')).body;

    server.clock.advanceTime(3 * HOUR_MS);

    expect(await fetchConnectionNames(viewer, { cursor: nextCursor })).toEqual(['Zoe']);
  });

  it('continues after a name that normalization lengthens eighteenfold', async () => {
    const { viewer } = await createViewer(Array(31).fill('\uFDFA'.repeat(40)));

    expect(await fetchAllConnections(viewer)).toHaveLength(31);
  });

  it('ignores a future time in a cursor', async () => {
    const { host, walk } = await createPublishedWalk(server, { members: [await createTestUser(server)] });
    const cursor = encodeCursor({ asOf: walk.endAt, sortKey: FIRST_SORT_KEY });

    expect(await fetchConnectionNames(host, { cursor })).toEqual([]);
  });

  it.each([
    ['cursor', 'not-a-cursor'],
    ['cursor', encodeCursor({ asOf: '0000-01-01T00:00:00.000Z', sortKey: FIRST_SORT_KEY })],
    ['cursor', encodeCursor({ asOf: new Date(0), sortKey: { ...FIRST_SORT_KEY, sortName: '\0' } })],
    ['sort', 'height'],
    ['query', 'a\0b'],
    ['query', 'a'.repeat(101)],
  ])('rejects an invalid %s (case %#)', async (field, value) => {
    const user = await createTestUser(server);

    const response = await user.get('/me/connections').query({ [field]: value });

    expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([400, [field]]);
  });
});
