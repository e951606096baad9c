import type { Attendee, HostDecision, Participation } from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import type { Database } from '../database/pool.ts';
import { getIsBlockPairSql } from './block.model.ts';
import { getEndedWalksSql } from './connection.model.ts';
import { FLAIR_JSON, toUserSummary, USER_SUMMARY_JSON, type UserSummaryRow } from './userSummary.model.ts';

interface ParticipationRow extends Pick<Participation, 'id' | 'walkId' | 'userId' | 'state' | 'waitlistPosition'> {
  checkedInAt: Date | null;
  requestedAt: Date;
  decidedAt: Date | null;
}

interface AttendeeRecord {
  attendee: Omit<Attendee, 'sharedWalkCount'>;
  queueNumber: number;
}

interface AttendeeRow extends ParticipationRow, Pick<Attendee, 'flair' | 'walkCount'> {
  user: UserSummaryRow;
  queueNumber: string;
}

interface AttendeeFilter {
  isConfirmedOnly: boolean;
  afterQueueNumber: number;
  limit: number;
  now: Date;
}

/** SQL expression of the 1-based waitlist position of a `participations` row; NULL in any other state. */
export const WAITLIST_POSITION_SQL = `
  CASE WHEN participations.state = 'waitlisted' THEN (
    SELECT count(*)::int FROM participations AS waitlist
    WHERE waitlist.walk_id = participations.walk_id AND waitlist.state = 'waitlisted'
      AND waitlist.queue_number <= participations.queue_number
  ) END`;

const PARTICIPATION_COLUMNS = `
  participations.id, participations.walk_id AS "walkId", participations.user_id AS "userId", participations.state,
  participations.checked_in_at AS "checkedInAt", participations.requested_at AS "requestedAt",
  participations.decided_at AS "decidedAt", ${WAITLIST_POSITION_SQL} AS "waitlistPosition"`;

const ATTENDEE_TABLES = `
  participations JOIN users ON users.id = participations.user_id JOIN walks ON walks.id = participations.walk_id`;

// A declined row keeps its state after a block, so that unblocking permits no new request. The host must still be
// unable to approve it, so it counts as withdrawn, as does the declined row of a deleted account.
const HAS_WITHDRAWN_SQL = `(
  participations.state = 'withdrawn' OR participations.state = 'declined' AND (
    users.deleted_at IS NOT NULL
    OR ${getIsBlockPairSql('users.id', 'walks.host_id')}
  ))`;

function toParticipation({ checkedInAt, requestedAt, decidedAt, ...fields }: ParticipationRow): Participation {
  return {
    ...fields,
    checkedIn: checkedInAt !== null,
    checkedInAt: checkedInAt?.toISOString() ?? null,
    requestedAt: requestedAt.toISOString(),
    decidedAt: decidedAt?.toISOString() ?? null,
  };
}

export async function findParticipation(database: Database, participationId: string): Promise<Participation | null> {
  const { rows } = await database.query<ParticipationRow>(
    `SELECT ${PARTICIPATION_COLUMNS} FROM participations WHERE id = $1`,
    [participationId],
  );
  return rows.map(toParticipation).at(0) ?? null;
}

export async function findUserParticipation(
  database: Database,
  walkId: string,
  userId: string,
): Promise<Participation | null> {
  const { rows } = await database.query<ParticipationRow>(
    `SELECT ${PARTICIPATION_COLUMNS} FROM participations WHERE walk_id = $1 AND user_id = $2`,
    [walkId, userId],
  );
  return rows.map(toParticipation).at(0) ?? null;
}

export async function selectAttendees(
  database: Database,
  walkId: string,
  { isConfirmedOnly, afterQueueNumber, limit, now }: AttendeeFilter,
): Promise<AttendeeRecord[]> {
  const { rows } = await database.query<AttendeeRow>(
    `SELECT ${PARTICIPATION_COLUMNS}, ${USER_SUMMARY_JSON} AS "user", ${FLAIR_JSON} AS flair,
       participations.queue_number AS "queueNumber",
       (SELECT count(*)::int FROM (${getEndedWalksSql('users.id')}) AS ended_walks) AS "walkCount"
     FROM ${ATTENDEE_TABLES}
     WHERE participations.walk_id = $1 AND participations.queue_number > $3 AND NOT ${HAS_WITHDRAWN_SQL}
       AND (participations.state = 'confirmed' OR NOT $4)
     ORDER BY participations.queue_number LIMIT $5`,
    [walkId, now, afterQueueNumber, isConfirmedOnly, limit],
  );
  return rows.map(({ user, flair, walkCount, queueNumber, ...row }) => ({
    attendee: { ...toParticipation(row), user: toUserSummary(user), flair, walkCount },
    queueNumber: Number(queueNumber),
  }));
}

export async function hasParticipantWithdrawn(database: Database, participationId: string): Promise<boolean> {
  const { rows } = await database.query(
    `SELECT FROM ${ATTENDEE_TABLES} WHERE participations.id = $1 AND ${HAS_WITHDRAWN_SQL}`,
    [participationId],
  );
  return rows.length > 0;
}

export async function countConfirmedParticipations(database: Database, walkId: string): Promise<number> {
  const { rows } = await database.query<{ count: number }>(
    `SELECT count(*)::int FROM participations WHERE walk_id = $1 AND state = 'confirmed'`,
    [walkId],
  );
  return rows[0].count;
}

/** A request after a withdrawal reuses the row and moves it to the end of the queue. Returns the row's id. */
export async function upsertSpotRequest(
  client: PoolClient,
  request: { walkId: string; userId: string; state: 'requested' | 'waitlisted'; requestedAt: Date },
): Promise<string> {
  const { rows } = await client.query<{ id: string }>(
    `INSERT INTO participations (walk_id, user_id, state, requested_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (walk_id, user_id) DO UPDATE
       SET state = excluded.state, requested_at = excluded.requested_at, decided_at = NULL, queue_number = DEFAULT
     RETURNING id`,
    [request.walkId, request.userId, request.state, request.requestedAt],
  );
  return rows[0].id;
}

/** Also clears the check-in and moves the row to the end of the queue. */
export async function updateDecision(
  client: PoolClient,
  participationId: string,
  decision: HostDecision,
  decidedAt: Date,
): Promise<void> {
  await client.query(
    'UPDATE participations SET state = $2, decided_at = $3, checked_in_at = NULL, queue_number = DEFAULT WHERE id = $1',
    [participationId, decision, decidedAt],
  );
}

export async function markWithdrawn(client: PoolClient, participationId: string): Promise<void> {
  await client.query(`UPDATE participations SET state = 'withdrawn', checked_in_at = NULL WHERE id = $1`, [
    participationId,
  ]);
}

export async function updateCheckIn(
  client: PoolClient,
  participationId: string,
  checkedInAt: Date | null,
): Promise<void> {
  await client.query('UPDATE participations SET checked_in_at = $2 WHERE id = $1', [participationId, checkedInAt]);
}
