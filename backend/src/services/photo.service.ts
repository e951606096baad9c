import {
  MAX_PHOTOS_PER_USER,
  type AlbumSummary,
  type Page,
  type Photo,
  type PhotoListQuery,
} from '@sidelight/contracts';
import type { ServiceContext } from '../context.ts';
import { createPage, getCreationSortKey, getPageRange, timeSortKeySchema } from '../database/pagination.ts';
import { runInTransaction } from '../database/pool.ts';
import type { ImageSize } from '../media/mediaUrl.ts';
import { deletePhotoRow, findPhoto, selectPhotographers, selectPhotos } from '../models/photo.model.ts';
import {
  createPhotoNotFoundError,
  getAlbumAccess,
  getPhotoAccess,
  lockPhotoAccess,
  publishAlbumChange,
} from './albumAccess.service.ts';
import { enqueueFileDeletion } from './media.service.ts';
import { assertCanDelete } from './walkAccess.service.ts';

const PAGE_SIZE = 60;
const PREVIEW_PHOTO_COUNT = 3;

export async function getAlbumSummary(context: ServiceContext, walkId: string, userId: string): Promise<AlbumSummary> {
  const { viewer } = await getAlbumAccess(context.databasePool, walkId, userId);
  const [photographers, previewPhotos] = await Promise.all([
    selectPhotographers(context.databasePool, viewer, walkId),
    selectPhotos(context.databasePool, viewer, { walkId }, { after: null, limit: PREVIEW_PHOTO_COUNT }),
  ]);
  const ownPhotoCount = photographers.find(({ user }) => user.id === userId)?.photoCount ?? 0;
  return {
    photoCount: photographers.reduce((sum, { photoCount }) => sum + photoCount, 0),
    remainingPhotoCount: MAX_PHOTOS_PER_USER - ownPhotoCount,
    photographers: photographers.filter(({ user }) => !viewer.hiddenUserIds.includes(user.id)),
    previewPhotos,
  };
}

export async function listPhotos(
  context: ServiceContext,
  walkId: string,
  userId: string,
  { photographerId, cursor }: PhotoListQuery,
): Promise<Page<Photo>> {
  const { viewer } = await getAlbumAccess(context.databasePool, walkId, userId);
  const range = getPageRange(cursor, timeSortKeySchema, PAGE_SIZE);
  const photos = await selectPhotos(context.databasePool, viewer, { walkId, photographerId }, range);
  return createPage(photos, PAGE_SIZE, getCreationSortKey);
}

export async function getPhoto(context: ServiceContext, photoId: string, userId: string): Promise<Photo> {
  const { viewer } = await getPhotoAccess(context.databasePool, photoId, userId);
  const photo = await findPhoto(context.databasePool, viewer, photoId);
  if (!photo) throw createPhotoNotFoundError();
  return photo;
}

export async function getPhotoFilePath(
  context: ServiceContext,
  photoId: string,
  userId: string,
  size: ImageSize,
): Promise<string> {
  const { viewer, photo } = await getPhotoAccess(context.databasePool, photoId, userId);
  if (viewer.hiddenUserIds.includes(photo.userId)) throw createPhotoNotFoundError();
  return context.mediaStorage.getImagePath({ fileId: photo.fileId, visibility: 'members' }, size);
}

/** Allowed on a cancelled walk too, so that a photo can always be taken down. */
export async function deletePhoto(context: ServiceContext, photoId: string, userId: string): Promise<void> {
  const { walk, photo } = await runInTransaction(context.databasePool, async (client) => {
    const access = await lockPhotoAccess(client, photoId, userId);
    assertCanDelete(access.photo, access.walk, userId);

    await deletePhotoRow(client, photoId);
    await enqueueFileDeletion(client, [access.photo.fileId]);
    return access;
  });

  await publishAlbumChange(context, walk, { photoId, authorId: photo.userId });
}
