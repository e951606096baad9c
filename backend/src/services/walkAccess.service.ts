import { getWalkPhase } from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import type { Database } from '../database/pool.ts';
import { ApiError } from '../errors.ts';
import { selectWalkRelation } from '../models/membership.model.ts';
import { findWalk, lockWalkRow, type WalkRecord } from '../models/walk.model.ts';

export interface VisibleWalk extends WalkRecord {
  isMember: boolean;
}

/**
 * A draft is visible to its host only. A block between the user and the host hides the walk, unless the user is still
 * a member, which is the case only for a walk that was over before the block. A hidden walk is reported as missing.
 */
export async function getVisibleWalk(database: Database, walkId: string, userId: string): Promise<VisibleWalk> {
  const walk = await findWalk(database, walkId);
  if (!walk || (walk.status === 'draft' && walk.hostId !== userId)) throw createWalkNotFoundError();

  const { isMember, hasBlockWithHost } = await selectWalkRelation(database, walk, userId);
  if (hasBlockWithHost && !isMember) throw createWalkNotFoundError();
  return { ...walk, isMember };
}

/** Locks the walk row until the transaction ends, which serializes changes of the walk and its participations. */
export async function lockVisibleWalk(client: PoolClient, walkId: string, userId: string): Promise<VisibleWalk> {
  await lockWalkRow(client, walkId);
  return getVisibleWalk(client, walkId, userId);
}

export function assertIsMember(walk: VisibleWalk): void {
  if (!walk.isMember) throw new ApiError(403, 'NOT_A_MEMBER', 'Only people with a spot on this walk can open this.');
}

export function assertIsHost(walk: WalkRecord, userId: string): void {
  if (walk.hostId !== userId) throw new ApiError(403, 'NOT_THE_HOST', 'Only the host can do this.');
}

export function assertWalkNotCancelled(walk: WalkRecord): void {
  if (walk.status === 'cancelled') throw new ApiError(409, 'WALK_CANCELLED', 'This walk was cancelled.');
}

/** Passes for a published walk before its `endAt`. */
export function assertWalkIsActive(walk: WalkRecord, now: Date): void {
  assertWalkNotCancelled(walk);
  const phase = getWalkPhase(walk, now);
  if (phase === 'draft') throw new ApiError(409, 'WALK_NOT_PUBLISHED', 'Publish this walk first.');
  if (phase === 'ended') throw new ApiError(409, 'WALK_ENDED', 'This walk has ended.');
}

function createWalkNotFoundError(): ApiError {
  return new ApiError(404, 'WALK_NOT_FOUND', 'This walk isn’t available.');
}
