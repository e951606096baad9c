import type { Bounds } from '@sidelight/contracts';
import Flatbush from 'flatbush';
import type { PoolClient } from 'pg';
import type { Database } from '../database/pool.ts';
import { getGraphBuffers, type GraphArrayName, type WalkingGraph } from '../geo/routing/walkingGraph.ts';

const CHUNK_SIZE_BYTES = 2 ** 19;

export interface Region {
  id: number;
  name: string;
  bounds: Bounds;
}

interface GraphChunkRow {
  bounds: Bounds;
  arrayName: GraphArrayName;
  byteOffset: number;
  bytes: Buffer;
}

/** Serializes imports until the end of the transaction. Readers are not blocked. */
export async function lockMapData(client: PoolClient): Promise<void> {
  await client.query(`SELECT pg_advisory_xact_lock(hashtext('map_data'))`);
}

export async function selectRegions(database: Database): Promise<Region[]> {
  const { rows } = await database.query<Region>('SELECT id, name, bounds FROM map_regions ORDER BY id');
  return rows;
}

/** Deletes the regions that have this name or exactly these bounds, with all their data, and returns their names. */
export async function deleteMatchingRegions(client: PoolClient, name: string, bounds: Bounds): Promise<string[]> {
  const { rows } = await client.query<{ name: string }>(
    'DELETE FROM map_regions WHERE name = $1 OR bounds = $2 RETURNING name',
    [name, bounds],
  );
  return rows.map((row) => row.name);
}

export async function insertRegion(client: PoolClient, name: string, graph: WalkingGraph): Promise<number> {
  const { rows } = await client.query<{ id: number }>(
    'INSERT INTO map_regions (name, bounds) VALUES ($1, $2) RETURNING id',
    [name, graph.bounds],
  );
  const regionId = rows[0].id;

  for (const [arrayName, buffer] of Object.entries(getGraphBuffers(graph))) {
    for (let byteOffset = 0; byteOffset < buffer.byteLength; byteOffset += CHUNK_SIZE_BYTES) {
      await client.query(
        'INSERT INTO map_graph_chunks (region_id, array_name, byte_offset, bytes) VALUES ($1, $2, $3, $4)',
        [regionId, arrayName, byteOffset, Buffer.from(buffer).subarray(byteOffset, byteOffset + CHUNK_SIZE_BYTES)],
      );
    }
  }
  return regionId;
}

/** Reads in one statement, so that a concurrent replacement cannot mix two versions. */
export async function findRegionGraph(database: Database, regionName: string): Promise<WalkingGraph | undefined> {
  const { rows } = await database.query<GraphChunkRow>(
    `SELECT bounds, array_name AS "arrayName", byte_offset AS "byteOffset", bytes
     FROM map_regions JOIN map_graph_chunks ON region_id = id
     WHERE name = $1`,
    [regionName],
  );
  if (rows.length === 0) return undefined;

  return {
    bounds: rows[0].bounds,
    nodeXs: new Int32Array(joinChunks(rows, 'nodeXs')),
    nodeYs: new Int32Array(joinChunks(rows, 'nodeYs')),
    nodeComponents: new Uint32Array(joinChunks(rows, 'nodeComponents')),
    firstArcs: new Uint32Array(joinChunks(rows, 'firstArcs')),
    arcTargets: new Uint32Array(joinChunks(rows, 'arcTargets')),
    arcLengthsM: new Float32Array(joinChunks(rows, 'arcLengthsM')),
    spatialIndex: Flatbush.from(joinChunks(rows, 'spatialIndex')),
  };
}

function joinChunks(rows: GraphChunkRow[], arrayName: GraphArrayName): ArrayBuffer {
  const chunks = rows.filter((row) => row.arrayName === arrayName);
  const joinedBytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.bytes.length, 0));
  for (const { bytes, byteOffset } of chunks) joinedBytes.set(bytes, byteOffset);
  return joinedBytes.buffer;
}
