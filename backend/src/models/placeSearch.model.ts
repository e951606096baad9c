import type { Place, Point } from '@sidelight/contracts';
import type { Database } from '../database/pool.ts';
import { abbreviateWords } from '../geo/search/abbreviations.ts';

/** More than a result list holds, because the caller removes duplicates. */
const CANDIDATE_COUNT = 80;

/** 0 if a name equals the text in `$2`, 1 if a name starts with it, otherwise 2. */
const NAME_RANK_SQL = `CASE WHEN strpos(search_names, '|' || $2 || '|') > 0 THEN 0
  WHEN strpos(search_names, '|' || $2) > 0 THEN 1 ELSE 2 END`;

export interface PlaceMatch extends Place {
  /** Lower is better. */
  matchRank: number;
  weightedDistanceM: number;
}

export interface SearchScope {
  /** Must not be empty. */
  regionIds: number[];
  origin: Point;
}

/** A tsquery for names that hold every word of `searchText`, as a prefix or abbreviated. */
function createWordQuery(regionIds: number[], searchText: string): string {
  // Normalized text consists of letters, digits and spaces, so it needs no escaping.
  const words = searchText.split(' ');
  return regionIds
    .map((id) => words.map((word) => `('${id} ${word}':* | '${id} ${abbreviateWords(word)}')`).join(' & '))
    .join(' | ');
}

/** `searchText` must be normalized and not empty. */
export async function selectPlaceMatches(
  database: Database,
  { regionIds, origin }: SearchScope,
  searchText: string,
): Promise<PlaceMatch[]> {
  const { rows } = await database.query<PlaceMatch>(
    `SELECT name, category, address, location[1] AS lat, location[0] AS lng,
       round(distance_m) AS "distanceM", distance_m * distance_weight AS "weightedDistanceM",
       ${NAME_RANK_SQL} AS "matchRank"
     FROM map_places, get_point_distance_m(point($3, $4), location) AS distance_m
     WHERE search_words @@ $1::tsquery
     ORDER BY "matchRank", "weightedDistanceM", name
     LIMIT ${CANDIDATE_COUNT}`,
    [createWordQuery(regionIds, searchText), searchText, origin.lng, origin.lat],
  );
  return rows;
}

/** Both texts must be normalized. A number that only starts with `houseNumber` ranks below every exact one. */
export async function selectAddressMatches(
  database: Database,
  { regionIds, origin }: SearchScope,
  streetText: string,
  houseNumber: string,
): Promise<PlaceMatch[]> {
  const { rows } = await database.query<PlaceMatch>(
    `WITH streets AS (
       SELECT region_id, split_part(search_names, '|', 2) AS search_street, min(${NAME_RANK_SQL}) AS name_rank
       FROM map_places
       WHERE search_words @@ $1::tsquery AND category = 'street'
       GROUP BY region_id, search_street
     )
     SELECT name, 'address' AS category, name || ', ' || city AS address, location[1] AS lat, location[0] AS lng,
       round(distance_m) AS "distanceM", distance_m AS "weightedDistanceM",
       name_rank + CASE WHEN strpos(search_numbers, '|' || $5 || '|') > 0 THEN 0 ELSE 3 END AS "matchRank"
     FROM streets JOIN map_addresses USING (region_id, search_street),
       get_point_distance_m(point($3, $4), location) AS distance_m
     WHERE region_id = ANY($6) AND strpos(search_numbers, '|' || $5) > 0
     ORDER BY "matchRank", "weightedDistanceM", name
     LIMIT ${CANDIDATE_COUNT}`,
    [createWordQuery(regionIds, streetText), streetText, origin.lng, origin.lat, houseNumber, regionIds],
  );
  return rows;
}
