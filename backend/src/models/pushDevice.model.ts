import type { PushToken } from '@sidelight/contracts';
import type { Database } from '../database/pool.ts';

export interface PushDevice extends PushToken {
  userId: string;
  sessionId: string;
}

/**
 * Replaces the session's previous token, and takes the token over from any other session. Stores nothing for a session
 * that was revoked after the request was authenticated.
 */
export async function upsertPushDevice(database: Database, device: PushDevice): Promise<void> {
  await database.query(
    `WITH replaced AS (DELETE FROM push_devices WHERE session_id = $4 AND token <> $1)
     INSERT INTO push_devices (token, platform, user_id, session_id)
     SELECT $1, $2, $3, id FROM sessions WHERE id = $4 FOR KEY SHARE
     ON CONFLICT (token) DO UPDATE SET platform = $2, user_id = $3, session_id = $4`,
    [device.token, device.platform, device.userId, device.sessionId],
  );
}

export async function selectPushTokens(database: Database, userId: string): Promise<PushToken[]> {
  const { rows } = await database.query<PushToken>('SELECT token, platform FROM push_devices WHERE user_id = $1', [
    userId,
  ]);
  return rows;
}

export async function deletePushToken(database: Database, token: string): Promise<void> {
  await database.query('DELETE FROM push_devices WHERE token = $1', [token]);
}

export async function deleteSessionPushToken(database: Database, sessionId: string): Promise<void> {
  await database.query('DELETE FROM push_devices WHERE session_id = $1', [sessionId]);
}

/** The address for notifications that reach no device; null when the user turned those emails off or has no account. */
export async function findFallbackEmailAddress(database: Database, userId: string): Promise<string | null> {
  const { rows } = await database.query<{ email: string | null }>(
    'SELECT email FROM users WHERE id = $1 AND is_email_notification_enabled',
    [userId],
  );
  return rows.at(0)?.email ?? null;
}
