import type { CurrentUser } from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import type { ServiceContext } from '../context.ts';
import { runInTransaction } from '../database/pool.ts';
import { selectCurrentUser, updateAvatarFileId } from '../models/user.model.ts';
import { enqueueFileDeletion, storeImage } from './media.service.ts';
import { lockAccount } from './user.service.ts';

export function setAvatar(context: ServiceContext, userId: string, sourcePath: string): Promise<CurrentUser> {
  return storeImage(context, sourcePath, 'public', (client, image) => replaceAvatar(client, userId, image.fileId));
}

export function removeAvatar(context: ServiceContext, userId: string): Promise<CurrentUser> {
  return runInTransaction(context.databasePool, (client) => replaceAvatar(client, userId, null));
}

async function replaceAvatar(client: PoolClient, userId: string, fileId: string | null): Promise<CurrentUser> {
  const { avatarFileId: previousFileId } = await lockAccount(client, userId);
  await updateAvatarFileId(client, userId, fileId);
  await enqueueFileDeletion(client, [previousFileId]);
  return selectCurrentUser(client, userId);
}
