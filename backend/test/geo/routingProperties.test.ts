import { join } from 'node:path';
import { getPathLengthM, type Coordinate, type SnappedRoute } from '@sidelight/contracts';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { readRegion } from '../../src/geo/import/readRegion.ts';
import { computeRoute } from '../../src/geo/routing/computeRoute.ts';
import type { WalkingGraph } from '../../src/geo/routing/walkingGraph.ts';
import { DATA_DIRECTORY } from '../../src/paths.ts';
import { ExtractBuilder, parsePositions } from './extractFixtures.ts';

const RUN_OPTIONS = { seed: 20270108, numRuns: 150 };
const MERIDIAN_ORIGIN: Coordinate = [-16.8, 180];

/** A skewed street grid with 100 m blocks. The header's bounds cut off its outer streets. */
function buildGridGraph(firstColumn: number, lastColumn: number): Promise<WalkingGraph> {
  const extract = new ExtractBuilder(MERIDIAN_ORIGIN).setBounds(`${firstColumn * 100},-450 ${lastColumn * 100},450`);
  const getPosition = (column: number, row: number): string => `${column * 100 + row * 7},${row * 100 + column * 11}`;
  for (let column = firstColumn; column <= lastColumn; column += 1) {
    for (let row = -5; row <= 5; row += 1) {
      extract.addWay([getPosition(column + 1, row), getPosition(column, row), getPosition(column, row + 1)].join(' '));
    }
  }
  return extract.buildGraph();
}

function getLegPaths({ legs, geometry }: SnappedRoute): Coordinate[][] {
  return legs.map((leg, index) => geometry.slice(legs[index - 1]?.endIndex ?? 0, leg.endIndex + 1));
}

function createPositionArbitrary(radiusM: number): fc.Arbitrary<string> {
  const offsetM = fc.noBias(fc.integer({ min: -radiusM, max: radiusM }));
  return fc.tuple(offsetM, offsetM).map(String);
}

describe.each([
  {
    name: 'Gothenburg',
    origin: [57.7045, 11.9652] as Coordinate,
    radiusM: 1500,
    loadGraphs: async () => [(await readRegion(join(DATA_DIRECTORY, 'gothenburg.osm.pbf'))).graph],
  },
  {
    name: 'two regions that overlap on the 180th meridian',
    origin: MERIDIAN_ORIGIN,
    radiusM: 550,
    loadGraphs: () => Promise.all([buildGridGraph(-5, 1), buildGridGraph(-1, 5)]),
  },
])('a random route in $name', ({ origin, radiusM, loadGraphs }) => {
  const waypointsArbitrary = fc
    .array(createPositionArbitrary(radiusM), { minLength: 2, maxLength: 5 })
    .map((positions) => parsePositions(positions.join(' '), origin));
  let graphs: WalkingGraph[];

  beforeAll(async () => {
    graphs = await loadGraphs();
  });

  function assertProperty(
    check: (route: SnappedRoute, waypoints: Coordinate[]) => void | Promise<void>,
  ): Promise<void> {
    return fc.assert(
      fc.asyncProperty(waypointsArbitrary, async (waypoints) =>
        check(await computeRoute(graphs, waypoints), waypoints),
      ),
      RUN_OPTIONS,
    );
  }

  it('is unchanged when its snapped waypoints are routed again', () =>
    assertProperty(async (route) => {
      expect(await computeRoute(graphs, route.waypoints)).toEqual(route);
    }));

  it('moves no waypoint by more than 75 m', () =>
    assertProperty((route, waypoints) => {
      const distancesM = waypoints.map((waypoint, index) => getPathLengthM([waypoint, route.waypoints[index]]));
      expect(Math.max(...distancesM)).toBeLessThan(75.1);
    }));

  it('passes through its waypoints at the ends of its legs', () =>
    assertProperty(({ waypoints, geometry, legs }) => {
      expect([geometry[0], ...legs.map((leg) => geometry[leg.endIndex])]).toEqual(waypoints);
    }));

  it('gives each leg the rounded length of its geometry', () =>
    assertProperty((route) => {
      expect(route.legs.map((leg) => leg.distanceM)).toEqual(getLegPaths(route).map(getPathLengthM).map(Math.round));
    }));

  it('is as long as the sum of its legs', () =>
    assertProperty(({ distanceM, legs }) => {
      expect(distanceM).toBe(legs.reduce((totalM, leg) => totalM + leg.distanceM, 0));
    }));

  it('has the same length in reverse, apart from rounding', () =>
    assertProperty(async ({ distanceM, waypoints, legs }) => {
      const reversedRoute = await computeRoute(graphs, waypoints.toReversed());
      expect(Math.abs(reversedRoute.distanceM - distanceM)).toBeLessThanOrEqual(legs.length);
    }));

  it('has only longitudes from -180 to 180', () =>
    assertProperty(({ geometry }) => {
      expect(geometry.filter(([, lng]) => Math.abs(lng) > 180)).toEqual([]);
    }));
});

/** Bellman-Ford distance from the first node to the last. */
function getReferenceDistanceM(coordinates: Coordinate[], edges: number[][]): number {
  const distancesM = coordinates.map((_coordinate, index) => (index === 0 ? 0 : Infinity));
  for (let round = 0; round < coordinates.length; round += 1) {
    for (const [source, target] of [...edges, ...edges.map((edge) => edge.toReversed())]) {
      const lengthM = getPathLengthM([coordinates[source], coordinates[target]]);
      distancesM[target] = Math.min(distancesM[target], distancesM[source] + lengthM);
    }
  }
  return distancesM[coordinates.length - 1];
}

it('finds the same distance as Bellman-Ford on a random graph', () => {
  const positionsArbitrary = fc.uniqueArray(createPositionArbitrary(300), { minLength: 12, maxLength: 12 });
  const shortcutsArbitrary = fc.array(fc.tuple(fc.nat(11), fc.nat(11)), { minLength: 5, maxLength: 15 });

  return fc.assert(
    fc.asyncProperty(positionsArbitrary, shortcutsArbitrary, async (positions, shortcuts) => {
      const edges = [...positions.slice(1).map((_position, index) => [index, index + 1]), ...shortcuts];
      const extract = new ExtractBuilder();
      for (const [source, target] of edges) extract.addWay(`${positions[source]} ${positions[target]}`);
      const coordinates = parsePositions(positions.join(' '));

      const route = await computeRoute([await extract.buildGraph()], [coordinates[0], coordinates[11]]);

      expect(route.distanceM).toBe(Math.round(getReferenceDistanceM(coordinates, edges)));
    }),
    RUN_OPTIONS,
  );
});
