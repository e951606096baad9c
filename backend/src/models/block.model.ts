import type { Database } from '../database/pool.ts';

/** The users who have blocked `userId`, and who therefore must not receive that user's content. */
export async function selectBlockerIds(database: Database, userId: string): Promise<string[]> {
  const { rows } = await database.query<{ blockerId: string }>(
    'SELECT blocker_id AS "blockerId" FROM blocks WHERE blocked_id = $1',
    [userId],
  );
  return rows.map((row) => row.blockerId);
}
