import type { InvitationState, UserSummary } from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import { acquireAdvisoryLock } from '../database/advisoryLock.ts';
import type { Database } from '../database/pool.ts';
import { IS_CONNECTABLE_SQL } from './connection.model.ts';
import { toUserSummary, USER_SUMMARY_JSON, type UserSummaryRow } from './userSummary.model.ts';

/** Serializes the invitations of one user until the transaction ends. Returns their times after `since`, oldest first. */
export async function lockRecentInvitationTimes(client: PoolClient, inviterId: string, since: Date): Promise<Date[]> {
  await acquireAdvisoryLock(client, 'invitations', inviterId);
  const { rows } = await client.query<{ createdAt: Date }>(
    'SELECT created_at AS "createdAt" FROM invitations WHERE inviter_id = $1 AND created_at > $2 ORDER BY created_at',
    [inviterId, since],
  );
  return rows.map((row) => row.createdAt);
}

export async function selectInviteeIds(database: Database, walkId: string, inviterId: string): Promise<string[]> {
  const { rows } = await database.query<{ inviteeId: string }>(
    'SELECT invitee_id AS "inviteeId" FROM invitations WHERE walk_id = $1 AND inviter_id = $2',
    [walkId, inviterId],
  );
  return rows.map((row) => row.inviteeId);
}

/** Leaves out those whom any member has invited, who have asked for a spot, or from whom a block hides the walk. */
export async function selectNotifiableInviteeIds(
  database: Database,
  walk: { id: string; hostId: string },
  inviteeIds: string[],
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT unnest($3::uuid[]) AS id
     EXCEPT SELECT invitee_id FROM invitations WHERE walk_id = $1
     EXCEPT SELECT user_id FROM participations WHERE walk_id = $1 AND state <> 'withdrawn'
     EXCEPT SELECT other_user_id FROM block_pairs WHERE user_id = $2`,
    [walk.id, walk.hostId, inviteeIds],
  );
  return rows.map((row) => row.id);
}

export async function insertInvitations(
  database: Database,
  inviteeIds: string[],
  { walkId, inviterId, createdAt }: { walkId: string; inviterId: string; createdAt: Date },
): Promise<void> {
  await database.query(
    'INSERT INTO invitations (invitee_id, walk_id, inviter_id, created_at) SELECT unnest($1::uuid[]), $2, $3, $4',
    [inviteeIds, walkId, inviterId, createdAt],
  );
}

/** The people who were confirmed, waitlisted or requested on a walk that `hostId` hosted, by name. */
export async function selectSourceWalkUsers(
  database: Database,
  hostId: string,
  sourceWalkId: string,
): Promise<UserSummary[]> {
  const { rows } = await database.query<{ user: UserSummaryRow }>(
    `SELECT ${USER_SUMMARY_JSON} AS "user"
     FROM walks JOIN participations ON participations.walk_id = walks.id JOIN users ON users.id = participations.user_id
     WHERE walks.id = $2 AND walks.host_id = $1 AND users.id <> $1 AND ${IS_CONNECTABLE_SQL}
       AND participations.state IN ('confirmed', 'waitlisted', 'requested')
     ORDER BY users.search_name, users.id`,
    [hostId, sourceWalkId],
  );
  return rows.map((row) => toUserSummary(row.user));
}

/** The invitee's state by id of each upcoming walk of which `inviterId` is a member, soonest first. */
export async function selectInvitationStates(
  database: Database,
  inviterId: string,
  inviteeId: string,
  { now, limit }: { now: Date; limit: number },
): Promise<Map<string, InvitationState>> {
  const { rows } = await database.query<{ id: string; state: InvitationState }>(
    `SELECT walks.id, CASE
       WHEN EXISTS (SELECT FROM participations WHERE walk_id = walks.id AND user_id = $2 AND state = 'confirmed')
         THEN 'member'
       WHEN EXISTS (SELECT FROM invitations WHERE walk_id = walks.id AND invitee_id = $2 AND inviter_id = $1)
         THEN 'invited'
       ELSE 'available' END AS state
     FROM participations AS own JOIN walks ON walks.id = own.walk_id
     WHERE own.user_id = $1 AND own.state = 'confirmed' AND walks.status = 'published' AND walks.start_at > $3
     ORDER BY walks.start_at, walks.id LIMIT $4`,
    [inviterId, inviteeId, now, limit],
  );
  return new Map(rows.map((row) => [row.id, row.state]));
}
