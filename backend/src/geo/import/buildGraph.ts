import { getPathLengthM, type Bounds } from '@sidelight/contracts';
import Flatbush from 'flatbush';
import { toGraphX, toGraphY, type WalkingGraph } from '../routing/walkingGraph.ts';
import type { ConnectedEdges, EdgeList } from './connectedEdges.ts';
import type { GeometryStore } from './geometryStore.ts';
import { MISSING_INDEX } from './idIndex.ts';

interface NodeNumbering {
  /** The graph node of each node index of the extract, or `MISSING_INDEX`. */
  graphNodes: Int32Array;
  nodeCount: number;
}

type Arcs = Pick<WalkingGraph, 'firstArcs' | 'arcTargets' | 'arcLengthsM'>;

/** Numbers the nodes in edge order, which keeps the nodes of a way adjacent in memory. */
function numberNodes(geometry: GeometryStore, { sources, targets }: EdgeList): NodeNumbering {
  const graphNodes = new Int32Array(geometry.nodeCount).fill(MISSING_INDEX);
  let nodeCount = 0;
  for (let edge = 0; edge < sources.length; edge += 1) {
    for (const nodeIndex of [sources.get(edge), targets.get(edge)]) {
      if (graphNodes[nodeIndex] !== MISSING_INDEX) continue;
      graphNodes[nodeIndex] = nodeCount;
      nodeCount += 1;
    }
  }
  return { graphNodes, nodeCount };
}

function buildArcs(geometry: GeometryStore, { sources, targets }: EdgeList, numbering: NodeNumbering): Arcs {
  const { graphNodes, nodeCount } = numbering;
  const firstArcs = new Uint32Array(nodeCount + 1);
  for (let edge = 0; edge < sources.length; edge += 1) {
    firstArcs[graphNodes[sources.get(edge)] + 1] += 1;
    firstArcs[graphNodes[targets.get(edge)] + 1] += 1;
  }
  for (let node = 0; node < nodeCount; node += 1) firstArcs[node + 1] += firstArcs[node];

  const arcTargets = new Uint32Array(2 * sources.length);
  const arcLengthsM = new Float32Array(2 * sources.length);
  const nextArcs = firstArcs.slice();

  function addArc(source: number, target: number, lengthM: number): void {
    arcTargets[nextArcs[source]] = target;
    arcLengthsM[nextArcs[source]] = lengthM;
    nextArcs[source] += 1;
  }

  for (let edge = 0; edge < sources.length; edge += 1) {
    const source = sources.get(edge);
    const target = targets.get(edge);
    const lengthM = getPathLengthM([geometry.getCoordinate(source), geometry.getCoordinate(target)]);
    addArc(graphNodes[source], graphNodes[target], lengthM);
    addArc(graphNodes[target], graphNodes[source], lengthM);
  }
  return { firstArcs, arcTargets, arcLengthsM };
}

function buildSpatialIndex(nodeXs: Int32Array, nodeYs: Int32Array, { firstArcs, arcTargets }: Arcs): Flatbush {
  const spatialIndex = new Flatbush(nodeXs.length, undefined, Int32Array);
  for (let node = 0; node < nodeXs.length; node += 1) {
    const xs = [nodeXs[node]];
    const ys = [nodeYs[node]];
    for (let arc = firstArcs[node]; arc < firstArcs[node + 1]; arc += 1) {
      if (arcTargets[arc] < node) continue;
      xs.push(nodeXs[arcTargets[arc]]);
      ys.push(nodeYs[arcTargets[arc]]);
    }
    spatialIndex.add(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys));
  }
  spatialIndex.finish();
  return spatialIndex;
}

/** `edges` must not be empty. */
export function buildGraph(geometry: GeometryStore, edges: ConnectedEdges, bounds: Bounds): WalkingGraph {
  const numbering = numberNodes(geometry, edges);
  const nodeXs = new Int32Array(numbering.nodeCount);
  const nodeYs = new Int32Array(numbering.nodeCount);
  const nodeComponents = new Uint32Array(numbering.nodeCount);
  numbering.graphNodes.forEach((node, nodeIndex) => {
    if (node === MISSING_INDEX) return;
    const [lat, lng] = geometry.getCoordinate(nodeIndex);
    nodeXs[node] = toGraphX(bounds, lng);
    nodeYs[node] = toGraphY(lat);
    nodeComponents[node] = edges.getComponent(nodeIndex);
  });

  const arcs = buildArcs(geometry, edges, numbering);
  return { bounds, nodeXs, nodeYs, nodeComponents, ...arcs, spatialIndex: buildSpatialIndex(nodeXs, nodeYs, arcs) };
}
