import type { City } from '@sidelight/contracts';
import type { Database } from '../../database/pool.ts';
import { selectCityMatches, type CityRecord } from '../../models/city.model.ts';
import { getCountryName } from '../countries.ts';
import { getSearchWords } from './queryText.ts';

export const MAX_RESULT_COUNT = 10;

/**
 * Reads `query` as a name followed by an optional region and country. Without a comma between them,
 * the longest name that has a match is used.
 */
export async function matchCities(
  database: Database,
  query: string,
  { isPrefix }: { isPrefix: boolean },
): Promise<CityRecord[]> {
  const words = getSearchWords(query);
  const maxNameWordCount = getSearchWords(query.split(',')[0]).length || words.length;

  for (let nameWordCount = maxNameWordCount; nameWordCount > 0; nameWordCount -= 1) {
    const cities = await selectCityMatches(database, {
      name: words.slice(0, nameWordCount).join(' '),
      isPrefix: isPrefix && nameWordCount === maxNameWordCount,
      qualifierWords: words.slice(nameWordCount),
    });
    if (cities.length > 0) return cities;
  }
  return [];
}

export async function searchCities(database: Database, query: string): Promise<City[]> {
  const cities = await matchCities(database, query, { isPrefix: true });
  // The gazetteer has one name per region, so "München, Bayern" matches only without its qualifier.
  if (cities.length === 0 && query.includes(',')) return searchCities(database, query.split(',')[0]);

  return cities.slice(0, MAX_RESULT_COUNT).map(({ name, region, countryCode, lat, lng }) => ({
    name,
    region,
    country: getCountryName(countryCode),
    lat,
    lng,
  }));
}
