import { getPathLengthM } from '@sidelight/contracts';
import type { Extract } from './extract.ts';
import { MISSING_INDEX } from './idIndex.ts';
import { NumberList } from './numberList.ts';

/** Shorter components are courtyards, platforms and mapping errors; longer ones include real islands. */
const MIN_COMPONENT_LENGTH_M = 500;

/** Parallel lists. `sources` and `targets` are node indexes of the extract's `GeometryStore`. */
export interface EdgeList {
  sources: NumberList;
  targets: NumberList;
}

export interface ConnectedEdges extends EdgeList {
  getComponent: (nodeIndex: number) => number;
}

function createEdgeList(): EdgeList {
  return { sources: new NumberList(Int32Array), targets: new NumberList(Int32Array) };
}

/** A way is interrupted at each node that is impassable or missing from the extract. */
function collectWalkableEdges({ geometry, walkableWayIds, impassableNodeIds }: Extract): EdgeList {
  const excludedNodes = new Set(impassableNodeIds.map((nodeId) => geometry.findNodeIndex(nodeId))).add(MISSING_INDEX);
  const edges = createEdgeList();
  for (const wayId of walkableWayIds) {
    const nodes = geometry.getWayNodeIndexes(wayId);
    for (let index = 1; index < nodes.length; index += 1) {
      const source = nodes[index - 1];
      const target = nodes[index];
      if (source === target || excludedNodes.has(source) || excludedNodes.has(target)) continue;
      edges.sources.push(source);
      edges.targets.push(target);
    }
  }
  return edges;
}

/** Union-find with path halving. Returns a function from a node to the root node of its component. */
function labelComponents({ sources, targets }: EdgeList, nodeCount: number): (nodeIndex: number) => number {
  const parents = new Int32Array(nodeCount).map((_value, index) => index);

  function findRoot(nodeIndex: number): number {
    let node = nodeIndex;
    while (parents[node] !== node) {
      parents[node] = parents[parents[node]];
      node = parents[node];
    }
    return node;
  }

  for (let edge = 0; edge < sources.length; edge += 1) {
    parents[findRoot(targets.get(edge))] = findRoot(sources.get(edge));
  }
  return findRoot;
}

/** The walkable edges of the longest component and of every other one of at least `MIN_COMPONENT_LENGTH_M`. */
export function collectConnectedEdges(extract: Extract): ConnectedEdges {
  const { geometry } = extract;
  const { sources, targets } = collectWalkableEdges(extract);
  const getComponent = labelComponents({ sources, targets }, geometry.nodeCount);

  const componentLengthsM = new Map<number, number>();
  let longestLengthM = 0;
  for (let edge = 0; edge < sources.length; edge += 1) {
    const component = getComponent(sources.get(edge));
    const coordinates = [geometry.getCoordinate(sources.get(edge)), geometry.getCoordinate(targets.get(edge))];
    const lengthM = (componentLengthsM.get(component) ?? 0) + getPathLengthM(coordinates);
    componentLengthsM.set(component, lengthM);
    longestLengthM = Math.max(longestLengthM, lengthM);
  }

  const minLengthM = Math.min(MIN_COMPONENT_LENGTH_M, longestLengthM);
  const retainedEdges = createEdgeList();
  for (let edge = 0; edge < sources.length; edge += 1) {
    if ((componentLengthsM.get(getComponent(sources.get(edge))) ?? 0) < minLengthM) continue;
    retainedEdges.sources.push(sources.get(edge));
    retainedEdges.targets.push(targets.get(edge));
  }
  return { ...retainedEdges, getComponent };
}
