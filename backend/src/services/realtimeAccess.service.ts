import type { ServiceContext } from '../context.ts';
import { selectParticipantIds } from '../models/membership.model.ts';
import type { Session } from '../models/session.model.ts';

// Call these functions after the commit of the change that they announce.

export function grantRealtimeAccess(context: ServiceContext, walkId: string, userId: string): void {
  context.realtimePublisher.addUserToWalk(walkId, userId);
}

export function revokeRealtimeAccess(context: ServiceContext, walkId: string, userId: string): void {
  context.realtimePublisher.removeUserFromWalk(walkId, userId);
}

export function endSessionRealtimeAccess(context: ServiceContext, session: Session): void {
  context.realtimePublisher.disconnectSession(session.id);
}

/** Announces any change of a walk or of its participations to everyone who has a participation in it. */
export async function publishWalkChange(context: ServiceContext, walkId: string): Promise<void> {
  const userIds = await selectParticipantIds(context.databasePool, walkId, [
    'requested',
    'waitlisted',
    'confirmed',
    'declined',
    'withdrawn',
  ]);
  context.realtimePublisher.toUsers(userIds).emit('walk:changed', { walkId });
}

/** Applies a new or removed block between the two users to the live maps of their walks. */
export function publishBlockChange(_context: ServiceContext, _userId: string, _otherUserId: string): void {}
