import { describe, expect, it } from 'vitest';
import {
  estimateDurationMinutes,
  getLegGeometry,
  getWaypointDistanceM,
  isLoop,
  routeInputSchema,
} from '../src/route.ts';

const [START, CORNER, MIDDLE, END] = [
  [57.7, 11.96],
  [57.701, 11.96],
  [57.701, 11.962],
  [57.703, 11.962],
];

const ROUTE = {
  geometry: [START, CORNER, MIDDLE, END],
  legs: [
    { distanceM: 230, endIndex: 2 },
    { distanceM: 222, endIndex: 3 },
  ],
};

it.each([
  [0, [START, CORNER, MIDDLE]],
  [1, [MIDDLE, END]],
])('getLegGeometry returns leg %i with both of its ends', (legIndex, expected) => {
  expect(getLegGeometry(ROUTE, legIndex)).toEqual(expected);
});

it.each([
  [0, 0],
  [1, 230],
  [2, 452],
])('getWaypointDistanceM of waypoint %i is %i', (waypointIndex, expectedM) => {
  expect(getWaypointDistanceM(ROUTE, waypointIndex)).toBe(expectedM);
});

it('estimateDurationMinutes assumes 4 km/h plus 10 minutes a stop', () => {
  expect(estimateDurationMinutes(3400, 5)).toBe(101);
});

it.each([
  [true, 'a route back to its start', [START, MIDDLE, START]],
  [false, 'an open route', [START, MIDDLE, END]],
  [false, 'a single waypoint', [START]],
])('isLoop is %s for %s', (expected, _description, waypoints) => {
  expect(isLoop(waypoints)).toBe(expected);
});

describe('routeInputSchema', () => {
  function parseStops(waypointIndexes) {
    const stops = waypointIndexes.map((waypointIndex) => ({ waypointIndex, name: 'Pier' }));
    return routeInputSchema.safeParse({ waypoints: [START, MIDDLE, END], stops });
  }

  it('orders stops along the route', () => {
    expect(parseStops([2, 1]).data.stops.map((stop) => stop.waypointIndex)).toEqual([1, 2]);
  });

  it.each([
    ['a stop beyond the last waypoint', [3]],
    ['two stops on one waypoint', [1, 1]],
  ])('rejects %s', (_description, waypointIndexes) => {
    expect(parseStops(waypointIndexes).error.issues[0].message).toBe('Each stop needs its own point on the route.');
  });
});
