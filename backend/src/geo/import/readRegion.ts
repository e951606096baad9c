import { wrapLongitude, type Bounds } from '@sidelight/contracts';
import { hasOverlap, padBounds } from '../bounds.ts';
import { MAX_SNAP_DISTANCE_M } from '../routing/snapping.ts';
import type { WalkingGraph } from '../routing/walkingGraph.ts';
import { buildGraph } from './buildGraph.ts';
import { collectConnectedEdges, type EdgeList } from './connectedEdges.ts';
import { readExtract, type Extract } from './extract.ts';
import type { GeometryStore } from './geometryStore.ts';
import type { ProgressListener } from './osmFile.ts';

const NANODEGREES_PER_DEGREE = 1e9;

export interface RegionData {
  extract: Extract;
  graph: WalkingGraph;
}

function getEdgeBounds(geometry: GeometryStore, { sources, targets }: EdgeList): Bounds {
  const [firstLat, firstLng] = geometry.getCoordinate(sources.get(0));
  const bounds = { south: firstLat, west: firstLng, north: firstLat, east: firstLng };
  for (const nodes of [sources, targets]) {
    for (let edge = 0; edge < nodes.length; edge += 1) {
      const [lat, lng] = geometry.getCoordinate(nodes.get(edge));
      const unwrappedLng = firstLng + wrapLongitude(lng - firstLng);
      bounds.south = Math.min(bounds.south, lat);
      bounds.west = Math.min(bounds.west, unwrappedLng);
      bounds.north = Math.max(bounds.north, lat);
      bounds.east = Math.max(bounds.east, unwrappedLng);
    }
  }
  return bounds;
}

/** Extracts keep the ways that cross their edge whole, so only the area in the header is completely mapped. */
function getCoverage({ headerBox, geometry }: Extract, edges: EdgeList): Bounds {
  const edgeBounds = padBounds(getEdgeBounds(geometry, edges), MAX_SNAP_DISTANCE_M);
  if (!headerBox) return edgeBounds;

  const { bottom, left, top, right } = headerBox;
  const [south, west, north, east] = [bottom, left, top, right].map((value) => value / NANODEGREES_PER_DEGREE);
  const headerBounds = { south, west, north, east: east < west ? east + 360 : east };
  // Some tools write the whole world as the box, in particular for data that crosses the 180th meridian.
  const isPlausible = headerBounds.east - headerBounds.west < 180 && hasOverlap(headerBounds, edgeBounds);
  return isPlausible ? headerBounds : edgeBounds;
}

/** Parses an extract and builds its walking graph, without database access. */
export async function readRegion(filePath: string, onProgress?: ProgressListener): Promise<RegionData> {
  const extract = await readExtract(filePath, onProgress);
  const edges = collectConnectedEdges(extract);
  if (edges.sources.length === 0) throw new Error(`${filePath} contains no walkable ways. It may be truncated.`);

  onProgress?.('Building the walking graph');
  return { extract, graph: buildGraph(extract.geometry, edges, getCoverage(extract, edges)) };
}
