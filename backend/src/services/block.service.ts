import type { BlockedUserPage } from '@sidelight/contracts';
import type { ServiceContext } from '../context.ts';
import { createPage, getPageRange, timeSortKeySchema } from '../database/pagination.ts';
import { runInTransaction } from '../database/pool.ts';
import { ApiError } from '../errors.ts';
import { countBlockedUsers, deleteBlock, insertBlock, selectBlockedUsers } from '../models/block.model.ts';
import { lockUnfinishedWalks } from '../models/walk.model.ts';
import { releaseSpot } from './participation.service.ts';
import { publishBlockChange, publishWalkChange, revokeRealtimeAccess } from './realtimeAccess.service.ts';
import { getProfileRecord } from './user.service.ts';

const PAGE_SIZE = 50;

export async function blockUser(context: ServiceContext, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw new ApiError(400, 'CANNOT_BLOCK_SELF', 'You can’t block yourself.');
  await getProfileRecord(context.databasePool, blockedId);

  const releasedSpots = await runInTransaction(context.databasePool, async (client) => {
    const now = context.clock.getCurrentTime();
    // A request locks its walk too, so it either commits before this point and is released, or sees the block.
    const walks = await lockUnfinishedWalks(client, [blockerId, blockedId], now);
    await insertBlock(client, blockerId, blockedId, now);

    const spots: { walkId: string; userId: string }[] = [];
    for (const walk of walks) {
      const userId = walk.hostId === blockerId ? blockedId : blockerId;
      if (await releaseSpot(client, walk, userId, now)) spots.push({ walkId: walk.id, userId });
    }
    return spots;
  });

  for (const { walkId, userId } of releasedSpots) revokeRealtimeAccess(context, walkId, userId);
  await publishBlockChange(context, blockerId, blockedId);
  for (const { walkId } of releasedSpots) await publishWalkChange(context, walkId);
}

/** Spots that the block released stay released. */
export async function unblockUser(context: ServiceContext, blockerId: string, blockedId: string): Promise<void> {
  await deleteBlock(context.databasePool, blockerId, blockedId);
  await publishBlockChange(context, blockerId, blockedId);
}

export async function listBlockedUsers(
  context: ServiceContext,
  blockerId: string,
  cursor: string | undefined,
): Promise<BlockedUserPage> {
  const [rows, totalCount] = await Promise.all([
    selectBlockedUsers(context.databasePool, blockerId, getPageRange(cursor, timeSortKeySchema, PAGE_SIZE)),
    countBlockedUsers(context.databasePool, blockerId),
  ]);
  const page = createPage(rows, PAGE_SIZE, ({ user, blockedAt }) => ({ time: blockedAt, id: user.id }));
  return {
    items: page.items.map(({ user, blockedAt }) => ({ user, blockedAt: blockedAt.toISOString() })),
    nextCursor: page.nextCursor,
    totalCount,
  };
}
