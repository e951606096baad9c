import type { ReportInput, ReportTargetType } from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import { acquireAdvisoryLock } from '../database/advisoryLock.ts';
import type { Database } from '../database/pool.ts';

export interface ReportTarget {
  authorId: string;
  /** The walk to which the target belongs; null for a profile. */
  walkId: string | null;
  content: string;
  imageFileId: string | null;
}

export interface Report extends ReportInput, Omit<ReportTarget, 'walkId'> {
  id: string;
  reporterId: string;
  reporterName: string | null;
  authorName: string | null;
  createdAt: Date;
  resolvedAt: Date | null;
}

/** Each query selects the fields of a `ReportTarget`, in their order, for the id in `$1`. */
const TARGET_SQL: Record<ReportTargetType, string> = {
  user: `
    SELECT id, NULL::uuid,
      concat_ws(E'\\n', display_name, bio, array_to_string(camera_brands || subjects || favorite_stocks, ', ')),
      avatar_file_id
    FROM users WHERE id = $1 AND deleted_at IS NULL`,
  walk: `
    SELECT host_id, id,
      concat_ws(E'\\n', title, description, meeting_name, meeting_address, meeting_note, cancellation_note,
        (SELECT string_agg(stop ->> 'name', ', ') FROM jsonb_array_elements(route -> 'stops') AS stop)),
      cover_file_id
    FROM walks WHERE id = $1`,
  message: 'SELECT user_id, walk_id, body, NULL::uuid FROM messages WHERE id = $1 AND body IS NOT NULL',
  photo: `SELECT user_id, walk_id, '', file_id FROM photos WHERE id = $1`,
  comment: `
    SELECT comments.user_id, photos.walk_id, comments.body, NULL::uuid
    FROM comments JOIN photos ON photos.id = comments.photo_id WHERE comments.id = $1`,
};

const REPORTS_SQL = `
  SELECT reports.id, target_type AS "targetType", target_id AS "targetId", reason, details, content,
    image_file_id AS "imageFileId", reports.created_at AS "createdAt", resolved_at AS "resolvedAt",
    reporter_id AS "reporterId", reporters.display_name AS "reporterName",
    author_id AS "authorId", authors.display_name AS "authorName"
  FROM reports JOIN users AS reporters ON reporters.id = reporter_id JOIN users AS authors ON authors.id = author_id`;

export async function findReportTarget(
  database: Database,
  targetType: ReportTargetType,
  targetId: string,
): Promise<ReportTarget | null> {
  const { rows } = await database.query<ReportTarget>(
    `SELECT * FROM (${TARGET_SQL[targetType]}) AS target ("authorId", "walkId", content, "imageFileId")`,
    [targetId],
  );
  return rows.at(0) ?? null;
}

export async function insertReport(
  database: Database,
  reporterId: string,
  report: ReportInput & ReportTarget,
  createdAt: Date,
): Promise<string> {
  const { targetType, targetId, authorId, content, imageFileId, reason, details } = report;
  const { rows } = await database.query<{ id: string }>(
    `INSERT INTO reports
       (reporter_id, target_type, target_id, author_id, content, image_file_id, reason, details, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING id`,
    [reporterId, targetType, targetId, authorId, content.trim(), imageFileId, reason, details, createdAt],
  );
  return rows[0].id;
}

/** Serializes the reports of one user until the transaction ends. Returns the number that they made after `since`. */
export async function lockRecentReportCount(client: PoolClient, reporterId: string, since: Date): Promise<number> {
  await acquireAdvisoryLock(client, 'reports', reporterId);
  const { rows } = await client.query<{ reportCount: number }>(
    'SELECT count(*)::int AS "reportCount" FROM reports WHERE reporter_id = $1 AND created_at > $2',
    [reporterId, since],
  );
  return rows[0].reportCount;
}

export async function selectReport(database: Database, reportId: string): Promise<Report> {
  const { rows } = await database.query<Report>(`${REPORTS_SQL} WHERE reports.id = $1`, [reportId]);
  return rows[0];
}

/** Oldest first. */
export async function selectReports(database: Database, filter: 'open' | 'all'): Promise<Report[]> {
  const { rows } = await database.query<Report>(
    `${REPORTS_SQL} WHERE $1 = 'all' OR resolved_at IS NULL ORDER BY reports.created_at`,
    [filter],
  );
  return rows;
}

/** Resolves the open report with the id `id`, or every open report about the target `id`. Returns their number. */
export async function resolveReports(database: Database, id: string, resolvedAt: Date): Promise<number> {
  const { rowCount } = await database.query(
    'UPDATE reports SET resolved_at = $2 WHERE (id = $1 OR target_id = $1) AND resolved_at IS NULL',
    [id, resolvedAt],
  );
  return rowCount ?? 0;
}
