import type { CurrentUser } from '@sidelight/contracts';
import { getDevice } from '../device/device.ts';
import type { PickedPhoto, UploadBody } from '../device/photos/photoAdapter.ts';
import { getSessionToken } from '../stores/sessionStore.ts';
import { showFailureToast } from '../stores/toastStore.ts';
import { applyUserChange } from './currentUser.ts';
import { RequestError } from './requestError.ts';
import { sendUploadRequest, type UploadControls } from './uploadRequest.ts';
import { invalidateWalk } from './walks.ts';

interface UploadOptions extends UploadControls {
  fields?: Record<string, string>;
}

/** Never rejects: resolves with no photos when the user cancels, or after a toast when the picker fails. */
export async function pickImages(maxCount: number): Promise<PickedPhoto[]> {
  try {
    return await getDevice().photos.pickPhotos(maxCount);
  } catch {
    const message = 'We couldn’t open that selection. If a photo is in the cloud, check your connection.';
    showFailureToast({ message });
    return [];
  }
}

export async function pickImage(): Promise<PickedPhoto | null> {
  return (await pickImages(1)).at(0) ?? null;
}

/** Resizes and posts the photo. Rejects with a `RequestError`. */
export async function uploadImage<Body>(url: string, photo: PickedPhoto, options: UploadOptions = {}): Promise<Body> {
  const { fields = {}, ...controls } = options;
  // Read once, so that a retry is never sent with the token of a user who signed in meanwhile.
  const token = getSessionToken();
  const body = await createUploadBody(photo);
  for (const [name, value] of Object.entries(fields)) body.data.append(name, value);
  return sendUploadRequest({ ...controls, url, body, token });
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
