import { setImmediate } from 'node:timers/promises';
import { getBounds, getPathLengthM, type Coordinate, type RouteLeg, type SnappedRoute } from '@sidelight/contracts';
import { hasOverlap, padBounds, roundDegrees } from '../bounds.ts';
import { findShortestPath } from './shortestPath.ts';
import { findWaypointEdges, isSameComponent, snapWaypoints, type EdgeProjection } from './snapping.ts';
import type { WalkingGraph } from './walkingGraph.ts';

const MAX_SETTLED_NODE_COUNT = 400_000;
const MAX_DETOUR_FACTOR = 2;
const MAX_EXTRA_DETOUR_M = 8000;
const LEG_BOUNDS_PADDING_M = 1;

function isSameEdge(first: EdgeProjection, second: EdgeProjection): boolean {
  return first.graph === second.graph && first.ends.every(({ node }, index) => node === second.ends[index].node);
}

function isSameCoordinate(first: Coordinate, second: Coordinate): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

/** The coordinates strictly between two snapped waypoints, or null if no path joins them. */
function findLegPath(routeGraphs: WalkingGraph[], from: Coordinate, to: Coordinate): Coordinate[] | null {
  const legBounds = padBounds(getBounds([from, to]), LEG_BOUNDS_PADDING_M);
  const graphs = routeGraphs.filter((graph) => hasOverlap(graph.bounds, legBounds));
  const starts = findWaypointEdges(graphs, from);
  const goals = findWaypointEdges(graphs, to);
  if (starts.length === 0 || goals.length === 0) return null;
  if (starts.some((start) => goals.some((goal) => isSameEdge(start, goal)))) return [];

  // Only a second graph can join two components.
  const isConnected = starts.some((start) => goals.some((goal) => isSameComponent(start, goal)));
  if (!isConnected && graphs.length === 1) return null;

  const points = findShortestPath(graphs, starts, goals, {
    maxDistanceM: MAX_DETOUR_FACTOR * getPathLengthM([from, to]) + MAX_EXTRA_DETOUR_M,
    // Settling a node costs one spatial lookup in each other graph.
    maxSettledNodeCount: MAX_SETTLED_NODE_COUNT / graphs.length,
  });
  if (!points) return null;
  return points
    .map(({ lat, lng }): Coordinate => [roundDegrees(lat), roundDegrees(lng)])
    .filter((coordinate, index, path) => !isSameCoordinate(coordinate, index === 0 ? from : path[index - 1]))
    .filter((coordinate) => !isSameCoordinate(coordinate, to));
}

/** Each leg depends only on its two snapped waypoints, so routing the result's waypoints reproduces the result. */
export async function computeRoute(graphs: WalkingGraph[], requestedWaypoints: Coordinate[]): Promise<SnappedRoute> {
  const waypoints = snapWaypoints(graphs, requestedWaypoints);
  const geometry = waypoints.slice(0, 1);
  const legs: RouteLeg[] = [];

  for (let index = 1; index < waypoints.length; index += 1) {
    // Yield to the event loop, so that a route blocks it for at most one bounded search.
    if (index > 1) await setImmediate();
    const path = findLegPath(graphs, waypoints[index - 1], waypoints[index]);
    const startIndex = geometry.length - 1;
    geometry.push(...(path ?? []), waypoints[index]);
    legs.push({
      distanceM: Math.round(getPathLengthM(geometry.slice(startIndex))),
      isSnapped: path !== null,
      endIndex: geometry.length - 1,
    });
  }
  return { waypoints, geometry, distanceM: legs.reduce((totalM, leg) => totalM + leg.distanceM, 0), legs };
}
