import type { ParticipationState } from '@sidelight/contracts';
import type { Database } from '../database/pool.ts';

interface WalkRelation {
  isMember: boolean;
  hasBlockWithHost: boolean;
}

export async function selectWalkRelation(
  database: Database,
  walk: { id: string; hostId: string },
  userId: string,
): Promise<WalkRelation> {
  const { rows } = await database.query<WalkRelation>(
    `SELECT
       EXISTS (SELECT FROM participations WHERE walk_id = $1 AND user_id = $2 AND state = 'confirmed') AS "isMember",
       EXISTS (SELECT FROM block_pairs WHERE user_id = $2 AND other_user_id = $3) AS "hasBlockWithHost"`,
    [walk.id, userId, walk.hostId],
  );
  return rows[0];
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
