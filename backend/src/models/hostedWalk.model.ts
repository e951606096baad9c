import { idSchema } from '@sidelight/contracts';
import { z } from 'zod';
import type { PageRange } from '../database/pagination.ts';
import type { Database } from '../database/pool.ts';

export const hostedWalkSortKeySchema = z.object({
  sectionIndex: z.int().min(0).max(2),
  sortValue: z.number(),
  id: idSchema,
});
type HostedWalkSortKey = z.infer<typeof hostedWalkSortKeySchema>;

/**
 * Live and upcoming walks by start time, then drafts and then ended or cancelled walks, both newest first.
 * A walk that starts keeps its position, since the live ones are the earliest of their section.
 */
export async function selectHostedWalkSortKeys(
  database: Database,
  hostId: string,
  now: Date,
  { after, limit }: PageRange<HostedWalkSortKey>,
): Promise<HostedWalkSortKey[]> {
  const { rows } = await database.query<HostedWalkSortKey>(
    `WITH hosted_walks (section_index, sort_value, id) AS (
       SELECT 0, date_part('epoch', start_at), id FROM walks
       WHERE host_id = $1 AND status = 'published' AND end_at > $2
       UNION ALL
       SELECT 1, -date_part('epoch', created_at), id FROM walks
       WHERE host_id = $1 AND status = 'draft'
       UNION ALL
       SELECT 2, -date_part('epoch', start_at), id FROM walks
       WHERE host_id = $1 AND (status = 'cancelled' OR status = 'published' AND end_at <= $2)
     )
     SELECT section_index AS "sectionIndex", sort_value AS "sortValue", id FROM hosted_walks
     WHERE $3::int IS NULL OR (section_index, sort_value, id) > ($3, $4, $5)
     ORDER BY section_index, sort_value, id LIMIT $6`,
    [hostId, now, after?.sectionIndex, after?.sortValue, after?.id, limit],
  );
  return rows;
}

export async function selectUpcomingHostedWalkIds(
  database: Database,
  hostId: string,
  now: Date,
  limit: number,
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `SELECT id FROM walks WHERE host_id = $1 AND status = 'published' AND start_at > $2 ORDER BY start_at, id LIMIT $3`,
    [hostId, now, limit],
  );
  return rows.map((row) => row.id);
}
