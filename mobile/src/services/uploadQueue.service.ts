import { formatCount, type Photo } from '@sidelight/contracts';
import { cachePhoto, invalidateAlbumSummary } from '../api/albumCache.ts';
import { uploadImage } from '../api/imageUpload.ts';
import { getErrorMessage } from '../api/requestError.ts';
import { openScreen } from '../navigation/externalNavigation.ts';
import { showFailureToast } from '../stores/toastStore.ts';
import {
  hasUploadFailed,
  removeUpload,
  setUploadError,
  useUploadProgressStore,
  useUploadStore,
  type PhotoUpload,
} from '../stores/uploadStore.ts';
import { createQueueProcessor } from './queueProcessor.ts';

/** Sends the store's uploads one at a time, whichever screen is open. Returns a function that aborts and stops. */
export function startUploadQueue(): () => void {
  const abortController = new AbortController();
  const { signal } = abortController;

  function getNextUpload(): PhotoUpload | undefined {
    return signal.aborted ? undefined : useUploadStore.getState().uploads.find((upload) => !hasUploadFailed(upload));
  }

  const processQueue = createQueueProcessor(getNextUpload, (upload) => sendUpload(upload, signal));
  const unsubscribe = useUploadStore.subscribe(processQueue);
  processQueue();
  return () => {
    unsubscribe();
    abortController.abort();
  };
}

async function sendUpload(upload: PhotoUpload, signal: AbortSignal): Promise<void> {
  const { clientId, walkId, photo } = upload;
  useUploadProgressStore.setState({ clientId, progress: 0 });
  try {
    const storedPhoto = await uploadImage<Photo>(`/walks/${walkId}/photos`, photo, {
      fields: { clientId, exposure: JSON.stringify(photo.exposure) },
      onProgress: (progress) => useUploadProgressStore.setState({ progress }),
      signal,
    });
    await cachePhoto(storedPhoto);
    removeUpload(upload);
    void invalidateAlbumSummary(walkId);
  } catch (error) {
    // The album removes an upload as soon as it lists the photo, which can be before the response arrives.
    const isPending = !signal.aborted && useUploadStore.getState().uploads.includes(upload);
    if (isPending) reportFailure(upload, getErrorMessage(error));
  }
}

function reportFailure(upload: PhotoUpload, message: string): void {
  const { walkId } = upload;
  setUploadError(upload, message);
  const failedUploads = useUploadStore
    .getState()
    .uploads.filter((item) => item.walkId === walkId && hasUploadFailed(item));

  showFailureToast({
    title: `${formatCount(failedUploads.length, 'photo')} didn’t upload`,
    message,
    onPress: () => openScreen('Album', { walkId }),
  });
}
