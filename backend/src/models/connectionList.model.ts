import type { Connection, ConnectionSort } from '@sidelight/contracts';
import type { Database } from '../database/pool.ts';
import { IS_CONNECTABLE_SQL } from './connection.model.ts';
import { SEARCH_TABLES_SQL } from './connectionSearch.model.ts';
import { toUserSummary, USER_SUMMARY_JSON, type UserSummaryRow } from './userSummary.model.ts';

/** Rows are ordered by these fields, all ascending. */
interface ConnectionSortKey {
  /** True when a search word matches outside the name, which ranks the row after the matches by name. */
  isIndirectMatch: boolean;
  sortValue: number;
  sortName: string;
  userId: string;
}

export interface ConnectionListOptions {
  sort: ConnectionSort;
  /** Each word must match the person's name, their flair or the title of a shared walk. */
  searchWords: string[];
  /** Walks that ended after this time are left out. */
  asOf: Date;
  after: ConnectionSortKey | undefined;
  limit: number;
}

export interface ListedConnection extends Omit<Connection, 'match'> {
  sortKey: ConnectionSortKey;
}

interface ConnectionRow extends ConnectionSortKey {
  user: UserSummaryRow;
  sharedWalkCount: number;
  lastWalkId: string;
  lastWalkTitle: string;
  lastWalkStartAt: Date;
  totalCount: number;
}

const SORT_VALUE_SQL: Record<ConnectionSort, string> = {
  walks: '-shared_walk_count',
  recent: `-date_part('epoch', last_start_at)`,
  name: '0',
};

/** Normalization can lengthen a name many times over, and the sort key has to fit in a cursor. */
const MAX_SORT_NAME_LENGTH = 100;

export async function selectConnections(
  database: Database,
  userId: string,
  { sort, searchWords, asOf, after, limit }: ConnectionListOptions,
): Promise<{ connections: ListedConnection[]; totalCount: number }> {
  const { rows } = await database.query<ConnectionRow>(
    `WITH ${SEARCH_TABLES_SQL},
     histories AS (
       SELECT user_id, count(*)::int AS shared_walk_count,
         max(start_at) AS last_start_at, max(walk_number) AS last_walk_number
       FROM ended_walks JOIN participations ON participations.walk_id = ended_walks.id
       WHERE state = 'confirmed' AND user_id <> $1 GROUP BY user_id
     ),
     connections AS (
       SELECT histories.*, count(*) OVER ()::int AS total_count,
         users.search_name NOT LIKE ANY (ARRAY(SELECT pattern FROM patterns)) AS is_indirect_match,
         (${SORT_VALUE_SQL[sort]})::float8 AS sort_value,
         left(users.search_name, ${MAX_SORT_NAME_LENGTH}) AS sort_name
       FROM histories JOIN users ON users.id = histories.user_id
       WHERE ${IS_CONNECTABLE_SQL} AND NOT EXISTS (
         SELECT FROM patterns
         WHERE users.search_name NOT LIKE pattern AND users.search_flair NOT LIKE pattern
           AND (histories.user_id, pattern) NOT IN (SELECT user_id, pattern FROM title_matches)
       )
     ),
     page AS (
       SELECT * FROM connections
       WHERE $8::uuid IS NULL OR (is_indirect_match, sort_value, sort_name, user_id) > ($5, $6, $7, $8)
       ORDER BY is_indirect_match, sort_value, sort_name, user_id LIMIT $4
     )
     SELECT ${USER_SUMMARY_JSON} AS "user", shared_walk_count AS "sharedWalkCount", total_count AS "totalCount",
       last_walk.id AS "lastWalkId", last_walk.title AS "lastWalkTitle", last_start_at AS "lastWalkStartAt",
       is_indirect_match AS "isIndirectMatch", sort_value AS "sortValue", sort_name AS "sortName", user_id AS "userId"
     FROM page JOIN users ON users.id = page.user_id
     JOIN ended_walks AS last_walk ON last_walk.walk_number = page.last_walk_number
     ORDER BY is_indirect_match, sort_value, sort_name, user_id`,
    [userId, asOf, searchWords, limit, after?.isIndirectMatch, after?.sortValue, after?.sortName, after?.userId],
  );
  return { connections: rows.map(toListedConnection), totalCount: rows.at(0)?.totalCount ?? 0 };
}

function toListedConnection(row: ConnectionRow): ListedConnection {
  const { isIndirectMatch, sortValue, sortName, userId } = row;
  return {
    user: toUserSummary(row.user),
    sharedWalkCount: row.sharedWalkCount,
    lastWalk: { id: row.lastWalkId, title: row.lastWalkTitle, startAt: row.lastWalkStartAt.toISOString() },
    sortKey: { isIndirectMatch, sortValue, sortName, userId },
  };
}
