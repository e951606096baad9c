import type { PhotoAdapter } from './photoAdapter.ts';
import { photoPicker } from './photoPicker.ts';
import { resizePhoto } from './resizePhoto.ts';

export const nativePhotos: PhotoAdapter = {
  ...photoPicker,

  async createUploadBody(photo) {
    const filePart = { uri: await resizePhoto(photo.uri), name: 'photo.jpg', type: 'image/jpeg' };
    const data = new FormData();
    // React Native's XMLHttpRequest streams such a part from disk. Expo's `fetch` rejects it.
    data.append('file', filePart);
    return { data, adapter: 'xhr' };
  },
};
