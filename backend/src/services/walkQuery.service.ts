import type { Page, Walk, WalkSummary } from '@sidelight/contracts';
import type { ServiceContext } from '../context.ts';
import { createPage, getPageRange } from '../database/pagination.ts';
import { selectSharedWalkCounts } from '../models/connection.model.ts';
import { hostedWalkSortKeySchema, selectHostedWalkSortKeys } from '../models/hostedWalk.model.ts';
import { selectWalkRoute } from '../models/walk.model.ts';
import { selectWalkMembers, selectWalkSummaries } from '../models/walkSummary.model.ts';
import { getWalkLight } from '../walks/light.ts';
import { getShareUrl } from '../walks/shareUrl.ts';
import { createWalkNotFoundError, getVisibleWalk } from './walkAccess.service.ts';

const PAGE_SIZE = 20;

export async function getWalk(context: ServiceContext, walkId: string, userId: string): Promise<Walk> {
  const { databasePool } = context;
  const walk = await getVisibleWalk(databasePool, walkId, userId);

  const [[summary], route, members, sharedWalkCounts] = await Promise.all([
    selectWalkSummaries(databasePool, userId, [walkId]),
    selectWalkRoute(databasePool, walkId),
    walk.isMember ? selectWalkMembers(databasePool, walk) : [],
    selectSharedWalkCounts(databasePool, userId, [walk.hostId], context.clock.getCurrentTime()),
  ]);
  // A draft can be deleted between the queries.
  if (!summary) throw createWalkNotFoundError();

  // The cast holds because `walks_published_check` allows a null route in drafts only.
  return {
    ...summary,
    description: walk.description,
    route,
    light: getWalkLight(walk),
    cancellationNote: walk.cancellationNote,
    sourceWalkId: walk.hostId === userId ? walk.sourceWalkId : null,
    hostSharedWalkCount: sharedWalkCounts.get(walk.hostId) ?? 0,
    members,
    shareUrl: getShareUrl(context.settings, walkId),
    createdAt: walk.createdAt.toISOString(),
    updatedAt: walk.updatedAt.toISOString(),
  } as Walk;
}

export async function listHostedWalks(
  context: ServiceContext,
  userId: string,
  cursor: string | undefined,
): Promise<Page<WalkSummary>> {
  const range = getPageRange(cursor, hostedWalkSortKeySchema, PAGE_SIZE);
  const sortKeys = await selectHostedWalkSortKeys(context.databasePool, userId, context.clock.getCurrentTime(), range);
  const page = createPage(sortKeys, PAGE_SIZE, (sortKey) => sortKey);
  const walkIds = page.items.map(({ id }) => id);
  return { ...page, items: await selectWalkSummaries(context.databasePool, userId, walkIds) };
}
