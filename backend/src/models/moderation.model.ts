import type { Database } from '../database/pool.ts';

/** Returns the user's id, or null when no account that still exists has this id or email address. */
export async function updateSuspension(
  database: Database,
  account: { id?: string; email?: string },
  suspendedAt: Date | null,
): Promise<string | null> {
  const { rows } = await database.query<{ id: string }>(
    'UPDATE users SET suspended_at = $3 WHERE (id = $1 OR email = $2) AND deleted_at IS NULL RETURNING id',
    [account.id, account.email, suspendedAt],
  );
  return rows.at(0)?.id ?? null;
}

/** Without a display name, the app asks the user for a new one. */
export async function clearProfileContent(database: Database, userId: string): Promise<void> {
  await database.query(
    `UPDATE users SET display_name = NULL, bio = '', avatar_file_id = NULL,
       camera_brands = '{}', subjects = '{}', favorite_stocks = '{}'
     WHERE id = $1`,
    [userId],
  );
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
