import type { Photo } from '@sidelight/contracts';
import { useEffect, useMemo } from 'react';
import { removeUpload, useUploadStore, type PhotoUpload } from '../../stores/uploadStore.ts';

/** The walk's uploads that are not among `photos` yet, newest first like the album. */
export function useAlbumUploads(walkId: string, photos: Photo[]): PhotoUpload[] {
  const uploads = useUploadStore((state) => state.uploads);
  const storedClientIds = useMemo(() => new Set(photos.map(({ clientId }) => clientId)), [photos]);

  // An upload whose response was lost looks failed, although the server has its photo.
  useEffect(() => {
    uploads.filter(({ clientId }) => storedClientIds.has(clientId)).forEach(removeUpload);
  }, [uploads, storedClientIds]);

  return useMemo(
    () => uploads.filter((upload) => upload.walkId === walkId && !storedClientIds.has(upload.clientId)).reverse(),
    [uploads, walkId, storedClientIds],
  );
}
