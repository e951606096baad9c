import { coordinateSchema, getDistanceM, toCoordinate, type Place, type Point } from '@sidelight/contracts';
import type { Database } from '../../database/pool.ts';
import { createValidationError } from '../../errors.ts';
import type { CityRecord } from '../../models/city.model.ts';
import { selectRegions, type Region } from '../../models/region.model.ts';
import { getBoundsAround, hasOverlap, isInBounds, roundPoint } from '../bounds.ts';
import { getCountryName } from '../countries.ts';
import { matchCities, MAX_RESULT_COUNT } from './citySearch.ts';
import { parseCoordinateText } from './coordinateText.ts';
import { parsePlaceQuery, splitTrailingLocality, type PlaceQuery } from './queryText.ts';
import { searchRegions } from './regionSearch.ts';
import { findAddress } from './reverseGeocoding.ts';

const NEARBY_RADIUS_M = 30_000;

/** The number of results reserved for cities when places alone would fill the list. */
const RESERVED_CITY_COUNT = 2;

interface PlaceSearch {
  database: Database;
  regions: Region[];
  origin: Point;
}

interface NamedCityResult {
  places: Place[];
  cities: Place[];
}

async function createCoordinatePlace(database: Database, point: Point, origin: Point): Promise<Place> {
  const { error } = coordinateSchema.safeParse(toCoordinate(point));
  if (error) throw createValidationError({ query: error.issues[0].message });

  const { lat, lng } = roundPoint(point);
  const { address } = await findAddress(database, { lat, lng });
  const distanceM = Math.round(getDistanceM(origin, point));
  return { name: `${lat}, ${lng}`, category: 'coordinates', address, lat, lng, distanceM };
}

/** Moves the cities near `origin` to the front and otherwise keeps their order. */
function toCityPlaces(cities: CityRecord[], origin: Point): Place[] {
  const isNearby = (city: CityRecord): boolean => getDistanceM(origin, city) <= NEARBY_RADIUS_M;
  return cities
    .toSorted((first, second) => Number(isNearby(second)) - Number(isNearby(first)))
    .slice(0, MAX_RESULT_COUNT)
    .map(({ name, region, countryCode, lat, lng }) => ({
      name,
      category: 'city',
      address: [...new Set([name, region ?? name, getCountryName(countryCode)])].join(', '),
      lat,
      lng,
      distanceM: Math.round(getDistanceM(origin, { lat, lng })),
    }));
}

function searchAround({ database, regions, origin }: PlaceSearch, center: Point, searchText: string): Promise<Place[]> {
  const bounds = getBoundsAround(center, NEARBY_RADIUS_M);
  const regionIds = regions.filter((region) => hasOverlap(region.bounds, bounds)).map((region) => region.id);
  return searchRegions(database, { regionIds, origin }, searchText);
}

/** Searches around the city that each query names. Without a match, `cities` holds the last city recognized. */
async function searchNamedCity(search: PlaceSearch, queries: PlaceQuery[]): Promise<NamedCityResult> {
  let cities: Place[] = [];
  for (const { searchText, localityText } of queries) {
    const matches = await matchCities(search.database, localityText, { isPrefix: false });
    if (matches.length === 0) continue;
    cities = toCityPlaces(matches, search.origin).slice(0, 1);
    const places = await searchAround(search, cities[0], searchText);
    if (places.length > 0) return { places, cities: [] };
  }
  return { places: [], cities };
}

/** Tries the city after a comma, the regions near the origin, all regions, and last a city without a comma. */
async function searchByText(search: PlaceSearch, query: string): Promise<Place[]> {
  const { database, regions, origin } = search;
  const { searchText, localityText } = parsePlaceQuery(query);
  if (!searchText) return [];

  const namedCityResult = await searchNamedCity(search, [{ searchText, localityText }]);
  if (namedCityResult.places.length > 0) return namedCityResult.places;

  const nearbyPlaces = await searchAround(search, origin, searchText);
  const hasLocalMatch = nearbyPlaces.length > 0 && regions.some((region) => isInBounds(region.bounds, origin));
  const cityMatches = await matchCities(database, query, { isPrefix: !hasLocalMatch });
  const cities = cityMatches.length > 0 ? toCityPlaces(cityMatches, origin) : namedCityResult.cities;
  if (hasLocalMatch) {
    const placeCount = MAX_RESULT_COUNT - Math.min(cities.length, RESERVED_CITY_COUNT);
    return [...nearbyPlaces.slice(0, placeCount), ...cities];
  }
  if (nearbyPlaces.length > 0 || cities.length === MAX_RESULT_COUNT) return [...cities, ...nearbyPlaces];

  const distantPlaces = await searchRegions(database, { regionIds: regions.map(({ id }) => id), origin }, searchText);
  if (cities.length > 0 || distantPlaces.length > 0) return [...cities, ...distantPlaces];

  const trailingCityResult = await searchNamedCity(search, splitTrailingLocality(searchText));
  return [...trailingCityResult.places, ...trailingCityResult.cities];
}

export async function searchPlaces(database: Database, query: string, origin: Point): Promise<Place[]> {
  const pastedPoint = parseCoordinateText(query);
  if (pastedPoint) return [await createCoordinatePlace(database, pastedPoint, origin)];

  const places = await searchByText({ database, regions: await selectRegions(database), origin }, query);
  return places.slice(0, MAX_RESULT_COUNT);
}
