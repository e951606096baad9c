import type {
  Milestone,
  MilestoneDefinition,
  MilestoneKey,
  OwnMilestone,
  OwnMilestonePage,
  Page,
} from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import type { ServiceContext } from '../context.ts';
import { runInTransaction } from '../database/pool.ts';
import { getPublicImageUrl } from '../media/mediaUrl.ts';
import { LOCKED_SECRET_DEFINITION, MILESTONE_DEFINITIONS } from '../milestones/milestoneDefinitions.ts';
import {
  insertAwards,
  lockAwards,
  markAwardsSeen,
  selectAwards,
  selectCountedCheckIns,
  type Award,
  type CheckIn,
} from '../models/milestone.model.ts';
import { getProfileRecord } from './user.service.ts';

const SHARE_CARD_COVER_COUNT = 2;

/**
 * Awards every threshold that the user's count has reached, each dated by the check-in that reached it. Returns the
 * new keys; pass them to `publishAwards` after the commit.
 */
export async function awardMilestones(client: PoolClient, userId: string): Promise<MilestoneKey[]> {
  // Without the lock, concurrent check-ins on two walks would each miss the other in their count.
  await lockAwards(client, userId);
  const checkIns = await selectCountedCheckIns(client, userId);
  const awards = MILESTONE_DEFINITIONS.flatMap(({ key, threshold }) =>
    threshold !== null && threshold <= checkIns.length ? [{ key, awardedAt: checkIns[threshold - 1].checkedInAt }] : [],
  );
  return insertAwards(client, userId, awards);
}

export function publishAwards(context: ServiceContext, userId: string, awardedKeys: MilestoneKey[]): void {
  if (awardedKeys.length > 0) context.realtimePublisher.toUsers([userId]).emit('milestone:awarded');
}

export async function listOwnMilestones(context: ServiceContext, userId: string): Promise<OwnMilestonePage> {
  const awards = await getUpdatedAwards(context, userId);
  const checkIns = await selectCountedCheckIns(context.databasePool, userId);
  return {
    items: MILESTONE_DEFINITIONS.map((definition) => toOwnMilestone(definition, awards.get(definition.key), checkIns)),
    nextCursor: null,
    checkedInWalkCount: checkIns.length,
  };
}

/** As for the profile itself, a block does not change the result, so the result cannot reveal one. */
export async function listUserMilestones(context: ServiceContext, userId: string): Promise<Page<Milestone>> {
  await getProfileRecord(context.databasePool, userId);
  const awards = await getUpdatedAwards(context, userId);
  return {
    items: MILESTONE_DEFINITIONS.map((definition) => toMilestone(definition, awards.has(definition.key))),
    nextCursor: null,
  };
}

export async function awardSecretMilestone(context: ServiceContext, userId: string): Promise<OwnMilestonePage> {
  const awardedAt = context.clock.getCurrentTime();
  const awardedKeys = await insertAwards(context.databasePool, userId, [{ key: 'secret', awardedAt }]);
  publishAwards(context, userId, awardedKeys);
  return listOwnMilestones(context, userId);
}

export function markMilestonesSeen(context: ServiceContext, userId: string, keys: MilestoneKey[]): Promise<void> {
  return markAwardsSeen(context.databasePool, userId, keys);
}

/** Awards what is missing first, which covers the walks that the user attended before milestones existed. */
async function getUpdatedAwards(context: ServiceContext, userId: string): Promise<Map<MilestoneKey, Award>> {
  const awardedKeys = await runInTransaction(context.databasePool, (client) => awardMilestones(client, userId));
  publishAwards(context, userId, awardedKeys);
  const awards = await selectAwards(context.databasePool, userId);
  return new Map(awards.map((award) => [award.key, award]));
}

function toMilestone(definition: MilestoneDefinition, isEarned: boolean): Milestone {
  const isLockedSecret = definition.key === 'secret' && !isEarned;
  return { ...(isLockedSecret ? LOCKED_SECRET_DEFINITION : definition), isEarned };
}

function toOwnMilestone(definition: MilestoneDefinition, award: Award | undefined, checkIns: CheckIn[]): OwnMilestone {
  if (!award) return { ...toMilestone(definition, false), awardedAt: null, seen: false, coverUrls: [] };

  const coverUrls = checkIns
    .filter((checkIn) => checkIn.checkedInAt <= award.awardedAt)
    .flatMap((checkIn) => getPublicImageUrl(checkIn.coverFileId, 'thumbnail') ?? [])
    .slice(-SHARE_CARD_COVER_COUNT);
  return { ...toMilestone(definition, true), awardedAt: award.awardedAt.toISOString(), seen: award.seen, coverUrls };
}
