import { canDeleteContent, getWalkPhase } from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import type { Database } from '../database/pool.ts';
import { ApiError } from '../errors.ts';
import { findVisibleWalk, type VisibleWalk } from '../models/membership.model.ts';
import { lockWalkRow, type WalkRecord } from '../models/walk.model.ts';

/** A walk that is hidden from the user is reported as missing. */
export async function getVisibleWalk(database: Database, walkId: string, userId: string): Promise<VisibleWalk> {
  const walk = await findVisibleWalk(database, walkId, userId);
  if (!walk) throw createWalkNotFoundError();
  return walk;
}

/** Rejects unless the user is a member of the walk. */
export async function getMemberWalk(database: Database, walkId: string, userId: string): Promise<WalkRecord> {
  const walk = await getVisibleWalk(database, walkId, userId);
  assertIsMember(walk);
  return walk;
}

/** Locks the walk row until the transaction ends, which serializes changes of the walk and its participations. */
export async function lockVisibleWalk(client: PoolClient, walkId: string, userId: string): Promise<VisibleWalk> {
  await lockWalkRow(client, walkId);
  return getVisibleWalk(client, walkId, userId);
}

export async function lockHostedWalk(client: PoolClient, walkId: string, userId: string): Promise<WalkRecord> {
  const walk = await lockVisibleWalk(client, walkId, userId);
  assertIsHost(walk, userId);
  return walk;
}

export function assertIsMember(walk: VisibleWalk): void {
  if (!walk.isMember) throw new ApiError(403, 'NOT_A_MEMBER', 'Only people with a spot on this walk can open this.');
}

export function assertIsHost(walk: WalkRecord, userId: string): void {
  if (walk.hostId !== userId) throw new ApiError(403, 'NOT_THE_HOST', 'Only the host can do this.');
}

/** `content` is a message, photo or comment of the walk. */
export function assertCanDelete(content: { userId: string }, walk: WalkRecord, userId: string): void {
  if (!canDeleteContent(content, walk, userId)) {
    throw new ApiError(403, 'NOT_THE_AUTHOR', 'Only its author or the host can remove this.');
  }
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

export function createWalkNotFoundError(): ApiError {
  return new ApiError(404, 'WALK_NOT_FOUND', 'This walk isn’t available.');
}
