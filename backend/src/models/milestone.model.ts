import type { MilestoneKey } from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import { acquireAdvisoryLock } from '../database/advisoryLock.ts';
import type { Database } from '../database/pool.ts';

export interface CheckIn {
  checkedInAt: Date;
  coverFileId: string | null;
}

interface NewAward {
  key: MilestoneKey;
  awardedAt: Date;
}

export interface Award extends NewAward {
  seen: boolean;
}

/** Advisory, because a check-in holds its walk's lock and an upload locks the users row before the walk. */
export async function lockAwards(client: PoolClient, userId: string): Promise<void> {
  await acquireAdvisoryLock(client, 'milestones', userId);
}

/** The user's check-ins on walks that are not cancelled, oldest first. */
export async function selectCountedCheckIns(database: Database, userId: string): Promise<CheckIn[]> {
  const { rows } = await database.query<CheckIn>(
    `SELECT checked_in_at AS "checkedInAt", cover_file_id AS "coverFileId"
     FROM participations JOIN walks ON walks.id = participations.walk_id
     WHERE user_id = $1 AND checked_in_at IS NOT NULL AND walks.status <> 'cancelled'
     ORDER BY checked_in_at`,
    [userId],
  );
  return rows;
}

export async function selectAwards(database: Database, userId: string): Promise<Award[]> {
  const { rows } = await database.query<Award>(
    'SELECT key, awarded_at AS "awardedAt", seen FROM awarded_milestones WHERE user_id = $1',
    [userId],
  );
  return rows;
}

/** Returns the keys that the user did not have yet. An account that is deleted, or being deleted, receives none. */
export async function insertAwards(database: Database, userId: string, awards: NewAward[]): Promise<MilestoneKey[]> {
  const { rows } = await database.query<{ key: MilestoneKey }>(
    `INSERT INTO awarded_milestones (user_id, key, awarded_at)
     SELECT users.id, awards.key, awards.awarded_at
     FROM users, unnest($2::text[], $3::timestamptz[]) AS awards (key, awarded_at)
     WHERE users.id = $1 AND users.deleted_at IS NULL FOR KEY SHARE OF users
     ON CONFLICT DO NOTHING RETURNING key`,
    [userId, awards.map((award) => award.key), awards.map((award) => award.awardedAt)],
  );
  return rows.map((row) => row.key);
}

export async function markAwardsSeen(database: Database, userId: string, keys: MilestoneKey[]): Promise<void> {
  await database.query('UPDATE awarded_milestones SET seen = true WHERE user_id = $1 AND key = ANY($2)', [
    userId,
    keys,
  ]);
}
