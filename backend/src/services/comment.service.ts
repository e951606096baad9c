import type { CommentInput, Page, PhotoComment } from '@sidelight/contracts';
import type { ServiceContext } from '../context.ts';
import { createPage, getCreationSortKey, getPageRange, timeSortKeySchema } from '../database/pagination.ts';
import { runInTransaction } from '../database/pool.ts';
import { ApiError } from '../errors.ts';
import {
  deleteCommentRow,
  findComment,
  findCommentByClientId,
  insertComment,
  selectComments,
} from '../models/comment.model.ts';
import { findUserParticipation } from '../models/participation.model.ts';
import { getPhotoAccess, lockPhotoAccess, publishAlbumChange } from './albumAccess.service.ts';
import { enqueueNotifications } from './notification.service.ts';
import { assertCanDelete, assertWalkNotCancelled } from './walkAccess.service.ts';

const PAGE_SIZE = 50;

export async function listComments(
  context: ServiceContext,
  photoId: string,
  userId: string,
  cursor: string | undefined,
): Promise<Page<PhotoComment>> {
  const { viewer } = await getPhotoAccess(context.databasePool, photoId, userId);
  const range = getPageRange(cursor, timeSortKeySchema, PAGE_SIZE);
  return createPage(await selectComments(context.databasePool, viewer, photoId, range), PAGE_SIZE, getCreationSortKey);
}

/** A repeated `clientId` returns the saved comment. */
export async function addComment(
  context: ServiceContext,
  photoId: string,
  userId: string,
  { body, clientId }: CommentInput,
): Promise<PhotoComment> {
  const result = await runInTransaction(context.databasePool, async (client) => {
    const { walk, photo } = await lockPhotoAccess(client, photoId, userId);
    const savedComment = clientId && (await findCommentByClientId(client, { photoId, userId, clientId }));
    if (savedComment) return { walk, comment: savedComment };
    assertWalkNotCancelled(walk);

    const createdAt = context.clock.getCurrentTime();
    const comment = await insertComment(client, { photoId, userId, clientId, body, createdAt });
    const photographerParticipation = await findUserParticipation(client, walk.id, photo.userId);
    if (photographerParticipation?.state === 'confirmed') {
      await enqueueNotifications(client, [photo.userId], {
        kind: 'photo_commented',
        walkId: walk.id,
        actorId: userId,
        photoId,
        createdAt,
      });
    }
    return { walk, comment };
  });

  await publishAlbumChange(context, result.walk, { photoId, authorId: userId });
  return result.comment;
}

/** Allowed on a cancelled walk too, so that a comment can always be taken down. */
export async function deleteComment(context: ServiceContext, commentId: string, userId: string): Promise<void> {
  const comment = await findComment(context.databasePool, commentId);
  if (!comment) throw new ApiError(404, 'COMMENT_NOT_FOUND', 'This comment has already been removed.');
  const { walk } = await getPhotoAccess(context.databasePool, comment.photoId, userId);
  assertCanDelete(comment, walk, userId);

  await deleteCommentRow(context.databasePool, commentId);
  await publishAlbumChange(context, walk, { photoId: comment.photoId, authorId: comment.userId });
}
