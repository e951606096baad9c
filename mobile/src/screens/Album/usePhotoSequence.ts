import type { Photo } from '@sidelight/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useAlbumSummary, usePhoto, usePhotoList } from '../../api/album.ts';
import { getPagedItems } from '../../api/pagedQuery.ts';
import { loadNextPage } from '../../components/PagedList.tsx';
import { getUsableData } from '../../components/QueryContent.tsx';
import type { MainStackParams } from '../../navigation/routes.ts';
import type { PhotoSequence } from './PhotoPager.tsx';

/** The next page loads when fewer photos than this follow the current one. */
const PREFETCH_PHOTO_COUNT = 5;

interface PhotoSequenceState {
  /** Undefined while the photo is loading or unavailable; `photoQuery` says which. */
  sequence: PhotoSequence | undefined;
  photoQuery: UseQueryResult<Photo>;
  /** Such as "2 of 48". */
  positionLabel: string | undefined;
}

/** The current photo and its neighbours. A photo beyond the loaded pages, as from a notification, stands alone. */
export function usePhotoSequence(params: MainStackParams['PhotoView']): PhotoSequenceState {
  const { walkId, photographerId } = params;
  const [photoId, setPhotoId] = useState(params.photoId);
  const listQuery = usePhotoList(walkId, photographerId);
  const listData = getUsableData(listQuery);
  const photos = useMemo(() => getPagedItems(listData), [listData]);
  const index = photos.findIndex(({ id }) => id === photoId);
  const isListed = index >= 0;
  const photoQuery = usePhoto(photoId, !isListed);
  const summary = useAlbumSummary(walkId).data;

  useEffect(() => {
    if (isListed && index >= photos.length - PREFETCH_PHOTO_COUNT) loadNextPage(listQuery);
  }, [isListed, index, photos.length, listQuery]);

  if (!isListed) {
    const photo = getUsableData(photoQuery);
    const sequence = photo && { photo, previousPhoto: undefined, nextPhoto: undefined, onSelect: setPhotoId };
    return { sequence, photoQuery, positionLabel: undefined };
  }

  const counts = photographerId ? summary?.photographers.find(({ user }) => user.id === photographerId) : summary;
  const totalCount = listQuery.hasNextPage ? Math.max(counts?.photoCount ?? 0, photos.length) : photos.length;
  return {
    sequence: {
      photo: photos[index],
      previousPhoto: photos[index - 1],
      nextPhoto: photos[index + 1],
      onSelect: setPhotoId,
    },
    photoQuery,
    positionLabel: `${index + 1} of ${totalCount}`,
  };
}
