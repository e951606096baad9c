import {
  DAY_MS,
  formatCount,
  getWalkPhase,
  MAX_DAILY_INVITATION_COUNT,
  SECOND_MS,
  type InvitableWalk,
  type Page,
  type UserSummary,
  type WalkInvitations,
} from '@sidelight/contracts';
import type { ServiceContext } from '../context.ts';
import { runInTransaction, type Database } from '../database/pool.ts';
import { ApiError } from '../errors.ts';
import { selectSharedWalkCounts } from '../models/connection.model.ts';
import {
  insertInvitations,
  lockRecentInvitationTimes,
  selectInvitationStates,
  selectInviteeIds,
  selectNotifiableInviteeIds,
  selectSourceWalkUsers,
} from '../models/invitation.model.ts';
import type { WalkRecord } from '../models/walk.model.ts';
import { selectPublishedWalkSummaries } from '../models/walkSummary.model.ts';
import { assertIsConnection } from './connection.service.ts';
import { enqueueNotifications } from './notification.service.ts';
import { assertIsMember, assertWalkIsActive, getMemberWalk, lockVisibleWalk } from './walkAccess.service.ts';

const MAX_INVITABLE_WALK_COUNT = 50;

/**
 * The result and the stored invitations do not depend on whether an invitee has asked for a spot or has a block with
 * the host, because the inviter must learn neither. Only the notification does.
 */
export async function inviteToWalk(
  context: ServiceContext,
  walkId: string,
  inviterId: string,
  inviteeIds: string[],
): Promise<void> {
  const notifiedUserIds = await runInTransaction(context.databasePool, async (client) => {
    const walk = await lockVisibleWalk(client, walkId, inviterId);
    const now = context.clock.getCurrentTime();
    assertIsMember(walk);
    assertWalkIsUpcoming(walk, now);
    await assertCanInviteAll(client, walk, inviterId, inviteeIds, now);

    const previousInviteeIds = new Set(await selectInviteeIds(client, walkId, inviterId));
    const newInviteeIds = inviteeIds.filter((inviteeId) => !previousInviteeIds.has(inviteeId));
    const recentTimes = await lockRecentInvitationTimes(client, inviterId, new Date(now.getTime() - DAY_MS));
    assertWithinDailyLimit(recentTimes, newInviteeIds.length, now);

    const recipientIds = await selectNotifiableInviteeIds(client, walk, newInviteeIds);
    await insertInvitations(client, newInviteeIds, { walkId, inviterId, createdAt: now });
    await enqueueNotifications(client, recipientIds, { kind: 'invited', walkId, actorId: inviterId, createdAt: now });
    return recipientIds;
  });

  context.realtimePublisher.toUsers(notifiedUserIds).emit('walk:changed', { walkId });
}

export async function getWalkInvitations(
  context: ServiceContext,
  walkId: string,
  userId: string,
): Promise<WalkInvitations> {
  const walk = await getMemberWalk(context.databasePool, walkId, userId);
  return {
    invitedUserIds: await selectInviteeIds(context.databasePool, walkId, userId),
    sourceWalkUsers: await getSourceWalkUsers(context.databasePool, walk, userId),
  };
}

export async function listInvitableWalks(
  context: ServiceContext,
  inviterId: string,
  inviteeId: string,
): Promise<Page<InvitableWalk>> {
  await assertIsConnection(context, inviterId, inviteeId);

  const states = await selectInvitationStates(context.databasePool, inviterId, inviteeId, {
    now: context.clock.getCurrentTime(),
    limit: MAX_INVITABLE_WALK_COUNT,
  });
  const walks = await selectPublishedWalkSummaries(context.databasePool, inviterId, [...states.keys()]);
  const items = walks.map((walk) => ({ walk, invitationState: states.get(walk.id) ?? 'available' }));
  return { items, nextCursor: null };
}

async function getSourceWalkUsers(database: Database, walk: WalkRecord, userId: string): Promise<UserSummary[]> {
  if (walk.hostId !== userId || walk.sourceWalkId === null) return [];
  return selectSourceWalkUsers(database, userId, walk.sourceWalkId);
}

function assertWalkIsUpcoming(walk: WalkRecord, now: Date): void {
  assertWalkIsActive(walk, now);
  if (getWalkPhase(walk, now) === 'live') {
    throw new ApiError(409, 'WALK_STARTED', 'This walk has started, so it’s too late to invite people.');
  }
}

async function assertCanInviteAll(
  database: Database,
  walk: WalkRecord,
  inviterId: string,
  inviteeIds: string[],
  now: Date,
): Promise<void> {
  const sharedWalkCounts = await selectSharedWalkCounts(database, inviterId, inviteeIds, now);
  const sourceWalkUsers = await getSourceWalkUsers(database, walk, inviterId);
  const allowedIds = new Set([...sharedWalkCounts.keys(), ...sourceWalkUsers.map((user) => user.id)]);
  if (!inviteeIds.every((inviteeId) => allowedIds.has(inviteeId))) {
    throw new ApiError(403, 'NOT_A_CONNECTION', 'You can only invite people from your Connections.');
  }
}

/** `recentTimes` are the times of the invitations of the last 24 hours, oldest first. */
function assertWithinDailyLimit(recentTimes: Date[], newCount: number, now: Date): void {
  const remainingCount = MAX_DAILY_INVITATION_COUNT - recentTimes.length;
  if (newCount <= remainingCount) return;

  const lastExpiringTime = recentTimes[newCount - remainingCount - 1];
  const retryAfterS = Math.ceil((lastExpiringTime.getTime() + DAY_MS - now.getTime()) / SECOND_MS);
  const message =
    remainingCount > 0
      ? `You can invite ${formatCount(remainingCount, 'more person', 'more people')} today.`
      : `You’ve sent ${MAX_DAILY_INVITATION_COUNT} invitations in a day. Try again tomorrow.`;
  throw new ApiError(429, 'DAILY_INVITATION_LIMIT', message, { retryAfterS });
}
