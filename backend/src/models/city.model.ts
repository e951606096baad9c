import { METERS_PER_LATITUDE_DEGREE, type Point } from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import type { Database } from '../database/pool.ts';

const CITY_COLUMNS = 'id, name, region, country_code AS "countryCode", lat, lng, cities.population';

/** Venice outranks Dayton, once named Venice, while Göteborg still outranks Gothenburg, Nebraska. */
const ALTERNATE_NAME_POPULATION_DIVISOR = 20;

/** Shorter alternate names are mostly transliterations that equal the first letters of other names. */
const MIN_EXACT_ALTERNATE_NAME_LENGTH = 4;

/** One city can match with dozens of its names. */
const MAX_NAME_MATCH_COUNT = 200;

export interface CityRecord extends Point {
  id: number;
  name: string;
  region: string | null;
  countryCode: string;
  population: number;
}

export interface NewCity extends CityRecord {
  qualifiers: string;
}

export interface NewCityName {
  searchName: string;
  cityId: number;
  isPrimary: boolean;
  population: number;
}

/** All text is normalized, and therefore free of LIKE wildcards. */
export interface CityFilter {
  name: string;
  isPrefix: boolean;
  /** Each must start a word of the city's region or country. */
  qualifierWords: string[];
}

export async function hasCities(database: Database): Promise<boolean> {
  const { rowCount } = await database.query('SELECT FROM cities LIMIT 1');
  return rowCount === 1;
}

/** Passes one array per column, which PostgreSQL reads several times faster than JSON rows. */
export async function insertCities(client: PoolClient, cities: NewCity[]): Promise<void> {
  const columns = ['id', 'name', 'region', 'countryCode', 'lat', 'lng', 'population', 'qualifiers'] as const;
  await client.query(
    `INSERT INTO cities (id, name, region, country_code, lat, lng, population, search_qualifiers)
     SELECT unnest($1::integer[]), unnest($2::text[]), unnest($3::text[]), unnest($4::text[]),
       unnest($5::float8[]), unnest($6::float8[]), unnest($7::integer[]), ' ' || unnest($8::text[])`,
    columns.map((column) => cities.map((city) => city[column])),
  );
}

export async function insertCityNames(client: PoolClient, names: NewCityName[]): Promise<void> {
  const columns = ['searchName', 'cityId', 'isPrimary', 'population'] as const;
  // Inserting in index order is faster, and stores the matches of a prefix on adjacent pages.
  await client.query(
    `INSERT INTO city_names (search_name, city_id, is_primary, population)
     SELECT unnest($1::text[]) COLLATE "C" AS search_name, unnest($2::integer[]), unnest($3::boolean[]),
       unnest($4::integer[])
     ORDER BY search_name`,
    columns.map((column) => names.map((name) => name[column])),
  );
  await client.query('ANALYZE cities (lat), city_names (search_name)');
}

/** Ranks exact names, then prefixes of primary names, then prefixes of alternate names, each by population. */
export async function selectCityMatches(database: Database, filter: CityFilter): Promise<CityRecord[]> {
  const { rows } = await database.query<CityRecord>(
    `WITH matches AS (
       SELECT city_id,
         CASE WHEN search_name = $1 AND (is_primary OR length($1) >= ${MIN_EXACT_ALTERNATE_NAME_LENGTH}) THEN 0
           WHEN search_name = $1 OR is_primary THEN 1 ELSE 2 END AS match_rank,
         CASE WHEN is_primary THEN population ELSE population / ${ALTERNATE_NAME_POPULATION_DIVISOR} END AS weight
       FROM city_names
       WHERE search_name LIKE $2
         AND (cardinality($3::text[]) = 0 OR (SELECT search_qualifiers LIKE ALL($3) FROM cities WHERE id = city_id))
       ORDER BY match_rank, weight DESC
       LIMIT ${MAX_NAME_MATCH_COUNT}
     )
     SELECT ${CITY_COLUMNS} FROM matches JOIN cities ON id = city_id ORDER BY match_rank, weight DESC, id`,
    [filter.name, filter.isPrefix ? `${filter.name}%` : filter.name, filter.qualifierWords.map((word) => `% ${word}%`)],
  );
  return [...new Map(rows.map((city) => [city.id, city])).values()];
}

export async function selectCitiesAround(database: Database, point: Point, radiusM: number): Promise<CityRecord[]> {
  const latitudeRadius = radiusM / METERS_PER_LATITUDE_DEGREE;
  const { rows } = await database.query<CityRecord>(
    `SELECT ${CITY_COLUMNS} FROM cities
     WHERE lat BETWEEN $1 AND $2 AND get_point_distance_m(point($3, $4), point(lng, lat)) <= $5
     ORDER BY population DESC, id`,
    [point.lat - latitudeRadius, point.lat + latitudeRadius, point.lng, point.lat, radiusM],
  );
  return rows;
}
