import { createRouteTrack, type Coordinate, type RouteTrack, type WalkStatus } from '@sidelight/contracts';
import type { Database } from '../database/pool.ts';

/** Everything that accepting and broadcasting a walk's fixes depends on. */
export interface LiveWalk {
  id: string;
  hostId: string;
  status: WalkStatus;
  startAt: Date;
  endAt: Date;
  track: RouteTrack;
  memberIds: Set<string>;
  /** For each member who has a block with other members, in either direction, the ids of those members. */
  hiddenIdsByViewerId: Map<string, Set<string>>;
}

interface LiveWalkRow extends Pick<LiveWalk, 'id' | 'hostId' | 'status' | 'startAt' | 'endAt'> {
  geometry: Coordinate[];
  memberIds: string[];
  blockPairs: [viewerId: string, hiddenId: string][];
}

/** Null for a draft and for a missing walk. */
export async function findLiveWalk(database: Database, walkId: string): Promise<LiveWalk | null> {
  const { rows } = await database.query<LiveWalkRow>(
    `WITH members AS (
       SELECT ARRAY(SELECT user_id FROM participations WHERE walk_id = $1 AND state = 'confirmed') AS ids
     )
     SELECT id, host_id AS "hostId", status, start_at AS "startAt", end_at AS "endAt",
       route -> 'geometry' AS geometry, members.ids AS "memberIds",
       ARRAY(
         SELECT json_build_array(user_id, other_user_id) FROM block_pairs
         WHERE user_id = ANY(members.ids) AND other_user_id = ANY(members.ids)
       ) AS "blockPairs"
     FROM walks, members
     WHERE id = $1 AND status <> 'draft'`,
    [walkId],
  );
  return rows.map(toLiveWalk).at(0) ?? null;
}

function toLiveWalk({ geometry, memberIds, blockPairs, ...walk }: LiveWalkRow): LiveWalk {
  const hiddenIdsByViewerId = new Map<string, Set<string>>();
  for (const [viewerId, hiddenId] of blockPairs) {
    const hiddenIds = hiddenIdsByViewerId.get(viewerId) ?? new Set();
    hiddenIdsByViewerId.set(viewerId, hiddenIds.add(hiddenId));
  }
  return { ...walk, track: createRouteTrack(geometry), memberIds: new Set(memberIds), hiddenIdsByViewerId };
}
