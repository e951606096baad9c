import type { Coordinate, Point } from '@sidelight/contracts';
import type { Database } from '../database/pool.ts';
import { getBoundsAround } from '../geo/bounds.ts';

export interface Street {
  name: string;
  coordinates: Coordinate[];
}

/** Box literals around `point`. The copies shifted by 360 degrees match features across the 180th meridian. */
function createSearchBoxes(point: Point, radiusM: number): string[] {
  const { south, west, north, east } = getBoundsAround(point, radiusM);
  return [-360, 0, 360].map((shift) => `(${west + shift},${south}),(${east + shift},${north})`);
}

export async function findNearestAddressName(
  database: Database,
  point: Point,
  radiusM: number,
): Promise<string | null> {
  const { rows } = await database.query<{ name: string }>(
    `SELECT name FROM map_addresses, get_point_distance_m(point($2, $3), location) AS distance_m
     WHERE location <@ ANY($1::text[]::box[]) AND distance_m <= $4
     ORDER BY distance_m, name LIMIT 1`,
    [createSearchBoxes(point, radiusM), point.lng, point.lat, radiusM],
  );
  return rows.at(0)?.name ?? null;
}

export async function findNearestPlaceName(database: Database, point: Point, radiusM: number): Promise<string | null> {
  const { rows } = await database.query<{ name: string }>(
    `SELECT name FROM map_places, get_point_distance_m(point($2, $3), location) AS distance_m
     WHERE location <@ ANY($1::text[]::box[]) AND distance_m <= $4 AND category <> 'street'
     ORDER BY distance_m * distance_weight, name LIMIT 1`,
    [createSearchBoxes(point, radiusM), point.lng, point.lat, radiusM],
  );
  return rows.at(0)?.name ?? null;
}

/** The streets whose bounding box is within `radiusM` of `point`. */
export async function selectStreetsAround(database: Database, point: Point, radiusM: number): Promise<Street[]> {
  const { rows } = await database.query<Street>(
    'SELECT name, coordinates FROM map_streets WHERE bounds && ANY($1::text[]::box[]) ORDER BY name',
    [createSearchBoxes(point, radiusM)],
  );
  return rows;
}
