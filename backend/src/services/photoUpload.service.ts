import { isAlbumOpen, MAX_PHOTOS_PER_USER, type Exposure, type Photo } from '@sidelight/contracts';
import type { PoolClient } from 'pg';
import type { ServiceContext } from '../context.ts';
import type { Database } from '../database/pool.ts';
import { ApiError } from '../errors.ts';
import { selectParticipantIds } from '../models/membership.model.ts';
import { insertPhoto, selectUserUploads } from '../models/photo.model.ts';
import { lockWalkRow, type WalkRecord } from '../models/walk.model.ts';
import { publishAlbumChange } from './albumAccess.service.ts';
import { storeImage, type StoredImage } from './media.service.ts';
import { enqueueNotifications } from './notification.service.ts';
import { getPhoto } from './photo.service.ts';
import { lockAccount } from './user.service.ts';
import { assertWalkNotCancelled, getMemberWalk } from './walkAccess.service.ts';

interface PhotoUpload {
  walkId: string;
  userId: string;
  sourcePath: string;
  clientId?: string;
  /** Takes precedence over the file's EXIF data, which resizing on the phone removes. */
  exposure?: Exposure | null;
}

/** The rules that album photos and covers share, which need no field of the request body. */
export async function authorizeUpload(context: ServiceContext, walkId: string, userId: string): Promise<void> {
  await getWritableWalk(context.databasePool, walkId, userId);
}

/** Repeating a `clientId` returns the photo of its first upload. */
export async function addPhoto(context: ServiceContext, upload: PhotoUpload): Promise<Photo> {
  // Checked here to save the image processing, and again under the lock.
  const { walk, existingPhotoId } = await checkUpload(context.databasePool, upload, context.clock.getCurrentTime());
  if (existingPhotoId) return getPhoto(context, existingPhotoId, upload.userId);

  const photoId = await storeImage(context, upload.sourcePath, 'members', (client, image) =>
    savePhoto(client, upload, image, context.clock.getCurrentTime()),
  );

  await publishAlbumChange(context, walk, { photoId, authorId: upload.userId });
  return getPhoto(context, photoId, upload.userId);
}

async function savePhoto(client: PoolClient, upload: PhotoUpload, image: StoredImage, now: Date): Promise<string> {
  const { walkId, userId, clientId = null } = upload;
  await lockAccount(client, userId);
  await lockWalkRow(client, walkId);
  const { existingPhotoId } = await checkUpload(client, upload, now);
  if (existingPhotoId) return existingPhotoId;

  const exposure = upload.exposure ?? image.exposure;
  const photoId = await insertPhoto(client, { ...image, walkId, userId, clientId, exposure, createdAt: now });
  const memberIds = await selectParticipantIds(client, walkId, ['confirmed']);
  await enqueueNotifications(client, memberIds, { kind: 'photos_added', walkId, actorId: userId, createdAt: now });
  return photoId;
}

async function checkUpload(
  database: Database,
  { walkId, userId, clientId }: PhotoUpload,
  now: Date,
): Promise<{ walk: WalkRecord; existingPhotoId: string | undefined }> {
  const walk = await getWritableWalk(database, walkId, userId);
  if (!isAlbumOpen(walk, now)) throw new ApiError(409, 'ALBUM_NOT_OPEN', 'The album opens when the walk starts.');

  const ownPhotos = await selectUserUploads(database, walkId, userId);
  const existingPhoto = clientId ? ownPhotos.find((photo) => photo.clientId === clientId) : undefined;
  if (!existingPhoto && ownPhotos.length >= MAX_PHOTOS_PER_USER) {
    throw new ApiError(409, 'PHOTO_LIMIT_REACHED', `You can add up to ${MAX_PHOTOS_PER_USER} photos to a walk.`);
  }
  return { walk, existingPhotoId: existingPhoto?.id };
}

async function getWritableWalk(database: Database, walkId: string, userId: string): Promise<WalkRecord> {
  const walk = await getMemberWalk(database, walkId, userId);
  assertWalkNotCancelled(walk);
  return walk;
}
