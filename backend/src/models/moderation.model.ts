import type { Database } from '../database/pool.ts';

/** Null when no account that still exists has this id or email address. */
export async function findAccountId(
  database: Database,
  account: { id?: string; email: string },
): Promise<string | null> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT id FROM users WHERE (id = $1 OR email = $2) AND deleted_at IS NULL',
    [account.id, account.email],
  );
  return rows.at(0)?.id ?? null;
}

export async function updateSuspension(database: Database, userId: string, suspendedAt: Date | null): Promise<void> {
  await database.query('UPDATE users SET suspended_at = $2 WHERE id = $1', [userId, suspendedAt]);
}

/** Erases the cover and every text that the host wrote. The row stays, so that members keep their history. */
export async function clearWalkContent(database: Database, walkId: string, now: Date): Promise<void> {
  await database.query(
    `UPDATE walks SET title = 'Removed walk', description = '', cancellation_note = '',
       cover_file_id = NULL, cover_thumbhash = NULL, meeting_name = '', meeting_note = '',
       meeting_address = CASE WHEN meeting_address IS NOT NULL THEN 'Address removed' END,
       route = jsonb_set(route, '{stops}', '[]'), updated_at = $2
     WHERE id = $1`,
    [walkId, now],
  );
}
