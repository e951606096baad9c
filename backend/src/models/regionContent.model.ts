import type { Bounds, Coordinate, PlaceCategory, Point } from '@sidelight/contracts';
import type { PoolClient } from 'pg';

export interface NewPlace extends Point {
  name: string;
  category: PlaceCategory;
  address: string;
  /** Normalized, starting with the primary name. */
  searchNames: string[];
  distanceWeight: number;
}

export interface NewAddress extends Point {
  name: string;
  city: string;
  searchStreet: string;
  searchNumbers: string[];
}

export interface NewStreet extends Bounds {
  name: string;
  coordinates: Coordinate[];
}

export async function insertPlaces(client: PoolClient, regionId: number, places: NewPlace[]): Promise<void> {
  await client.query(
    `INSERT INTO map_places (region_id, name, category, address, location, distance_weight, search_names, search_words)
     SELECT $1::integer, name, category, address, point(lng, lat), "distanceWeight",
       '|' || array_to_string("searchNames", '|') || '|',
       array_to_tsvector(ARRAY(
         SELECT $1::integer || ' ' || word FROM string_to_table(array_to_string("searchNames", ' '), ' ') AS word
       ))
     FROM json_to_recordset($2)
       AS place (name text, category text, address text, lat float8, lng float8,
         "distanceWeight" real, "searchNames" text[])`,
    [regionId, JSON.stringify(places)],
  );
}

export async function insertAddresses(client: PoolClient, regionId: number, addresses: NewAddress[]): Promise<void> {
  await client.query(
    `INSERT INTO map_addresses (region_id, name, city, location, search_street, search_numbers)
     SELECT $1, name, city, point(lng, lat), "searchStreet", '|' || array_to_string("searchNumbers", '|') || '|'
     FROM json_to_recordset($2)
       AS address (name text, city text, lat float8, lng float8, "searchStreet" text, "searchNumbers" text[])`,
    [regionId, JSON.stringify(addresses)],
  );
}

export async function insertStreets(client: PoolClient, regionId: number, streets: NewStreet[]): Promise<void> {
  await client.query(
    `INSERT INTO map_streets (region_id, name, coordinates, bounds)
     SELECT $1, name, coordinates, box(point(west, south), point(east, north))
     FROM json_to_recordset($2)
       AS street (name text, coordinates json, south float8, west float8, north float8, east float8)`,
    [regionId, JSON.stringify(streets)],
  );
}

/** Updates the planner's statistics, so that the first searches after an import use the indexes. */
export async function analyzeRegionContent(client: PoolClient): Promise<void> {
  await client.query('ANALYZE map_regions, map_places, map_addresses, map_streets');
}
