import { EARTH_RADIUS_M, type MyWalkSection, type Point } from '@sidelight/contracts';
import type { PageRange, TimeSortKey } from '../database/pagination.ts';
import type { Database } from '../database/pool.ts';
import { getIsBlockPairSql } from './block.model.ts';
import { IS_WALK_VISIBLE_SQL } from './membership.model.ts';
import { getSearchCells } from './searchCells.ts';

interface NearbySearch {
  viewerId: string;
  center: Point;
  radiusM: number;
  now: Date;
}

const SORT_KEY_COLUMNS = 'walks.start_at AS time, walks.id';

const CELL_TABLES = 'unnest($1::float8[]) AS cell_lat CROSS JOIN unnest($2::float8[]) AS cell_lng';

// One range of walks_cell_index, so that neither past walks nor walks in other cells are read. The distance check
// compares the cosine of the central angle: PostgreSQL raises an error when a square in the haversine underflows.
const CELL_WALKS_SQL = `
  SELECT id, start_at FROM walks
  WHERE status = 'published' AND floor(meeting_lat) = cell_lat AND floor(meeting_lng) = cell_lng AND start_at > $3
    AND cosd(meeting_lat - $4) - cosd(meeting_lat) * cosd($4) * (1 - cosd(meeting_lng - $5)) >= $6
    AND NOT ${getIsBlockPairSql('$7', 'host_id')}
    AND host_id NOT IN (SELECT users.id FROM users WHERE suspended_at IS NOT NULL)`;

const OWN_WALKS_SQL = `
  FROM participations JOIN walks ON walks.id = participations.walk_id
  WHERE participations.user_id = $1 AND participations.state <> 'withdrawn' AND walks.status <> 'draft'
    AND ${IS_WALK_VISIBLE_SQL}`;

/** Parameters `$1` to `$7` of `CELL_TABLES` and `CELL_WALKS_SQL`. */
function getNearbyParameters({ viewerId, center, radiusM, now }: NearbySearch): unknown[] {
  const { latitudes, longitudes } = getSearchCells(center, radiusM);
  const minCosine = Math.cos(radiusM / EARTH_RADIUS_M);
  return [latitudes, longitudes, now, center.lat, center.lng, minCosine, viewerId];
}

export async function selectNearbyWalkKeys(
  database: Database,
  search: NearbySearch,
  { after, limit }: PageRange,
): Promise<TimeSortKey[]> {
  const { rows } = await database.query<TimeSortKey>(
    `SELECT ${SORT_KEY_COLUMNS} FROM ${CELL_TABLES} CROSS JOIN LATERAL (
       ${CELL_WALKS_SQL} AND ($8::timestamptz IS NULL OR (start_at, id) > ($8, $9))
       ORDER BY start_at, id LIMIT $10
     ) AS walks
     ORDER BY walks.start_at, walks.id LIMIT $10`,
    [...getNearbyParameters(search), after?.time, after?.id, limit],
  );
  return rows;
}

export async function countNearbyWalks(database: Database, search: NearbySearch, maxCount: number): Promise<number> {
  const { rows } = await database.query<{ count: number }>(
    `SELECT count(*)::int FROM (
       SELECT FROM ${CELL_TABLES} CROSS JOIN LATERAL (${CELL_WALKS_SQL} ORDER BY start_at, id LIMIT $8) AS walks
       LIMIT $8
     ) AS matches`,
    [...getNearbyParameters(search), maxCount],
  );
  return rows[0].count;
}

/** A walk is upcoming until its end. The upcoming section is ordered earliest first, any other list latest first. */
export async function selectOwnWalkKeys(
  database: Database,
  { userId, section, now }: { userId: string; section: MyWalkSection | undefined; now: Date },
  { after, limit }: PageRange,
): Promise<TimeSortKey[]> {
  const [comparison, direction] = section === 'upcoming' ? ['>', 'ASC'] : ['<', 'DESC'];
  const { rows } = await database.query<TimeSortKey>(
    `SELECT ${SORT_KEY_COLUMNS} ${OWN_WALKS_SQL}
       AND CASE $2::text WHEN 'upcoming' THEN walks.end_at > $3 WHEN 'past' THEN walks.end_at <= $3 ELSE true END
       AND ($4::timestamptz IS NULL OR (walks.start_at, walks.id) ${comparison} ($4, $5))
     ORDER BY walks.start_at ${direction}, walks.id ${direction} LIMIT $6`,
    [userId, section, now, after?.time, after?.id, limit],
  );
  return rows;
}

export async function countOwnWalks(
  database: Database,
  userId: string,
  now: Date,
): Promise<Record<MyWalkSection, number>> {
  const { rows } = await database.query<Record<MyWalkSection, number>>(
    `SELECT count(*) FILTER (WHERE walks.end_at > $2)::int AS upcoming,
       count(*) FILTER (WHERE walks.end_at <= $2)::int AS past
     ${OWN_WALKS_SQL}`,
    [userId, now],
  );
  return rows[0];
}
