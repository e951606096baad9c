import type { PhotoAdapter } from '../../../mobile/src/device/photos/photoAdapter.ts';
import { photoPicker } from '../../../mobile/src/device/photos/photoPicker.ts';
import { resizePhoto } from '../../../mobile/src/device/photos/resizePhoto.ts';

/** Expo's picker and image manipulator work in a browser, whose `FormData` takes a `Blob` instead of a URI. */
export const browserPhotos: PhotoAdapter = {
  ...photoPicker,

  async createUploadBody(photo) {
    const resizedFile = await fetch(await resizePhoto(photo.uri));
    const data = new FormData();
    data.append('file', await resizedFile.blob(), 'photo.jpg');
    return { data };
  },
};
