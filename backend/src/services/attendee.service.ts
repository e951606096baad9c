import { getWalkPhase, type Attendee, type HostDecision, type Page, type Participation } from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import { z } from 'zod';
import type { ServiceContext } from '../context.ts';
import { createPage, decodeCursor } from '../database/pagination.ts';
import { runInTransaction } from '../database/pool.ts';
import { ApiError } from '../errors.ts';
import { selectSharedWalkCounts } from '../models/connection.model.ts';
import {
  hasParticipantWithdrawn,
  selectAttendees,
  updateCheckIn,
  updateDecision,
} from '../models/participation.model.ts';
import type { WalkRecord } from '../models/walk.model.ts';
import { awardMilestones, publishAwards } from './milestone.service.ts';
import { enqueueNotifications } from './notification.service.ts';
import { getParticipation, isWalkFull } from './participation.service.ts';
import { grantRealtimeAccess, publishWalkChange, revokeRealtimeAccess } from './realtimeAccess.service.ts';
import { assertIsHost, assertWalkIsActive, getMemberWalk, lockVisibleWalk } from './walkAccess.service.ts';

const PAGE_SIZE = 200;

/** The host sees everyone who has not withdrawn; any other member sees the confirmed people. */
export async function listAttendees(
  { databasePool, clock }: ServiceContext,
  walkId: string,
  viewerId: string,
  cursor: string | undefined,
): Promise<Page<Attendee>> {
  const walk = await getMemberWalk(databasePool, walkId, viewerId);

  const now = clock.getCurrentTime();
  const records = await selectAttendees(databasePool, walkId, {
    isConfirmedOnly: walk.hostId !== viewerId,
    afterQueueNumber: decodeCursor(cursor, z.int()) ?? 0,
    limit: PAGE_SIZE + 1,
    now,
  });
  const page = createPage(records, PAGE_SIZE, (record) => record.queueNumber);
  const attendees = page.items.map((record) => record.attendee);
  const userIds = attendees.map((attendee) => attendee.userId);
  const sharedWalkCounts = await selectSharedWalkCounts(databasePool, viewerId, userIds, now);
  return {
    items: attendees.map((attendee) => ({ ...attendee, sharedWalkCount: sharedWalkCounts.get(attendee.userId) ?? 0 })),
    nextCursor: page.nextCursor,
  };
}

export async function decideParticipation(
  context: ServiceContext,
  participationId: string,
  hostId: string,
  decision: HostDecision,
): Promise<Participation> {
  const decidedParticipation = await runInTransaction(context.databasePool, async (client) => {
    const { walk, participation } = await lockHostedParticipation(client, participationId, hostId);
    const now = context.clock.getCurrentTime();
    assertWalkIsActive(walk, now);
    if (participation.state === decision) return participation;
    if (participation.userId === hostId) {
      throw new ApiError(409, 'HOST_CANNOT_WITHDRAW', 'You always have a spot on your own walk.');
    }
    if (await hasParticipantWithdrawn(client, participationId)) {
      throw new ApiError(409, 'PARTICIPANT_WITHDREW', 'This person is no longer asking for a spot.');
    }
    if (decision === 'confirmed' && (await isWalkFull(client, walk))) {
      throw new ApiError(409, 'WALK_FULL', 'This walk is full.');
    }

    await updateDecision(client, participationId, decision, now);
    await enqueueNotifications(client, [participation.userId], {
      kind: decision,
      walkId: walk.id,
      actorId: hostId,
      createdAt: now,
    });
    return getParticipation(client, participationId);
  });

  const { walkId, userId } = decidedParticipation;
  if (decision === 'confirmed') grantRealtimeAccess(context, walkId, userId);
  else revokeRealtimeAccess(context, walkId, userId);
  await publishWalkChange(context, walkId);
  return decidedParticipation;
}

export async function setCheckIn(
  context: ServiceContext,
  participationId: string,
  hostId: string,
  isCheckedIn: boolean,
): Promise<Participation> {
  const { updatedParticipation, awardedKeys } = await runInTransaction(context.databasePool, async (client) => {
    const { walk, participation } = await lockHostedParticipation(client, participationId, hostId);
    const now = context.clock.getCurrentTime();
    assertWalkIsActive(walk, now);
    if (getWalkPhase(walk, now) !== 'live') {
      throw new ApiError(409, 'WALK_NOT_LIVE', 'Check-in opens when the walk starts.');
    }
    if (participation.state !== 'confirmed') {
      throw new ApiError(409, 'NOT_CONFIRMED', 'Only people with a spot can be checked in.');
    }
    if (participation.checkedIn === isCheckedIn) return { updatedParticipation: participation, awardedKeys: [] };

    await updateCheckIn(client, participationId, isCheckedIn ? now : null);
    return {
      updatedParticipation: await getParticipation(client, participationId),
      awardedKeys: isCheckedIn ? await awardMilestones(client, participation.userId) : [],
    };
  });

  // Not sent to the other members, each of whom would refetch the walk after each of up to 100 check-ins.
  const { walkId, userId } = updatedParticipation;
  context.realtimePublisher.toUsers([hostId, userId]).emit('walk:changed', { walkId });
  publishAwards(context, userId, awardedKeys);
  return updatedParticipation;
}

async function lockHostedParticipation(
  client: PoolClient,
  participationId: string,
  hostId: string,
): Promise<{ walk: WalkRecord; participation: Participation }> {
  const { walkId } = await getParticipation(client, participationId);
  const walk = await lockVisibleWalk(client, walkId, hostId);
  assertIsHost(walk, hostId);
  // Read again, because the participation can change while this transaction waits for the lock.
  return { walk, participation: await getParticipation(client, participationId) };
}
