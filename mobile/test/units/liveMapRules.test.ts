import { METERS_PER_LATITUDE_DEGREE, toCoordinate } from '@sidelight/contracts';
import { renderHook } from '@testing-library/react-native';
import { createStraightRoute } from '../../../backend/test/support/fakeGeoProvider.ts';
import { describeHost, getGuidance } from '../../src/screens/LiveMap/guidance.ts';
import { formatFixAge, getWalkers } from '../../src/screens/LiveMap/walkers.ts';
import { applyLocationUpdate, clearLiveFixes, loadFixSnapshot, useWalkFixes } from '../../src/stores/liveFixStore.ts';
import { isFixDue } from '../../src/utils/fixThrottle.ts';

const NOW = new Date('2027-06-11T10:20:00Z');

const createPoint = (northM) => ({ lat: northM / METERS_PER_LATITUDE_DEGREE, lng: 0 });
const createPosition = (northM, progressM = northM) => ({ ...createPoint(northM), accuracyM: 5, progressM });

function createFix(userId, northM, ageS = 0) {
  return { ...createPosition(northM), userId, at: new Date(NOW.getTime() - ageS * 1000).toISOString() };
}

const WALK = {
  hostId: 'host',
  startAt: '2027-06-11T10:00:00Z',
  members: ['absent', 'stale', 'far', 'near', 'viewer', 'host'].map((id) => ({ id })),
  meetingPoint: { ...createPoint(0), name: 'Domkyrkan' },
  route: {
    ...createStraightRoute([0, 400, 1000].map((northM) => toCoordinate(createPoint(northM)))),
    stops: [{ waypointIndex: 1, name: 'Haga' }],
  },
};

function createWalkers(fixes, position = createPosition(100)) {
  return getWalkers(WALK, new Map(fixes.map((fix) => [fix.userId, fix])), { id: 'viewer', position }, NOW);
}

it.each([
  [8, 14, false],
  [9, 0, true],
  [2, 16, true],
  [-2, 16, false],
  [-3600, 0, true],
])('isFixDue after %i s and %i m is %s', (elapsedS, distanceM, expected) => {
  const lastSentPosition = { ...createPoint(0), timestampMs: 0 };

  expect(isFixDue({ ...createPoint(distanceM), timestampMs: elapsedS * 1000 }, lastSentPosition)).toBe(expected);
});

it.each([
  [0, 'now'],
  [25_000, '25 s'],
  [240_000, '4 min'],
  [7_200_000, '2 h'],
])('formats a fix age of %i ms as %s', (ageMs, expected) => {
  expect(formatFixAge(ageMs)).toBe(expected);
});

describe('guidance', () => {
  it.each([
    [300, 'Meet at Domkyrkan', expect.closeTo(300)],
    [10, 'You’re at the meeting point', null],
  ])('leads to the meeting point from %i m before the start', (northM, title, distanceM) => {
    const guidance = getGuidance(WALK, createPosition(northM), null, new Date('2027-06-11T09:50:00Z'));

    expect(guidance).toMatchObject({ title, distanceM, progressM: null });
  });

  it.each([
    [0, 'Next stop: Haga', 400],
    [410, 'You’re at Haga', null],
    [700, 'To the finish', 300],
    [1000, 'You’re at the finish', null],
  ])('at %i m along the route reads %s', (progressM, title, distanceM) => {
    expect(getGuidance(WALK, createPosition(progressM), 900, NOW)).toMatchObject({ title, distanceM, progressM });
  });

  it.each([
    [200, 'Group heading to Haga', 900],
    [null, 'Started at Domkyrkan', 500],
  ])('away from the route, with a group progress of %s, reads %s', (groupProgressM, title, distanceM) => {
    const guidance = getGuidance(WALK, createPosition(-500, null), groupProgressM, NOW);

    expect(guidance).toMatchObject({ title, distanceM: expect.closeTo(distanceM), progressM: groupProgressM });
  });
});

describe('walkers', () => {
  it('sorts the host first, then by freshness and distance', () => {
    const fixes = [createFix('stale', 100, 200), createFix('far', 500), createFix('near', 150), createFix('host', 900)];

    expect(createWalkers(fixes).map(({ user }) => user.id)).toEqual(['host', 'near', 'far', 'stale', 'absent']);
  });

  it.each([
    ['Host 120 m ahead', [createFix('host', 220, 120)]],
    ['Host 120 m ahead, 2 min ago', [createFix('host', 220, 121)]],
    ['Host 100 m behind', [createFix('host', 0)]],
    ['Host next to you', [createFix('host', 110)]],
    ['Host 120 m away', [{ ...createFix('host', 220), progressM: null }]],
    ['Host within 2.1 km', [{ ...createFix('host', 220), accuracyM: 2000 }]],
    ['Host isn’t on the map', []],
  ])('describes the host as %s', (expected, fixes) => {
    expect(describeHost(createWalkers(fixes), false)).toBe(expected);
  });

  it('tells the host how far the furthest walker is', () => {
    const walkers = createWalkers([createFix('near', 450), createFix('far', 200)], createPosition(500));

    expect(describeHost(walkers, true)).toBe('Furthest walker 300 m behind');
  });
});

describe('the live fix store', () => {
  const readFixes = () => [...renderHook(() => useWalkFixes('walk')).result.current.values()];

  beforeEach(clearLiveFixes);

  it('keeps the newer of two fixes that arrive out of order', () => {
    applyLocationUpdate({ walkId: 'walk', fixes: [createFix('host', 200, 10)], removedUserIds: [] });
    applyLocationUpdate({ walkId: 'walk', fixes: [createFix('host', 100, 20)], removedUserIds: [] });

    expect(readFixes()).toMatchObject([{ progressM: 200 }]);
  });

  it('drops a fix that a later snapshot lacks', async () => {
    applyLocationUpdate({ walkId: 'walk', fixes: [createFix('host', 200)], removedUserIds: [] });

    await loadFixSnapshot('walk', async () => []);

    expect(readFixes()).toEqual([]);
  });

  it('keeps a removal that arrives while a snapshot is loading', async () => {
    const loadPromise = loadFixSnapshot('walk', async () => [createFix('host', 200)]);

    applyLocationUpdate({ walkId: 'walk', fixes: [], removedUserIds: ['host'] });
    await loadPromise;

    expect(readFixes()).toEqual([]);
  });
});

it('keeps the identity of a fix that arrives a second time', () => {
  const fix = createFix('host', 100);
  applyLocationUpdate({ walkId: 'repeated', fixes: [fix], removedUserIds: [] });

  applyLocationUpdate({ walkId: 'repeated', fixes: [{ ...fix }], removedUserIds: [] });

  expect(renderHook(() => useWalkFixes('repeated')).result.current.get('host')).toBe(fix);
});
