import { readExposure } from '@sidelight/contracts';
import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import type { PhotoAdapter, PickedPhoto } from './photoAdapter.ts';
import { resizePhoto } from './resizePhoto.ts';

function toPickedPhotos({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, exif }) => ({ uri, exposure: exif ? readExposure(exif) : null }));
}

export const nativePhotos: PhotoAdapter = {
  async pickPhotos(maxCount) {
    // The picker reads a `selectionLimit` of 0 as unlimited.
    if (maxCount < 1) throw new RangeError(`maxCount must be positive, got ${maxCount}`);
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      exif: true,
    });
    return toPickedPhotos(result).slice(0, maxCount);
  },

  async recoverSelection() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? toPickedPhotos(result) : [];
  },

  async createUploadBody(photo) {
    const filePart = { uri: await resizePhoto(photo.uri), name: 'photo.jpg', type: 'image/jpeg' };
    const data = new FormData();
    // React Native's XMLHttpRequest streams such a part from disk. Expo's `fetch` rejects it, as the DOM types do.
    data.append('file', filePart as unknown as Blob);
    return { data, adapter: 'xhr' };
  },
};
