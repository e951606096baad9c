import type { Coordinate } from '@sidelight/contracts';
import { UNITS_PER_DEGREE } from '../routing/walkingGraph.ts';
import { IdIndex, MISSING_INDEX } from './idIndex.ts';
import { NumberList } from './numberList.ts';
import type { OsmNode, OsmWay } from './osmFile.ts';

/** The position of every node and the node ids of every way of an extract, which may list them in any order. */
export class GeometryStore {
  private readonly nodeIds = new IdIndex();
  private readonly nodeLatitudes = new NumberList(Int32Array);
  private readonly nodeLongitudes = new NumberList(Int32Array);
  private readonly wayIds = new IdIndex();
  private readonly wayEndOffsets = new NumberList(Int32Array);
  private readonly wayNodeIds = new NumberList(Float64Array);

  get nodeCount(): number {
    return this.nodeLatitudes.length;
  }

  addNode({ id, lat, lon }: OsmNode): void {
    this.nodeIds.addId(id);
    this.nodeLatitudes.push(Math.round(lat * UNITS_PER_DEGREE));
    this.nodeLongitudes.push(Math.round(lon * UNITS_PER_DEGREE));
  }

  addWay({ id, refs }: OsmWay): void {
    this.wayIds.addId(id);
    for (const nodeId of refs) this.wayNodeIds.push(nodeId);
    this.wayEndOffsets.push(this.wayNodeIds.length);
  }

  findNodeIndex(nodeId: number): number {
    return this.nodeIds.findIndex(nodeId);
  }

  getCoordinate(nodeIndex: number): Coordinate {
    return [
      this.nodeLatitudes.get(nodeIndex) / UNITS_PER_DEGREE,
      this.nodeLongitudes.get(nodeIndex) / UNITS_PER_DEGREE,
    ];
  }

  /** A node that the extract lacks is `MISSING_INDEX`, and a way that it lacks has no nodes. */
  getWayNodeIndexes(wayId: number): number[] {
    const wayIndex = this.wayIds.findIndex(wayId);
    if (wayIndex === MISSING_INDEX) return [];

    const nodeIndexes: number[] = [];
    const startOffset = wayIndex === 0 ? 0 : this.wayEndOffsets.get(wayIndex - 1);
    for (let offset = startOffset; offset < this.wayEndOffsets.get(wayIndex); offset += 1) {
      nodeIndexes.push(this.findNodeIndex(this.wayNodeIds.get(offset)));
    }
    return nodeIndexes;
  }

  getWayCoordinates(wayId: number): Coordinate[] {
    return this.getWayNodeIndexes(wayId)
      .filter((nodeIndex) => nodeIndex !== MISSING_INDEX)
      .map((nodeIndex) => this.getCoordinate(nodeIndex));
  }
}
