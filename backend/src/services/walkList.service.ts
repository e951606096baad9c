import {
  getDistanceM,
  MAX_NEARBY_WALK_TOTAL,
  type MyWalkPage,
  type MyWalkQuery,
  type NearbyWalkPage,
  type NearbyWalkQuery,
  type Page,
  type PublishedWalkSummary,
} from '@sidelight/contracts';
import type { ServiceContext } from '../context.ts';
import { createPage, decodeCursor } from '../database/pagination.ts';
import type { Database } from '../database/pool.ts';
import {
  countNearbyWalks,
  countOwnWalks,
  selectNearbyWalkKeys,
  selectOwnWalkKeys,
  walkSortKeySchema,
  type WalkSortKey,
} from '../models/walkList.model.ts';
import { selectWalkSummaries } from '../models/walkSummary.model.ts';

const PAGE_SIZE = 20;

export async function listNearbyWalks(
  { databasePool, clock }: ServiceContext,
  viewerId: string,
  { lat, lng, radiusKm, cursor }: NearbyWalkQuery,
): Promise<NearbyWalkPage> {
  const center = { lat, lng };
  const search = { viewerId, center, radiusM: radiusKm * 1000, now: clock.getCurrentTime() };
  const after = decodeCursor(cursor, walkSortKeySchema);
  const [sortKeys, total] = await Promise.all([
    selectNearbyWalkKeys(databasePool, search, { after, limit: PAGE_SIZE + 1 }),
    countNearbyWalks(databasePool, search, MAX_NEARBY_WALK_TOTAL),
  ]);

  const { items, nextCursor } = await loadWalkPage(databasePool, viewerId, sortKeys);
  return {
    items: items.map((walk) => ({ ...walk, distanceM: Math.round(getDistanceM(center, walk.meetingPoint)) })),
    nextCursor,
    total,
  };
}

export async function listOwnWalks(
  { databasePool, clock }: ServiceContext,
  userId: string,
  { section, cursor }: MyWalkQuery,
): Promise<MyWalkPage> {
  const now = clock.getCurrentTime();
  const after = decodeCursor(cursor, walkSortKeySchema);
  const [sortKeys, counts] = await Promise.all([
    selectOwnWalkKeys(databasePool, { userId, section, now }, { after, limit: PAGE_SIZE + 1 }),
    countOwnWalks(databasePool, userId, now),
  ]);
  return { ...(await loadWalkPage(databasePool, userId, sortKeys)), counts };
}

async function loadWalkPage(
  database: Database,
  viewerId: string,
  sortKeys: WalkSortKey[],
): Promise<Page<PublishedWalkSummary>> {
  const { items, nextCursor } = createPage(sortKeys, PAGE_SIZE, (sortKey) => sortKey);
  const walkIds = items.map(({ id }) => id);
  const walks = await selectWalkSummaries(database, viewerId, walkIds);
  return { items: walks.filter((walk) => walk.status !== 'draft'), nextCursor };
}
