import type { CurrentUser, UserUpdate } from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import type { Database } from '../database/pool.ts';
import { getPublicImageUrl } from '../media/mediaUrl.ts';
import { FLAIR_JSON } from './userSummary.model.ts';

interface UserRow extends Omit<CurrentUser, 'avatarUrl' | 'createdAt'> {
  avatarFileId: string | null;
  createdAt: Date;
}

const USER_COLUMNS = `
  id, email, display_name AS "displayName", bio, avatar_file_id AS "avatarFileId", ${FLAIR_JSON} AS flair,
  is_email_notification_enabled AS "isEmailNotificationEnabled", created_at AS "createdAt"`;

function toCurrentUser({ avatarFileId, createdAt, ...fields }: UserRow): CurrentUser {
  return { ...fields, avatarUrl: getPublicImageUrl(avatarFileId, 'thumbnail'), createdAt: createdAt.toISOString() };
}

export async function upsertUserByEmail(
  database: Database,
  email: string,
  createdAt: Date,
): Promise<{ user: CurrentUser; isSuspended: boolean }> {
  const { rows } = await database.query<UserRow & { isSuspended: boolean }>(
    `INSERT INTO users (email, created_at) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING ${USER_COLUMNS}, suspended_at IS NOT NULL AS "isSuspended"`,
    [email, createdAt],
  );
  const { isSuspended, ...row } = rows[0];
  return { user: toCurrentUser(row), isSuspended };
}

export async function selectCurrentUser(database: Database, userId: string): Promise<CurrentUser> {
  const { rows } = await database.query<UserRow>(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
  return toCurrentUser(rows[0]);
}

export async function updateUser(database: Database, userId: string, update: UserUpdate): Promise<CurrentUser> {
  const { displayName, bio, isEmailNotificationEnabled, flair = {} } = update;
  const { rows } = await database.query<UserRow>(
    `UPDATE users SET
       display_name = coalesce($2, display_name),
       bio = coalesce($3, bio),
       is_email_notification_enabled = coalesce($4, is_email_notification_enabled),
       medium = CASE WHEN $5 THEN $6 ELSE medium END,
       camera_brands = coalesce($7, camera_brands),
       subjects = coalesce($8, subjects),
       favorite_stocks = coalesce($9, favorite_stocks)
     WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [
      userId,
      displayName,
      bio,
      isEmailNotificationEnabled,
      flair.medium !== undefined,
      flair.medium,
      flair.cameraBrands,
      flair.subjects,
      flair.favoriteStocks,
    ],
  );
  return toCurrentUser(rows[0]);
}

/** Returns null for a deleted account. */
export async function lockUserRow(client: PoolClient, userId: string): Promise<{ avatarFileId: string | null } | null> {
  const { rows } = await client.query<{ avatarFileId: string | null }>(
    'SELECT avatar_file_id AS "avatarFileId" FROM users WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE',
    [userId],
  );
  return rows.at(0) ?? null;
}

export async function updateAvatarFileId(client: PoolClient, userId: string, fileId: string | null): Promise<void> {
  await client.query('UPDATE users SET avatar_file_id = $2 WHERE id = $1', [userId, fileId]);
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
