import { METERS_PER_LATITUDE_DEGREE, toPoint, type Coordinate } from '@sidelight/contracts';
import { getMetersPerLongitudeDegree, isInBounds, roundDegrees } from '../bounds.ts';
import { getNearestFraction, getVectorLength } from '../segment.ts';
import { fromGraphPosition, toGraphX, toGraphY, UNITS_PER_DEGREE, type WalkingGraph } from './walkingGraph.ts';

export const MAX_SNAP_DISTANCE_M = 75;

/** Exceeds the error of `roundDegrees`, so a snapped waypoint counts as lying on its edge. */
const ON_EDGE_TOLERANCE_M = 0.1;

/** The point of an edge that is nearest to a waypoint. */
export interface EdgeProjection {
  graph: WalkingGraph;
  component: number;
  /** The edge's two nodes, lower index first, each with its distance along the edge from `coordinate`. */
  ends: { node: number; distanceM: number }[];
  coordinate: Coordinate;
  snapDistanceM: number;
}

/** Projects `waypoint` onto the nearest edge of each connected component within `radiusM`. */
function projectOntoGraph(graph: WalkingGraph, waypoint: Coordinate, radiusM: number): EdgeProjection[] {
  const { bounds, nodeXs, nodeYs, firstArcs, arcTargets, arcLengthsM } = graph;
  const point = toPoint(waypoint);
  if (!isInBounds(bounds, point)) return [];

  const x = toGraphX(bounds, point.lng);
  const y = toGraphY(point.lat);
  const metersPerX = getMetersPerLongitudeDegree(point.lat) / UNITS_PER_DEGREE;
  const metersPerY = METERS_PER_LATITUDE_DEGREE / UNITS_PER_DEGREE;
  const radiusX = radiusM / metersPerX;
  const radiusY = radiusM / metersPerY;
  const projections = new Map<number, EdgeProjection>();

  for (const node of graph.spatialIndex.search(x - radiusX, y - radiusY, x + radiusX, y + radiusY)) {
    const component = graph.nodeComponents[node];
    const startXM = (nodeXs[node] - x) * metersPerX;
    const startYM = (nodeYs[node] - y) * metersPerY;

    for (let arc = firstArcs[node]; arc < firstArcs[node + 1]; arc += 1) {
      const target = arcTargets[arc];
      if (target < node) continue;

      const deltaXM = (nodeXs[target] - nodeXs[node]) * metersPerX;
      const deltaYM = (nodeYs[target] - nodeYs[node]) * metersPerY;
      const fraction = getNearestFraction(startXM, startYM, deltaXM, deltaYM);
      const offsetXM = startXM + fraction * deltaXM;
      const offsetYM = startYM + fraction * deltaYM;
      const snapDistanceM = getVectorLength(offsetXM, offsetYM);
      if (snapDistanceM > (projections.get(component)?.snapDistanceM ?? radiusM)) continue;

      const { lat, lng } = fromGraphPosition(bounds, x + offsetXM / metersPerX, y + offsetYM / metersPerY);
      const coordinate: Coordinate = [roundDegrees(lat), roundDegrees(lng)];
      // Ways continue past the bounds, but a waypoint moved there would not snap a second time.
      if (snapDistanceM > ON_EDGE_TOLERANCE_M && !isInBounds(bounds, toPoint(coordinate))) continue;

      const ends = [
        { node, distanceM: fraction * arcLengthsM[arc] },
        { node: target, distanceM: (1 - fraction) * arcLengthsM[arc] },
      ];
      projections.set(component, { graph, component, ends, coordinate, snapDistanceM });
    }
  }
  return [...projections.values()];
}

export function isSameComponent(first: EdgeProjection, second: EdgeProjection): boolean {
  return first.graph === second.graph && first.component === second.component;
}

/** The edges on which a snapped waypoint lies: none if it did not snap, several where regions overlap. */
export function findWaypointEdges(graphs: WalkingGraph[], waypoint: Coordinate): EdgeProjection[] {
  return graphs.flatMap((graph) => projectOntoGraph(graph, waypoint, ON_EDGE_TOLERANCE_M));
}

/** Prefers the component that the most waypoints can reach, then the one that moves them least. */
function chooseProjection(candidates: EdgeProjection[], routeCandidates: EdgeProjection[]): EdgeProjection {
  const ratings = candidates.map((candidate) => {
    const connected = routeCandidates.filter((other) => isSameComponent(candidate, other));
    const totalDistanceM = connected.reduce((totalM, other) => totalM + other.snapDistanceM, 0);
    return { candidate, waypointCount: connected.length, totalDistanceM };
  });
  ratings.sort(
    (first, second) => second.waypointCount - first.waypointCount || first.totalDistanceM - second.totalDistanceM,
  );
  return ratings[0].candidate;
}

/** Moves each waypoint onto a nearby edge. A waypoint that lies on an edge stays, which makes snapping idempotent. */
export function snapWaypoints(graphs: WalkingGraph[], waypoints: Coordinate[]): Coordinate[] {
  const candidateLists = waypoints.map((waypoint) =>
    graphs.flatMap((graph) => projectOntoGraph(graph, waypoint, MAX_SNAP_DISTANCE_M)),
  );
  const routeCandidates = candidateLists.flat();

  return candidateLists.map((candidates, index) => {
    const isOnEdge = candidates.some(({ snapDistanceM }) => snapDistanceM <= ON_EDGE_TOLERANCE_M);
    if (isOnEdge || candidates.length === 0) return waypoints[index];
    return chooseProjection(candidates, routeCandidates).coordinate;
  });
}
