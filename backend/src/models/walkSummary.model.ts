import type { PublishedWalkSummary, UserSummary, WalkSummary } from '@sidelight/contracts';
import type { Database } from '../database/pool.ts';
import { getWalkLightKind } from '../walks/light.ts';
import { getUtcOffsetMinutes } from '../walks/timeZone.ts';
import { UNREAD_MESSAGE_COUNT_SQL } from './chatReadPosition.model.ts';
import { WAITLIST_POSITION_SQL } from './participation.model.ts';
import { getVisiblePhotoCountSql } from './photo.model.ts';
import { getUserSummarySql, toUserSummary, USER_SUMMARY_JSON, type UserSummaryRow } from './userSummary.model.ts';
import { toWalkCover, WALK_COLUMNS, type WalkRecord } from './walk.model.ts';

type QueriedField =
  | 'confirmedCount'
  | 'waitlistCount'
  | 'requestCount'
  | 'checkedInCount'
  | 'photoCount'
  | 'unreadMessageCount'
  | 'routeOutline'
  | 'routeDistanceM'
  | 'participation'
  | 'isInvited';

interface WalkSummaryRow extends WalkRecord, Pick<WalkSummary, QueriedField> {
  host: UserSummaryRow;
}

// $1 is the viewer's id and $2 the walk ids. The joined `participations` row is the viewer's own.
// Planning takes longer than running, so the statement is named. The subquery around $2 hides the number of ids from
// the planner, which would otherwise plan again for each short list.
const WALK_SUMMARIES_SQL = `
  SELECT ${WALK_COLUMNS}, ${getUserSummarySql('walks.host_id')} AS host,
    walks.route_outline AS "routeOutline", walks.route_distance_m AS "routeDistanceM",
    counts.confirmed AS "confirmedCount", counts.waitlisted AS "waitlistCount",
    CASE WHEN walks.host_id = $1 THEN counts.requested ELSE 0 END AS "requestCount",
    CASE WHEN participations.state = 'confirmed' THEN counts.checked_in ELSE 0 END AS "checkedInCount",
    CASE WHEN participations.state = 'confirmed' THEN ${getVisiblePhotoCountSql('photos.walk_id = walks.id')}
      ELSE 0 END AS "photoCount",
    CASE WHEN participations.state = 'confirmed' THEN ${UNREAD_MESSAGE_COUNT_SQL}
      ELSE 0 END AS "unreadMessageCount",
    CASE WHEN participations.id IS NOT NULL THEN json_build_object(
      'id', participations.id, 'state', participations.state, 'checkedIn', participations.checked_in_at IS NOT NULL,
      'waitlistPosition', ${WAITLIST_POSITION_SQL}
    ) END AS participation,
    (SELECT count(*) > 0 FROM invitations WHERE walk_id = walks.id AND invitee_id = $1) AS "isInvited"
  FROM unnest((SELECT $2::uuid[])) WITH ORDINALITY AS selection (walk_id, sort_index)
  JOIN walks ON walks.id = selection.walk_id
  LEFT JOIN participations ON participations.walk_id = walks.id AND participations.user_id = $1
  CROSS JOIN LATERAL (
    SELECT
      count(*) FILTER (WHERE state = 'confirmed')::int AS confirmed,
      count(*) FILTER (WHERE state = 'waitlisted')::int AS waitlisted,
      count(*) FILTER (WHERE state = 'requested')::int AS requested,
      count(checked_in_at)::int AS checked_in
    FROM participations AS counted WHERE counted.walk_id = walks.id
  ) AS counts
  ORDER BY selection.sort_index`;

/** The walks as `viewerId` sees them, in the order of `walkIds`. The caller checks that they are visible. */
export async function selectWalkSummaries(
  database: Database,
  viewerId: string,
  walkIds: string[],
): Promise<WalkSummary[]> {
  const { rows } = await database.query<WalkSummaryRow>({
    name: 'select_walk_summaries',
    text: WALK_SUMMARIES_SQL,
    values: [viewerId, walkIds],
  });
  return rows.map(toWalkSummary);
}

/** As `selectWalkSummaries`, without drafts. */
export async function selectPublishedWalkSummaries(
  database: Database,
  viewerId: string,
  walkIds: string[],
): Promise<PublishedWalkSummary[]> {
  const walks = await selectWalkSummaries(database, viewerId, walkIds);
  return walks.filter((walk) => walk.status !== 'draft');
}

/** The host first, then the others in the order in which they joined. */
export async function selectWalkMembers(database: Database, walk: WalkRecord): Promise<UserSummary[]> {
  const { rows } = await database.query<{ member: UserSummaryRow }>(
    `SELECT ${USER_SUMMARY_JSON} AS member
     FROM participations JOIN users ON users.id = participations.user_id
     WHERE participations.walk_id = $1 AND participations.state = 'confirmed'
     ORDER BY users.id = $2 DESC, participations.queue_number`,
    [walk.id, walk.hostId],
  );
  return rows.map((row) => toUserSummary(row.member));
}

// The cast holds because `walks_published_check` allows null times and a null meeting point in drafts only.
function toWalkSummary(row: WalkSummaryRow): WalkSummary {
  return {
    id: row.id,
    hostId: row.hostId,
    host: toUserSummary(row.host),
    status: row.status,
    title: row.title,
    ...toWalkCover(row.coverFileId, row.coverThumbhash),
    startAt: row.startAt && row.startAt.toISOString(),
    endAt: row.endAt && row.endAt.toISOString(),
    timeZone: row.timeZone,
    startUtcOffsetMinutes: row.startAt && getUtcOffsetMinutes(row.startAt, row.timeZone),
    endUtcOffsetMinutes: row.endAt && getUtcOffsetMinutes(row.endAt, row.timeZone),
    meetingPoint: row.meetingPoint,
    routeOutline: row.routeOutline,
    routeDistanceM: row.routeDistanceM,
    lightKind: getWalkLightKind(row),
    capacity: row.capacity,
    confirmedCount: row.confirmedCount,
    waitlistCount: row.waitlistCount,
    requestCount: row.requestCount,
    checkedInCount: row.checkedInCount,
    photoCount: row.photoCount,
    unreadMessageCount: row.unreadMessageCount,
    participation: row.participation,
    isInvited: row.isInvited,
  } as WalkSummary;
}
