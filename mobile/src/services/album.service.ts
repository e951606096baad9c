import { Image } from 'expo-image';
import { isDeletingPhoto } from '../api/album.ts';
import { refreshPhoto } from '../api/albumCache.ts';
import { pickImages } from '../api/imageUpload.ts';
import { getDevice } from '../device/device.ts';
import type { PickedPhoto } from '../device/photos/photoAdapter.ts';
import { enqueueUploads, useUploadStore } from '../stores/uploadStore.ts';
import type { FeatureService } from './featureService.ts';
import { startUploadQueue } from './uploadQueue.service.ts';

export const albumService: FeatureService = {
  start(socket) {
    socket.on('album:changed', ({ walkId, photoId }) => {
      // The event for the user's own deletion precedes its response, and would make Photo View report a missing photo.
      if (!isDeletingPhoto(photoId)) void refreshPhoto(walkId, photoId);
    });

    if (useUploadStore.getState().pickerWalkId) void getDevice().photos.recoverSelection().then(enqueueSelection);
    return startUploadQueue();
  },

  async clearUserData() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};

export async function pickAlbumPhotos(walkId: string, maxCount: number): Promise<void> {
  // Awaited, so that `pickerWalkId` is in storage before the picker opens.
  await useUploadStore.setState({ pickerWalkId: walkId });
  enqueueSelection(await pickImages(maxCount));
}

/** Discards the photos if the session ended while the picker was open. */
function enqueueSelection(photos: PickedPhoto[]): void {
  const { pickerWalkId } = useUploadStore.getState();
  if (!pickerWalkId) return;
  useUploadStore.setState({ pickerWalkId: null });
  enqueueUploads(pickerWalkId, photos);
}
