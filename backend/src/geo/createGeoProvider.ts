import type { Pool } from 'pg';
import type { Logger } from 'winston';
import { roundPoint } from './bounds.ts';
import type { GeoProvider } from './geoProvider.ts';
import { importBundledData } from './import/importBundledData.ts';
import { computeRoute } from './routing/computeRoute.ts';
import { createGraphLoader } from './routing/graphLoader.ts';
import { searchCities } from './search/citySearch.ts';
import { searchPlaces } from './search/placeSearch.ts';
import { findAddress } from './search/reverseGeocoding.ts';

/** Imports the bundled map data on first use of a database. */
export async function createGeoProvider(databasePool: Pool, logger: Logger): Promise<GeoProvider> {
  await importBundledData(databasePool, (message) => logger.info(message));
  const loadGraphs = createGraphLoader(databasePool);

  return {
    searchCities: (query) => searchCities(databasePool, query),
    // Points are rounded because PostgreSQL raises an underflow error when it squares a value such as 1e-200.
    searchPlaces: (query, origin) => searchPlaces(databasePool, query, roundPoint(origin)),
    findAddress: (point) => findAddress(databasePool, roundPoint(point)),
    computeRoute: async (waypoints) => computeRoute(await loadGraphs(waypoints), waypoints),
  };
}
