import { MINUTE_MS, SECOND_MS, type CurrentUser } from '@sidelight/contracts';
import { getDevice } from '../device/device.ts';
import type { PickedPhoto, UploadBody } from '../device/photos/photoAdapter.ts';
import { getSessionToken } from '../stores/sessionStore.ts';
import { showErrorToast } from '../stores/toastStore.ts';
import { sendRequest } from './client.ts';
import { applyUserChange } from './currentUser.ts';
import { RequestError } from './requestError.ts';
import { invalidateWalk } from './walks.ts';

/** On Android the timeout covers the whole transfer. */
const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 6;

interface UploadOptions {
  fields?: Record<string, string>;
  /** `progress` is 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

/** Never rejects: resolves with no photos when the user cancels, or after a toast when the picker fails. */
export async function pickImages(maxCount: number): Promise<PickedPhoto[]> {
  try {
    return await getDevice().photos.pickPhotos(maxCount);
  } catch {
    const message = 'We couldn’t open that selection. If a photo is in the cloud, check your connection.';
    showErrorToast(new RequestError(null, { code: 'PHOTO_UNREADABLE', message }));
    return [];
  }
}

export async function pickImage(): Promise<PickedPhoto | null> {
  return (await pickImages(1)).at(0) ?? null;
}

/** Resizes and posts the photo. A 429 response is retried after its `Retry-After`. Rejects with a `RequestError`. */
export async function uploadImage<Body>(url: string, photo: PickedPhoto, options: UploadOptions = {}): Promise<Body> {
  const { fields = {}, onProgress, signal } = options;
  // Read once, so that a retry is never sent with the token of a user who signed in meanwhile.
  const token = getSessionToken();
  const body = await createUploadBody(photo);
  for (const [name, value] of Object.entries(fields)) body.data.append(name, value);

  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await sendRequest<Body>(
        {
          ...body,
          method: 'POST',
          url,
          signal,
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(progress, 1)),
        },
        token,
      );
    } catch (error) {
      const isServerBusy = error instanceof RequestError && error.status === 429;
      if (!isServerBusy || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await new Promise<void>((resolve) => setTimeout(resolve, Math.max(error.retryAfterS, 1) * SECOND_MS));
    }
  }
}

export async function uploadCover(walkId: string, photo: PickedPhoto): Promise<void> {
  await uploadImage(`/walks/${walkId}/photos`, photo, { fields: { photoType: 'cover' } });
  await invalidateWalk(walkId);
}

export async function uploadAvatar(photo: PickedPhoto): Promise<void> {
  applyUserChange(await uploadImage<CurrentUser>('/me/avatar', photo));
}

async function createUploadBody(photo: PickedPhoto): Promise<UploadBody> {
  try {
    return await getDevice().photos.createUploadBody(photo);
  } catch {
    throw new RequestError(null, { code: 'PHOTO_UNREADABLE', message: 'We couldn’t read that photo. Pick it again.' });
  }
}
