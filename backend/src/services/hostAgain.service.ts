import type { Walk } from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import type { ServiceContext } from '../context.ts';
import { selectWalkRoute, updateWalkFields, upsertDraft, type WalkRecord } from '../models/walk.model.ts';
import { getNextWeeklyOccurrence } from '../walks/timeZone.ts';
import { copyCoverImage } from './media.service.ts';
import { grantRealtimeAccess, publishWalkChange } from './realtimeAccess.service.ts';
import { assertIsHost, getVisibleWalk, lockHostedWalk } from './walkAccess.service.ts';
import { getWalk } from './walkQuery.service.ts';

/** Creates a draft with the plan of any of the host's walks and its own copy of the cover. */
export async function hostWalkAgain(context: ServiceContext, walkId: string, userId: string): Promise<Walk> {
  const walk = await getVisibleWalk(context.databasePool, walkId, userId);
  assertIsHost(walk, userId);

  const draftId = await copyCoverImage(context, walk.coverFileId, async (client, coverFileId) => {
    const source = await lockHostedWalk(client, walkId, userId);
    const cover = { coverFileId, coverThumbhash: walk.coverThumbhash };
    return insertWalkCopy(client, { ...source, ...cover }, context.clock.getCurrentTime());
  });

  grantRealtimeAccess(context, draftId, userId);
  await publishWalkChange(context, draftId);
  return getWalk(context, draftId, userId);
}

async function insertWalkCopy(client: PoolClient, source: WalkRecord, now: Date): Promise<string> {
  // A draft has no group to invite, so its copy refers to the draft's own source.
  const sourceWalkId = source.status === 'draft' ? source.sourceWalkId : source.id;
  const route = await selectWalkRoute(client, source.id);

  const draftId = await upsertDraft(client, { ...source, sourceWalkId, createdAt: now });
  await updateWalkFields(client, draftId, { ...source, ...getNextTimeWindow(source, now), route }, now);
  return draftId;
}

/** The end follows from the duration, which a clock change during either walk must not alter. */
function getNextTimeWindow(source: WalkRecord, now: Date): Pick<WalkRecord, 'startAt' | 'endAt'> {
  if (!source.startAt) return { startAt: null, endAt: null };
  const startAt = getNextWeeklyOccurrence(source.startAt, source.timeZone, now);
  const shiftMs = startAt.getTime() - source.startAt.getTime();
  return { startAt, endAt: source.endAt && new Date(source.endAt.getTime() + shiftMs) };
}
