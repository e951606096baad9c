import type { ConnectionMatch } from '@sidelight/contracts';
import type { Database } from '../database/pool.ts';
import { getEndedWalksSql } from './connection.model.ts';

/**
 * Common table expressions for the user `$1`, the time `$2` and the search words `$3`.
 * - `ended_walks` numbers the walks from the oldest. It is materialized because among many small walks the planner
 *   would otherwise look a walk up once per member.
 * - `patterns` has one LIKE pattern per word. A Latin word matches the start of a word. Any other matches anywhere,
 *   because some scripts have no spaces. `to_search_text` removes LIKE's wildcards.
 * - `title_matches` has one row per pattern, ended walk whose title it matches, and member of that walk.
 */
export const SEARCH_TABLES_SQL = `
  ended_walks AS MATERIALIZED (
    SELECT id, title, start_at, row_number() OVER (ORDER BY start_at, id) AS walk_number
    FROM (${getEndedWalksSql('$1')}) AS unnumbered_walks
  ),
  patterns AS MATERIALIZED (
    SELECT '%' || CASE WHEN word ~ '^[a-z0-9]' THEN to_search_text(word) ELSE ltrim(to_search_text(word)) END || '%'
      AS pattern
    FROM unnest($3::text[]) AS word
  ),
  searchable_walks AS MATERIALIZED (
    SELECT id, title, start_at, to_search_text(title) AS search_title FROM ended_walks WHERE cardinality($3) > 0
  ),
  matched_walks AS MATERIALIZED (
    SELECT id, title, start_at, pattern, count(*) OVER (PARTITION BY id) AS pattern_count
    FROM searchable_walks JOIN patterns ON search_title LIKE pattern
  ),
  title_matches AS (
    SELECT members.user_id, matched_walks.* FROM matched_walks
    JOIN participations AS members ON members.walk_id = matched_walks.id AND members.state = 'confirmed'
  )`;

/** Explains, for each of `otherUserIds`, the search words that the person's name does not match. */
export async function selectConnectionMatches(
  database: Database,
  userId: string,
  otherUserIds: string[],
  { searchWords, asOf }: { searchWords: string[]; asOf: Date },
): Promise<Map<string, ConnectionMatch>> {
  const { rows } = await database.query<ConnectionMatch & { id: string }>(
    `WITH ${SEARCH_TABLES_SQL},
     best_titles AS MATERIALIZED (
       SELECT DISTINCT ON (user_id, pattern) user_id, pattern, title FROM title_matches WHERE user_id = ANY($4)
       ORDER BY user_id, pattern, pattern_count DESC, start_at DESC
     )
     SELECT users.id,
       array_remove(array_agg(DISTINCT tag), NULL) AS "flairTags",
       array_remove(array_agg(DISTINCT best_titles.title), NULL) AS "walkTitles"
     FROM users
     JOIN patterns ON users.search_name NOT LIKE patterns.pattern
     LEFT JOIN unnest(get_medium_tags(medium) || camera_brands || subjects || favorite_stocks) AS tag
       ON users.search_flair LIKE patterns.pattern AND to_search_text(tag) LIKE patterns.pattern
     LEFT JOIN best_titles ON best_titles.user_id = users.id AND best_titles.pattern = patterns.pattern
     WHERE users.id = ANY($4)
     GROUP BY users.id`,
    [userId, asOf, searchWords, otherUserIds],
  );
  return new Map(rows.map(({ id, ...match }) => [id, match]));
}
