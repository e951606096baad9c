import type { Page, Photo } from '@sidelight/contracts';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { api } from './client.ts';
import { trimPagedQueries } from './pagedQuery.ts';
import { removePhotoFromPages, upsertPhotoInPages } from './photoPages.ts';
import { invalidateQueries, queryClient } from './queryClient.ts';
import { isAccessRefusal } from './requestError.ts';

// An album can have dozens of loaded pages, so a change is written into the cached lists instead of refetching them.

type PhotoListData = InfiniteData<Page<Photo>>;

const PHOTO_LISTS_KEY: QueryKey = ['albumPhotos'];

// Photo View mounts with the list that the grid has already loaded.
queryClient.setQueryDefaults(PHOTO_LISTS_KEY, {
  refetchOnMount: ({ state }) => state.isInvalidated || (state.data as PhotoListData).pages.length === 1,
});

export function getAlbumSummaryKey(walkId: string): QueryKey {
  return ['albumSummary', walkId];
}

/** Prefix of the keys of the whole album's list and of each photographer's. */
export function getPhotoListsKey(walkId: string): QueryKey {
  return [...PHOTO_LISTS_KEY, walkId];
}

/** The photo's own key, and the prefix of the key of its comments. */
export function getPhotoKey(photoId: string): QueryKey {
  return ['photo', photoId];
}

export function fetchPhoto(photoId: string): Promise<Photo> {
  return api.get(`/photos/${photoId}`);
}

export function cachePhoto(photo: Photo): Promise<void> {
  return updatePhotoLists(photo.walkId, (pages, photographerId) =>
    photographerId === undefined || photographerId === photo.userId ? upsertPhotoInPages(pages, photo) : pages,
  );
}

export function removeCachedPhoto(walkId: string, photoId: string): Promise<void> {
  return updatePhotoLists(walkId, (pages) => removePhotoFromPages(pages, photoId));
}

/** Brings one photo and its comments up to date wherever they are on screen. Never rejects. */
export async function refreshPhoto(walkId: string, photoId: string): Promise<void> {
  await Promise.all([invalidateQueries(getPhotoKey(photoId)), refreshListedPhoto(walkId, photoId)]);
}

export function invalidateAlbumSummary(walkId: string): Promise<void> {
  return invalidateQueries(getAlbumSummaryKey(walkId));
}

/** Keeps the first page of each list that no screen shows, so that opening it again takes one request. */
export function trimInactivePhotoLists(): void {
  trimPagedQueries({ queryKey: PHOTO_LISTS_KEY, type: 'inactive' }, 1);
}

async function refreshListedPhoto(walkId: string, photoId: string): Promise<void> {
  if (queryClient.getQueriesData({ queryKey: getPhotoListsKey(walkId), type: 'active' }).length === 0) return;
  try {
    await cachePhoto(await fetchPhoto(photoId));
  } catch (error) {
    if (isAccessRefusal(error)) await removeCachedPhoto(walkId, photoId);
    else void invalidateQueries(getPhotoListsKey(walkId));
  }
}

async function updatePhotoLists(
  walkId: string,
  updatePages: (pages: Page<Photo>[], photographerId: string | undefined) => Page<Photo>[],
): Promise<void> {
  const queryKey = getPhotoListsKey(walkId);
  // This waits for the requests in flight, whose responses would overwrite the update. It starts none.
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });

  for (const [listKey, data] of queryClient.getQueriesData<PhotoListData>({ queryKey })) {
    const { photographerId } = listKey[queryKey.length] as { photographerId?: string };
    if (data) queryClient.setQueryData(listKey, { ...data, pages: updatePages(data.pages, photographerId) });
  }
}
