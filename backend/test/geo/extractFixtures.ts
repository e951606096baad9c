import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { METERS_PER_LATITUDE_DEGREE, wrapLongitude, type Bounds, type Coordinate } from '@sidelight/contracts';
import type { Pool } from 'pg';
import { afterAll } from 'vitest';
import { runInTransaction } from '../../src/database/pool.ts';
import { getMetersPerLongitudeDegree, roundDegrees } from '../../src/geo/bounds.ts';
import type { OsmElement, OsmNode, OsmTags } from '../../src/geo/import/osmFile.ts';
import { readRegion } from '../../src/geo/import/readRegion.ts';
import { storeRegion } from '../../src/geo/import/storeRegion.ts';
import type { WalkingGraph } from '../../src/geo/routing/walkingGraph.ts';
import { encodeDataBlock, encodeHeaderBlock } from '../support/osmPbfWriter.ts';

export const FIXTURE_DIRECTORY = mkdtempSync(join(tmpdir(), 'sidelight-extracts-'));
afterAll(() => rmSync(FIXTURE_DIRECTORY, { recursive: true }));

export function writeFixtureFile(content: Buffer | string, fileName: string = `${randomUUID()}.osm.pbf`): string {
  const filePath = join(FIXTURE_DIRECTORY, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

/** Converts '0,0 100,50', positions in metres east and north of `origin`, to coordinates. */
export function parsePositions(positions: string, origin: Coordinate = [0, 0]): Coordinate[] {
  return positions.split(' ').map((position) => {
    const [eastM, northM] = position.split(',').map(Number);
    const lng = wrapLongitude(origin[1] + eastM / getMetersPerLongitudeDegree(origin[0]));
    return [roundDegrees(origin[0] + northM / METERS_PER_LATITUDE_DEGREE), roundDegrees(lng)];
  });
}

/** Builds an extract from positions in the format of `parsePositions`. Equal positions are one node. */
export class ExtractBuilder {
  readonly elements: OsmElement[] = [];
  private readonly nodesByPosition = new Map<string, OsmNode>();
  private bounds?: Bounds;
  private lastId = 0;

  constructor(private readonly origin: Coordinate = [0, 0]) {}

  setBounds(southWestAndNorthEast: string): this {
    const [[south, west], [north, east]] = parsePositions(southWestAndNorthEast, this.origin);
    this.bounds = { south, west, north, east };
    return this;
  }

  addNode(position: string, tags: OsmTags): this {
    this.getNode(position).tags = tags;
    return this;
  }

  /** Ways keep their reference to the node. */
  removeNode(position: string): this {
    this.elements.splice(this.elements.indexOf(this.getNode(position)), 1);
    return this;
  }

  addWay(positions: string, tags: OsmTags = { highway: 'footway' }): this {
    const refs = positions.split(' ').map((position) => this.getNode(position).id);
    this.elements.push({ type: 'way', id: this.createId(), refs, tags });
    return this;
  }

  addRelation(outlinePositions: string, tags: OsmTags): this {
    const wayId = this.addWay(outlinePositions, {}).lastId;
    this.elements.push({ type: 'relation', id: wayId, members: [{ type: 'way', ref: wayId, role: 'outer' }], tags });
    return this;
  }

  encodeFile(): Buffer {
    return Buffer.concat([encodeHeaderBlock(this.bounds), encodeDataBlock(this.elements)]);
  }

  async buildGraph(): Promise<WalkingGraph> {
    return (await readRegion(writeFixtureFile(this.encodeFile()))).graph;
  }

  async importRegion(databasePool: Pool, name: string): Promise<void> {
    const region = await readRegion(writeFixtureFile(this.encodeFile()));
    await runInTransaction(databasePool, (client) => storeRegion(client, name, region));
  }

  private createId(): number {
    this.lastId += 1;
    return this.lastId;
  }

  private getNode(position: string): OsmNode {
    const existingNode = this.nodesByPosition.get(position);
    if (existingNode) return existingNode;

    const [[lat, lon]] = parsePositions(position, this.origin);
    const node: OsmNode = { type: 'node', id: this.createId(), lat, lon };
    this.nodesByPosition.set(position, node);
    this.elements.push(node);
    return node;
  }
}
