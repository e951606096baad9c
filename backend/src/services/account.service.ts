import { isWalkActive } from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import type { ServiceContext } from '../context.ts';
import { runInTransaction } from '../database/pool.ts';
import {
  deleteUserPhotos,
  deleteUserRows,
  lockUserWalks,
  markUserDeleted,
  selectUserWalkMemberIds,
} from '../models/account.model.ts';
import { deleteUserSessions, type Session } from '../models/session.model.ts';
import { lockSignInCodes } from '../models/signInCode.model.ts';
import { clearProfileContent, selectCurrentUser } from '../models/user.model.ts';
import { updateWalkCover, type WalkRecord } from '../models/walk.model.ts';
import { enqueueFileDeletion } from './media.service.ts';
import { withdrawFromLockedWalk } from './participation.service.ts';
import { endSessionRealtimeAccess, publishWalkChange } from './realtimeAccess.service.ts';
import { lockAccount } from './user.service.ts';
import { cancelLockedWalk, deleteLockedDraft } from './walk.service.ts';

interface ErasedAccount {
  sessions: Session[];
  /** The walks that were cancelled or lost the user. */
  changedWalkIds: string[];
  /** The users whose screens can show the account's name or content. */
  memberIds: string[];
}

export async function deleteAccount(context: ServiceContext, userId: string): Promise<void> {
  const erasedAccount = await runInTransaction(context.databasePool, (client) =>
    eraseAccount(client, userId, context.clock.getCurrentTime()),
  );
  await publishAccountDeletion(context, userId, erasedAccount);
}

export async function publishAccountDeletion(
  context: ServiceContext,
  userId: string,
  { sessions, changedWalkIds, memberIds }: ErasedAccount,
): Promise<void> {
  for (const session of sessions) endSessionRealtimeAccess(context, session);
  for (const walkId of changedWalkIds) await publishWalkChange(context, walkId);
  context.realtimePublisher.toUsers(memberIds).emit('user:deleted', { userId });
}

/** Pass the result to `publishAccountDeletion` after the commit. */
export async function eraseAccount(client: PoolClient, userId: string, now: Date): Promise<ErasedAccount> {
  // The lock order is that of a sign-in (codes, then user) and of an upload (user, then walk).
  const { email } = await selectCurrentUser(client, userId);
  await lockSignInCodes(client, email);
  const { avatarFileId } = await lockAccount(client, userId);
  // Before `markUserDeleted`, which blocks any holder of a walk's lock that writes a row referring to the user.
  await lockUserWalks(client, userId);

  await clearProfileContent(client, userId);
  await markUserDeleted(client, userId, now);

  // Read again, because the user could request or create a walk until `markUserDeleted` returned.
  const walks = await lockUserWalks(client, userId);
  for (const walk of walks) {
    if (walk.hostId === userId) await closeHostedWalk(client, walk, now);
    else await withdrawFromLockedWalk(client, walk, userId, now);
  }
  await deleteUserRows(client, userId, email);
  await enqueueFileDeletion(client, [avatarFileId, ...(await deleteUserPhotos(client, userId))]);

  return {
    sessions: await deleteUserSessions(client, userId),
    changedWalkIds: walks.filter((walk) => isWalkActive(walk, now)).map((walk) => walk.id),
    memberIds: await selectUserWalkMemberIds(client, userId),
  };
}

/** A published walk stays for its members, without its cover, which is one of the host's photos. */
async function closeHostedWalk(client: PoolClient, walk: WalkRecord, now: Date): Promise<void> {
  if (walk.status === 'draft') return deleteLockedDraft(client, walk);
  if (isWalkActive(walk, now)) await cancelLockedWalk(client, walk, '', now);
  if (walk.coverFileId === null) return;
  await updateWalkCover(client, walk.id, null, now);
  await enqueueFileDeletion(client, [walk.coverFileId]);
}
