import { describeError } from '../config/logger.ts';
import type { ServiceContext } from '../context.ts';
import { selectMemberWalkIds, selectParticipantIds } from '../models/membership.model.ts';
import type { Session } from '../models/session.model.ts';

// Call these functions after the commit of the change that they announce.

export function grantRealtimeAccess(context: ServiceContext, walkId: string, userId: string): void {
  context.locationFixStore.walkCache.invalidateWalk(walkId);
  context.realtimePublisher.addUserToWalk(walkId, userId);
}

export function revokeRealtimeAccess(context: ServiceContext, walkId: string, userId: string): void {
  context.locationFixStore.walkCache.invalidateWalk(walkId);
  context.locationFixStore.removeFix(walkId, userId, context.clock.getCurrentTime());
  context.realtimePublisher.removeUserFromWalk(walkId, userId);
}

export function endSessionRealtimeAccess(context: ServiceContext, session: Session): void {
  context.locationFixStore.removeUserFixes(session.userId, context.clock.getCurrentTime());
  context.realtimePublisher.disconnectSession(session.id);
}

/** For when a change may not have been announced. Each client reconnects, joins its current rooms and refetches. */
export function resetRealtimeAccess(context: ServiceContext): void {
  context.locationFixStore.walkCache.invalidateAllWalks();
  context.realtimePublisher.closeAllConnections();
}

/** Runs a publication that reads the database. Never rejects, because the change itself is already committed. */
export async function publishAfterCommit(context: ServiceContext, publishChange: () => Promise<void>): Promise<void> {
  try {
    await publishChange();
  } catch (error) {
    context.logger.error('Publishing a committed change failed', describeError(error));
    resetRealtimeAccess(context);
  }
}

/** Announces any change of a walk or of its participations to everyone who has a participation in it. */
export async function publishWalkChange(context: ServiceContext, walkId: string): Promise<void> {
  context.locationFixStore.walkCache.invalidateWalk(walkId);
  await publishAfterCommit(context, async () => {
    const userIds = await selectParticipantIds(context.databasePool, walkId, [
      'requested',
      'waitlisted',
      'confirmed',
      'declined',
      'withdrawn',
    ]);
    context.realtimePublisher.toUsers(userIds).emit('walk:changed', { walkId });
  });
}

/** Removes the two users from each other's live maps. After an unblock, each reappears with their next fix. */
export async function publishBlockChange(context: ServiceContext, userId: string, otherUserId: string): Promise<void> {
  await publishAfterCommit(context, async () => {
    const walkIds = await selectMemberWalkIds(context.databasePool, userId);
    const otherWalkIds = new Set(await selectMemberWalkIds(context.databasePool, otherUserId));
    for (const walkId of walkIds.filter((id) => otherWalkIds.has(id))) {
      context.locationFixStore.walkCache.invalidateWalk(walkId);
      hideSharer(context, walkId, userId, otherUserId);
      hideSharer(context, walkId, otherUserId, userId);
    }
  });
}

/** The event is the same as when the sharer stops sharing, so it does not reveal a block. */
function hideSharer(context: ServiceContext, walkId: string, sharerId: string, viewerId: string): void {
  if (!context.locationFixStore.getSharer(walkId, sharerId)) return;
  context.realtimePublisher.toUsers([viewerId]).emit('loc:update', { walkId, fixes: [], removedUserIds: [sharerId] });
}
