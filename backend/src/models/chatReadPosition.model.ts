import type { Database } from '../database/pool.ts';

/**
 * SQL expression of the viewer's unread message count. Both arguments are SQL expressions, such as `walks.id` and `$1`.
 * Own and removed messages and those of blocked authors do not count. The caller checks membership.
 */
export function getUnreadMessageCountSql(walkIdSql: string, viewerIdSql: string): string {
  return `(
    SELECT count(*)::integer FROM messages
    WHERE messages.walk_id = ${walkIdSql} AND messages.user_id <> ${viewerIdSql} AND messages.body IS NOT NULL
      AND messages.sequence_number > coalesce((
        SELECT positions.sequence_number FROM chat_read_positions AS positions
        WHERE positions.walk_id = ${walkIdSql} AND positions.user_id = ${viewerIdSql}
      ), 0)
      AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${viewerIdSql} AND blocked_id = messages.user_id)
  )`;
}

export async function selectReadPosition(database: Database, walkId: string, userId: string): Promise<number> {
  const { rows } = await database.query<{ sequenceNumber: number }>(
    'SELECT sequence_number AS "sequenceNumber" FROM chat_read_positions WHERE walk_id = $1 AND user_id = $2',
    [walkId, userId],
  );
  return rows.at(0)?.sequenceNumber ?? 0;
}

/** The position never moves backwards or beyond the walk's newest message. */
export async function upsertReadPosition(
  database: Database,
  walkId: string,
  userId: string,
  sequenceNumber: number,
): Promise<void> {
  await database.query(
    `INSERT INTO chat_read_positions (walk_id, user_id, sequence_number)
     SELECT $1, $2, least($3, coalesce(max(sequence_number), 0)) FROM messages WHERE walk_id = $1
     ON CONFLICT (walk_id, user_id) DO UPDATE
     SET sequence_number = greatest(chat_read_positions.sequence_number, excluded.sequence_number)`,
    [walkId, userId, sequenceNumber],
  );
}
