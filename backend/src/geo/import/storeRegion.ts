import { formatCount, getDistanceM } from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import { deleteMatchingRegions, insertRegion, lockMapData } from '../../models/region.model.ts';
import {
  analyzeRegionContent,
  insertAddresses,
  insertPlaces,
  insertStreets,
} from '../../models/regionContent.model.ts';
import { getCenter } from '../bounds.ts';
import { fetchCityCandidates } from '../search/cityLookup.ts';
import type { ProgressListener } from './osmFile.ts';
import type { RegionData } from './readRegion.ts';
import { generateAddressRows, generatePlaceRows, generateStreetRows } from './regionRows.ts';

const BATCH_SIZE = 2000;

function* splitIntoBatches<Row>(rows: Iterable<Row>): Generator<Row[]> {
  let batch: Row[] = [];
  for (const row of rows) {
    batch.push(row);
    if (batch.length < BATCH_SIZE) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/** Stores a region in the caller's transaction, replacing any that has the same name or the same bounds. */
export async function storeRegion(
  client: PoolClient,
  name: string,
  { extract, graph }: RegionData,
  onProgress?: ProgressListener,
): Promise<void> {
  const { bounds } = graph;
  await lockMapData(client);
  for (const replacedName of await deleteMatchingRegions(client, name, bounds)) {
    onProgress?.(`Replacing region "${replacedName}"`);
  }

  onProgress?.(`Storing ${formatCount(graph.arcTargets.length / 2, 'path segment')}`);
  const regionId = await insertRegion(client, name, graph);

  const center = getCenter(bounds);
  const extentM = getDistanceM(center, { lat: bounds.south, lng: bounds.west });
  const cities = await fetchCityCandidates(client, center, extentM);

  onProgress?.('Storing streets and named places');
  for (const rows of splitIntoBatches(generateStreetRows(extract))) await insertStreets(client, regionId, rows);
  for (const rows of splitIntoBatches(generatePlaceRows(extract, cities))) await insertPlaces(client, regionId, rows);

  onProgress?.(`Storing ${formatCount(extract.addresses.length, 'address', 'addresses')}`);
  for (const rows of splitIntoBatches(generateAddressRows(extract, cities))) {
    await insertAddresses(client, regionId, rows);
  }
  await analyzeRegionContent(client);
}
