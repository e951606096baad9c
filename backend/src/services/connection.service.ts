import {
  idSchema,
  type ConnectionDetail,
  type Page,
  type PublishedWalkSummary,
  type UserSummary,
} from '@sidelight/contracts';
import type { ServiceContext } from '../context.ts';
import { createPage, decodeCursor } from '../database/pagination.ts';
import { ApiError } from '../errors.ts';
import { selectNewConnections, selectSharedWalkCounts, selectSharedWalks } from '../models/connection.model.ts';
import { selectUpcomingHostedWalkIds } from '../models/hostedWalk.model.ts';
import { countVisiblePhotos } from '../models/photo.model.ts';
import { selectPublishedWalkSummaries } from '../models/walkSummary.model.ts';
import { getProfileRecord } from './user.service.ts';
import { assertIsMember, getVisibleWalk } from './walkAccess.service.ts';

const TIMELINE_PAGE_SIZE = 20;
const MAX_HOSTED_WALK_COUNT = 3;

export async function assertIsConnection(context: ServiceContext, userId: string, otherUserId: string): Promise<void> {
  const now = context.clock.getCurrentTime();
  const sharedWalkCounts = await selectSharedWalkCounts(context.databasePool, userId, [otherUserId], now);
  if (!sharedWalkCounts.has(otherUserId)) {
    throw new ApiError(404, 'CONNECTION_NOT_FOUND', 'This person isn’t in your Connections.');
  }
}

export async function getConnection(
  context: ServiceContext,
  userId: string,
  otherUserId: string,
): Promise<ConnectionDetail> {
  await assertIsConnection(context, userId, otherUserId);

  const { databasePool } = context;
  const now = context.clock.getCurrentTime();
  const [{ user, bio, flair }, sharedWalks, hostedWalkIds] = await Promise.all([
    getProfileRecord(databasePool, otherUserId),
    selectSharedWalks(databasePool, userId, otherUserId, now),
    selectUpcomingHostedWalkIds(databasePool, otherUserId, now, MAX_HOSTED_WALK_COUNT),
  ]);
  const walkIds = sharedWalks.map((walk) => walk.id);
  const [[firstWalk, ...hostedWalks], sharedPhotoCount] = await Promise.all([
    selectPublishedWalkSummaries(databasePool, userId, [walkIds[walkIds.length - 1], ...hostedWalkIds]),
    countVisiblePhotos(databasePool, userId, walkIds),
  ]);

  return {
    user,
    bio,
    flair,
    walkIds,
    sharedWalkCount: walkIds.length,
    sharedDistanceM: sharedWalks.reduce((totalM, walk) => totalM + walk.distanceM, 0),
    sharedPhotoCount,
    firstWalk,
    hostedWalks,
  };
}

/** Newest first. The cursor is the id of the last walk of the previous page. */
export async function listSharedWalks(
  context: ServiceContext,
  userId: string,
  otherUserId: string,
  cursor: string | undefined,
): Promise<Page<PublishedWalkSummary>> {
  await assertIsConnection(context, userId, otherUserId);

  const sharedWalks = await selectSharedWalks(
    context.databasePool,
    userId,
    otherUserId,
    context.clock.getCurrentTime(),
  );
  const walkIds = sharedWalks.map((walk) => walk.id);
  const previousWalkId = decodeCursor(
    cursor,
    idSchema.refine((walkId) => walkIds.includes(walkId)),
  );
  const startIndex = previousWalkId === null ? 0 : walkIds.indexOf(previousWalkId) + 1;
  const page = createPage(walkIds.slice(startIndex), TIMELINE_PAGE_SIZE, (walkId) => walkId);
  return { ...page, items: await selectPublishedWalkSummaries(context.databasePool, userId, page.items) };
}

/** The people whom the user first met on the walk; empty until it has ended. */
export async function listNewConnections(
  context: ServiceContext,
  walkId: string,
  userId: string,
): Promise<Page<UserSummary>> {
  assertIsMember(await getVisibleWalk(context.databasePool, walkId, userId));
  const items = await selectNewConnections(context.databasePool, userId, walkId, context.clock.getCurrentTime());
  return { items, nextCursor: null };
}
