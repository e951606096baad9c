import type { SnappedRoute } from '@sidelight/contracts';
import { describe, expect, it } from 'vitest';
import { computeRoute } from '../../src/geo/routing/computeRoute.ts';
import { findShortestPath } from '../../src/geo/routing/shortestPath.ts';
import { findWaypointEdges } from '../../src/geo/routing/snapping.ts';
import { ExtractBuilder, parsePositions } from './extractFixtures.ts';

function createExtract(...ways: string[]): ExtractBuilder {
  return ways.reduce((extract, positions) => extract.addWay(positions), new ExtractBuilder());
}

async function computeTestRoute(extracts: ExtractBuilder[], waypoints: string): Promise<SnappedRoute> {
  return computeRoute(await Promise.all(extracts.map((extract) => extract.buildGraph())), parsePositions(waypoints));
}

describe('snapping', () => {
  it('projects a waypoint onto the nearest edge', async () => {
    const route = await computeTestRoute([createExtract('0,0 1000,0 1000,60 0,60')], '300,20');

    expect(route.waypoints).toEqual(parsePositions('300,0'));
  });

  it.each([
    ['300,74', '300,0'],
    ['300,76', '300,76'],
  ])('applies the 75 m limit to %s', async (waypoint, expected) => {
    const route = await computeTestRoute([createExtract('0,0 1000,0 1000,1000')], waypoint);

    expect(route.waypoints).toEqual(parsePositions(expected));
  });

  it('leaves a waypoint outside the region where it is', async () => {
    const route = await computeTestRoute([createExtract('0,0 1000,0').setBounds('-100,-100 500,100')], '700,10');

    expect(route.waypoints).toEqual(parsePositions('700,10'));
  });

  it('does not move a waypoint out of the region', async () => {
    const extract = createExtract('0,0 1000,0 1000,60 0,60').setBounds('-100,-100 500,50');

    const route = await computeTestRoute([extract], '300,45');

    expect(route.waypoints).toEqual(parsePositions('300,0'));
  });

  it('ignores an isolated courtyard path', async () => {
    const route = await computeTestRoute([createExtract('0,0 1000,0', '480,40 520,40')], '0,0 500,40 1000,0');

    expect(route.waypoints).toEqual(parsePositions('0,0 500,0 1000,0'));
  });

  it('prefers the component that the other waypoints reach', async () => {
    const route = await computeTestRoute([createExtract('0,0 1000,0', '400,50 1000,50')], '0,5 500,45');

    expect(route.waypoints).toEqual(parsePositions('0,0 500,0'));
  });

  it('keeps a route on an island that is close to the mainland', async () => {
    const route = await computeTestRoute([createExtract('0,0 5000,0', '400,70 1000,70 1000,400')], '500,60 990,300');

    expect(route.waypoints).toEqual(parsePositions('500,70 1000,300'));
  });
});

