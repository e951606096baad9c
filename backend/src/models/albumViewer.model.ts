import type { Database } from '../database/pool.ts';

/** A member who reads an album. The people whom they blocked are in one of the two lists. */
export interface AlbumViewer {
  id: string;
  /** Authors whose photos and comments are left out. */
  excludedUserIds: string[];
  /** Authors whose photos and comments become placeholders, which the host needs in order to remove them. */
  hiddenUserIds: string[];
}

/** `[createdAt in epoch milliseconds, id]` of the last photo or comment of a page. */
export type CreationSortKey = [number, string];

export async function selectBlockedUserIds(database: Database, blockerId: string): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>('SELECT blocked_id AS id FROM blocks WHERE blocker_id = $1', [
    blockerId,
  ]);
  return rows.map((row) => row.id);
}
