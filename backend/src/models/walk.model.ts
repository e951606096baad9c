import { DEFAULT_CAPACITY, type MeetingPoint, type Route, type Walk, type WalkStatus } from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import type { Database } from '../database/pool.ts';
import { getPublicImageUrl } from '../media/mediaUrl.ts';
import { createRouteOutline } from '../walks/routeOutline.ts';

/** A walk row without its route, which is large and which few rules need. */
export interface WalkRecord {
  id: string;
  hostId: string;
  status: WalkStatus;
  title: string;
  description: string;
  coverFileId: string | null;
  coverThumbhash: string | null;
  startAt: Date | null;
  endAt: Date | null;
  timeZone: string;
  capacity: number;
  meetingPoint: MeetingPoint | null;
  cancellationNote: string;
  sourceWalkId: string | null;
  createdAt: Date;
  updatedAt: Date;
}

/** The values that a host edits. */
export interface WalkFields extends Pick<
  WalkRecord,
  'title' | 'description' | 'startAt' | 'endAt' | 'timeZone' | 'capacity' | 'meetingPoint'
> {
  route: Route | null;
}

interface NewDraft {
  hostId: string;
  clientId?: string;
  sourceWalkId?: string | null;
  title: string;
  coverFileId?: string | null;
  coverThumbhash?: string | null;
  createdAt: Date;
}

export const WALK_COLUMNS = `
  walks.id, walks.host_id AS "hostId", walks.status, walks.title, walks.description,
  walks.cover_file_id AS "coverFileId", walks.cover_thumbhash AS "coverThumbhash",
  walks.start_at AS "startAt", walks.end_at AS "endAt", walks.time_zone AS "timeZone", walks.capacity,
  CASE WHEN walks.meeting_lat IS NOT NULL THEN json_build_object(
    'lat', walks.meeting_lat, 'lng', walks.meeting_lng,
    'address', walks.meeting_address, 'name', walks.meeting_name, 'note', walks.meeting_note
  ) END AS "meetingPoint",
  walks.cancellation_note AS "cancellationNote", walks.source_walk_id AS "sourceWalkId",
  walks.created_at AS "createdAt", walks.updated_at AS "updatedAt"`;

export type WalkCover = Pick<Walk, 'coverUrl' | 'coverThumbnailUrl' | 'coverThumbhash'>;

export function toWalkCover(fileId: string | null, thumbhash: string | null): WalkCover {
  return {
    coverUrl: getPublicImageUrl(fileId, 'full'),
    coverThumbnailUrl: getPublicImageUrl(fileId, 'thumbnail'),
    coverThumbhash: thumbhash,
  };
}

export async function findWalk(database: Database, walkId: string): Promise<WalkRecord | null> {
  const { rows } = await database.query<WalkRecord>(`SELECT ${WALK_COLUMNS} FROM walks WHERE id = $1`, [walkId]);
  return rows.at(0) ?? null;
}

export async function lockWalkRow(client: PoolClient, walkId: string): Promise<void> {
  await client.query('SELECT FROM walks WHERE id = $1 FOR NO KEY UPDATE', [walkId]);
}

export async function selectWalkRoute(database: Database, walkId: string): Promise<Route | null> {
  const { rows } = await database.query<{ route: Route | null }>('SELECT route FROM walks WHERE id = $1', [walkId]);
  return rows.at(0)?.route ?? null;
}

/** Also inserts the host's participation. Returns the id of the existing walk when `clientId` was used before. */
export async function upsertDraft(client: PoolClient, draft: NewDraft): Promise<string> {
  const { hostId, clientId, sourceWalkId, title, coverFileId, coverThumbhash, createdAt } = draft;
  const { rows } = await client.query<{ id: string }>(
    `INSERT INTO walks (host_id, client_id, source_walk_id, title, cover_file_id, cover_thumbhash,
       capacity, time_zone, created_at, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, 'UTC', $8, $8)
     ON CONFLICT (host_id, client_id) WHERE client_id IS NOT NULL DO UPDATE SET client_id = excluded.client_id
     RETURNING id`,
    [hostId, clientId, sourceWalkId, title, coverFileId, coverThumbhash, DEFAULT_CAPACITY, createdAt],
  );
  await client.query(
    `INSERT INTO participations (walk_id, user_id, state, requested_at, decided_at)
     VALUES ($1, $2, 'confirmed', $3, $3) ON CONFLICT DO NOTHING`,
    [rows[0].id, hostId, createdAt],
  );
  return rows[0].id;
}

export async function updateWalkFields(
  client: PoolClient,
  walkId: string,
  fields: WalkFields,
  updatedAt: Date,
): Promise<void> {
  const { title, description, startAt, endAt, timeZone, capacity, meetingPoint, route } = fields;
  await client.query(
    `UPDATE walks SET
       updated_at = $2,
       title = $3, description = $4, start_at = $5, end_at = $6, time_zone = $7, capacity = $8,
       meeting_lat = $9, meeting_lng = $10, meeting_address = $11, meeting_name = $12, meeting_note = $13,
       route = $14, route_outline = $15, route_distance_m = $16
     WHERE id = $1`,
    [
      ...[walkId, updatedAt],
      ...[title, description, startAt, endAt, timeZone, capacity],
      ...[meetingPoint?.lat, meetingPoint?.lng, meetingPoint?.address],
      ...[meetingPoint?.name ?? '', meetingPoint?.note ?? ''],
      ...[route, JSON.stringify(createRouteOutline(route?.geometry ?? [])), Math.round(route?.distanceM ?? 0)],
    ],
  );
}

export async function updateWalkCover(
  client: PoolClient,
  walkId: string,
  cover: { fileId: string; thumbhash: string } | null,
  updatedAt: Date,
): Promise<void> {
  await client.query('UPDATE walks SET cover_file_id = $2, cover_thumbhash = $3, updated_at = $4 WHERE id = $1', [
    walkId,
    cover?.fileId,
    cover?.thumbhash,
    updatedAt,
  ]);
}

export async function markWalkPublished(client: PoolClient, walkId: string, updatedAt: Date): Promise<void> {
  await client.query(`UPDATE walks SET status = 'published', updated_at = $2 WHERE id = $1`, [walkId, updatedAt]);
}

export async function markWalkCancelled(
  client: PoolClient,
  walkId: string,
  note: string,
  updatedAt: Date,
): Promise<void> {
  await client.query(`UPDATE walks SET status = 'cancelled', cancellation_note = $2, updated_at = $3 WHERE id = $1`, [
    walkId,
    note,
    updatedAt,
  ]);
}

export async function deleteWalkRow(client: PoolClient, walkId: string): Promise<void> {
  await client.query('DELETE FROM walks WHERE id = $1', [walkId]);
}

/** Locks the drafts and active walks of `hostIds`, in the order of their ids so that two callers cannot deadlock. */
export async function lockUnfinishedWalks(client: PoolClient, hostIds: string[], now: Date): Promise<WalkRecord[]> {
  const { rows } = await client.query<WalkRecord>(
    `SELECT ${WALK_COLUMNS} FROM walks
     WHERE host_id = ANY($1) AND (status = 'draft' OR (status = 'published' AND end_at > $2))
     ORDER BY id FOR NO KEY UPDATE`,
    [hostIds, now],
  );
  return rows;
}