describe('legs', () => {
  it('returns an empty route for no waypoints', async () => {
    expect(await computeRoute([], [])).toEqual({ waypoints: [], geometry: [], distanceM: 0, legs: [] });
  });

  it('follows the shorter of two paths', async () => {
    const route = await computeTestRoute([createExtract('0,0 0,300 200,300 200,0', '0,0 200,0')], '0,50 200,50');

    expect(route.geometry).toEqual(parsePositions('0,50 0,0 200,0 200,50'));
  });

  it('joins two waypoints on one edge directly', async () => {
    const route = await computeTestRoute([createExtract('0,0 1000,0')], '600,10 400,-10');

    expect(route.legs).toEqual([{ distanceM: 200, isSnapped: true, endIndex: 1 }]);
  });

  it('gives a repeated waypoint a leg of length 0', async () => {
    const route = await computeTestRoute([createExtract('0,0 1000,0')], '600,10 600,10');

    expect(route.legs).toEqual([{ distanceM: 0, isSnapped: true, endIndex: 1 }]);
  });

  it('makes both legs of an unsnapped waypoint straight', async () => {
    const route = await computeTestRoute([createExtract('0,0 1000,0')], '0,0 300,400 600,0 700,0');

    expect(route.legs).toEqual([
      { distanceM: 500, isSnapped: false, endIndex: 1 },
      { distanceM: 500, isSnapped: false, endIndex: 2 },
      { distanceM: 100, isSnapped: true, endIndex: 3 },
    ]);
  });

  it('makes the leg between two islands straight', async () => {
    const route = await computeTestRoute([createExtract('0,0 1000,0', '0,300 600,300')], '100,0 100,300 500,300');

    expect(route.legs.map((leg) => leg.isSnapped)).toEqual([false, true]);
  });

  it.each([
    ['a private way', createExtract().addWay('0,0 200,0', { highway: 'service', access: 'private' })],
    ['a locked gate', createExtract('0,0 100,0 200,0').addNode('100,0', { barrier: 'gate', access: 'no' })],
    ['a missing node', createExtract('0,0 100,0 200,0').removeNode('100,0')],
  ])('takes a detour around %s', async (_description, extract) => {
    const route = await computeTestRoute([extract.addWay('0,0 0,100 200,100 200,0')], '0,0 200,0');

    expect(route.distanceM).toBe(400);
  });

  it.each([
    ['with', '-500,-500 500,500'],
    ['without', undefined],
  ])('crosses the 180th meridian %s bounds in the header', async (_description, bounds) => {
    const extract = new ExtractBuilder([-16.8, 180]).addWay('-300,0 -300,200 300,200 300,0');
    if (bounds) extract.setBounds(bounds);

    const route = await computeRoute([await extract.buildGraph()], parsePositions('-310,0 310,0', [-16.8, 180]));

    expect(route.legs).toEqual([{ distanceM: 1000, isSnapped: true, endIndex: 3 }]);
  });
});

describe('overlapping regions', () => {
  const westExtract = createExtract('0,0 400,0 400,200 600,200').setBounds('-100,-100 650,300');
  const eastExtract = createExtract('400,200 600,200 600,0 1000,0').setBounds('350,-100 1100,300');

  it('routes from one region into the other', async () => {
    const route = await computeTestRoute([westExtract, eastExtract], '0,10 1000,10');

    expect(route.geometry).toEqual(parsePositions('0,0 400,0 400,200 600,200 600,0 1000,0'));
  });

  it('leaves the smaller region where the larger one has a shorter path', async () => {
    const innerWay = '0,0 0,900 200,900 200,0';
    const innerExtract = createExtract(innerWay).setBounds('-10,-10 210,910');

    const route = await computeTestRoute(
      [innerExtract, createExtract(innerWay, '0,0 0,-50 200,-50 200,0')],
      '0,0 200,0',
    );

    expect(route.distanceM).toBe(300);
  });
});

describe('search limits', () => {
  it('makes a leg straight when the only path is a very long detour', async () => {
    const route = await computeTestRoute([createExtract('0,0 0,5000 200,5000 200,0')], '0,0 200,0');

    expect(route.legs).toEqual([{ distanceM: 200, isSnapped: false, endIndex: 1 }]);
  });

  it.each([
    [2, false],
    [10, true],
  ])('stops after %i settled nodes', async (maxSettledNodeCount, hasPath) => {
    const graphs = [await createExtract('0,0 100,0 200,0 300,0 400,0').buildGraph()];
    const [starts, goals] = parsePositions('50,0 350,0').map((waypoint) => findWaypointEdges(graphs, waypoint));

    const path = findShortestPath(graphs, starts, goals, { maxDistanceM: Infinity, maxSettledNodeCount });

    expect(path !== null).toBe(hasPath);
  });

  it('yields to the event loop between legs', async () => {
    const events: string[] = [];
    setImmediate(() => events.push('other task'));

    await computeRoute([], parsePositions('0,0 100,0 200,0'));

    expect(events).toEqual(['other task']);
  });
});
