import type { MeetingPoint, WalkStatus } from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import type { Database } from '../database/pool.ts';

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

export async function findWalk(database: Database, walkId: string): Promise<WalkRecord | null> {
  const { rows } = await database.query<WalkRecord>(`SELECT ${WALK_COLUMNS} FROM walks WHERE id = $1`, [walkId]);
  return rows.at(0) ?? null;
}

export async function lockWalkRow(client: PoolClient, walkId: string): Promise<void> {
  await client.query('SELECT FROM walks WHERE id = $1 FOR NO KEY UPDATE', [walkId]);
}
