import { METERS_PER_LATITUDE_DEGREE, type Point } from '@sidelight/contracts';
import FlatQueue from 'flatqueue';
import { getMetersPerLongitudeDegree } from '../bounds.ts';
import { getVectorLength } from '../segment.ts';
import { getClearedLabels } from './searchLabels.ts';
import type { EdgeProjection } from './snapping.ts';
import {
  findCoincidentNodes,
  getNodePoint,
  toGraphX,
  toGraphY,
  UNITS_PER_DEGREE,
  type WalkingGraph,
} from './walkingGraph.ts';

const NO_KEY = -1;

export interface SearchLimits {
  maxDistanceM: number;
  maxSettledNodeCount: number;
}

/**
 * A* search over the union of `graphs`, which are joined wherever two of them have a node at the same position.
 * A key identifies a node of the union: `node * graphs.length + graphIndex`.
 *
 * Returns the nodes between the start edge and the goal edge, or null if there is no path within `limits`.
 */
export function findShortestPath(
  graphs: WalkingGraph[],
  starts: EdgeProjection[],
  goals: EdgeProjection[],
  limits: SearchLimits,
): Point[] | null {
  const graphCount = graphs.length;
  const labels = graphs.map(getClearedLabels);
  const queue = new FlatQueue<number>();

  const [goalLat, goalLng] = goals[0].coordinate;
  const goalXs = graphs.map((graph) => toGraphX(graph.bounds, goalLng));
  const goalY = toGraphY(goalLat);
  // The scale at the end that is nearer to a pole keeps the heuristic from overestimating.
  const polewardLat = Math.max(Math.abs(goalLat), Math.abs(starts[0].coordinate[0]));
  const metersPerX = getMetersPerLongitudeDegree(polewardLat) / UNITS_PER_DEGREE;
  const metersPerY = METERS_PER_LATITUDE_DEGREE / UNITS_PER_DEGREE;

  function relaxNode(graphIndex: number, node: number, distanceM: number, parentKey: number): void {
    const graphLabels = labels[graphIndex];
    if (distanceM >= graphLabels.distancesM[node] || graphLabels.settledFlags[node]) return;
    graphLabels.setLabel(node, distanceM, parentKey);
    const remainingXM = (graphs[graphIndex].nodeXs[node] - goalXs[graphIndex]) * metersPerX;
    const remainingYM = (graphs[graphIndex].nodeYs[node] - goalY) * metersPerY;
    queue.push(node * graphCount + graphIndex, distanceM + getVectorLength(remainingXM, remainingYM));
  }

  function relaxNeighbors(graphIndex: number, node: number, distanceM: number, key: number): void {
    const graph = graphs[graphIndex];
    for (let arc = graph.firstArcs[node]; arc < graph.firstArcs[node + 1]; arc += 1) {
      relaxNode(graphIndex, graph.arcTargets[arc], distanceM + graph.arcLengthsM[arc], key);
    }
    for (let otherIndex = 0; otherIndex < graphCount; otherIndex += 1) {
      if (otherIndex === graphIndex) continue;
      for (const otherNode of findCoincidentNodes(graphs[otherIndex], getNodePoint(graph, node))) {
        relaxNode(otherIndex, otherNode, distanceM, key);
      }
    }
  }

  function tracePath(lastKey: number): Point[] {
    const points: Point[] = [];
    let key = lastKey;
    while (key !== NO_KEY) {
      const node = Math.floor(key / graphCount);
      points.push(getNodePoint(graphs[key % graphCount], node));
      key = labels[key % graphCount].parentKeys[node];
    }
    return points.reverse();
  }

  for (const { graph, ends } of starts) {
    for (const { node, distanceM } of ends) relaxNode(graphs.indexOf(graph), node, distanceM, NO_KEY);
  }

  let bestKey = NO_KEY;
  let bestDistanceM = limits.maxDistanceM;
  let settledNodeCount = 0;
  while ((queue.peekValue() ?? Infinity) < bestDistanceM) {
    const key = queue.pop() as number;
    const graphIndex = key % graphCount;
    const node = (key - graphIndex) / graphCount;
    const { distancesM, settledFlags } = labels[graphIndex];
    if (settledFlags[node]) continue;
    settledFlags[node] = 1;
    settledNodeCount += 1;
    if (settledNodeCount > limits.maxSettledNodeCount) return null;

    const totalDistanceM = distancesM[node] + getGoalEdgeDistanceM(goals, graphs[graphIndex], node);
    if (totalDistanceM < bestDistanceM) {
      bestDistanceM = totalDistanceM;
      bestKey = key;
    }
    relaxNeighbors(graphIndex, node, distancesM[node], key);
  }
  return bestKey === NO_KEY ? null : tracePath(bestKey);
}

/** The distance from `node` to the goal if `node` is an end of a goal edge, otherwise infinity. */
function getGoalEdgeDistanceM(goals: EdgeProjection[], graph: WalkingGraph, node: number): number {
  for (const { graph: goalGraph, ends } of goals) {
    if (goalGraph !== graph) continue;
    if (ends[0].node === node) return ends[0].distanceM;
    if (ends[1].node === node) return ends[1].distanceM;
  }
  return Infinity;
}
