import type { Database } from '../database/pool.ts';
import { getHasBlockedSql } from './block.model.ts';

/** The app shows any count above 99 as "99+". */
const MAX_UNREAD_MESSAGE_COUNT = 100;

/**
 * SQL expression of the number of messages of a `walks` row that user `$1` has not read. Own and removed messages and
 * those of blocked authors do not count. The caller checks membership.
 */
export const UNREAD_MESSAGE_COUNT_SQL = `(
  SELECT count(*)::int FROM (
    SELECT FROM messages
    WHERE messages.walk_id = walks.id AND messages.user_id <> $1 AND messages.body IS NOT NULL
      AND NOT ${getHasBlockedSql('$1', 'messages.user_id')}
      AND messages.sequence_number > coalesce((
        SELECT positions.sequence_number FROM chat_read_positions AS positions
        WHERE positions.walk_id = walks.id AND positions.user_id = $1
      ), 0)
    LIMIT ${MAX_UNREAD_MESSAGE_COUNT}
  ) AS unread_messages
)`;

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
