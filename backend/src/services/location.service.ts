import {
  advanceProgress,
  estimateProgress,
  getElapsedFraction,
  getGroupProgressM,
  isFixStale,
  isSharingWindowOpen,
  SECOND_MS,
  type FixInput,
  type FixReceipt,
  type LocationFix,
  type Page,
  type RouteProgress,
} from '@sidelight/contracts';
import type { ServiceContext } from '../context.ts';
import { ApiError, createValidationError } from '../errors.ts';
import type { LiveWalk } from '../models/liveWalk.model.ts';
import { assertIsMember, assertWalkIsActive, getMemberWalk, getVisibleWalk } from './walkAccess.service.ts';

const MAX_CLOCK_SKEW_MS = 30 * SECOND_MS;

export async function recordFix(
  context: ServiceContext,
  walkId: string,
  userId: string,
  input: FixInput,
): Promise<FixReceipt> {
  const walk = await getWalkForSharing(context, walkId, userId);
  const now = context.clock.getCurrentTime();
  assertFixIsCurrent(input, now);

  const measuredAtMs = Date.parse(input.at);
  const previous = context.locationFixStore.getSharer(walkId, userId);
  if (previous && measuredAtMs <= previous.cutoffMs) return { isAccepted: false };

  const previousProgress = previous?.progress ?? null;
  const progress = getProgress(context, walk, input, previousProgress, now);
  const fix: LocationFix = {
    userId,
    ...input,
    at: new Date(Math.min(measuredAtMs, now.getTime())).toISOString(),
    progressM: progress ? Math.round(progress.distanceM) : null,
  };
  context.locationFixStore.setSharer(walkId, userId, {
    fix,
    progress: progress ?? previousProgress,
    cutoffMs: measuredAtMs,
  });
  return { isAccepted: true };
}

export async function listFixes(context: ServiceContext, walkId: string, viewerId: string): Promise<Page<LocationFix>> {
  const { databasePool, locationFixStore } = context;
  assertIsMember(await getVisibleWalk(databasePool, walkId, viewerId));
  const walk = await locationFixStore.walkCache.getWalk(databasePool, walkId);
  if (!walk || !isSharingWindowOpen(walk, context.clock.getCurrentTime())) return { items: [], nextCursor: null };

  const hiddenIds = walk.hiddenIdsByViewerId.get(viewerId);
  return { items: locationFixStore.getFixes(walkId).filter(({ userId }) => !hiddenIds?.has(userId)), nextCursor: null };
}

export async function removeOwnFix(context: ServiceContext, walkId: string, userId: string): Promise<void> {
  assertIsMember(await getVisibleWalk(context.databasePool, walkId, userId));
  context.locationFixStore.removeFix(walkId, userId, context.clock.getCurrentTime());
}

/** The cache can only admit a fix. Every refusal is decided from the database. */
async function getWalkForSharing(context: ServiceContext, walkId: string, userId: string): Promise<LiveWalk> {
  const { walkCache } = context.locationFixStore;
  const cachedWalk = await walkCache.getWalk(context.databasePool, walkId);
  const now = context.clock.getCurrentTime();
  if (cachedWalk?.memberIds.has(userId) && isSharingWindowOpen(cachedWalk, now)) return cachedWalk;

  const walk = await getMemberWalk(context.databasePool, walkId, userId);
  assertWalkIsActive(walk, now);
  if (!isSharingWindowOpen(walk, now)) {
    throw new ApiError(409, 'SHARING_NOT_OPEN', 'Sharing opens 30 minutes before the walk starts.');
  }

  walkCache.invalidateWalk(walkId);
  return getWalkForSharing(context, walkId, userId);
}

function assertFixIsCurrent(input: FixInput, now: Date): void {
  if (isFixStale(input, now)) throw createValidationError({ at: 'This position is too old to share.' });
  if (Date.parse(input.at) > now.getTime() + MAX_CLOCK_SKEW_MS) {
    throw createValidationError({ at: 'This position is dated in the future. Check your phone’s clock.' });
  }
}

/** Computed on the server, which receives every fix: a late arrival's phone has no history to tell two passes apart. */
function getProgress(
  context: ServiceContext,
  walk: LiveWalk,
  input: FixInput,
  previous: RouteProgress | null,
  now: Date,
): RouteProgress | null {
  if (now < walk.startAt) return null;
  if (previous) return advanceProgress(walk.track, input, previous);
  return estimateProgress(walk.track, input, {
    groupDistanceM: getGroupProgressM(context.locationFixStore.getFixes(walk.id), walk.hostId, now),
    elapsedFraction: getElapsedFraction(walk, now),
  });
}
