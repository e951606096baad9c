// The operator's actions. Each runs in the caller's transaction, and its errors are written for the operator.
import { idSchema, isWalkActive, type ReportTargetType } from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import { deleteCommentRow, findComment } from '../models/comment.model.ts';
import { clearMessageBody, findMessage } from '../models/message.model.ts';
import { clearWalkContent, findAccountId, updateSuspension } from '../models/moderation.model.ts';
import { deletePhotoRow, findPhotoRecord } from '../models/photo.model.ts';
import { resolveReports } from '../models/report.model.ts';
import { deleteUserSessions } from '../models/session.model.ts';
import { clearProfileContent, lockUserRow } from '../models/user.model.ts';
import { findWalk, lockUnfinishedWalks, lockWalkRow } from '../models/walk.model.ts';
import { eraseAccount } from './account.service.ts';
import { enqueueFileDeletion } from './media.service.ts';
import { enqueueModerationEvent } from './moderationEvent.service.ts';
import { cancelLockedWalk } from './walk.service.ts';

/** Signs the user out everywhere and cancels the active walks that they host. Returns the number of those walks. */
export async function suspendUser(client: PoolClient, idOrEmail: string, now: Date): Promise<number> {
  const userId = await getAccountId(client, idOrEmail);
  await updateSuspension(client, userId, now);
  for (const session of await deleteUserSessions(client, userId)) {
    await enqueueModerationEvent(client, { type: 'session_revoked', session });
  }

  const walks = (await lockUnfinishedWalks(client, [userId], now)).filter((walk) => isWalkActive(walk, now));
  for (const walk of walks) {
    await cancelLockedWalk(client, walk, '', now);
    await enqueueModerationEvent(client, { type: 'walk_changed', walkId: walk.id });
  }
  return walks.length;
}

export async function restoreUser(client: PoolClient, idOrEmail: string): Promise<void> {
  await updateSuspension(client, await getAccountId(client, idOrEmail), null);
}

/** For a person who asks for deletion by email. The effect is that of `DELETE /me`. */
export async function deleteUser(client: PoolClient, idOrEmail: string, now: Date): Promise<void> {
  const userId = await getAccountId(client, idOrEmail);
  const erasedAccount = await eraseAccount(client, userId, now);
  await enqueueModerationEvent(client, { type: 'account_deleted', userId, ...erasedAccount });
}

const REMOVERS: Record<ReportTargetType, (client: PoolClient, targetId: string, now: Date) => Promise<void>> = {
  user: removeProfileContent,
  walk: removeWalk,
  message: removeMessage,
  photo: removePhoto,
  comment: removeComment,
};

/** Returns the number of open reports about the content, which are resolved with it. */
export async function removeContent(
  client: PoolClient,
  targetType: ReportTargetType,
  targetId: string,
  now: Date,
): Promise<number> {
  await REMOVERS[targetType](client, targetId, now);
  return resolveReports(client, targetId, now);
}

export async function dismissReport(client: PoolClient, reportId: string, now: Date): Promise<void> {
  if ((await resolveReports(client, reportId, now)) === 0) throw new Error(`No open report has the id ${reportId}`);
}

async function getAccountId(client: PoolClient, idOrEmail: string): Promise<string> {
  const userId = await findAccountId(client, {
    id: idSchema.safeParse(idOrEmail).data,
    email: idOrEmail.toLowerCase(),
  });
  if (!userId) throw new Error(`No account has the id or email address ${idOrEmail}`);
  return userId;
}

function assertTargetExists<Target>(target: Target | null, targetType: ReportTargetType, id: string): asserts target {
  if (!target) throw new Error(`No ${targetType} has the id ${id}`);
}

async function removeProfileContent(client: PoolClient, userId: string): Promise<void> {
  const profile = await lockUserRow(client, userId);
  assertTargetExists(profile, 'user', userId);
  await clearProfileContent(client, userId);
  await enqueueFileDeletion(client, [profile.avatarFileId]);
}

async function removeWalk(client: PoolClient, walkId: string, now: Date): Promise<void> {
  await lockWalkRow(client, walkId);
  const walk = await findWalk(client, walkId);
  assertTargetExists(walk, 'walk', walkId);
  if (isWalkActive(walk, now)) await cancelLockedWalk(client, walk, '', now);
  await clearWalkContent(client, walkId, now);
  await enqueueFileDeletion(client, [walk.coverFileId]);
  await enqueueModerationEvent(client, { type: 'walk_changed', walkId });
}

async function removeMessage(client: PoolClient, messageId: string): Promise<void> {
  const message = await findMessage(client, messageId);
  assertTargetExists(message, 'message', messageId);
  await clearMessageBody(client, messageId);
  await enqueueModerationEvent(client, { type: 'message_removed', walkId: message.walkId, messageId });
}

async function removePhoto(client: PoolClient, photoId: string): Promise<void> {
  const photo = await findPhotoRecord(client, photoId);
  assertTargetExists(photo, 'photo', photoId);
  await lockWalkRow(client, photo.walkId);
  await deletePhotoRow(client, photoId);
  await enqueueFileDeletion(client, [photo.fileId]);
  await enqueueModerationEvent(client, { type: 'album_changed', walkId: photo.walkId, photoId });
}

async function removeComment(client: PoolClient, commentId: string): Promise<void> {
  const comment = await findComment(client, commentId);
  const photo = comment && (await findPhotoRecord(client, comment.photoId));
  assertTargetExists(photo, 'comment', commentId);
  await deleteCommentRow(client, commentId);
  await enqueueModerationEvent(client, { type: 'album_changed', walkId: photo.walkId, photoId: photo.id });
}
