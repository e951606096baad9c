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
import { createPage, getPageRange, timeSortKeySchema, type TimeSortKey } from '../database/pagination.ts';
import type { Database } from '../database/pool.ts';
import { countNearbyWalks, countOwnWalks, selectNearbyWalkKeys, selectOwnWalkKeys } from '../models/walkList.model.ts';
import { selectPublishedWalkSummaries } from '../models/walkSummary.model.ts';

/** A phone shows two Discover cards at a time, and about six rows of My Walks. */
const NEARBY_PAGE_SIZE = 10;
const OWN_PAGE_SIZE = 20;

export async function listNearbyWalks(
  { databasePool, clock }: ServiceContext,
  viewerId: string,
  { lat, lng, radiusKm, cursor }: NearbyWalkQuery,
): Promise<NearbyWalkPage> {
  const center = { lat, lng };
  const search = { viewerId, center, radiusM: radiusKm * 1000, now: clock.getCurrentTime() };
  const range = getPageRange(cursor, timeSortKeySchema, NEARBY_PAGE_SIZE);
  const [sortKeys, total] = await Promise.all([
    selectNearbyWalkKeys(databasePool, search, range),
    countNearbyWalks(databasePool, search, MAX_NEARBY_WALK_TOTAL),
  ]);

  const { items, nextCursor } = await loadWalkPage(databasePool, viewerId, sortKeys, NEARBY_PAGE_SIZE);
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
  const range = getPageRange(cursor, timeSortKeySchema, OWN_PAGE_SIZE);
  const [sortKeys, counts] = await Promise.all([
    selectOwnWalkKeys(databasePool, { userId, section, now }, range),
    countOwnWalks(databasePool, userId, now),
  ]);
  return { ...(await loadWalkPage(databasePool, userId, sortKeys, OWN_PAGE_SIZE)), counts };
}

async function loadWalkPage(
  database: Database,
  viewerId: string,
  sortKeys: TimeSortKey[],
  pageSize: number,
): Promise<Page<PublishedWalkSummary>> {
  const { items, nextCursor } = createPage(sortKeys, pageSize, (sortKey) => sortKey);
  const walkIds = items.map(({ id }) => id);
  return { items: await selectPublishedWalkSummaries(database, viewerId, walkIds), nextCursor };
}
