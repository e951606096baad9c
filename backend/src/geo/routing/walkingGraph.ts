import { wrapLongitude, type Bounds, type Point } from '@sidelight/contracts';
import type Flatbush from 'flatbush';

/** Graph coordinates are integers at the precision of OpenStreetMap. */
export const UNITS_PER_DEGREE = 1e7;

/**
 * An undirected graph in compressed sparse row form: each edge is stored as two arcs, and the arcs of
 * node `n` are those from `firstArcs[n]` up to `firstArcs[n + 1]`.
 */
export interface WalkingGraph {
  bounds: Bounds;
  /** See `toGraphX`. */
  nodeXs: Int32Array;
  nodeYs: Int32Array;
  /** Nodes have the same value exactly when they are connected. */
  nodeComponents: Uint32Array;
  firstArcs: Uint32Array;
  arcTargets: Uint32Array;
  arcLengthsM: Float32Array;
  /** Item `n` covers node `n` and its edges to nodes with a higher index. */
  spatialIndex: Flatbush;
}

/** X is measured from a meridian near the region, so it is continuous across the 180th meridian. */
export function toGraphX(bounds: Bounds, lng: number): number {
  return Math.round(wrapLongitude(lng - Math.round(bounds.west)) * UNITS_PER_DEGREE);
}

export function toGraphY(lat: number): number {
  return Math.round(lat * UNITS_PER_DEGREE);
}

export function fromGraphPosition(bounds: Bounds, x: number, y: number): Point {
  return { lat: y / UNITS_PER_DEGREE, lng: wrapLongitude(x / UNITS_PER_DEGREE + Math.round(bounds.west)) };
}

export function getNodePoint(graph: WalkingGraph, node: number): Point {
  return fromGraphPosition(graph.bounds, graph.nodeXs[node], graph.nodeYs[node]);
}

export function findCoincidentNodes(graph: WalkingGraph, point: Point): number[] {
  const x = toGraphX(graph.bounds, point.lng);
  const y = toGraphY(point.lat);
  return graph.spatialIndex.search(x, y, x, y, (node) => graph.nodeXs[node] === x && graph.nodeYs[node] === y);
}

export type GraphArrayName = Exclude<keyof WalkingGraph, 'bounds'>;

export function getGraphBuffers(graph: WalkingGraph): Record<GraphArrayName, ArrayBufferLike> {
  return {
    nodeXs: graph.nodeXs.buffer,
    nodeYs: graph.nodeYs.buffer,
    nodeComponents: graph.nodeComponents.buffer,
    firstArcs: graph.firstArcs.buffer,
    arcTargets: graph.arcTargets.buffer,
    arcLengthsM: graph.arcLengthsM.buffer,
    spatialIndex: graph.spatialIndex.data,
  };
}
