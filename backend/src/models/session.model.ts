import { createHash, randomBytes } from 'node:crypto';
import type { Database } from '../database/pool.ts';

export interface Session {
  id: string;
  userId: string;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Returns the session's token, of which only the hash is stored. */
export async function insertSession(database: Database, userId: string, createdAt: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database.query('INSERT INTO sessions (user_id, token_hash, created_at) VALUES ($1, $2, $3)', [
    userId,
    hashToken(token),
    createdAt,
  ]);
  return token;
}

export async function findSessionByToken(database: Database, token: string): Promise<Session | null> {
  // Every request runs this statement; `name` makes PostgreSQL plan it once per connection.
  const { rows } = await database.query<Session>({
    name: 'find_session_by_token',
    text: 'SELECT id, user_id AS "userId" FROM sessions WHERE token_hash = $1',
    values: [hashToken(token)],
  });
  return rows.at(0) ?? null;
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteUserSessions(database: Database, userId: string): Promise<Session[]> {
  const { rows } = await database.query<Session>(
    'DELETE FROM sessions WHERE user_id = $1 RETURNING id, user_id AS "userId"',
    [userId],
  );
  return rows;
}
