import { join } from 'node:path';
import type { Pool, PoolClient } from 'pg';
import { runInTransaction } from '../../database/pool.ts';
import { hasCities, insertCities, insertCityNames } from '../../models/city.model.ts';
import { lockMapData } from '../../models/region.model.ts';
import { DATA_DIRECTORY } from '../../paths.ts';
import { getCityNames, readGazetteer } from './gazetteer.ts';
import type { ProgressListener } from './osmFile.ts';
import { readRegion } from './readRegion.ts';
import { storeRegion } from './storeRegion.ts';

async function importGazetteer(client: PoolClient): Promise<void> {
  const cities = await readGazetteer(join(DATA_DIRECTORY, 'cities.tsv.gz'));
  // The names are normalized while PostgreSQL inserts the cities.
  const insertion = insertCities(client, cities);
  const names = cities.flatMap(getCityNames);
  await insertion;
  await insertCityNames(client, names);
}

/** Imports the gazetteer and the bundled region in one transaction, unless the database already has them. */
export async function importBundledData(databasePool: Pool, onProgress: ProgressListener): Promise<void> {
  // Checked before locking, so that a server start does not wait for a region import in progress.
  if (await hasCities(databasePool)) return;

  await runInTransaction(databasePool, async (client) => {
    await lockMapData(client);
    if (await hasCities(client)) return;

    onProgress('Importing the bundled map data');
    await importGazetteer(client);
    await storeRegion(client, 'gothenburg', await readRegion(join(DATA_DIRECTORY, 'gothenburg.osm.pbf')));
  });
}
