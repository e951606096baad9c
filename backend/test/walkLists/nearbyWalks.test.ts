import { getDistanceM, HOUR_MS, wrapLongitude } from '@sidelight/contracts';
import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { encodeCursor } from '../support/cursors.ts';
import {
  createBlock,
  createEndedWalk,
  createLiveWalk,
  createPublishedWalk,
  createTestUser,
  getRelativeTime,
  TEST_MEETING_POINT,
} from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createCancelledWalk } from '../support/walkStates.ts';

const server = setUpTestServer();
const ORIGIN = { lat: TEST_MEETING_POINT.lat, lng: TEST_MEETING_POINT.lng };
let viewer;

const deleteAllWalks = () => server.databasePool.query('DELETE FROM walks');
const searchWalks = (query = {}) => viewer.get('/walks').query({ ...ORIGIN, radiusKm: 5, ...query });
const searchTitles = async (query) => (await searchWalks(query)).body.items.map(({ title }) => title);

function createNearbyWalk(point, options = {}) {
  return createPublishedWalk(server, { ...options, meetingPoint: { ...TEST_MEETING_POINT, ...point } });
}

beforeEach(async () => {
  await deleteAllWalks();
  viewer = await createTestUser(server);
});

it.each([
  [5, ['4.9 km']],
  [25, ['4.9 km', '5.1 km']],
  [50, ['4.9 km', '5.1 km', '49.9 km']],
])('finds the walks within %i km', async (radiusKm, expectedTitles) => {
  for (const distanceKm of [4.9, 5.1, 49.9, 50.1]) {
    const startAt = getRelativeTime(server, distanceKm * HOUR_MS);
    await createNearbyWalk({ lat: ORIGIN.lat + distanceKm / 111.195 }, { title: `${distanceKm} km`, startAt });
  }

  expect(await searchTitles({ radiusKm })).toEqual(expectedTitles);
});

it('orders by start time, not by distance', async () => {
  await createNearbyWalk(ORIGIN, { title: 'Later', startAt: getRelativeTime(server, 9 * HOUR_MS) });
  await createNearbyWalk({ lng: 12.02 }, { title: 'Sooner', startAt: getRelativeTime(server, 3 * HOUR_MS) });

  expect(await searchTitles()).toEqual(['Sooner', 'Later']);
});

it.each([
  ['a draft', (testServer) => createPublishedWalk(testServer, { status: 'draft' })],
  ['a live walk', createLiveWalk],
  ['an ended walk', createEndedWalk],
  ['a cancelled walk', createCancelledWalk],
])('omits %s', async (_description, createWalk) => {
  await createWalk(server);

  expect((await searchWalks()).body).toEqual({ items: [], nextCursor: null, total: 0 });
});

it.each([
  ['blocked the viewer', (host) => createBlock(server, host, viewer)],
  ['is blocked by the viewer', (host) => createBlock(server, viewer, host)],
  [
    'is suspended',
    (host) => server.databasePool.query('UPDATE users SET suspended_at = now() WHERE id = $1', [host.id]),
  ],
])('omits the walk of a host who %s', async (_description, hideHost) => {
  const { host } = await createPublishedWalk(server);

  await hideHost(host);

  expect((await searchWalks()).body).toEqual({ items: [], nextCursor: null, total: 0 });
});

it.each([
  ['eastward across the 180th meridian', { lat: -16.8, lng: 179.995 }, { lat: -16.8, lng: -179.995 }, 1064],
  ['westward across the 180th meridian', { lat: -16.8, lng: -179.995 }, { lat: -16.8, lng: 179.995 }, 1064],
  ['on the 180th meridian', { lat: 0, lng: -180 }, { lat: 0, lng: 180 }, 0],
  ['across the North Pole', { lat: 89.99, lng: 10 }, { lat: 89.99, lng: -170 }, 2224],
  ['on the North Pole', { lat: 89.99, lng: 10 }, { lat: 90, lng: -75 }, 1112],
  ['from the South Pole', { lat: -90, lng: 0 }, { lat: -89.98, lng: 139 }, 2224],
])('finds a walk %s', async (_description, origin, meetingPoint, expectedDistanceM) => {
  await createNearbyWalk(meetingPoint);

  const { body } = await searchWalks(origin);

  expect(body.items.map(({ distanceM }) => distanceM)).toEqual([expectedDistanceM]);
});

