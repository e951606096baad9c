import type { ParticipationState } from '@sidelight/contracts';
import type { Database } from '../database/pool.ts';
import { getIsBlockPairSql } from './block.model.ts';
import { WALK_COLUMNS, type WalkRecord } from './walk.model.ts';

export interface VisibleWalk extends WalkRecord {
  isMember: boolean;
}

const IS_MEMBER_SQL = `participations.state IS NOT DISTINCT FROM 'confirmed'`;

/**
 * SQL condition under which user `$1` sees a row of `walks`, for a query that joins that user's `participations` row.
 * A draft is visible to its host only. A block between the user and the host hides the walk, unless the user is still
 * a member, which is the case only for a walk that was over before the block.
 */
export const IS_WALK_VISIBLE_SQL = `
  (walks.status <> 'draft' OR walks.host_id = $1)
  AND (${IS_MEMBER_SQL} OR NOT ${getIsBlockPairSql('$1', 'walks.host_id')})`;

export async function findVisibleWalk(database: Database, walkId: string, userId: string): Promise<VisibleWalk | null> {
  // Most requests run this statement; `name` lets PostgreSQL reuse its plan.
  const { rows } = await database.query<VisibleWalk>({
    name: 'find_visible_walk',
    text: `SELECT ${WALK_COLUMNS}, ${IS_MEMBER_SQL} AS "isMember"
      FROM walks LEFT JOIN participations ON participations.walk_id = walks.id AND participations.user_id = $1
      WHERE walks.id = $2 AND ${IS_WALK_VISIBLE_SQL}`,
    values: [userId, walkId],
  });
  return rows.at(0) ?? null;
}

export async function selectParticipantIds(
  database: Database,
  walkId: string,
  states: ParticipationState[],
): Promise<string[]> {
  const { rows } = await database.query<{ userId: string }>(
    'SELECT user_id AS "userId" FROM participations WHERE walk_id = $1 AND state = ANY($2)',
    [walkId, states],
  );
  return rows.map((row) => row.userId);
}

export async function selectMemberWalkIds(database: Database, userId: string): Promise<string[]> {
  const { rows } = await database.query<{ walkId: string }>(
    `SELECT walk_id AS "walkId" FROM participations WHERE user_id = $1 AND state = 'confirmed'`,
    [userId],
  );
  return rows.map((row) => row.walkId);
}
