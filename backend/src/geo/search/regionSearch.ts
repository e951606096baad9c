import { getDistanceM, type Place } from '@sidelight/contracts';
import type { Database } from '../../database/pool.ts';
import {
  selectAddressMatches,
  selectPlaceMatches,
  type PlaceMatch,
  type SearchScope,
} from '../../models/placeSearch.model.ts';
import { parseAddressQueries } from './queryText.ts';

/** Ranks a street that lacks the requested house number below every address. */
const STREET_FALLBACK_RANK = 6;

const DUPLICATE_DISTANCE_M = 150;

/** A street has one entry per grid cell, and overlapping regions repeat each other's places. */
function isDuplicate(first: Place, second: Place): boolean {
  if (first.name !== second.name) return false;
  if (first.category === 'street' && second.category === 'street' && first.address === second.address) return true;
  // A stop is often named after the place beside it, and must not hide that place.
  if ((first.category === 'transit') !== (second.category === 'transit')) return false;
  return getDistanceM(first, second) < DUPLICATE_DISTANCE_M;
}

async function matchAddresses(database: Database, scope: SearchScope, searchText: string): Promise<PlaceMatch[]> {
  const queries = parseAddressQueries(searchText);
  const addressLists = await Promise.all(
    queries.map(({ streetText, houseNumber }) => selectAddressMatches(database, scope, streetText, houseNumber)),
  );
  const addresses = addressLists.flat();
  if (addresses.length > 0) return addresses;

  const placeLists = await Promise.all(
    queries.map(({ streetText }) => selectPlaceMatches(database, scope, streetText)),
  );
  return placeLists
    .flat()
    .filter(({ category }) => category === 'street' || category === 'landmark')
    .map((street) => ({ ...street, matchRank: street.matchRank + STREET_FALLBACK_RANK }));
}

/** Places, streets and addresses that match the normalized `searchText`, ranked by match and then by distance. */
export async function searchRegions(database: Database, scope: SearchScope, searchText: string): Promise<Place[]> {
  if (scope.regionIds.length === 0) return [];
  const matchLists = await Promise.all([
    selectPlaceMatches(database, scope, searchText),
    matchAddresses(database, scope, searchText),
  ]);
  const matches = matchLists
    .flat()
    .sort((first, second) => first.matchRank - second.matchRank || first.weightedDistanceM - second.weightedDistanceM);

  const places: Place[] = [];
  for (const { name, category, address, lat, lng, distanceM } of matches) {
    const place = { name, category, address, lat, lng, distanceM };
    if (!places.some((earlierPlace) => isDuplicate(earlierPlace, place))) places.push(place);
  }
  return places;
}