it('matches a distance check of every walk around random origins', { timeout: 180_000 }, async () => {
  const createRange = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
  const originArbitrary = fc.record({
    lat: fc.oneof(createRange(-90, 90), createRange(88, 90)),
    lng: fc.oneof(createRange(-180, 180), createRange(179, 180)),
  });
  const offsetArbitrary = fc.noBias(fc.tuple(createRange(-0.5, 0.5), createRange(-0.5, 0.5)));

  const property = fc.asyncProperty(
    originArbitrary,
    fc.array(offsetArbitrary, { minLength: 8, maxLength: 8 }),
    async (origin, offsets) => {
      await deleteAllWalks();
      const points = offsets.map(([north, east]) => ({
        lat: Math.max(-90, Math.min(90, origin.lat + north)),
        lng: wrapLongitude(origin.lng + east / Math.max(0.001, Math.cos((origin.lat * Math.PI) / 180))),
      }));
      await Promise.all(points.map((point) => createNearbyWalk(point, { host: viewer })));

      const { body } = await searchWalks({ ...origin, radiusKm: 50 });

      expect(body.items).toHaveLength(points.filter((point) => getDistanceM(origin, point) <= 50_000).length);
    },
  );

  await fc.assert(property, { seed: 20_270_108, numRuns: 30, endOnFailure: true });
});

it('returns each walk once across pages when start times are equal to the microsecond', async () => {
  const hostedWalks = await Promise.all(
    Array.from({ length: 15 }, (_, index) => createNearbyWalk({ lng: 11.99 + index / 1000 })),
  );
  await server.databasePool.query(
    `UPDATE walks SET start_at = '2999-01-01 10:00:00.000123Z', end_at = '2999-01-01 12:00Z'`,
  );

  const firstPage = (await searchWalks()).body;
  const secondPage = (await searchWalks({ cursor: firstPage.nextCursor })).body;

  const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect(listedIds).toEqual(hostedWalks.map(({ walk }) => walk.id).sort());
});

it.each([
  [21, 21],
  [101, 100],
])('reports %i walks as a total of %i', async (walkCount, expectedTotal) => {
  await Promise.all(Array.from({ length: walkCount }, () => createPublishedWalk(server, { host: viewer })));

  expect((await searchWalks()).body.total).toBe(expectedTotal);
});

const WALK_ID = '7d5f1c0e-8a57-4a8e-9d39-0c1f5e6b2a44';

it.each([
  ['lat', undefined],
  ['lat', ''],
  ['lat', '90.1'],
  ['lat', 'NaN'],
  ['lng', '-181'],
  ['lng', 'Infinity'],
  ['radiusKm', '10'],
  ['radiusKm', 'far'],
  ['cursor', 'not-a-cursor'],
  ['cursor', encodeCursor({ time: '0000-01-01T00:00:00.000Z', id: WALK_ID })],
  ['cursor', encodeCursor({ time: '2027-02-30T00:00:00.000Z', id: WALK_ID })],
])('rejects the %s value %j', async (field, value) => {
  const response = await searchWalks({ [field]: value });

  expect([response.status, Object.keys(response.body.fieldErrors)]).toEqual([400, [field]]);
});

it('finds a walk whose coordinates differ from the origin by a value whose square underflows', async () => {
  await createNearbyWalk({ lat: 0, lng: 5e-324 }, { title: 'Null Island' });

  expect(await searchTitles({ lat: 1e-200, lng: 0 })).toEqual(['Null Island']);
});
