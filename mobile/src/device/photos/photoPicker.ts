import { readExposure } from '@sidelight/contracts';
import { getPendingResultAsync, launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import type { PhotoAdapter, PickedPhoto } from './photoAdapter.ts';

function toPickedPhotos({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, exif }) => ({ uri, exposure: exif ? readExposure(exif) : null }));
}

export const photoPicker: Pick<PhotoAdapter, 'pickPhotos' | 'recoverSelection'> = {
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
};
