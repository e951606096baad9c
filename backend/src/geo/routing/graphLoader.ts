import { getBounds, type Coordinate } from '@sidelight/contracts';
import { LRUCache } from 'lru-cache';
import type { Pool } from 'pg';
import { findRegionGraph, selectRegions, type Region } from '../../models/region.model.ts';
import { hasOverlap, padBounds } from '../bounds.ts';
import { MAX_SNAP_DISTANCE_M } from './snapping.ts';
import { getGraphBuffers, type WalkingGraph } from './walkingGraph.ts';

const MAX_CACHE_SIZE_BYTES = 256 * 2 ** 20;

/** The longest time for which a running server routes on a replaced region. */
const REGION_LIST_TTL_MS = 500;

function getCacheEntrySize(graph: WalkingGraph): number {
  const byteCount = Object.values(getGraphBuffers(graph)).reduce((total, buffer) => total + buffer.byteLength, 0);
  // A larger entry would not be cached at all, and would be loaded again for every request.
  return Math.min(byteCount, MAX_CACHE_SIZE_BYTES);
}

/** Returns a function that loads the graphs of the regions around `waypoints`. Concurrent calls share one load. */
export function createGraphLoader(databasePool: Pool): (waypoints: Coordinate[]) => Promise<WalkingGraph[]> {
  const regionListCache = new LRUCache<'regions', Region[]>({
    max: 1,
    ttl: REGION_LIST_TTL_MS,
    fetchMethod: () => selectRegions(databasePool),
  });
  const graphCache = new LRUCache<number, WalkingGraph, Region>({
    maxSize: MAX_CACHE_SIZE_BYTES,
    sizeCalculation: getCacheEntrySize,
    // Without this option, evicting an entry that is still loading rejects its requests.
    ignoreFetchAbort: true,
    // Loading by name also succeeds when the region was replaced after the list was read.
    fetchMethod: (_regionId, _staleGraph, { context }) => findRegionGraph(databasePool, context.name),
  });

  return async (waypoints) => {
    if (waypoints.length === 0) return [];
    const routeBounds = padBounds(getBounds(waypoints), 2 * MAX_SNAP_DISTANCE_M);
    const regions = await regionListCache.forceFetch('regions');
    const graphs = await Promise.all(
      regions
        .filter((region) => hasOverlap(region.bounds, routeBounds))
        .map((region) => graphCache.fetch(region.id, { context: region })),
    );
    return graphs.filter((graph) => graph !== undefined);
  };
}
