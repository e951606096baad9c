import type { Flair, UserSummary } from '@sidelight/contracts';
import type { Database } from '../database/pool.ts';
import { getEndedWalksSql } from './connection.model.ts';
import { FLAIR_JSON, toUserSummary, USER_SUMMARY_JSON, type UserSummaryRow } from './userSummary.model.ts';

export interface ProfileRecord {
  user: UserSummary;
  bio: string;
  flair: Flair;
  createdAt: Date;
}

export async function findProfile(database: Database, userId: string): Promise<ProfileRecord | null> {
  const { rows } = await database.query<Omit<ProfileRecord, 'user'> & { user: UserSummaryRow }>(
    `SELECT ${USER_SUMMARY_JSON} AS "user", bio, ${FLAIR_JSON} AS flair, created_at AS "createdAt"
     FROM users WHERE id = $1`,
    [userId],
  );
  const row = rows.at(0);
  return row ? { ...row, user: toUserSummary(row.user) } : null;
}

export async function countEndedWalks(
  database: Database,
  userId: string,
  now: Date,
): Promise<{ walkCount: number; hostedWalkCount: number }> {
  const { rows } = await database.query<{ walkCount: number; hostedWalkCount: number }>(
    `SELECT count(*)::int AS "walkCount", count(*) FILTER (WHERE host_id = $1)::int AS "hostedWalkCount"
     FROM (${getEndedWalksSql('$1')}) AS ended_walks`,
    [userId, now],
  );
  return rows[0];
}
