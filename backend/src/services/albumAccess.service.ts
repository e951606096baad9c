import type { PoolClient } from 'pg';
import type { ServiceContext } from '../context.ts';
import type { Database } from '../database/pool.ts';
import { ApiError } from '../errors.ts';
import type { AlbumViewer } from '../models/albumViewer.ts';
import { selectBlockedUserIds, selectBlockerIds } from '../models/block.model.ts';
import { findPhotoRecord, type PhotoRecord } from '../models/photo.model.ts';
import { lockWalkRow, type WalkRecord } from '../models/walk.model.ts';
import { publishAfterCommit } from './realtimeAccess.service.ts';
import { getMemberWalk } from './walkAccess.service.ts';

interface AlbumAccess {
  walk: WalkRecord;
  viewer: AlbumViewer;
}

interface PhotoAccess extends AlbumAccess {
  photo: PhotoRecord;
}

/** Rejects unless the user is a member of the walk. */
export async function getAlbumAccess(database: Database, walkId: string, userId: string): Promise<AlbumAccess> {
  const walk = await getMemberWalk(database, walkId, userId);

  const blockedUserIds = await selectBlockedUserIds(database, userId);
  const viewer =
    walk.hostId === userId
      ? { id: userId, excludedUserIds: [], hiddenUserIds: blockedUserIds }
      : { id: userId, excludedUserIds: blockedUserIds, hiddenUserIds: [] };
  return { walk, viewer };
}

/** Rejects unless the user sees the photo, or its placeholder, in the album. */
export async function getPhotoAccess(database: Database, photoId: string, userId: string): Promise<PhotoAccess> {
  const photo = await findPhotoRecord(database, photoId);
  if (!photo) throw createPhotoNotFoundError();

  const { walk, viewer } = await getAlbumAccess(database, photo.walkId, userId);
  if (viewer.excludedUserIds.includes(photo.userId)) throw createPhotoNotFoundError();
  return { walk, viewer, photo };
}

/** Locks the photo's walk row, so that the photo, the walk's status and its members stay as they were checked. */
export async function lockPhotoAccess(client: PoolClient, photoId: string, userId: string): Promise<PhotoAccess> {
  const photo = await findPhotoRecord(client, photoId);
  if (photo) await lockWalkRow(client, photo.walkId);
  return getPhotoAccess(client, photoId, userId);
}

/** Announces a change of content by `authorId` to the members who see it. Call it after the commit. */
export async function publishAlbumChange(
  context: ServiceContext,
  walk: WalkRecord,
  { photoId, authorId }: { photoId: string; authorId: string },
): Promise<void> {
  await publishAfterCommit(context, async () => {
    const blockerIds = await selectBlockerIds(context.databasePool, authorId);
    const excludedUserIds = blockerIds.filter((blockerId) => blockerId !== walk.hostId);
    context.realtimePublisher.toWalk(walk.id, excludedUserIds).emit('album:changed', { walkId: walk.id, photoId });
  });
}

export function createPhotoNotFoundError(): ApiError {
  return new ApiError(404, 'PHOTO_NOT_FOUND', 'This photo is no longer in the album.');
}
