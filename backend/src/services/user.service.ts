import type { CurrentUser, UserProfile, UserUpdate } from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import type { ServiceContext } from '../context.ts';
import type { Database } from '../database/pool.ts';
import { ApiError, createAccountDeletedError } from '../errors.ts';
import { hasBlocked } from '../models/block.model.ts';
import { selectSharedWalkCounts } from '../models/connection.model.ts';
import { lockUserRow, selectCurrentUser, updateUser } from '../models/user.model.ts';
import { countEndedWalks, findProfile, type ProfileRecord } from '../models/userProfile.model.ts';

export function getCurrentUser(context: ServiceContext, userId: string): Promise<CurrentUser> {
  return selectCurrentUser(context.databasePool, userId);
}

export function updateCurrentUser(context: ServiceContext, userId: string, update: UserUpdate): Promise<CurrentUser> {
  return updateUser(context.databasePool, userId, update);
}

/**
 * Locks the user's row until the transaction ends, which excludes a deletion of the account. Rejects when the account
 * is already deleted. To avoid a deadlock, call it before locking a walk.
 */
export async function lockAccount(client: PoolClient, userId: string): Promise<{ avatarFileId: string | null }> {
  const account = await lockUserRow(client, userId);
  if (!account) throw createAccountDeletedError();
  return account;
}

export async function getProfileRecord(database: Database, userId: string): Promise<ProfileRecord> {
  const profile = await findProfile(database, userId);
  if (!profile) throw new ApiError(404, 'USER_NOT_FOUND', 'We couldn’t find this person.');
  return profile;
}

export async function getUserProfile(context: ServiceContext, viewerId: string, userId: string): Promise<UserProfile> {
  const { databasePool } = context;
  const now = context.clock.getCurrentTime();
  const { user, bio, flair, createdAt } = await getProfileRecord(databasePool, userId);
  const [{ walkCount, hostedWalkCount }, sharedWalkCounts, isBlocked] = await Promise.all([
    countEndedWalks(databasePool, userId, now),
    selectSharedWalkCounts(databasePool, viewerId, [userId], now),
    hasBlocked(databasePool, viewerId, userId),
  ]);
  return {
    ...user,
    bio,
    flair,
    createdAt: createdAt.toISOString(),
    walkCount: userId === viewerId ? walkCount : null,
    hostedWalkCount,
    sharedWalkCount: sharedWalkCounts.get(userId) ?? 0,
    isBlocked,
  };
}
