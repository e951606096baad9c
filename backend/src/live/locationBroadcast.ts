import { setImmediate } from 'node:timers/promises';
import { isSharingWindowOpen, SECOND_MS, type LocationUpdate } from '@sidelight/contracts';
import { describeError } from '../config/logger.ts';
import type { ServiceContext } from '../context.ts';
import type { LiveWalk } from '../models/liveWalk.model.ts';

const BROADCAST_INTERVAL_MS = SECOND_MS;

/** Sends each walk at most one `loc:update` per interval. Returns a function that stops it. */
export function startLocationBroadcast(context: ServiceContext): () => void {
  const timer = setInterval(() => void broadcastAllWalks(context), BROADCAST_INTERVAL_MS);
  return () => clearInterval(timer);
}

async function broadcastAllWalks(context: ServiceContext): Promise<void> {
  for (const walkId of context.locationFixStore.getWalkIds()) {
    // Not awaited, so that a walk that must be read from the database does not delay the others.
    broadcastWalk(context, walkId).catch((error: unknown) =>
      context.logger.error('Location broadcast failed', describeError(error)),
    );
    // Yields to the event loop, so that requests are served between walks.
    await setImmediate();
  }
}

async function broadcastWalk(context: ServiceContext, walkId: string): Promise<void> {
  const store = context.locationFixStore;
  const walk = await store.walkCache.getWalk(context.databasePool, walkId);
  if (!walk) return store.deleteWalk(walkId);

  const now = context.clock.getCurrentTime();
  const isWindowOpen = isSharingWindowOpen(walk, now);
  for (const { userId } of store.getFixes(walkId)) {
    if (!isWindowOpen || !walk.memberIds.has(userId)) store.removeFix(walkId, userId, now);
  }

  publishUpdate(context, walk, store.takeUpdate(walkId));
  if (!isWindowOpen) store.deleteWalk(walkId);
}

/** Members without a block share one encoded packet. Each of the others gets a filtered copy. */
function publishUpdate({ realtimePublisher }: ServiceContext, walk: LiveWalk, update: LocationUpdate): void {
  if (isUpdateEmpty(update)) return;
  realtimePublisher.toWalk(walk.id, [...walk.hiddenIdsByViewerId.keys()]).emit('loc:update', update);

  for (const [viewerId, hiddenIds] of walk.hiddenIdsByViewerId) {
    const visibleUpdate = {
      walkId: walk.id,
      fixes: update.fixes.filter(({ userId }) => !hiddenIds.has(userId)),
      removedUserIds: update.removedUserIds.filter((userId) => !hiddenIds.has(userId)),
    };
    if (!isUpdateEmpty(visibleUpdate)) realtimePublisher.toUsers([viewerId]).emit('loc:update', visibleUpdate);
  }
}

function isUpdateEmpty({ fixes, removedUserIds }: LocationUpdate): boolean {
  return fixes.length === 0 && removedUserIds.length === 0;
}
