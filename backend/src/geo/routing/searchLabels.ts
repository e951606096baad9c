import type { WalkingGraph } from './walkingGraph.ts';

/** The per-node state of a shortest-path search on one graph. */
export class SearchLabels {
  readonly distancesM: Float64Array;
  readonly parentKeys: Int32Array;
  readonly settledFlags: Uint8Array;
  private reachedNodes: number[] = [];

  constructor(nodeCount: number) {
    this.distancesM = new Float64Array(nodeCount).fill(Infinity);
    this.parentKeys = new Int32Array(nodeCount);
    this.settledFlags = new Uint8Array(nodeCount);
  }

  setLabel(node: number, distanceM: number, parentKey: number): void {
    this.distancesM[node] = distanceM;
    this.parentKeys[node] = parentKey;
    this.reachedNodes.push(node);
  }

  clearLabels(): void {
    for (const node of this.reachedNodes) {
      this.distancesM[node] = Infinity;
      this.settledFlags[node] = 0;
    }
    this.reachedNodes = [];
  }
}

const labelsByGraph = new WeakMap<WalkingGraph, SearchLabels>();

/** Allocation takes longer than a typical search, so searches share the arrays and must be synchronous. */
export function getClearedLabels(graph: WalkingGraph): SearchLabels {
  const labels = labelsByGraph.get(graph) ?? new SearchLabels(graph.nodeXs.length);
  labelsByGraph.set(graph, labels);
  labels.clearLabels();
  return labels;
}
