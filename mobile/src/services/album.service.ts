import { Image } from 'expo-image';
import { isDeletingPhoto } from '../api/album.ts';
import { invalidateAlbumSummary, refreshPhoto } from '../api/albumCache.ts';
import { invalidateWalk } from '../api/walks.ts';
import type { FeatureService } from './featureService.ts';
import { deleteStoredUploads, startUploadPersistence } from './uploadPersistence.service.ts';
import { startUploadQueue } from './uploadQueue.service.ts';

/** A whole group can upload at once, so a walk's counts are refetched at most this often. */
const COUNT_REFRESH_INTERVAL_MS = 2000;

export const albumService: FeatureService = {
  start(socket) {
    const refreshTimersByWalkId = new Map<string, ReturnType<typeof setTimeout>>();

    function refreshCounts(walkId: string): void {
      refreshTimersByWalkId.delete(walkId);
      void invalidateAlbumSummary(walkId);
      void invalidateWalk(walkId);
    }

    socket.on('album:changed', ({ walkId, photoId }) => {
      // The event for the user's own deletion precedes its response, and would make Photo View report a missing photo.
      if (!isDeletingPhoto(photoId)) void refreshPhoto(walkId, photoId);
      if (refreshTimersByWalkId.has(walkId)) return;
      const timer = setTimeout(() => refreshCounts(walkId), COUNT_REFRESH_INTERVAL_MS);
      refreshTimersByWalkId.set(walkId, timer);
    });

    const stopUploadQueue = startUploadQueue();
    const stopUploadPersistence = startUploadPersistence();
    return () => {
      refreshTimersByWalkId.forEach((timer) => clearTimeout(timer));
      stopUploadQueue();
      stopUploadPersistence();
    };
  },

  async clearUserData() {
    await Promise.all([deleteStoredUploads(), Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
